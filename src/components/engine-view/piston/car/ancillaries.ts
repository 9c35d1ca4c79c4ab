import type { Parts } from '../../parts';
import { around, box, disc, profile, slab, spun } from '../../solids';
import type { Plan } from './plan';
import { belt, pulley, sprocket, type Wheel } from './wheels';

export const CRANK_PULLEY = 0.45;

/** The alternator's pulley. It is on the side that is not cut away. */
export function alternatorOf({ engine, foot, length }: Plan): Wheel & { z: number } {
  const [x, y] =
    engine.layout === 'flat' ? [-1.35, -1.05] : [-foot - 0.5, engine.layout === 'vee' ? -0.35 : 0.55];
  return { x, y, z: length / 2 + 0.5, radius: 0.18 };
}

/** The alternator with its belt, and the starter. */
export function ancillaries(plan: Plan): Parts {
  const { foot, length } = plan;
  const wheel = alternatorOf(plan);
  const body = [wheel.x, wheel.y, wheel.z - 0.6] as const;
  const starter = [-foot - 0.2, -0.55, 0.45 - length / 2] as const;
  return {
    cast: [
      spun(profile('0,-0.45 0.34,-0.45 0.42,-0.35 0.42,0.3 0.3,0.44 0,0.44')).translate(...body),
      slab(0.8, 0.2, 0.2)
        .translate(0.4, -0.1, 0)
        .translate(...body),
    ],
    brass: [around(14, box(0.07, 0.03, 0.26).translate(0, 0.412, 0.12)).translate(...body)],
    iron: [
      disc(0.43, 0.14)
        .translate(0, 0, -0.14)
        .translate(...body),
      disc(0.27, 1.1).translate(...starter),
    ],
    rubber: [belt([{ x: 0, y: 0, radius: CRANK_PULLEY }, wheel], 0.13).translate(0, 0, wheel.z)],
  };
}

/** The flywheel with its ring gear, and the pulley. */
export function crankEnds(plan: Plan): Parts {
  const { foot, length, airCooled } = plan;
  return {
    forged: [
      sprocket(foot + 0.25, 0.16).translate(0, 0, -length / 2 - 0.32),
      disc(0.22, 0.7).translate(0, 0, -length / 2),
    ],
    machined: airCooled ? [] : [pulley(CRANK_PULLEY).translate(0, 0, alternatorOf(plan).z)],
  };
}
