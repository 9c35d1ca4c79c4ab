import { along } from '@/core/curves';
import { type FighterGauge, type FighterInstruments, TREND_S, TRENDS } from '@/core/instruments/fighter';
import { series } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';

import type { Part } from './design';

// Each page draws about the middle of a screen 250 wide and 250 tall.

export const PAGES = ['DATA', 'ENG', 'TRND'] as const;
export type Page = (typeof PAGES)[number];

type Picture = Pick<Part, 'face' | 'live'>;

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

const data = (panel: FighterInstruments, ink: string): Picture => ({
  face: (pen) =>
    ROWS.forEach(([label], i) => pen.text(label, -78, 18.4 * (i - 6), 13, ink, { ...MONO, align: 0 })),
  live: (pen) => ROWS.forEach(([, name], i) => value(pen, panel, name, 84, 18.4 * (i - 6), ink)),
});

function engine(panel: FighterInstruments, ink: string): Picture {
  const { nozzle, segments, segmentCount } = panel.gauges;
  const shown: [string, FighterGauge, number, number][] = [
    ['N1', 'n1', -108, -102],
    ['N2', 'rpm', -108, -82],
    ['FTIT', 'ftit', 6, -102],
    ['FF', 'fuelFlow', 6, -82],
    ['NOZ', 'nozzle', -108, 104],
    ['LBF', 'thrust', 6, 104],
  ];
  return {
    face(pen) {
      shown.forEach(([label, , x, y]) => pen.text(label, x, y, 13, ink, { ...MONO, align: 0 }));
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
      shown.forEach(([, name, x, y]) => value(pen, panel, name, x + 100, y, ink));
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

function trend(panel: FighterInstruments, ink: string): Picture {
  const top = (i: number): number => -116 + 55 * i;
  const x = (agoS: number): number => 110 - (220 * agoS) / TREND_S;
  return {
    face(pen) {
      TRENDS.forEach((name, i) => {
        pen.text(TREND_SCALES[name][0], -110, top(i) + 7, 12, ink, { ...MONO, align: 0 });
        pen.rect(-110, top(i) + 16, 220, 35, `${ink}55`, 0, 1);
        for (const agoS of [15, 30, 45]) pen.line(x(agoS), top(i) + 16, x(agoS), top(i) + 51, `${ink}33`, 1);
      });
      for (const agoS of [60, 30, 0])
        pen.text(`${-agoS} S`, x(agoS), 112, 10, ink, { ...MONO, align: 1 - agoS / 60 });
    },
    live: (pen) =>
      TRENDS.forEach((name, i) => {
        value(pen, panel, name, 110, top(i) + 7, ink);
        const y = (amount: number): number => top(i) + 50 - 33 * Math.min(amount / TREND_SCALES[name][1], 1);
        pen.polyline(
          panel.trend.map((point) => ({ x: x(panel.timeS - point.timeS), y: y(point[name]) })),
          ink,
          1.6,
        );
      }),
  };
}

export const PICTURES = { DATA: data, ENG: engine, TRND: trend };
