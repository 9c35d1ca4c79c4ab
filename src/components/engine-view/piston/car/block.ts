import { type BufferGeometry, Shape } from 'three';

import { joined, type Parts, placed } from '../../parts';
import { around, box, copyOf, disc, plate, post, profile, slab, times, turned } from '../../solids';
import { finnedCylinder } from '../finned-cylinder';
import { BORE_PITCH } from '../linkage';
import { atEach } from '../placing';
import type { Bank, Plan } from './plan';

const HALF = BORE_PITCH / 2;
const BORE = 0.51;
const WALL = 0.1;
const PAINT = 0.012;
/** The crankcase is cut away above this angle, which runs from x about the crank. */
const SILL_RAD = 1.8 * Math.PI;

/** The block round one quarter of a bore, towards +x and +z, with both its faces painted. A neighbour hides the paint. */
function quarter({ foot, deck }: Plan): Parts {
  const [height, middle] = [deck - foot + 0.14, (deck + foot - 0.14) / 2];
  const corner = new Shape()
    .absarc(0, 0, BORE + 0.02, 0, Math.PI / 2)
    .lineTo(0, HALF)
    .lineTo(HALF, HALF)
    .lineTo(HALF, 0);
  return {
    cast: [
      plate(corner, height, 0, 2)
        .rotateX(Math.PI / 2)
        .translate(0, middle, 0),
    ],
    iron: [turned(profile(`${BORE},${deck - height} ${BORE},${deck}`), 6, { spanRad: Math.PI / 2 })],
    section: [0, -Math.PI / 2].map((rad) =>
      box(HALF - BORE - 0.012, height - 0.012, PAINT)
        .translate((HALF + BORE) / 2, middle, 0)
        .rotateY(rad),
    ),
  };
}

/** A bank is sawn down the middle of its bores, and the side that faces the viewer is taken away. */
function bores(plan: Plan, bank: Bank): Parts {
  const { engine, foot, deck } = plan;
  const kept = engine.layout === 'flat' ? bank.outward : -bank.outward;
  const corner = quarter(plan);
  const half = (...turns: number[]): Parts =>
    joined(...turns.map((turn) => placed(corner, (solid) => solid.rotateY((turn * Math.PI) / 2))));
  const across = plan.sawnAcross ? 1 : 0;
  const outside: Parts = {
    cast: [slab(0.14, deck - foot, 0.12).translate(kept * HALF, (deck + foot) / 2, 0.06 - HALF)],
    brass: [
      post(0.16, 0.04)
        .rotateZ(Math.PI / 2)
        .translate(kept * HALF, deck - 0.6, 0),
    ],
  };
  return joined(
    atEach(bank.members.slice(0, across), half(kept > 0 ? 1 : 2)),
    atEach(bank.members.slice(across), joined(kept > 0 ? half(0, 1) : half(2, 3), outside)),
  );
}

/** Where the main bearings are: between the throws, and at each end. */
function bearingPlaces({ stations, length }: Plan): number[] {
  const places = stations.map(({ z }) => z).sort((a, b) => b - a);
  const between = places.slice(1).flatMap((z, i) => (places[i] - z > 0.5 ? [(places[i] + z) / 2] : []));
  return [length / 2 - 0.07, ...between, 0.07 - length / 2];
}

function crankcase(plan: Plan): Parts {
  const { foot, length, banks, engine } = plan;
  const fromRad = Math.PI / 2 + banks[banks.length - 1].axisRad + Math.asin(BORE / (foot - WALL));
  const shell = new Shape()
    .absarc(0, 0, foot, fromRad, SILL_RAD)
    .absarc(0, 0, foot - WALL, SILL_RAD, fromRad, true);
  const web = (rad: number): BufferGeometry =>
    plate(new Shape().absarc(0, 0, foot - WALL, rad, SILL_RAD - 0.25).lineTo(0, 0), 0.1);
  const [whole, front] = [web(fromRad), web(1.28 * Math.PI)];
  const bearing = disc(0.33, engine.layout === 'flat' ? 0.12 : 0.42);
  const places = bearingPlaces(plan);
  return {
    cast: [
      plate(shell, length, 0, 12),
      disc(foot + 0.04, 0.08, 36).translate(0, 0, -length / 2 - 0.04),
      ...places.flatMap((z, i) =>
        [i === 0 ? front : whole, bearing].map((part) => copyOf(part).translate(0, 0, z)),
      ),
    ],
    section: [
      box(WALL, PAINT, length)
        .translate(foot - WALL / 2, 0, 0)
        .rotateZ(SILL_RAD),
      plate(shell, PAINT, 0, 12).translate(0, 0, length / 2),
    ],
  };
}

function sump({ foot, length }: Plan): Parts {
  const [width, top] = [1.5 * foot, 0.16 - foot];
  const bolt = around(2, post(0.04, 0.16, 6).translate(width / 2 + 0.07, 0, 0));
  const count = Math.round(2 * length);
  return {
    cast: [slab(width + 0.3, 0.08, length - 0.02).translate(0, top - 0.1, 0)],
    iron: [
      slab(width, 0.5, length - 0.24, 0.12).translate(0, top - 0.33, 0),
      ...times(3, (i) => box(width + 0.1, 0.03, length - 0.16).translate(0, top - 0.26 - 0.1 * i, 0)),
    ],
    machined: times(count, (i) => copyOf(bolt).translate(0, top - 0.09, ((i + 0.5) / count - 0.5) * length)),
  };
}

export const block = (plan: Plan): Parts =>
  joined(
    crankcase(plan),
    sump(plan),
    plan.airCooled
      ? atEach(plan.stations, finnedCylinder(plan.foot + 0.1, plan.deck, 0.95))
      : joined(...plan.banks.map((bank) => bores(plan, bank))),
  );
