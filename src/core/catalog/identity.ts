import { z } from 'zod';

import { CAR_ENGINE_IDS, ENGINE_IDS, GEARBOX_TYPES } from './ids';

/** The fields that every engine has, whatever its kind. */
export const identityShape = {
  id: z.enum(ENGINE_IDS),
  tier: z.enum(['free', 'pro']),
  carId: z.enum(CAR_ENGINE_IDS).nullable(),
  defaultGearboxId: z.enum(GEARBOX_TYPES).nullable(),
};
