import { type BufferGeometry, Path, Shape, Vector2 } from 'three';

import { around, disc, merged, plate, profile, spun, times } from '../../solids';

export interface Wheel {
  x: number;
  y: number;
  radius: number;
}

const TOOTH_PITCH = 0.1;
const BELT_THICKNESS = 0.035;

/** A toothed wheel. One that is large enough has holes, which show it turning. */
export function sprocket(radius: number, width: number): BufferGeometry {
  const corners = 3 * Math.round((2 * Math.PI * radius) / TOOTH_PITCH);
  const polar = (reach: number, turn: number): Vector2 =>
    new Vector2(reach * Math.cos(2 * Math.PI * turn), reach * Math.sin(2 * Math.PI * turn));
  const shape = new Shape(times(corners, (i) => polar(i % 3 ? radius : radius - 0.05, i / corners)));
  if (radius > 0.3)
    shape.holes.push(
      ...times(5, (i) =>
        new Path().absarc(...polar(0.56 * radius, i / 5).toArray(), 0.2 * radius, 0, 2 * Math.PI),
      ),
    );
  return merged([
    plate(shape, width, 0, 6),
    disc(0.27 * radius, width + 0.06, 12),
    disc(0.06, width + 0.14, 6),
  ]);
}

export const pulley = (radius: number): BufferGeometry =>
  merged([
    spun(
      profile(
        `0.1,-0.6 0.1,-0.1 ${radius + 0.05},-0.1 ${radius},-0.07 ${radius},0.07 ${radius + 0.05},0.1 ${0.85 * radius},0.11 ${0.7 * radius},0.02 0,0.07`,
      ),
      28,
    ),
    around(5, disc(0.09 * radius, 0.1, 6).translate(0, 0.45 * radius, 0.07)),
  ]);

/** A belt stretched round wheels, which are listed anticlockwise. */
export function belt(wheels: Wheel[], width: number): BufferGeometry {
  const leavesRad = wheels.map((from, i) => {
    const to = wheels[(i + 1) % wheels.length];
    const [x, y] = [to.x - from.x, to.y - from.y];
    return Math.atan2(y, x) - Math.acos((from.radius - to.radius) / Math.hypot(x, y));
  });
  const [outer, inner] = [BELT_THICKNESS, 0].map((gap) =>
    wheels.reduce(
      (shape, { x, y, radius }, i) => shape.absarc(x, y, radius + gap, leavesRad.at(i - 1)!, leavesRad[i]),
      new Shape(),
    ),
  );
  outer.holes.push(inner);
  return plate(outer, width, 0, 6);
}
