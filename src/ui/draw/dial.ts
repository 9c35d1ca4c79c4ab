import type { FontName } from '../fonts';
import { type Pen, polar } from './pen';

// The parts of a round instrument. They draw about the origin, for a case of radius 100.

/** Gives a value's degrees clockwise from 12 o'clock, stopping at the pegs. */
export type Scale = (value: number) => number;

export const series = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step + 1e-9) + 1 }, (_, i) => from + i * step);

export function ticks(
  pen: Pen,
  scale: Scale,
  values: number[],
  inner: number,
  outer: number,
  color: string,
  stroke: number,
): void {
  for (const value of values) pen.ray(inner, outer, scale(value), color, stroke);
}

export function numerals(
  pen: Pen,
  scale: Scale,
  values: number[],
  radius: number,
  size: number,
  color: string,
  per = 1,
  font: FontName = 'cockpit',
): void {
  for (const value of values)
    pen.text(String(value / per), ...polar(radius, scale(value)), size, color, { font });
}

export function band(
  pen: Pen,
  scale: Scale,
  [from, to]: readonly number[],
  radius: number,
  color: string,
  stroke: number,
): void {
  pen.arc(radius, scale(from), scale(to), color, stroke);
}

export function screw(pen: Pen, x: number, y: number, radius: number, night: boolean): void {
  pen.circle(x + 0.6, y + 1, radius + 0.8, '#00000099');
  pen.circle(x, y, radius, {
    colors: night ? ['#33363A', '#0C0D0E'] : ['#8A8F96', '#24272B'],
    from: [x - radius / 3, y - radius / 3],
    to: 1.5 * radius,
  });
  pen.at(x, y, () => pen.line(-0.8 * radius, 0, 0.8 * radius, 0, '#0A0A0B', radius / 3.2), 37 * x + 61 * y);
}

/** A bezel lit from the upper left, and the face sunk behind it. */
export function bezel(pen: Pen, [light, dark]: readonly string[], face: string): void {
  pen.circle(1, 3, 101, { colors: ['#000000CC', '#00000000'], stops: [0.93, 1], from: [1, 3], to: 101 });
  pen.circle(0, 0, 97, {
    colors: [light, dark, dark, light],
    stops: [0, 0.45, 0.8, 1.4].map((stop) => Math.min(stop, 1)),
    from: [-60, -80],
    to: [80, 110],
  });
  pen.circle(0, 0, 92, { colors: ['#030303', light], from: [-50, -70], to: [110, 150] });
  pen.circle(0, 0, 90, { colors: [face, face, '#000'], stops: [0, 0.85, 1], from: [2, 4], to: 96 });
}

/** The sheen of the glass, which goes over the needles. */
export function glass(pen: Pen, night: boolean): void {
  pen.shape('M-86-24A89 89 0 0 1 58-68Q-34-62-86-24Z', {
    colors: [night ? '#FFFFFF0A' : '#FFFFFF2A', '#FFFFFF02'],
    from: [-36, -84],
    to: [-14, -40],
  });
}

/** Outlines that point at 12 o'clock. */
export const NEEDLES = {
  sword: 'M-3.6-12L-3.6-66L0-84L3.6-66L3.6-12Z',
  spade: 'M-2.2-10L-2.2-46L-5.5-54L0-84L5.5-54L2.2-46L2.2-10Z',
  taper: 'M-3 20L-1-84L1-84L3 20Z',
};
const COUNTERWEIGHT = 'M-3.6-13L3.6-13L4.5 16A7 7 0 1 1-4.5 16Z';

/** A needle, with the shadow that it throws on the face. */
export function needle(pen: Pen, degrees: number, outline: string, color: string, scale = 1): void {
  pen.at(2 * scale, 3.5 * scale, () => pen.shape(outline, '#000000A0'), degrees, scale);
  pen.at(
    0,
    0,
    () => {
      pen.shape(outline, color);
      if (outline !== NEEDLES.taper) pen.shape(COUNTERWEIGHT, '#2A2B2D');
      pen.circle(0, 0, 9, '#1D1F22');
      pen.circle(0, 0, 9, '#3B3E43', 1);
      pen.circle(0, 0, 2.4, '#55595F');
    },
    degrees,
    scale,
  );
}
