import { PASS_TRACE_SECTION } from '@/core/sim/blocks/snapshot/common';
import {
  PASS_SHIFTS,
  PassSnap,
  SHIFT_STRIDE,
  ShiftField,
  SPEED_SPLITS,
  TRACE_HZ,
  TRACE_STRIDE,
  TraceField,
} from '@/core/sim/blocks/snapshot/pass';

import { gradeShift } from './grades';
import { PHYSICS_VERSION, type Run, type Shift } from './run';
import type { TraceSample } from './trace';

export type RunLabel = Pick<Run, 'id' | 'engineId' | 'gearboxId' | 'event' | 'startedAt' | 'opponent'>;

const toMs = (seconds: number): number => Math.round(1000 * seconds) / 1000;
const toHundredth = (speed: number): number => Math.round(100 * speed) / 100;

export function readShift(
  snapshot: Float64Array,
  index: number,
  optimalRpms: readonly number[],
): Shift & { toGear: number } {
  const at = PASS_SHIFTS + index * SHIFT_STRIDE;
  const gear = snapshot[at + ShiftField.FromGear];
  const [rpm, optimalRpm] = [Math.round(snapshot[at + ShiftField.Rpm]), optimalRpms[gear - 1]];
  return {
    gear,
    toGear: snapshot[at + ShiftField.ToGear],
    rpm,
    optimalRpm,
    grade: gradeShift(rpm, optimalRpm),
  };
}

function readSplits(snapshot: Float64Array, quarter: boolean): Run['splits'] {
  const seconds = (field: number): number => toMs(snapshot[field]);
  if (!quarter) {
    const [to20KmhS, to40KmhS, to60KmhS, to80KmhS] = [0, 1, 2, 3].map((i) => seconds(SPEED_SPLITS + i));
    return { to20KmhS, to40KmhS, to60KmhS, to80KmhS };
  }
  return {
    threeThirtyFtS: seconds(PassSnap.ThreeThirtyFtS),
    eighthS: seconds(PassSnap.EighthS),
    eighthSpeedKmh: toHundredth(snapshot[PassSnap.EighthSpeedKmh]),
    thousandFtS: seconds(PassSnap.ThousandFtS),
  };
}

/** A finished pass as a `Run`. The times are the kernel's; the grades are added here, afterwards. */
export function readRun(snapshot: Float64Array, label: RunLabel, optimalRpms: readonly number[]): Run {
  const quarter = label.event === 'quarter';
  const foul = snapshot[PassSnap.Foul] === 1;
  const reactionS = toMs(snapshot[PassSnap.ReactionS]);
  return {
    ...label,
    // A foul never rounds up to a perfect light.
    reactionS: foul ? Math.min(reactionS, -0.001) : Math.abs(reactionS),
    sixtyFtS: quarter ? toMs(snapshot[PassSnap.SixtyFtS]) : null,
    elapsedS: toMs(snapshot[PassSnap.ElapsedS]),
    trapSpeedKmh: quarter ? toHundredth(snapshot[PassSnap.TrapSpeedKmh]) : null,
    splits: readSplits(snapshot, quarter),
    shifts: Array.from({ length: snapshot[PassSnap.ShiftCount] }, (_, i) => {
      const { gear, rpm, optimalRpm, grade } = readShift(snapshot, i, optimalRpms);
      return { gear, rpm, optimalRpm, grade };
    }),
    foul,
    posted: 'no',
    physicsVersion: PHYSICS_VERSION,
  };
}

export function readTrace(snapshot: Float64Array): TraceSample[] {
  return Array.from({ length: snapshot[PassSnap.TraceCount] }, (_, i) => {
    const at = PASS_TRACE_SECTION + i * TRACE_STRIDE;
    return {
      t: i / TRACE_HZ,
      distM: snapshot[at + TraceField.DistanceM],
      speedKmh: snapshot[at + TraceField.SpeedKmh],
      rpm: snapshot[at + TraceField.Rpm],
    };
  });
}
