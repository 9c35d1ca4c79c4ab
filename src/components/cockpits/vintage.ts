import { along } from '@/core/curves';
import {
  type PaintedDial,
  VINTAGE_DIALS,
  type VintageGauge,
  type VintageInstruments,
} from '@/core/instruments/vintage';
import {
  band,
  bezel,
  glass,
  needle,
  NEEDLES,
  numerals,
  type Scale,
  screw,
  series,
  ticks,
} from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';

import { crackle } from './crackle';
import type { Design, Part, Topic } from './design';

const scaleOf =
  (name: VintageGauge): Scale =>
  (value) =>
    along(VINTAGE_DIALS[name].scale, value);
const PERIOD = { font: 'cockpitBold' } as const;

/** Black faces with cream paint, which glows at night. */
export function vintageDesign(panel: VintageInstruments, night: boolean): Design {
  const { gauges } = panel;
  const ink = night ? '#9CF2B4' : '#EBDDB4';
  const [green, yellow, red] = night ? ['#1C5A30', '#5E5618', '#6B1C14'] : ['#2F9A4A', '#E0B52A', '#D8321F'];

  const marks = (pen: Pen, name: VintageGauge, radius: number, minor: number, major: number): void => {
    const painted: PaintedDial = VINTAGE_DIALS[name];
    const scale = scaleOf(name);
    const [[least], [most]] = painted.scale;
    if (painted.green) band(pen, scale, painted.green, radius - 3.5, green, 7);
    if (painted.yellow) band(pen, scale, painted.yellow, radius - 3.5, yellow, 7);
    ticks(pen, scale, series(least, most, minor), radius - Math.min(radius / 6, 8), radius, ink, 1.4);
    ticks(pen, scale, series(least, most, major), radius - Math.min(radius / 4, 13), radius, ink, 2.8);
    ticks(pen, scale, painted.red, radius - Math.min(radius / 3, 17), radius + 1, red, 4);
  };
  const point = (pen: Pen, name: VintageGauge, length: number, outline = NEEDLES.spade): void =>
    needle(pen, scaleOf(name)(gauges[name].value) + panel.trembleDeg(name.length), outline, ink, length);
  const instrument = (
    topic: Topic,
    spoken: () => string,
    face: (pen: Pen) => void,
    live: (pen: Pen) => void,
  ): Part => ({
    width: 200,
    height: 200,
    topic,
    spoken,
    face(pen) {
      for (const x of [-83, 83]) for (const y of [-83, 83]) screw(pen, x, y, 7, night);
      bezel(pen, night ? ['#242322', '#080808'] : ['#5F5B55', '#0F0E0D'], night ? '#060A07' : '#161513');
      face(pen);
    },
    live,
    glass: (pen) => glass(pen, night),
  });
  /** A needle pivoted low in the case, with a short scale across the top. */
  const sector = (
    name: 'head' | 'carburettor',
    radius: number,
    figures: number[],
    per: number,
    legend: string,
    units: string,
  ): Part =>
    instrument(
      name,
      () => `${gauges[name].digits} °C`,
      (pen) => {
        pen.at(0, radius - 62, () => {
          marks(pen, name, radius, 10, 50);
          numerals(pen, scaleOf(name), figures, radius - 28, 20, ink, per, PERIOD.font);
        });
        pen.text(legend, 0, 62, 16, ink, PERIOD);
        pen.text(units, 0, -76, 13, ink, PERIOD);
      },
      (pen) => pen.at(0, radius - 62, () => point(pen, name, (radius - 4) / 84, NEEDLES.taper)),
    );

  const tachometer = instrument(
    'tachometer',
    () => `${gauges.rpm.digits} rpm`,
    (pen) => {
      marks(pen, 'rpm', 87, 100, 500);
      numerals(pen, scaleOf('rpm'), series(0, 3500, 500), 58, 20, ink, 100, PERIOD.font);
      pen.text('R.P.M.', 0, -26, 15, ink, PERIOD);
      pen.text('HUNDREDS', 0, 27, 10, ink, PERIOD);
    },
    (pen) => point(pen, 'rpm', 1),
  );
  const manifold = instrument(
    'manifold',
    () => `${gauges.manifold.digits} inHg`,
    (pen) => {
      marks(pen, 'manifold', 87, 1, 5);
      numerals(pen, scaleOf('manifold'), series(10, 50, 5), 59, 18, ink, 1, PERIOD.font);
      pen.text('MANIFOLD', 0, -22, 10, ink, PERIOD);
      pen.text('IN. HG.', 0, 27, 11, ink, PERIOD);
    },
    (pen) => point(pen, 'manifold', 1),
  );
  const pivots = { oilTemperature: [0, -17], oilPressure: [-14, 36], fuelPressure: [14, 36] } as const;
  const engineGauge = instrument(
    'engineGauge',
    () =>
      `${gauges.oilTemperature.digits} °C, ${gauges.oilPressure.digits} psi, ${gauges.fuelPressure.digits} psi`,
    (pen) => {
      pen.at(...pivots.oilTemperature, () => {
        marks(pen, 'oilTemperature', 70, 5, 50);
        numerals(pen, scaleOf('oilTemperature'), [0, 50, 100], 43, 15, ink, 1, PERIOD.font);
      });
      for (const [name, minor, most, legend] of [
        ['oilPressure', 20, 200, 'OIL'],
        ['fuelPressure', 1, 10, 'FUEL'],
      ] as const) {
        const [x, y] = pivots[name];
        pen.at(x, y, () => {
          marks(pen, name, 42, minor, most / 2);
          pen.text('0', Math.sign(x) * 8, 23, 11, ink, PERIOD);
          pen.text(String(most), Math.sign(x) * 6, -23, 10, ink, PERIOD);
        });
        pen.text(legend, Math.sign(x) * 67, 6, 11, ink, PERIOD);
      }
      pen.text('TEMP °C', 0, -38, 10, ink, PERIOD);
    },
    (pen) => {
      for (const name of ['oilTemperature', 'oilPressure', 'fuelPressure'] as const)
        pen.at(pivots[name][0], pivots[name][1], () =>
          point(pen, name, name === 'oilTemperature' ? 0.76 : 0.46, NEEDLES.taper),
        );
    },
  );
  const head = sector('head', 98, [0, 100, 200, 300], 100, 'CYL. TEMP.', '°C X100');
  const carburettor = sector('carburettor', 84, [-50, 0, 50], 1, 'CARB. MIXT.', '°C');
  const lamp: Part = {
    width: 56,
    height: 70,
    topic: 'fuelLamp',
    spoken: () => (panel.lowFuel ? 'FUEL PRESS.' : ''),
    face(pen) {
      pen.circle(0, -12, 17, {
        colors: night ? ['#3A3528', '#0E0C08'] : ['#CDB57A', '#3F3216'],
        from: [-6, -20],
        to: 28,
      });
      ['FUEL', 'PRESS.'].forEach((word, i) => pen.text(word, 0, 16 + 12 * i, 10, ink, PERIOD));
    },
    live(pen) {
      if (panel.lowFuel) pen.circle(0, -12, 21, '#FF301826');
      pen.circle(0, -12, 12, panel.lowFuel ? '#FF3A1E' : '#380C08');
      pen.circle(-3, -16, 4, panel.lowFuel ? '#FFC9A0' : '#FFFFFF22');
    },
  };
  return {
    signature: () => panel.signature(),
    ground: (pen, size) => crackle(pen, size, night),
    arrangements: [
      {
        width: 400,
        height: 294,
        parts: [
          [manifold, 92, 81, 0.78],
          [lamp, 200, 66],
          [tachometer, 308, 81, 0.78],
          [head, 62, 230, 0.57],
          [engineGauge, 200, 217, 0.75],
          [carburettor, 338, 230, 0.57],
        ],
      },
      {
        width: 612,
        height: 194,
        parts: [
          [manifold, 82, 97, 0.78],
          [tachometer, 240, 97, 0.78],
          [engineGauge, 394, 97, 0.74],
          [head, 516, 50, 0.46],
          [carburettor, 516, 144, 0.46],
          [lamp, 586, 100, 0.85],
        ],
      },
    ],
  };
}
