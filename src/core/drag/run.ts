import { z } from 'zod';

import { CAR_ENGINE_IDS, GEARBOX_TYPES } from '@/core/catalog/ids';
import { DRAG_EVENTS } from '@/core/choices';

import { GRADES } from './grades';

/** Rises whenever a change to the simulation changes the times. */
export const PHYSICS_VERSION = 1;

const SPLIT_NAMES = [
  'threeThirtyFtS',
  'eighthS',
  'eighthSpeedKmh',
  'thousandFtS',
  'to20KmhS',
  'to40KmhS',
  'to60KmhS',
  'to80KmhS',
] as const;

/** What the timing equipment gives for one lane. */
const timesSchema = z.object({
  reactionS: z.number(),
  sixtyFtS: z.number().nullable(),
  elapsedS: z.number().positive(),
  trapSpeedKmh: z.number().nullable(),
  splits: z.partialRecord(z.enum(SPLIT_NAMES), z.number()),
});
export type Times = z.infer<typeof timesSchema>;

export const runSchema = timesSchema.extend({
  id: z.uuid(),
  engineId: z.enum(CAR_ENGINE_IDS),
  gearboxId: z.enum(GEARBOX_TYPES),
  event: z.enum(DRAG_EVENTS),
  startedAt: z.iso.datetime(),
  /** `gear` is the one that was left. */
  shifts: z.array(z.object({ gear: z.int(), rpm: z.int(), optimalRpm: z.int(), grade: z.enum(GRADES) })),
  foul: z.boolean(),
  posted: z.enum(['no', 'pending', 'posted', 'failed']),
  physicsVersion: z.int(),
  /** The other lane, if there was one. */
  opponent: timesSchema.extend({ kind: z.enum(['ghost', 'factory']) }).optional(),
});
export type Run = z.infer<typeof runSchema>;
export type Shift = Run['shifts'][number];

/** Runs compete with each other only within one of these. */
export type RunClass = Pick<Run, 'engineId' | 'gearboxId' | 'event'>;

export const timesOf = (times: Times): Times => timesSchema.parse(times);

export const inClass = (run: RunClass, { engineId, gearboxId, event }: RunClass): boolean =>
  run.engineId === engineId && run.gearboxId === gearboxId && run.event === event;

const beats = (run: Run, best: Run | undefined): boolean =>
  !run.foul &&
  (!best ||
    run.elapsedS < best.elapsedS ||
    (run.elapsedS === best.elapsedS && run.startedAt < best.startedAt));

/** The quickest run that was no foul; of two equal ones, the earlier. */
export function bestRun(runs: readonly Run[], runClass: RunClass): Run | undefined {
  return runs.reduce<Run | undefined>(
    (best, run) => (inClass(run, runClass) && beats(run, best) ? run : best),
    undefined,
  );
}

/** Who reached the finish first, and by how much. A foul loses, and has no margin. */
export function outcome({
  opponent,
  foul,
  reactionS,
  elapsedS,
}: Run): { result: 'won' | 'lost' | 'tied'; marginS: number | null } | null {
  if (!opponent) return null;
  if (foul) return { result: 'lost', marginS: null };
  const leadMs = Math.round(1000 * (opponent.reactionS + opponent.elapsedS - reactionS - elapsedS));
  return { result: leadMs > 0 ? 'won' : leadMs < 0 ? 'lost' : 'tied', marginS: Math.abs(leadMs) / 1000 };
}
