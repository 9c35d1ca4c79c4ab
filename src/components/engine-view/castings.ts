import { type BufferGeometry, CatmullRomCurve3, CylinderGeometry, TubeGeometry, Vector3 } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import type { CarEngineDef } from '@/core/catalog/piston/schema';

import type { FINISHES } from './finishes';
import { BORE_PITCH, type Linkage, type Station } from './linkage';

export const CRANK_AXIS = new Vector3(0, 0, 1);
/** From the gudgeon pin to the piston's crown, in bores. */
export const CROWN = 0.3;

export const slab = (x: number, y: number, z: number): BufferGeometry =>
  new RoundedBoxGeometry(x, y, z, 2, Math.min(x, y, z) / 4);

/** A disc or shaft that lies along the crank. */
export const disc = (radius: number, length: number): BufferGeometry =>
  new CylinderGeometry(radius, radius, length, 24).rotateX(Math.PI / 2);

const pipe = (points: Vector3[], radius: number): BufferGeometry =>
  new TubeGeometry(new CatmullRomCurve3(points), 24, radius, 10);

export const deckHeight = ({ crankRadius, rodLength }: Linkage): number =>
  crankRadius + rodLength + CROWN + 0.12;

export const blockLength = ({ stations }: Linkage): number =>
  2 * Math.max(...stations.map(({ z }) => z)) + BORE_PITCH;

/** Every part that stands still, by finish. */
export function castings(
  engine: CarEngineDef,
  linkage: Linkage,
): Partial<Record<keyof typeof FINISHES, BufferGeometry[]>> {
  const { stations, crankRadius } = linkage;
  const deck = deckHeight(linkage);
  const length = blockLength(linkage);
  const liner = 2 * crankRadius + 0.7;
  const fit = (part: BufferGeometry, { axisRad, z }: Station, x: number, y: number): BufferGeometry =>
    part.translate(x, y, z).rotateZ(axisRad);
  const beside = ({ axisRad, z, outward }: Station, x: number, y: number, back = 0): Vector3 =>
    new Vector3(x * outward, y, z - back).applyAxisAngle(CRANK_AXIS, axisRad);
  const banks = engine.banks.map((bank) => {
    const members = bank.map((cylinder) => stations[cylinder - 1]);
    return {
      ...members[0],
      z: (members[0].z + members[members.length - 1].z) / 2,
      span: bank.length * BORE_PITCH,
    };
  });
  // The headers sweep behind the block, where they hide none of the cutaway.
  const headers = engine.collectors.flatMap((group, index) => {
    const members = group.map((cylinder) => stations[cylinder - 1]);
    const merge = beside(members[0], 1.35, deck - 0.5 - (banks.length === 1 ? 0.45 * index : 0)).setZ(
      -length / 2 - 0.7,
    );
    return [
      ...members.map((station) =>
        pipe(
          [
            beside(station, 0.5, deck + 0.22),
            beside(station, 1.0, deck + 0.22, 0.1),
            beside(station, 1.3, deck + 0.1, 0.6).lerp(merge, 0.15),
            merge,
          ],
          0.14,
        ),
      ),
      disc(0.24, 0.9).translate(merge.x, merge.y, merge.z - 0.3),
    ];
  });
  const plenum =
    banks.length === 1
      ? new Vector3(-1.5, deck + 0.7, 0)
      : new Vector3(0, deck * Math.cos(banks[0].axisRad) + 1.3, 0);
  return {
    glazed: stations.map((station) =>
      fit(new CylinderGeometry(0.54, 0.54, liner, 24, 1, true), station, 0, deck - liner / 2),
    ),
    cast: [
      ...banks.map((bank) => fit(slab(1.3, 0.48, bank.span), bank, 0, deck + 0.24)),
      slab(1.7, 0.3, length).translate(0, -crankRadius - 0.6, 0),
      ...[-1, 1].map((end) =>
        slab(0.7, crankRadius + 0.9, 0.16).translate(0, -crankRadius / 2 - 0.1, (end * length) / 2),
      ),
    ],
    painted: banks.flatMap((bank) =>
      [-0.32, 0.32].map((x) => fit(slab(0.56, 0.34, bank.span - 0.1), bank, x, deck + 0.62)),
    ),
    header: headers,
    forged: [
      slab(0.7, 0.5, length - 0.3).translate(plenum.x, plenum.y, 0),
      ...stations.map((station) =>
        pipe(
          [
            beside(station, -0.5, deck + 0.22),
            beside(station, -0.9, deck + 0.28),
            plenum.clone().setZ(station.z * 0.85),
          ],
          0.15,
        ),
      ),
    ],
  };
}
