import { BoxGeometry, type BufferGeometry, Shape } from 'three';

import { around, disc, merged, plate, post, spun, times, turned } from '../solids';
import { blockLength, type Linkage } from './linkage';

export function piston(): BufferGeometry {
  const grooves = [0.1, 0.19].flatMap((y): [number, number][] => [
    [0.49, y],
    [0.45, y],
    [0.45, y + 0.04],
    [0.49, y + 0.04],
  ]);
  return turned([[0.42, -0.26], [0.48, -0.26], ...grooves, [0.49, 0.28], [0.44, 0.3], [0, 0.31]], 16);
}

/** It hangs from the gudgeon pin at the origin. */
export function rod(length: number, bigEnd: number): BufferGeometry {
  const beam = new Shape()
    .moveTo(-0.08, 0)
    .lineTo(-0.11, bigEnd * 1.6 - length)
    .lineTo(-bigEnd, -length)
    .lineTo(bigEnd, -length)
    .lineTo(0.11, bigEnd * 1.6 - length)
    .lineTo(0.08, 0);
  return merged([
    plate(beam, 0.12),
    disc(bigEnd, 0.19, 14).translate(0, -length, 0),
    new BoxGeometry(2.4 * bigEnd, 0.4 * bigEnd, 0.17).translate(0, -length, 0),
  ]);
}

function web(crankRadius: number): BufferGeometry {
  const weight = crankRadius + 0.22;
  const outline = new Shape()
    .absarc(0, crankRadius, 0.27, 0, Math.PI)
    .lineTo(-0.3, 0.05)
    .absarc(0, 0, weight, 1.08 * Math.PI, 1.92 * Math.PI)
    .lineTo(0.3, 0.05);
  return plate(outline, 0.14);
}

/** One throw for each place along the crank, with the pins of that place's cylinders. */
export function crankshaft(linkage: Linkage): BufferGeometry {
  const { crankRadius, stations } = linkage;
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
        ...[rear, front].map((z) => web(crankRadius).translate(0, 0, z)),
        ...[rear - 0.25, front + 0.25].map((z) => disc(0.22, 0.5, 14).translate(0, 0, z)),
      ].map((part) => part.rotateZ(turnOf(i)));
    }),
  );
}

/** The flywheel with its ring gear, and the pulley. */
export function crankEnds(linkage: Linkage): BufferGeometry {
  const end = blockLength(linkage) / 2 + 0.3;
  return merged([
    spun(
      [
        [0, -0.1],
        [1.12, -0.1],
        [1.12, 0.08],
        [0.9, 0.08],
        [0.85, 0],
        [0.25, 0.02],
        [0.25, 0.4],
      ],
      36,
    ).translate(0, 0, -end),
    ...around(54, () => new BoxGeometry(0.07, 0.09, 0.12).translate(0, 1.15, -end)),
    spun(
      [
        [0.2, -0.4],
        [0.2, -0.1],
        [0.5, -0.1],
        [0.44, 0],
        [0.5, 0.1],
        [0.42, 0.1],
        [0.38, 0.02],
        [0, 0.06],
      ],
      24,
    ).translate(0, 0, end),
    ...around(5, () => disc(0.05, 0.1, 6).translate(0, 0.25, end + 0.07)),
  ]);
}

/** Its face is at the origin. */
export const valve = (): BufferGeometry =>
  merged([
    turned(
      [
        [0, 0],
        [0.17, 0],
        [0.035, 0.09],
        [0.03, 0.62],
      ],
      8,
    ),
    post(0.11, 0.1, 8).translate(0, 0.64, 0),
  ]);

export const spring = (): BufferGeometry =>
  turned(
    times(7, (i) => [i % 2 === 0 ? 0.07 : 0.11, 0.3 + 0.05 * i]),
    8,
  );

/** A camshaft whose lobes point down at `liftRad` after each of these cylinders' firing top centres. */
export function camshaft(
  places: { z: number; firingRad: number }[],
  span: number,
  liftRad: number,
): BufferGeometry {
  const middle = (places[0].z + places[places.length - 1].z) / 2;
  return merged([
    disc(0.06, span + 0.3, 8).translate(0, 0, middle),
    ...places.map(({ z, firingRad }) =>
      disc(0.11, 0.62, 10)
        .scale(1, 1.45, 1)
        .translate(0, -0.05, z)
        .rotateZ(-(firingRad + liftRad) / 2),
    ),
    ...[disc(0.26, 0.1), ...around(4, () => disc(0.045, 0.14, 6).translate(0, 0.15, 0))].map((part) =>
      part.translate(0, 0, middle + span / 2 + 0.17),
    ),
  ]);
}
