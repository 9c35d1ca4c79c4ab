import { z } from 'zod';

import { identityShape } from '../identity';

/** What the car engines and the radial share. */
export const pistonShape = {
  ...identityShape,
  cylinders: z.int(),
  layout: z.enum(['inline', 'vee', 'flat', 'radial']),
  bankAngleDeg: z.number(),
  /** The cylinder numbers of each physical bank, front to rear. */
  banks: z.array(z.array(z.int())),
  firingOrder: z.array(z.int()),
  /** The firing angle of cylinder i+1 within the 720° cycle. */
  crankAngles: z.array(z.number()),
  boreMm: z.number(),
  strokeMm: z.number(),
  rodMm: z.number(),
  compressionRatio: z.number(),
  valvesPerCylinder: z.int(),
  manifold: z.string(),
  /** The cylinder numbers whose primaries meet in each collector. */
  collectors: z.array(z.array(z.int())),
  idleRpm: z.number(),
  redlineRpm: z.number(),
};

export const carEngineSchema = z.strictObject({ ...pistonShape, kind: z.literal('car') });
export type CarEngineDef = z.infer<typeof carEngineSchema>;
export type PistonDef = Omit<CarEngineDef, 'kind'>;
