import { along } from '@/core/curves';
import {
  drumPositions,
  FIGHTER_LIMITS as LIMITS,
  FIGHTER_SCALES,
  type FighterGauge,
  type FighterInstruments,
} from '@/core/instruments/fighter';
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

import type { Design, Part, Topic } from './design';

const RED = '#F0301F';
const GREEN = '#2DBE4E';
const DRUM_HEIGHT = 36;

export const fighterInk = (night: boolean): string => (night ? '#8DF5A6' : '#F4F4F0');

export const fighterGround =
  (night: boolean): Design['ground'] =>
  (pen, { width, height }) =>
    pen.rect(0, 0, width, height, {
      colors: night ? ['#0D100E', '#060706'] : ['#2F3235', '#1C1E20'],
      from: [0, 0],
      to: [0, height],
    });

function flange(pen: Pen, width: number, height: number, night: boolean): void {
  pen.rect(
    -width / 2,
    -height / 2,
    width,
    height,
    {
      colors: night ? ['#121413', '#080908'] : ['#26282A', '#131415'],
      from: [0, -height / 2],
      to: [0, height / 2],
    },
    18,
  );
  for (const x of [-1, 1])
    for (const y of [-1, 1]) screw(pen, x * (width / 2 - 16), y * (height / 2 - 16), 7, night);
}

function dials({ gauges }: FighterInstruments, night: boolean): Part[] {
  const ink = fighterInk(night);
  const dial = (
    name: FighterGauge,
    topic: Topic,
    unit: string,
    pairs: keyof typeof FIGHTER_SCALES,
    marks: (pen: Pen, scale: Scale) => void,
  ): Part => {
    const scale: Scale = (value) => along(FIGHTER_SCALES[pairs], value);
    return {
      width: 200,
      height: 200,
      topic,
      spoken: () => `${gauges[name].digits} ${unit}`,
      face(pen) {
        flange(pen, 198, 198, night);
        bezel(pen, night ? ['#2A2E2B', '#090A09'] : ['#666A70', '#121314'], night ? '#07100A' : '#151617');
        marks(pen, scale);
      },
      live: (pen) => needle(pen, scale(gauges[name].value), NEEDLES.sword, ink),
      glass: (pen) => glass(pen, night),
    };
  };
  return [
    dial('rpm', 'coreRpm', '%', 'rpm', (pen, scale) => {
      ticks(pen, scale, [...series(0, 60, 10), ...series(60, 102, 2)], 78, 87, ink, 1.6);
      ticks(pen, scale, [0, 20, 40, ...series(60, 100, 10)], 73, 87, ink, 3);
      ticks(pen, scale, [LIMITS.rpm], 70, 88, RED, 4);
      numerals(pen, scale, [0, 20, 40, 60, 70, 80, 90, 100], 57, 18, ink);
      pen.text('RPM', 0, -25, 16, ink, { font: 'cockpitBold' });
      pen.text('PERCENT', 0, 26, 11, ink);
    }),
    dial('ftit', 'ftit', '°C', 'ftit', (pen, scale) => {
      ticks(pen, scale, series(700, 1000, 20), 79, 87, ink, 1.6);
      ticks(pen, scale, series(200, 1200, 100), 73, 87, ink, 3);
      ticks(pen, scale, [LIMITS.ftit], 70, 88, RED, 4);
      ticks(pen, scale, [LIMITS.ftitStart], 82, 90, '#FFB000', 6);
      numerals(pen, scale, [200, 400, 600, 700, 800, 900, 1000, 1200], 59, 18, ink, 100);
      pen.text('FTIT', 0, -26, 16, ink, { font: 'cockpitBold' });
      pen.text('°C X100', 0, 26, 11, ink);
    }),
    dial('nozzle', 'nozzle', '%', 'nozzle', (pen, scale) => {
      ticks(pen, scale, series(0, 100, 10), 77, 87, ink, 2);
      ticks(pen, scale, series(0, 100, 20), 72, 87, ink, 3.6);
      numerals(pen, scale, series(0, 100, 20), 54, 21, ink);
      pen.text('NOZ POS', 0, -60, 17, ink, { font: 'cockpitBold' });
      pen.text('% OPEN', 4, -41, 13, ink);
    }),
    dial('oilPressure', 'jetOil', 'psi', 'oil', (pen, scale) => {
      band(pen, scale, LIMITS.oilGreen, 85, GREEN, 6);
      ticks(pen, scale, series(0, 100, 5), 78, 87, ink, 1.8);
      ticks(pen, scale, series(0, 100, 20), 72, 87, ink, 3.6);
      ticks(pen, scale, [LIMITS.oilPsi], 70, 88, RED, 4.5);
      numerals(pen, scale, series(0, 100, 20), 54, 21, ink);
      pen.text('OIL', 0, -25, 17, ink, { font: 'cockpitBold' });
      pen.text('PSI', 0, 72, 14, ink);
    }),
  ];
}

function counter({ gauges: { fuelFlow } }: FighterInstruments, night: boolean): Part {
  const ink = fighterInk(night);
  const drumX = (i: number): number => 31 * (i - 2);
  return {
    width: 200,
    height: 124,
    topic: 'drums',
    spoken: () => `${fuelFlow.digits} lb/h`,
    face(pen) {
      flange(pen, 198, 122, night);
      pen.text('FUEL FLOW', 0, -41, 16, ink, { font: 'cockpitBold' });
      pen.text('PPH', 0, 42, 15, ink);
      pen.rect(-82, -26, 164, 52, '#000', 4);
      for (const i of series(0, 4, 1)) pen.rect(drumX(i) - 14, -23, 28, 46, night ? '#0A130D' : '#26272A');
      for (const i of [3, 4]) pen.text('0', drumX(i), 0, 34, ink);
    },
    live: (pen) =>
      pen.within(-80, -23, 160, 46, () =>
        drumPositions(fuelFlow.value).forEach((position, i) => {
          const digit = Math.floor(position);
          for (const next of [0, 1])
            pen.text(String((digit + next) % 10), drumX(i), (digit + next - position) * DRUM_HEIGHT, 34, ink);
        }),
      ),
    glass: (pen) =>
      pen.rect(-80, -23, 160, 46, {
        colors: ['#000000EE', '#00000000', '#00000000', '#000000EE'],
        stops: [0, 0.25, 0.75, 1],
        from: [0, -23],
        to: [0, 23],
      }),
  };
}

export function fighterLamps({ lamps }: FighterInstruments): Part {
  const legends = [
    ['engine', 'ENGINE', RED],
    ['hydOil', 'HYD/OIL', RED],
    ['sec', 'SEC', '#FFB000'],
    ['jfs', 'JFS RUN', '#35E05A'],
  ] as const;
  const y = (i: number): number => 33 * (i - 1.5);
  return {
    width: 76,
    height: 134,
    topic: 'lamps',
    spoken: () =>
      legends
        .filter(([name]) => lamps[name])
        .map(([, legend]) => legend)
        .join(', '),
    face: (pen) =>
      legends.forEach((_, i) =>
        pen.rect(
          -37,
          y(i) - 15,
          74,
          30,
          { colors: ['#050505', '#3A3D41'], from: [0, y(i) - 15], to: [0, y(i) + 30] },
          4,
        ),
      ),
    live: (pen) =>
      legends.forEach(([name, legend, color], i) => {
        if (lamps[name]) pen.rect(-38, y(i) - 16, 76, 32, `${color}38`, 6);
        pen.rect(-34, y(i) - 12, 68, 24, lamps[name] ? color : '#111213', 2);
        pen.text(legend, 0, y(i), 12.5, lamps[name] ? '#140400' : `${color}44`, { font: 'cockpitBold' });
      }),
  };
}

/** The toggle that chooses between the dials and the display. */
export function panelSwitch(glassChosen: boolean, night: boolean, action: Part['action']): Part {
  const lean = glassChosen ? 1 : -1;
  return {
    width: 110,
    height: 40,
    action,
    face(pen) {
      pen.text('DIAL', -21, 0, 11, fighterInk(night), { align: 1 });
      pen.text('MFD', 21, 0, 11, fighterInk(night), { align: 0 });
      pen.circle(0, 0, 11, { colors: ['#9BA1A8', '#25282B'], from: [-4, -5], to: 17 });
      pen.circle(0, 0, 6, '#08090A');
      pen.line(0, 0, 12 * lean, 0, '#B9BEC4', 5);
      pen.circle(12 * lean, 0, 5, { colors: ['#FFFFFF', '#7A8087'], from: [12 * lean - 2, -2], to: 7 });
    },
  };
}

export function fighterAnalogDesign(
  panel: FighterInstruments,
  night: boolean,
  toggle: Part['action'],
): Design {
  const [rpm, ftit, nozzle, oil] = dials(panel, night);
  const [drums, lamps, chooser] = [
    counter(panel, night),
    fighterLamps(panel),
    panelSwitch(false, night, toggle),
  ];
  return {
    signature: () => panel.signature(),
    ground: fighterGround(night),
    arrangements: [
      {
        width: 400,
        height: 290,
        parts: [
          [rpm, 82, 82, 0.76],
          [ftit, 237, 82, 0.76],
          [lamps, 356, 82],
          [nozzle, 68, 223, 0.62],
          [oil, 195, 223, 0.62],
          [drums, 328, 202, 0.66],
          [chooser, 328, 266],
        ],
      },
      {
        width: 612,
        height: 194,
        parts: [
          [lamps, 46, 97],
          [rpm, 170, 97, 0.8],
          [ftit, 333, 97, 0.8],
          [nozzle, 464, 54, 0.48],
          [oil, 562, 54, 0.48],
          [drums, 476, 148, 0.6],
          [chooser, 574, 148, 0.68],
        ],
      },
    ],
  };
}
