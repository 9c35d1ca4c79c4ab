import { z } from 'zod';

import { pistonShape } from '../piston/schema';

export const radialSchema = z.strictObject({
  ...pistonShape,
  kind: z.literal('radial'),
  propellerBlades: z.int().min(2).max(6),
  propellerDiameterM: z.number().min(1.5).max(4),
  impellerDiameterM: z.number().min(0.1).max(0.25),
  /** Turns of the impeller for each of the crank. */
  superchargerRatio: z.number().min(0).max(12),
});
export type RadialDef = z.infer<typeof radialSchema>;
