import type { Part } from '@/components/cockpits/design';
import { along } from '@/core/curves';
import type { CarInstruments } from '@/core/instruments/car';
import { unitSymbol } from '@/core/units';
import { band, bezel, glass, needle, NEEDLES, numerals, type Scale, series, ticks } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';
import { color } from '@/ui/tokens';

export interface ClusterContext {
  car: CarInstruments;
  redlineRpm: number;
  night: boolean;
}

export const fullRpm = (redlineRpm: number): number => 1000 * Math.ceil((redlineRpm + 500) / 1000);
export const sweep =
  (most: number): Scale =>
  (value) =>
    along(
      [
        [0, -135],
        [most, 135],
      ],
      value,
    );
export const BOLD = { font: 'bold' } as const;

/** A stepper motor turns its needle a third of a degree at a time. */
const stepped = (degrees: number): number => Math.round(3 * degrees) / 3;

export function warningLamps(pen: Pen, { lamps }: CarInstruments, y: number): void {
  if (lamps.slip) pen.text('SLIP', 0, y - 12, 11, color.caution, BOLD);
  if (lamps.oil) pen.text('OIL', 0, y, 11, color.warning, BOLD);
}

function dial(
  night: boolean,
  face: (pen: Pen, ink: string) => void,
  live: (pen: Pen, ink: string) => void,
): Part {
  const ink = night ? '#FF9A4D' : '#F2F4F7';
  return {
    width: 200,
    height: 200,
    face(pen) {
      bezel(pen, night ? ['#4A4E55', '#111316'] : ['#D7DCE3', '#3A3F46'], night ? '#0D0A08' : '#171A1F');
      face(pen, ink);
    },
    live: (pen) => live(pen, ink),
    glass: (pen) => glass(pen, night),
  };
}

/** `window` puts a small readout in the foot of the dial. */
export function tachometer({ car, redlineRpm, night }: ClusterContext, window: boolean): Part {
  const most = fullRpm(redlineRpm);
  const scale = sweep(most);
  return dial(
    night,
    (pen, ink) => {
      band(pen, scale, [redlineRpm, most], 82, color.warning, 9);
      ticks(pen, scale, series(0, most, 250), 81, 87, ink, 1.1);
      ticks(pen, scale, series(0, most, 1000), 75, 87, ink, 2.6);
      numerals(pen, scale, series(0, most, 1000), 62, 19, ink, 1000, 'bold');
      pen.text('×1000 rpm', 0, -28, 10, color.dim, BOLD);
      if (window) pen.rect(-22, 48, 44, 30, '#05070A', 5);
    },
    (pen, ink) => {
      if (window) pen.text(car.gear, 0, 63, 24, ink, BOLD);
      warningLamps(pen, car, 39);
      needle(pen, stepped(scale(car.gauges.rpm.value)), NEEDLES.taper, '#FF4A1A');
    },
  );
}

export function speedometer({ car, night }: ClusterContext, window: boolean): Part {
  const [most, step] = car.units === 'metric' ? [360, 40] : [220, 20];
  const scale = sweep(most);
  return dial(
    night,
    (pen, ink) => {
      ticks(pen, scale, series(0, most, step / 4), 81, 87, ink, 1.1);
      ticks(pen, scale, series(0, most, step), 76, 87, ink, 2.6);
      numerals(pen, scale, series(0, most, step), 61, 13, ink, 1, 'bold');
      pen.text(unitSymbol('speedKmh', car.units), 0, -26, 10, color.dim, BOLD);
      if (window) pen.rect(-28, 52, 56, 26, '#05070A', 5);
    },
    (pen, ink) => {
      if (window) pen.text(car.gauges.speed.digits, 0, 65, 20, ink, BOLD);
      needle(pen, stepped(scale(car.gauges.speed.value)), NEEDLES.taper, '#FF4A1A');
    },
  );
}

export function tripDisplay({ car, night }: ClusterContext): Part {
  const ink = night ? '#FF9A4D' : '#CFE6FF';
  const { speed, distance, coolant } = car.gauges;
  return {
    width: 76,
    height: 136,
    face(pen) {
      pen.rect(-38, -68, 76, 136, night ? '#120A05' : '#0A1420', 8);
      pen.rect(-38, -68, 76, 136, color.hairline, 8, 1.5);
      pen.text(unitSymbol('speedKmh', car.units), 0, 15, 10, color.dim, BOLD);
      pen.line(-28, 27, 28, 27, color.hairline, 1);
    },
    live(pen) {
      pen.text(car.gear, 0, -44, 30, ink, BOLD);
      pen.text(speed.digits, 0, -5, 26, ink, BOLD);
      pen.text(`${distance.digits} ${unitSymbol('journeyKm', car.units)}`, 0, 40, 11, ink, BOLD);
      pen.text(`${coolant.digits} ${unitSymbol('temperatureC', car.units)}`, 0, 56, 11, ink, BOLD);
    },
  };
}
