import { type BufferGeometry, Vector3 } from 'three';

import type { EngineLook } from '@/core/catalog/looks';

import { type Finish, joined, type Parts } from '../parts';
import {
  around,
  box,
  copyOf,
  disc,
  pipe,
  type Profile,
  profile,
  ring,
  sawnFaces,
  slab,
  spun,
  times,
} from '../solids';
import type { JetShape } from './shapes';

/** The casings are cut away on the side that faces the camera. */
const CUT = { fromRad: 0.9 * Math.PI, spanRad: 1.4 * Math.PI };
const SIDES = 40;
const WALL_M = 0.028;

const grown = (points: Profile, by: number): Profile => points.map(([radius, z]) => [radius + by, z]);

/** A wall between two surfaces, with its sawn faces painted. */
function wall(outer: Profile, outside: Finish, inner: Profile, inside: Finish): Parts {
  const ends = [0, -1].map((end) => spun([inner.at(end)!, outer.at(end)!], SIDES, CUT));
  return joined(
    { [outside]: [spun(outer, SIDES, { ...CUT, smooth: true }), ...ends] },
    { [inside]: [spun(inner, SIDES, { ...CUT, smooth: true })] },
    { section: [sawnFaces([...outer, ...[...inner].reverse()], CUT).rotateX(Math.PI / 2)] },
  );
}

const flange = ([radius, z]: Profile[0]): BufferGeometry =>
  spun(
    profile(
      `${radius},${z - 0.015} ${radius + 0.03},${z - 0.015} ${radius + 0.03},${z + 0.015} ${radius},${z + 0.015}`,
    ),
    SIDES,
    CUT,
  );

/** Copies of a part that stands on y, round what the cut has left. */
function roundCasing(count: number, part: BufferGeometry): BufferGeometry[] {
  return times(count, (i) => copyOf(part).rotateZ(Math.PI + CUT.fromRad + (CUT.spanRad * (i + 0.5)) / count));
}

function inlet({ cowl, duct }: JetShape, style: EngineLook['intake']): BufferGeometry[] {
  const [[outer, z], [inner]] = [cowl.at(-1)!, duct.at(-1)!];
  const girth = (outer - inner) / 2;
  const lip = times(9, (i): Profile[0] => [
    inner + girth * (1 + Math.cos((i * Math.PI) / 8)),
    z + 2 * girth * Math.sin((i * Math.PI) / 8),
  ]);
  const guard = {
    plenum: [],
    trumpets: [
      spun(
        profile(
          `${inner},${z} ${inner + 0.03},${z + 0.2} ${inner + 0.11},${z + 0.32} ${inner + 0.25},${z + 0.37}`,
        ),
        56,
        { smooth: true },
      ),
    ],
    filter: [
      ring(0.4 * inner, 0.01, z + 0.15),
      ring(0.7 * inner, 0.01, z + 0.15),
      ring(inner, 0.02, z + 0.15),
      around(16, box(0.012, inner, 0.03).translate(0, inner / 2, z + 0.15)),
    ],
  }[style];
  return [spun(lip, SIDES, { ...CUT, smooth: true }), sawnFaces(lip, CUT).rotateX(Math.PI / 2), ...guard];
}

/** The annular combustor and its fuel nozzles. */
function combustor({ burner: { z, radius, girth } }: JetShape): Parts {
  return {
    burner: [ring(radius, girth).scale(1, 1, 2).translate(0, 0, z)],
    forged: [-0.07, 0, 0.07].map((along) => ring(radius + girth - Math.abs(along) / 7, 0.006, z + along)),
    brass: [
      around(20, box(0.014, 0.08, 0.05).translate(0, radius + 0.04, z + 0.15)),
      ring(radius + 0.08, 0.009, z + 0.15),
    ],
  };
}

/** The gearbox under the engine, and the lines that run along its case. */
function plumbing(radius: number, from: number, to: number): Parts {
  const line = (rad: number, drift: number): BufferGeometry =>
    pipe(
      times(6, (i) => {
        const [turn, reach] = [rad + (i > 2 ? drift : 0), i % 5 === 0 ? radius - 0.04 : radius + 0.035];
        return new Vector3(
          reach * Math.sin(turn),
          -reach * Math.cos(turn),
          from + (to - from) * [0, 0.05, 0.4, 0.55, 0.95, 1][i],
        );
      }),
      0.014,
      30,
      6,
    );
  const z = 0.7 * from + 0.3 * to;
  return {
    cast: [slab(0.4, 0.16, 0.7).translate(0, -radius - 0.05, z)],
    iron: [-0.12, 0.12].map((x) => disc(0.075, 1).translate(x, -radius - 0.08, z)),
    machined: [0.45, -0.7, -1.4, -2.2].map((rad) => line(rad, 0.2)),
    brass: [0.75, -1, -1.8].map((rad) => line(rad, -0.2)),
  };
}

const afterburner = ({ cowl, tail }: JetShape): Parts =>
  joined(plumbing(0.53, 1.5, -0.9), {
    forged: [...cowl.slice(0, -1), ...grown(tail, WALL_M)].map(flange),
    iron: times(7, (i) => flange([0.455, -0.55 - 0.16 * i])),
    flameHolder: [
      ...[0.16, 0.27, 0.38].map((radius) => ring(radius, 0.016, -0.9)),
      around(8, box(0.02, 0.36, 0.03).translate(0, 0.28, -0.9)),
    ],
  });

/** Every part of a turbofan that stands still. */
export function jetCasings(shape: JetShape, look: EngineLook, mixed: boolean): Parts {
  const {
    cowl,
    duct,
    core,
    tail,
    guideVanes: [z, hub, tip, count],
  } = shape;
  return joined(
    wall(cowl, 'cover', duct, 'cast'),
    wall(grown(core, WALL_M), 'cast', core, 'iron'),
    wall(grown(tail, WALL_M), 'outlet', tail, 'header'),
    {
      machined: inlet(shape, look.intake),
      forged: roundCasing(
        count,
        box(0.008, tip - hub, 0.11)
          .rotateY(0.25)
          .translate(0, (hub + tip) / 2, z),
      ),
    },
    combustor(shape),
    mixed ? afterburner(shape) : { forged: grown(core, WALL_M).slice(0, -1).map(flange) },
  );
}
