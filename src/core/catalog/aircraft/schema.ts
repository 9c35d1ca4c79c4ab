import { z } from 'zod';

import { identityShape } from '../identity';
import { pistonShape } from '../piston/schema';

export const turbofanSchema = z.strictObject({
  ...identityShape,
  kind: z.literal('turbofan'),
  layout: z.enum(['separate-flow', 'mixed-flow']),
  fanDiameterM: z.number(),
  fanBlades: z.int(),
  stages: z.strictObject({
    fan: z.int(),
    booster: z.int(),
    compressor: z.int(),
    highTurbine: z.int(),
    lowTurbine: z.int(),
  }),
});
export type TurbofanDef = z.infer<typeof turbofanSchema>;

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
