import { z } from 'zod';

import { CAR_ENGINE_IDS, GEARBOX_TYPES } from '@/core/catalog/ids';
import { DRAG_EVENTS } from '@/core/choices';

const engineId = z.enum(CAR_ENGINE_IDS);
const gearboxId = z.enum(GEARBOX_TYPES);
const event = z.enum(DRAG_EVENTS);

export const sessionRequest = z.object({ idToken: z.string().min(1).max(8000) });
export const sessionReply = z.object({ token: z.string(), alias: z.string(), expiresAt: z.iso.datetime() });
export type Session = z.infer<typeof sessionReply>;

/** `id` is the idempotency key. */
export const runRequest = z.object({
  id: z.uuid().toLowerCase(),
  engineId,
  gearboxId,
  event,
  elapsedS: z.number().positive().max(60),
  reactionS: z.number().min(0, 'a foul cannot be posted').max(60),
  trapSpeedKmh: z.number().positive().max(500).nullable(),
  startedAt: z.iso.datetime().max(30),
  foul: z.literal(false, 'a foul cannot be posted').optional(),
});
export type PostedRun = z.infer<typeof runRequest>;

export const boardQuery = z.object({
  engineId,
  event,
  limit: z.coerce.number().int().min(1).max(100).default(50),
});
export type BoardQuery = z.input<typeof boardQuery>;

const entry = z.object({
  rank: z.int(),
  alias: z.string(),
  gearboxId,
  elapsedS: z.number(),
  trapSpeedKmh: z.number().nullable(),
});
export const boardReply = z.object({ entries: z.array(entry), own: entry.nullable() });
export type Board = z.infer<typeof boardReply>;
export type Entry = z.infer<typeof entry>;
