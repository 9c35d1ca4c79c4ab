import { z } from 'zod';

import { ENGINES } from './catalog/engines';
import type { EngineId } from './catalog/ids';
import type { ListenPosition } from './choices';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(['purchase', 'family', 'restore']),
  verifiedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type Lockable = EngineId | ListenPosition;

/** The one rule of what Pro unlocks. */
export function isLocked(item: Lockable, pro: boolean): boolean {
  return !pro && (item === 'front' || (item in ENGINES && ENGINES[item as EngineId].tier === 'pro'));
}
