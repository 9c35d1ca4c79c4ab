import { along } from '@/core/curves';
import { type FighterGauge, type FighterInstruments, TREND_S, TRENDS } from '@/core/instruments/fighter';
import { series } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';

import type { Part } from './design';

// Each page draws about the middle of a screen: 250 by 258, or 436 by 170 when it is wide.

export const PAGES = ['DATA', 'ENG', 'TRND'] as const;
export type Page = (typeof PAGES)[number];

type Picture = Required<Pick<Part, 'face' | 'live'>>;

const MONO = { font: 'mono' } as const;
const ROWS: [string, FighterGauge][] = [
  ['INLET TEMP', 'inletTemperature'],
  ['N1 RPM', 'n1'],
  ['N2 RPM', 'rpm'],
  ['FTIT', 'ftit'],
  ['FF', 'fuelFlow'],
  ['NOZ POS', 'nozzle'],
  ['OIL PRESS', 'oilPressure'],
  ['THRUST', 'thrust'],
  ['VIB', 'vibration'],
  ['FUEL TEMP', 'fuelTemperature'],
  ['EPR', 'pressureRatio'],
  ['CDP', 'compressorPressure'],
  ['TDP', 'turbinePressure'],
];
const BESIDE_ENGINE: [string, FighterGauge][] = [
  ['N1', 'n1'],
  ['N2', 'rpm'],
  ['FTIT', 'ftit'],
  ['FF', 'fuelFlow'],
  ['NOZ', 'nozzle'],
  ['LBF', 'thrust'],
];
const TREND_SCALES = {
  rpm: ['N2', 100],
  ftit: ['FTIT', 1100],
  fuelFlow: ['FF', 65_000],
  nozzle: ['NOZ', 100],
} as const;

/** A value, in inverse video while it is past a limit. */
function value(
  pen: Pen,
  { gauges }: FighterInstruments,
  name: FighterGauge,
  x: number,
  y: number,
  ink: string,
): void {
  const { digits, level } = gauges[name];
  if (level !== 'normal') pen.rect(x - 50, y - 8.5, 53, 17, ink);
  pen.text(digits, x, y, 14, level === 'normal' ? ink : '#000', { font: 'monoBold', align: 1 });
}

function data(panel: FighterInstruments, ink: string, wide: boolean): Picture {
  const x = (i: number): number => (wide ? 210 * Math.floor(i / 7) - 108 : 0);
  const y = (i: number): number => (wide ? 22 * ((i % 7) - 3) : 18.4 * (i - 6));
  return {
    face: (pen) =>
      ROWS.forEach(([label], i) => pen.text(label, x(i) - 78, y(i), 13, ink, { ...MONO, align: 0 })),
    live: (pen) => ROWS.forEach(([, name], i) => value(pen, panel, name, x(i) + 84, y(i), ink)),
  };
}

function cutaway(panel: FighterInstruments, ink: string): Picture {
  const { nozzle, segments, segmentCount } = panel.gauges;
  return {
    face(pen) {
      pen.shape(
        'M-112-44H-78L-62-38H58M-112 24H-78L-62 18H58M-112-44V24M-116-10L-104-17V-3ZM-74-34L-36-24H-16L4-32M-74 14L-36 4H-16L4 12',
        ink,
        1.4,
      );
      for (const x of [-100, -92, -84]) pen.line(x, -41, x, 21, ink, 2);
      for (const x of series(-70, -40, 5)) pen.line(x, -32 + (x + 70) / 4, x, 12 - (x + 70) / 4, ink, 1);
      for (const x of [-12, -6, 0]) pen.line(x, -24 - (x + 12) / 2.5, x, 4 + (x + 12) / 2.5, ink, 2);
      pen.text('AB', -108, 68, 13, ink, { ...MONO, align: 0 });
    },
    live(pen) {
      const half = along(
        [
          [0, 15],
          [100, 31],
        ],
        nozzle.value,
      );
      for (const side of [-1, 1])
        pen.polyline(
          [
            { x: 58, y: -10 + 28 * side },
            { x: 74, y: -10 + (half - 1) * side },
            { x: 94, y: -10 + (half + 3) * side },
          ],
          ink,
          2.6,
        );
      for (let i = 0; i < segmentCount.value; i++) {
        const lit = i < segments.value;
        pen.rect(
          -80 + (190 * i) / segmentCount.value,
          58,
          190 / segmentCount.value - 4,
          20,
          ink,
          0,
          lit ? 0 : 1,
        );
        if (lit)
          pen.line(
            14,
            -10 + (i % 2 === 0 ? 2.3 : -2.3) * i,
            116 - 3 * i,
            -10 + (i % 2 === 0 ? 2.3 : -2.3) * i,
            ink,
            1.6,
          );
      }
    },
  };
}

function engine(panel: FighterInstruments, ink: string, wide: boolean): Picture {
  const picture = cutaway(panel, ink);
  const middle: [number, number] = wide ? [72, -14] : [0, 0];
  const x = (i: number): number => (wide ? -194 : 114 * (i % 2) - 108);
  const y = (i: number): number => (wide ? 25 * (i - 2.5) : [-102, -82, 104][Math.floor(i / 2)]);
  return {
    face(pen) {
      BESIDE_ENGINE.forEach(([label], i) => pen.text(label, x(i), y(i), 13, ink, { ...MONO, align: 0 }));
      pen.at(...middle, () => picture.face(pen));
    },
    live(pen) {
      BESIDE_ENGINE.forEach(([, name], i) => value(pen, panel, name, x(i) + 100, y(i), ink));
      pen.at(...middle, () => picture.live(pen));
    },
  };
}

function trend(panel: FighterInstruments, ink: string, wide: boolean): Picture {
  const [width, height, columns] = wide ? [194, 48, 2] : [220, 35, 1];
  const top = (i: number): number => (wide ? -77 : -116) + (height + 20) * Math.floor(i / columns);
  const right = (i: number): number => (wide ? 212 * (i % 2) - 9 : 110);
  const x = (i: number, agoS: number): number => right(i) - (width * agoS) / TREND_S;
  const foot = (i: number): number => top(i) + 16 + height;
  return {
    face: (pen) =>
      TRENDS.forEach((name, i) => {
        pen.text(TREND_SCALES[name][0], x(i, TREND_S), top(i) + 7, 12, ink, { ...MONO, align: 0 });
        pen.rect(x(i, TREND_S), foot(i) - height, width, height, `${ink}55`, 0, 1);
        for (const agoS of [15, 30, 45])
          pen.line(x(i, agoS), foot(i) - height, x(i, agoS), foot(i), `${ink}33`, 1);
        if (i < TRENDS.length - columns) return;
        for (const agoS of [60, 30, 0])
          pen.text(`${-agoS} S`, x(i, agoS), foot(i) + 12, 10, ink, { ...MONO, align: 1 - agoS / 60 });
      }),
    live: (pen) =>
      TRENDS.forEach((name, i) => {
        value(pen, panel, name, right(i), top(i) + 7, ink);
        const y = (amount: number): number =>
          foot(i) - 1 - (height - 2) * Math.min(amount / TREND_SCALES[name][1], 1);
        pen.polyline(
          panel.trend.map((point) => ({ x: x(i, panel.timeS - point.timeS), y: y(point[name]) })),
          ink,
          1.6,
        );
      }),
  };
}

export const PICTURES = { DATA: data, ENG: engine, TRND: trend };
