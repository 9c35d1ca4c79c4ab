/** Reads a curve between its points, which run in order of `x`. Beyond its ends it is level. */
export function interpolate<Point>(
  points: readonly Point[],
  x: (point: Point) => number,
  y: (point: Point) => number,
  at: number,
): number {
  const next = points.findIndex((point) => x(point) >= at);
  if (next <= 0) return y(points[next === 0 ? 0 : points.length - 1]);
  const [a, b] = [points[next - 1], points[next]];
  return y(a) + ((y(b) - y(a)) * (at - x(a))) / (x(b) - x(a));
}

export type Pairs = readonly (readonly [x: number, y: number])[];

export const along = (pairs: Pairs, at: number): number =>
  interpolate(
    pairs,
    ([x]) => x,
    ([, y]) => y,
    at,
  );
