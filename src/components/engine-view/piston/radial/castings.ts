import type { BufferGeometry, Vector3 } from 'three';

import type { EngineLook } from '@/core/catalog/looks';

import { joined, type Parts } from '../../parts';
import { around, disc, pipe, profile, ring, slab, spun } from '../../solids';
import { finnedCylinder } from '../finned-cylinder';
import { deckHeight, type Linkage } from '../linkage';
import { atEach, beside } from '../placing';

const CASE_RADIUS = 1.5;

const SCOOPS: Record<EngineLook['intake'], () => BufferGeometry> = {
  plenum: () => slab(1.1, 0.7, 1.4, 0.25),
  trumpets: () => spun(profile('0,-0.7 0.3,-0.7 0.32,0.4 0.55,0.9'), 20, { smooth: true }),
  filter: () => disc(0.75, 0.5),
};

/** One cylinder with its rocker boxes, pushrod tubes, inlet pipe and stack. */
function cylinder(linkage: Linkage): Parts {
  const deck = deckHeight(linkage);
  const through = (...points: [number, number, number][]): Vector3[] =>
    points.map((point) => beside(linkage.stations[0], ...point));
  return joined(finnedCylinder(CASE_RADIUS - 0.05, deck, 0.82), {
    cover: [-1, 1].map((side) =>
      slab(0.42, 0.62, 0.6, 0.13)
        .rotateZ(-0.2 * side)
        .translate(0.37 * side, deck + 0.68, -0.42),
    ),
    machined: [-1, 1].map((side) =>
      pipe(through([0.2 * side, 1.3, 0.9], [0.4 * side, deck + 0.6, 0.68]), 0.05, 1, 8),
    ),
    rubber: [pipe(through([-0.3, deck + 0.2, 0.4], [-0.35, deck, 1.1], [-0.15, 1.1, 1.25]), 0.14, 10, 8)],
    header: [pipe(through([0.4, deck + 0.2, 0.3], [0.9, deck + 0.25, 0.7], [1, deck + 0.4, 1.6]), 0.17, 10)],
  });
}

export function radialCastings(linkage: Linkage, { intake }: EngineLook): Parts {
  const scoopY = -deckHeight(linkage) - 0.8;
  return joined(atEach(linkage.stations, cylinder(linkage)), {
    cast: [
      spun(profile(`0,-1.7 1.1,-1.6 1.35,-1 ${CASE_RADIUS},-0.7 ${CASE_RADIUS},-0.45 1.38,-0.45`), 36),
      slab(0.5, -scoopY - 1, 0.4).translate(0, scoopY / 2 - 0.5, -1.6),
    ],
    iron: [spun(profile('1.38,-0.45 1.3,-0.6 0,-0.6'), 36)],
    section: [ring(CASE_RADIUS - 0.06, 0.06, -0.45)],
    machined: [
      SCOOPS[intake]().translate(0, scoopY, -1.4),
      around(18, disc(0.05, 0.1, 6).translate(0, 1.2, -0.56)),
    ],
  });
}
