import { type BufferGeometry, Shape } from 'three';

import { box, copyOf, disc, merged, outline, plate, profile, turned } from '../solids';
import type { Linkage } from './linkage';

export const piston = (): BufferGeometry =>
  turned(
    profile(
      '0,0.1 0.42,0.1 0.42,-0.26 0.48,-0.26 0.49,0.08 0.44,0.09 0.49,0.12 0.49,0.17 0.44,0.18 0.49,0.21 0.49,0.28 0.44,0.3 0,0.31',
    ),
    20,
  );

/** It hangs from the gudgeon pin at the origin. Its beam is an I in section. */
export function rod(length: number, bigEnd: number): BufferGeometry {
  const waist = 1.6 * bigEnd - length;
  const beam = outline(
    profile(`-0.08,0 -0.11,${waist} ${-bigEnd},${-length} ${bigEnd},${-length} 0.11,${waist} 0.08,0`),
  );
  beam.holes.push(outline(profile(`-0.055,-0.1 -0.08,${waist} 0.08,${waist} 0.055,-0.1`)));
  return merged([
    plate(beam, 0.12),
    box(0.16, length, 0.04).translate(0, -length / 2, 0),
    disc(bigEnd, 0.19, 14).translate(0, -length, 0),
    box(2.4 * bigEnd, 0.6 * bigEnd, 0.17).translate(0, -length, 0),
  ]);
}

function web(crankRadius: number): BufferGeometry {
  const shape = new Shape()
    .absarc(0, crankRadius, 0.27, 0, Math.PI)
    .lineTo(-0.3, 0.05)
    .absarc(0, 0, crankRadius + 0.26, 1.08 * Math.PI, 1.92 * Math.PI)
    .lineTo(0.3, 0.05);
  return plate(shape, 0.14);
}

/** One throw for each place along the crank, with the pins of that place's cylinders. */
export function crankshaft({ crankRadius, stations }: Linkage): BufferGeometry {
  const cheek = web(crankRadius);
  const turnOf = (i: number): number => stations[i].axisRad - stations[i].firingRad;
  const sharesPin = (i: number, j: number): boolean =>
    Math.abs(stations[i].z - stations[j].z) < 0.3 && Math.cos(turnOf(i) - turnOf(j)) > 0.999;
  return merged(
    stations.flatMap((_, i) => {
      const places = stations.filter((_other, j) => sharesPin(i, j)).map(({ z }) => z);
      if (stations.some((_other, j) => j < i && sharesPin(i, j))) return [];
      const [rear, front] = [Math.min(...places) - 0.18, Math.max(...places) + 0.18];
      return [
        disc(0.19, front - rear, 12).translate(0, crankRadius, (front + rear) / 2),
        ...[rear, front].map((z) => copyOf(cheek).translate(0, 0, z)),
        ...[rear - 0.12, front + 0.12].map((z) => disc(0.22, 0.3, 14).translate(0, 0, z)),
      ].map((part) => part.rotateZ(turnOf(i)));
    }),
  );
}
