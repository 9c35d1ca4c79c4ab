import {
  BoxGeometry,
  BufferGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Shape,
  ShapeGeometry,
  TorusGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

export const SHAFT_AXIS = new Vector3(0, 0, 1);

export type Profile = [radius: number, along: number][];

/** The part of a turn that a solid fills. */
export interface Sweep {
  fromRad: number;
  spanRad: number;
}

/** Points written as in SVG: "0,0 0.5,0 0.5,1". */
export const profile = (points: string): Profile =>
  points.split(' ').map((point) => point.split(',').map(Number) as Profile[0]);

const vectors = (points: Profile): Vector2[] => points.map(([x, y]) => new Vector2(x, y));

export const outline = (points: Profile): Shape => new Shape(vectors(points));

export const times = <Item>(count: number, make: (i: number) => Item): Item[] =>
  Array.from({ length: count }, (_, i) => make(i));

export const merged = (parts: BufferGeometry[]): BufferGeometry =>
  mergeGeometries(
    parts.map((part) =>
      part.deleteAttribute('uv').setIndex(part.index ?? times(part.attributes.position.count, (i) => i)),
    ),
  );

/** Unlike `clone`, this does not first build a default solid of the same kind. */
export const copyOf = (part: BufferGeometry): BufferGeometry => new BufferGeometry().copy(part);

export const box = (x: number, y: number, z: number): BufferGeometry => new BoxGeometry(x, y, z);

/** A box with bevelled edges. */
export const slab = (x: number, y: number, z: number, bevel = Math.min(x, y, z) / 4): BufferGeometry =>
  new RoundedBoxGeometry(x, y, z, bevel > Math.min(x, y, z) / 3 ? 2 : 1, bevel);

/** A pin that stands along y. */
export const post = (radius: number, length: number, sides = 14): BufferGeometry =>
  new CylinderGeometry(radius, radius, length, sides);

/** A disc or shaft that lies along z. */
export const disc = (radius: number, length: number, sides = 20): BufferGeometry =>
  post(radius, length, sides).rotateX(Math.PI / 2);

/** A hoop about z. */
export const ring = (radius: number, girth: number, z = 0): BufferGeometry =>
  new TorusGeometry(radius, girth, 8, 40).translate(0, 0, z);

/** A profile turned about y. Each corner stays sharp unless `smooth`. */
export function turned(
  points: Profile,
  sides = 20,
  { smooth = false, fromRad = 0, spanRad = 2 * Math.PI } = {},
): BufferGeometry {
  const lathe = (run: Profile): BufferGeometry => new LatheGeometry(vectors(run), sides, fromRad, spanRad);
  return smooth ? lathe(points) : merged(points.slice(1).map((point, i) => lathe([points[i], point])));
}

/** A profile turned about z. */
export const spun = (...how: Parameters<typeof turned>): BufferGeometry =>
  turned(...how).rotateX(Math.PI / 2);

/** The two faces that are left where a closed profile is turned only part of the way about y. */
export const sawnFaces = (points: Profile, { fromRad, spanRad }: Sweep): BufferGeometry =>
  merged(
    [fromRad, fromRad + spanRad].map((rad) => new ShapeGeometry(outline(points)).rotateY(rad - Math.PI / 2)),
  );

export const pipe = (points: Vector3[], radius: number, steps = 22, sides = 10): BufferGeometry =>
  new TubeGeometry(new CatmullRomCurve3(points), steps, radius, sides);

/** An outline in x and y, given a thickness about z = 0. */
export const plate = (
  shape: Shape,
  thickness: number,
  bevel = thickness / 6,
  curveSegments = 6,
): BufferGeometry =>
  new ExtrudeGeometry(shape, {
    depth: thickness - 2 * bevel,
    bevelEnabled: bevel > 0,
    bevelSize: bevel,
    bevelThickness: bevel,
    bevelSegments: 1,
    curveSegments,
  }).translate(0, 0, bevel - thickness / 2);

/** Copies of a part, evenly round z. */
export const around = (count: number, part: BufferGeometry): BufferGeometry =>
  merged(times(count, (i) => copyOf(part).rotateZ((2 * Math.PI * i) / count)));
