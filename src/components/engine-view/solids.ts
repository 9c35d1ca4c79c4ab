import {
  type BufferGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  type Shape,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

export const SHAFT_AXIS = new Vector3(0, 0, 1);

export type Profile = [radius: number, along: number][];

export const merged = (parts: BufferGeometry[]): BufferGeometry =>
  mergeGeometries(parts.map((part) => (part.index ? part.toNonIndexed() : part)));

export const times = <Item>(count: number, make: (i: number) => Item): Item[] =>
  Array.from({ length: count }, (_, i) => make(i));

/** A box with bevelled edges. */
export const slab = (x: number, y: number, z: number, bevel = Math.min(x, y, z) / 4): BufferGeometry =>
  new RoundedBoxGeometry(x, y, z, 1, bevel);

/** A pin that stands along y. */
export const post = (radius: number, length: number, sides = 14): BufferGeometry =>
  new CylinderGeometry(radius, radius, length, sides);

/** A disc or shaft that lies along z. */
export const disc = (radius: number, length: number, sides = 20): BufferGeometry =>
  post(radius, length, sides).rotateX(Math.PI / 2);

/** A profile turned about y. Each corner stays sharp unless `smooth`. */
export function turned(
  profile: Profile,
  sides = 20,
  { smooth = false, fromRad = 0, spanRad = 2 * Math.PI } = {},
): BufferGeometry {
  const lathe = (points: Profile): BufferGeometry =>
    new LatheGeometry(
      points.map(([x, y]) => new Vector2(x, y)),
      sides,
      fromRad,
      spanRad,
    );
  return smooth ? lathe(profile) : merged(profile.slice(1).map((point, i) => lathe([profile[i], point])));
}

/** A profile turned about z. */
export const spun = (...how: Parameters<typeof turned>): BufferGeometry =>
  turned(...how).rotateX(Math.PI / 2);

export const pipe = (points: Vector3[], radius: number, steps = 22, sides = 10): BufferGeometry =>
  new TubeGeometry(new CatmullRomCurve3(points), steps, radius, sides);

/** An outline in x and y, given a thickness about z = 0. */
export const plate = (outline: Shape, thickness: number, bevel = thickness / 6): BufferGeometry =>
  new ExtrudeGeometry(outline, {
    depth: thickness - 2 * bevel,
    bevelSize: bevel,
    bevelThickness: bevel,
    bevelSegments: 1,
    curveSegments: 6,
  }).translate(0, 0, bevel - thickness / 2);

/** Copies of a part, evenly round z. */
export const around = (count: number, make: () => BufferGeometry): BufferGeometry[] =>
  times(count, (i) => make().rotateZ((2 * Math.PI * i) / count));
