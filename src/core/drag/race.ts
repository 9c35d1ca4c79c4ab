import type { DragEventName } from '@/core/choices';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import {
  EIGHTH_M,
  PassPhase,
  PassSnap,
  QUARTER_M,
  SIXTY_FT_M,
  THOUSAND_FT_M,
  THREE_THIRTY_FT_M,
} from '@/core/sim/blocks/snapshot/pass';

import { GOOD_WITHIN } from './grades';
import { progressAt, timeAt, type TraceSample } from './trace';

/** What each event measures along its lane, where it ends and where its splits are. */
export const COURSES = {
  quarter: {
    field: 'distM',
    finish: QUARTER_M,
    splits: [SIXTY_FT_M, THREE_THIRTY_FT_M, EIGHTH_M, THOUSAND_FT_M],
  },
  '0-100': { field: 'speedKmh', finish: 100, splits: [20, 40, 60, 80] },
} as const;

export interface Race {
  /** Shares of the lane. */
  own: number;
  other: number;
  /** How long ago the other lane was where this one is now: positive when behind. Null until both move. */
  gapS: number | null;
}

/** The opponent leaves at green plus its own reaction time. */
export function readRace(
  snapshot: Float64Array,
  event: DragEventName,
  rival?: { reactionS: number; trace: TraceSample[] },
): Race {
  const { field, finish } = COURSES[event];
  const phase = snapshot[PassSnap.Phase];
  if (phase < PassPhase.Launch || phase === PassPhase.Aborted) return { own: 0, other: 0, gapS: null };
  const moving = snapshot[event === 'quarter' ? PassSnap.DistanceM : DriveSnap.SpeedKmh];
  const progress =
    phase === PassPhase.Finished ? finish : phase === PassPhase.Run ? Math.min(moving, finish) : 0;
  if (!rival) return { own: progress / finish, other: 0, gapS: null };
  const sinceGreenS =
    phase === PassPhase.Finished
      ? snapshot[PassSnap.ReactionS] + snapshot[PassSnap.ElapsedS]
      : snapshot[PassSnap.SinceGreenS];
  const rivalS = sinceGreenS - rival.reactionS;
  return {
    own: progress / finish,
    other: Math.min(progressAt(rival.trace, field, rivalS) / finish, 1),
    gapS: progress > 0.002 * finish ? rivalS - timeAt(rival.trace, field, progress) : null,
  };
}

export const SHIFT_LIGHT_PAIRS = 6;
const FIRST_LIGHT = 0.74;

/** How many pairs of shift lights are lit. The last pair lights as a shift becomes good. */
export function shiftLights(rpm: number, optimalRpm: number | undefined): number {
  if (optimalRpm === undefined) return 0;
  const share = (rpm / optimalRpm - FIRST_LIGHT) / (1 - GOOD_WITHIN - FIRST_LIGHT);
  return Math.min(Math.max(Math.floor(1 + share * (SHIFT_LIGHT_PAIRS - 1)), 0), SHIFT_LIGHT_PAIRS);
}
