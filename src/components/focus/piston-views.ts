import type { TFunction } from 'i18next';

import { linkageOf, slide } from '@/components/engine-view/piston/linkage';
import type { Layers } from '@/components/frames/drawing';
import type { Frame } from '@/components/frames/scheduler';
import type { PistonEngineDef } from '@/core/catalog/engines';
import {
  CYCLE_BINS,
  CYLINDER_READINGS,
  CylinderSnap,
  HEADER_BINS,
  HEADER_POINTS,
  PistonSnap,
  PistonTrace,
} from '@/core/sim/blocks/snapshot/piston';
import { RAD_PER_DEG, wrap } from '@/core/sim/math';
import { convert, unitSymbol, type UnitSystem } from '@/core/units';
import { Chart, roundAxis } from '@/ui/draw/chart';
import { series } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';
import type { Size } from '@/ui/layout';
import { color } from '@/ui/tokens';

import { binOf } from './strobe';

export interface ViewContext<Engine> {
  t: TFunction;
  engine: Engine;
  size: Size;
  units: UnitSystem;
  /** The frame as the strobe, if it is on, shows it. */
  seen(frame: Frame): Frame;
}

export const TITLE = { font: 'bold', align: 0 } as const;
const STROKES = ['intake', 'compression', 'power', 'exhaust'] as const;
const CYCLE = {
  least: -360,
  most: 360,
  marks: series(-360, 360, 180),
  label: (degrees: number) => `${degrees}°`,
};

/** Cylinder 1's angle, from −360° to 360° about its firing top centre. */
const angleOf = ({ snapshot }: Frame, engine: PistonEngineDef): number =>
  wrap(snapshot[PistonSnap.CrankAngleRad] / RAD_PER_DEG - engine.crankAngles[0] + 360, 720) - 360;

/** Two panes, side by side or one over the other: x, y, width and height. */
function panes({ width, height }: Size, firstShare: number): [number, number, number, number][] {
  if (width > height)
    return [
      [0, 0, firstShare * width, height],
      [firstShare * width, 0, (1 - firstShare) * width, height],
    ];
  return [
    [0, 0, width, height / 2],
    [0, height / 2, width, height / 2],
  ];
}

const inset = ([x, y, width, height]: number[]): [number, number, number, number] => [
  x + 40,
  y + 28,
  width - 60,
  height - 54,
];

export function combustion({ t, engine, size, units, seen }: ViewContext<PistonEngineDef>): Layers {
  const [[, , width, height], plot] = panes(size, 0.36);
  const chart = new Chart(
    inset(plot),
    CYCLE,
    roundAxis(convert('pressureBar', 7.5 * engine.compressionRatio + 15, units)),
  );
  const linkage = { ...linkageOf(engine), linkPin: 0 };
  const { crankRadius, rodLength } = linkage;
  const roof = -(crankRadius + rodLength + 0.3 + (2 * crankRadius) / (engine.compressionRatio - 1));
  const zoom = (height - 16) / (crankRadius + 1.1 - roof);
  const inCylinder = (pen: Pen, draw: () => void): void =>
    pen.at(width / 2, 8 + zoom * (0.75 - roof), draw, 0, zoom);
  return {
    face(pen) {
      pen.text(
        t('focus.pressure', { unit: unitSymbol('pressureBar', units) }),
        plot[0] + 12,
        plot[1] + 12,
        12,
        color.dim,
        TITLE,
      );
      chart.grid(pen, color.hairline, color.dim, 10);
      STROKES.forEach((stroke, i) =>
        pen.text(t(`focus.stroke.${stroke}`), chart.x(180 * i - 270), plot[1] + 40, 10, color.dim, {
          font: 'bold',
        }),
      );
      inCylinder(pen, () => {
        pen.rect(-0.68, roof - 0.42, 1.36, 2 * crankRadius + 1.2, '#454C56', 0.06);
        pen.rect(-0.5, roof, 1, 2 * crankRadius + 0.8, color.ground);
        for (const side of [-1, 1])
          pen.polyline(
            [
              [0.27, 0],
              [0.34, -0.24],
              [0.7, -0.27],
            ].map(([x, y]) => ({ x: side * x, y: roof + y })),
            side < 0 ? '#1D4A5E' : '#5E3320',
            0.2,
          );
        pen.rect(-0.04, roof - 0.65, 0.08, 0.66, color.text, 0.03);
        pen.circle(0, 0, crankRadius, color.hairline, 0.02);
      });
    },
    live(pen, live) {
      const frame = seen(live);
      const { snapshot } = frame;
      const degrees = angleOf(frame, engine);
      const { height: pin } = slide(linkage, degrees * RAD_PER_DEG);
      const [x, y] = [
        crankRadius * Math.sin(degrees * RAD_PER_DEG),
        -crankRadius * Math.cos(degrees * RAD_PER_DEG),
      ];
      const burnt = degrees > -60 ? snapshot[PistonTrace.BurntFraction + binOf(degrees)] : 0;
      inCylinder(pen, () => {
        pen.rect(-0.5, roof, 1, -pin - 0.3 - roof, '#17394A');
        pen.rect(
          -0.5 * burnt,
          roof,
          burnt,
          -pin - 0.3 - roof,
          degrees < 50 ? '#FFC14D' : degrees < 150 ? '#E5611C' : '#6B3420',
        );
        [-1, 1].forEach((side, i) =>
          pen.at(0.27 * side, roof + 0.12 * snapshot[CYLINDER_READINGS + CylinderSnap.IntakeLift + i], () =>
            pen.shape('M-.16 .02H.16L.025-.06V-.7H-.025V-.06Z', '#D5DAE1'),
          ),
        );
        pen.line(0, 0, x, y, '#6B727C', 0.4);
        pen.circle(0, 0, 0.26, '#6B727C');
        pen.line(0, -pin, x, y, '#A9B0B9', 0.16);
        pen.circle(x, y, 0.21, '#A9B0B9');
        pen.rect(-0.49, -pin - 0.3, 0.98, 0.55, '#D5DAE1', 0.04);
        pen.circle(0, -pin, 0.1, '#6B727C');
      });
      const pressure = (at: number): number =>
        convert('pressureBar', snapshot[PistonTrace.PressureBar + binOf(at)], units);
      chart.plot(
        pen,
        series(-360, 356, 720 / CYCLE_BINS).map((at) => [at, pressure(at)]),
        color.accent,
        2,
      );
      pen.circle(chart.x(degrees), chart.y(pressure(degrees)), 4.5, color.text);
    },
    signature: (frame) => `${frame.snapshot[PistonSnap.CrankAngleRad]},${angleOf(seen(frame), engine)}`,
  };
}

export function headerWaves({ t, engine, size, units, seen }: ViewContext<PistonEngineDef>): Layers {
  const [along, timed] = panes(size, 0.5);
  const [least, most] = [-60, 120].map((kpa) => convert('pressureKpa', kpa, units));
  const up = { least, most, marks: units === 'metric' ? series(-50, 100, 50) : series(-5, 15, 5) };
  const pipe = new Chart(
    inset(along),
    { most: 1, marks: [0.05, 0.9], label: (end) => t(end < 0.5 ? 'focus.valve' : 'focus.collector') },
    up,
  );
  const cycle = new Chart(inset(timed), CYCLE, up);
  const unit = unitSymbol('pressureKpa', units);
  return {
    face(pen) {
      pen.text(t('focus.alongPipe', { unit }), along[0] + 12, along[1] + 12, 12, color.dim, TITLE);
      pen.text(t('focus.atValve', { unit }), timed[0] + 12, timed[1] + 12, 12, color.dim, TITLE);
      for (const chart of [pipe, cycle]) chart.grid(pen, color.hairline, color.dim, 10);
    },
    live(pen, live) {
      const frame = seen(live);
      const degrees = angleOf(frame, engine);
      const wave = (at: number, point: number): number =>
        convert(
          'pressureKpa',
          frame.snapshot[PistonTrace.HeaderKpa + binOf(at, HEADER_BINS) * HEADER_POINTS + point],
          units,
        );
      for (const [agoDeg, ink] of [
        [24, '#FF6A1A30'],
        [12, '#FF6A1A70'],
        [0, color.accent],
      ] as const)
        pipe.plot(
          pen,
          series(0, HEADER_POINTS - 1, 1).map((point) => [
            point / (HEADER_POINTS - 1),
            wave(degrees - agoDeg, point),
          ]),
          ink,
          2.4,
        );
      cycle.plot(
        pen,
        series(-360, 348, 720 / HEADER_BINS).map((at) => [at, wave(at, 0)]),
        color.data,
        2,
      );
      pen.circle(cycle.x(degrees), cycle.y(wave(degrees, 0)), 4.5, color.text);
    },
    signature: (frame) => `${frame.snapshot[PistonSnap.CrankAngleRad]},${angleOf(seen(frame), engine)}`,
  };
}
