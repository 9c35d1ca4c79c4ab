import { type BufferGeometry, Matrix4, Vector3 } from 'three';

import type { Copies } from '../model';
import { joined, type Parts, placed } from '../parts';
import { SHAFT_AXIS } from '../solids';
import type { Station } from './linkage';

// A cylinder's own frame has y up its bore from the crank, x across it and z along the crank.

const fit = (part: BufferGeometry, { axisRad, z }: Station): BufferGeometry =>
  part.applyMatrix4(new Matrix4().makeRotationZ(axisRad).setPosition(0, 0, z));

/** A copy of an assembly at each station. */
export const atEach = (stations: Station[], parts: Parts): Parts =>
  joined(...stations.map((station) => placed(parts, (solid) => fit(solid, station))));

/** A point of a cylinder's frame, with x towards its exhaust. */
export const beside = ({ axisRad, z, outward }: Station, x: number, y: number, back = 0): Vector3 =>
  new Vector3(x * outward, y, z - back).applyAxisAngle(SHAFT_AXIS, axisRad);

/** Places one copy in a cylinder's frame. */
export function putBy(
  copies: Copies,
  i: number,
  station: Station,
  turnRad: number,
  x: number,
  y: number,
  z = 0,
  stretch = 1,
): void {
  const cos = Math.cos(station.axisRad);
  const sin = Math.sin(station.axisRad);
  copies.put(i, station.axisRad + turnRad, x * cos - y * sin, x * sin + y * cos, station.z + z, stretch);
}
