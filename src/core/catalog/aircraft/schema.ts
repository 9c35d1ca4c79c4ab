import { z } from 'zod';

import { identityShape } from '../identity';
import { checkPiston, pistonShape } from '../piston/schema';
import { between, wholeBetween } from '../ranges';

export const radialSchema = z
  .strictObject({
    ...pistonShape,
    kind: z.literal('radial'),
    propellerBlades: wholeBetween(2, 6),
    propellerDiameterM: between(1.5, 4),
    impellerDiameterM: between(0.1, 0.25),
    /** Turns of the impeller for each of the crank. */
    superchargerRatio: between(0, 12),
    /** The manifold pressure that full throttle is held to. */
    manifoldStopInHg: between(25, 45),
  })
  .superRefine(checkPiston);
export type RadialDef = z.infer<typeof radialSchema>;

/** A two-spool turbofan, described at its rated dry thrust. Speeds are shares of what the gauges call 100%. */
export const turbofanSchema = z.strictObject({
  ...identityShape,
  kind: z.literal('turbofan'),
  fanDiameterM: between(0.6, 3),
  fanBlades: wholeBetween(16, 44),
  /** On the first stage of the high-pressure compressor. */
  coreBlades: wholeBetween(20, 60),
  n1Rpm: between(2500, 12_000),
  n2Rpm: between(10_000, 18_000),
  ratedN1: between(0.9, 1.02),
  ratedN2: between(0.9, 1.02),
  idleN2: between(0.57, 0.75),
  airflowKgS: between(60, 600),
  bypassRatio: between(0.25, 7),
  fanPressureRatio: between(1.4, 4.2),
  /** 1 when the fan feeds the core directly. */
  boosterPressureRatio: between(1, 2),
  compressorPressureRatio: between(6, 14),
  /** The compressor's work goes as this power of its speed. Variable stators make it more than 2. */
  compressorSteepness: between(2, 5),
  /** After the cooling air has mixed in. */
  turbineInletK: between(1400, 1850),
  fanEfficiency: between(0.78, 0.93),
  compressorEfficiency: between(0.8, 0.9),
  turbineEfficiency: between(0.84, 0.93),
  /** How much of its efficiency the compressor has lost by idle. */
  idleEfficiencyLoss: between(0, 0.2),
  lowSpoolKgM2: between(2, 150),
  highSpoolKgM2: between(1.5, 10),
  /** The starter's stall torque at the core. */
  starterNm: between(60, 400),
  fuelOnN2: between(0.18, 0.3),
  starterCutOutN2: between(0.45, 0.57),
  /** The most fuel for each pascal of burner pressure, over that at rated thrust. */
  accelerationFuel: between(1, 1.6),
  /** How far through the low-pressure turbine the temperature probes lie. */
  egtProbeShare: between(0, 1),
  egtLimitC: between(800, 1150),
  startLimitC: between(600, 850),
  /** 0 without an afterburner. With one, the streams mix and leave by a variable nozzle. */
  afterburnerK: z.union([z.literal(0), between(1500, 2200)], { error: 'must be 0, or from 1500 to 2200' }),
  afterburnerSegments: wholeBetween(1, 16),
});
export type TurbofanDef = z.infer<typeof turbofanSchema>;
