import { CARS, gearboxOf } from '@/core/catalog/cars/cars';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { DRAG_EVENTS, type DragEventName } from '@/core/choices';
import type { Pairs } from '@/core/curves';
import { optimalShiftRpms } from '@/core/drag/grades';
import { readRun, readTrace } from '@/core/drag/read-pass';
import type { Run } from '@/core/drag/run';
import type { TraceSample } from '@/core/drag/trace';
import { Control } from '@/core/sim/blocks/controls';
import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';

import type { RigFactory, RigOptions } from './rig';

export interface FactoryPassOptions extends RigOptions {
  engine: CarEngineDef;
  event: DragEventName;
  /** The engine's full-throttle curve. */
  torque: Pairs;
  /** From each gear's optimal speed, the speed to shift at. */
  shiftAt?: (optimalRpm: number) => number;
  reactionS?: number;
}

export interface FactoryPass {
  run: Omit<Run, 'id' | 'startedAt'>;
  trace: TraceSample[];
}

const HUMAN_REACTION_S = 0.28;
/** A driver errs on the side of missing the limiter. */
const cautious = (optimalRpm: number): number => 0.985 * optimalRpm;
const LONGEST_S = 90;

/** Has the factory driver make one pass. Returns null if the car cannot finish. */
export function factoryPass(createRig: RigFactory, options: FactoryPassOptions): FactoryPass | null {
  const { engine, event, torque, shiftAt = cautious, reactionS = HUMAN_REACTION_S } = options;
  const gearbox = gearboxOf(engine.carId, options.gearbox);
  const optimalRpms = optimalShiftRpms(torque, gearbox.ratios);
  const rig = createRig(options)
    .set(Control.DragEvent, DRAG_EVENTS.indexOf(event) + 1)
    .set(Control.FactoryDriver, 1)
    .set(Control.FactoryReactionS, reactionS)
    .set(Control.LaunchRpm, CARS[engine.carId].launchRpm)
    .press(Control.StagePresses);
  optimalRpms.forEach((rpm, i) => rig.set(Control.FactoryShiftRpm + i, shiftAt(rpm)));
  rig.advanceUntil(() => rig.read(PassSnap.Phase) > PassPhase.Run, LONGEST_S);
  if (rig.read(PassSnap.Phase) !== PassPhase.Finished) return null;
  const label = { id: '', startedAt: '', engineId: engine.carId, gearboxId: gearbox.id, event };
  return { run: readRun(rig.snapshot, label, optimalRpms), trace: readTrace(rig.snapshot) };
}
