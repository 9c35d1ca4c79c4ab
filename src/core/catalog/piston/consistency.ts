import type { PistonDef } from './schema';

export interface Inconsistency {
  field: keyof PistonDef;
  message: string;
}

const LEAST_ROD_RATIO = 1.3;
const MOST_ROD_RATIO = 2.6;
const LEAST_SPEED_RANGE = 3;
const MOST_PISTON_SPEED_M_S = 32;
const COLLECTORS = { stacks: 'no collector', single: 'one collector', dual: 'two or more collectors' };

export function manifoldOf(collectors: number[][]): PistonDef['manifold'] {
  if (collectors.length === 0) return 'stacks';
  return collectors.length === 1 ? 'single' : 'dual';
}

function namesEachCylinderOnce(numbers: number[], cylinders: number): boolean {
  return numbers.length === cylinders && new Set(numbers.filter((n) => n <= cylinders)).size === cylinders;
}

/** Going round the firing order, the angle may fall back only once, where the cycle ends. */
function anglesFollowOrder({ firingOrder, crankAngles }: PistonDef): boolean {
  const angles = firingOrder.map((cylinder) => crankAngles[cylinder - 1]);
  return angles.filter((angle, i) => angle > angles[(i + 1) % angles.length]).length === 1;
}

/** The first way in which an engine's fields contradict one another. */
export function findInconsistency(engine: PistonDef): Inconsistency | undefined {
  const { cylinders, collectors, strokeMm, redlineRpm } = engine;
  const eachOnce = `must name each cylinder from 1 to ${cylinders} once`;
  const rodRatio = engine.rodMm / strokeMm;
  const fastestRpm = Math.floor((MOST_PISTON_SPEED_M_S * 30_000) / strokeMm);
  const rules: [keyof PistonDef, boolean, string][] = [
    ['firingOrder', namesEachCylinderOnce(engine.firingOrder, cylinders), eachOnce],
    ['banks', namesEachCylinderOnce(engine.banks.flat(), cylinders), eachOnce],
    ['collectors', collectors.length === 0 || namesEachCylinderOnce(collectors.flat(), cylinders), eachOnce],
    [
      'manifold',
      engine.manifold === manifoldOf(collectors),
      `"${engine.manifold}" needs ${COLLECTORS[engine.manifold]}`,
    ],
    [
      'crankAngles',
      engine.crankAngles.length === cylinders,
      `must give an angle for each of ${cylinders} cylinders`,
    ],
    ['crankAngles', anglesFollowOrder(engine), 'must rise in the order that firingOrder gives'],
    [
      'rodMm',
      rodRatio >= LEAST_ROD_RATIO && rodRatio <= MOST_ROD_RATIO,
      `must be ${LEAST_ROD_RATIO} to ${MOST_ROD_RATIO} times strokeMm`,
    ],
    [
      'linkPinStrokes',
      engine.linkPinStrokes === 0 || engine.layout === 'radial',
      'must be 0 unless the layout is radial',
    ],
    [
      'linkPinStrokes',
      rodRatio - engine.linkPinStrokes >= 1.1,
      'must leave link rods of at least 1.1 strokes',
    ],
    [
      'redlineRpm',
      redlineRpm >= LEAST_SPEED_RANGE * engine.idleRpm,
      `must be at least ${LEAST_SPEED_RANGE} times idleRpm`,
    ],
    [
      'redlineRpm',
      redlineRpm <= fastestRpm,
      `must be at most ${fastestRpm} with this strokeMm, a mean piston speed of ${MOST_PISTON_SPEED_M_S} m/s`,
    ],
  ];
  const broken = rules.find(([, holds]) => !holds);
  return broken && { field: broken[0], message: broken[2] };
}
