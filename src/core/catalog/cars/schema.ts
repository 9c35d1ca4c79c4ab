import { z } from 'zod';

import { CAR_ENGINE_IDS, GEARBOX_TYPES } from '../ids';

const gearboxSchema = z.strictObject({
  /** Ratios belong to a car and a type together, so within a car the type is the id. */
  id: z.enum(GEARBOX_TYPES),
  type: z.enum(GEARBOX_TYPES),
  ratios: z.array(z.number().min(0.4).max(6)).min(5).max(8),
  /** With any drop gear. */
  finalDrive: z.number().min(2).max(6),
});
export type Gearbox = z.infer<typeof gearboxSchema>;

export const carSchema = z.strictObject({
  id: z.enum(CAR_ENGINE_IDS),
  /** With a 75 kg driver. */
  massKg: z.number().min(400).max(2500),
  drive: z.enum(['FWD', 'RWD', 'AWD']),
  /** The share of the weight that rests on the driven tyres. */
  drivenShare: z.number().min(0.3).max(1),
  /** The height of the centre of mass over the wheelbase. */
  heightShare: z.number().min(0.12).max(0.25),
  /** Width in millimetres, profile in percent and rim in inches. */
  tyre: z.tuple([z.number(), z.number(), z.number()]),
  /** The tyres' peak coefficient of friction. */
  grip: z.number().min(0.8).max(1.45),
  dragAreaM2: z.number().min(0.4).max(1.2),
  /** Where launch control starts, and what the factory driver uses. */
  launchRpm: z.number().min(2000).max(9000),
  /** The first is the one that the car comes with. */
  gearboxes: z.array(gearboxSchema).min(1),
});
export type Car = z.infer<typeof carSchema>;
