import { z } from 'zod';

import { MAX_CYLINDERS } from '@/core/sim/blocks/snapshot/piston';

import { identityShape } from '../identity';
import { CAR_ENGINE_IDS, GEARBOX_TYPES } from '../ids';
import { between, wholeBetween } from '../ranges';
import { findInconsistency } from './consistency';

const cylinderNumbers = z.array(wholeBetween(1, MAX_CYLINDERS)).min(1).max(MAX_CYLINDERS);

/**
 * What the car engines and the radial share. Diameters are in bores, lengths in strokes and switching
 * speeds in shares of the redline, so that an engine of another size is still in proportion.
 */
export const pistonShape = {
  ...identityShape,
  cylinders: wholeBetween(2, MAX_CYLINDERS),
  layout: z.enum(['inline', 'vee', 'flat', 'radial']),
  bankAngleDeg: between(0, 180),
  /** The cylinder numbers of each physical bank, front to rear. */
  banks: z.array(cylinderNumbers).max(MAX_CYLINDERS),
  firingOrder: cylinderNumbers,
  /** The firing angle of cylinder i+1 within the 720° cycle. */
  crankAngles: z.array(between(0, 719.9)).max(MAX_CYLINDERS),
  boreMm: between(50, 160),
  strokeMm: between(40, 180),
  /** Between centres; the master rod of a radial. */
  rodMm: between(55, 450),
  /** A radial's link pins lie this many strokes from the crankpin. 0 puts every rod on the crank. */
  linkPinStrokes: between(0, 0.55),
  compressionRatio: between(5, 15),
  valvesPerCylinder: wholeBetween(2, 5),
  manifold: z.enum(['single', 'dual', 'stacks']),
  /** The cylinder numbers whose primaries meet in each collector. With none, each has an open stack. */
  collectors: z.array(cylinderNumbers).max(MAX_CYLINDERS),
  idleRpm: between(450, 2000),
  redlineRpm: between(2000, 12000),

  /** The crank and flywheel, for each litre of the displacement plus four cylinders' worth. */
  flywheelKgM2PerL: between(0.015, 1),
  /** A piston and the small end of its rod, for each litre that the cylinder sweeps. */
  reciprocatingKgPerL: between(0.5, 2),
  /** Chen-Flynn's constant term, and its term in mean piston speed. */
  frictionBar: between(0.25, 0.8),
  frictionBarPerMS: between(0.015, 0.1),
  /** What the alternator and other accessories take above 800 rpm, for each litre. */
  accessoryWPerL: between(0, 500),
  /** The starter's stall torque at the crank, as a mean effective pressure on the flywheel's litres. */
  starterBar: between(3, 12),
  starterFreeRpm: between(80, 450),

  /** All of a cylinder's intake valves as one of the same area, and the same for its exhaust valves. */
  intakeValveBores: between(0.4, 0.62),
  exhaustValveBores: between(0.34, 0.53),
  /** A port's effective area at high lift over its valve's area, as a flow bench gives it. */
  portFlow: between(0.45, 0.75),
  /** Full lift over one valve's diameter. */
  liftRatio: between(0.2, 0.38),
  /** From seat to seat: about 1.2 times the duration at 1 mm of lift. */
  intakeDurationDeg: between(220, 330),
  exhaustDurationDeg: between(220, 330),
  /** Full lift comes this long after top centre at idle and at the redline, or before it under load. */
  intakeCentreDeg: between(90, 135),
  exhaustCentreDeg: between(90, 130),
  /** How far a phaser can advance each cam; 0 for a fixed one. */
  intakePhaserDeg: between(0, 60),
  exhaustPhaserDeg: between(0, 30),
  /** Under load the intake phaser is fully advanced up to this share of the redline. */
  phaserShare: between(0.1, 0.8),
  /** Below this share of the redline, milder lobes work the valves; 0 with one profile. */
  camSwitchShare: between(0, 0.9),
  /** The milder lobes' duration over the others'. */
  lowCamShare: between(0.75, 1),

  /** The speed that the engine's swept air has in the open throttle at the redline. */
  throttleAirMS: between(25, 400),
  /** The flow past the shut throttle, over what the engine sweeps at idle. An idle control trims it. */
  idleAir: between(0.05, 0.5),
  plenumDisplacements: between(0.5, 4),
  /** From the plenum to the valve. */
  runnerBores: between(0.36, 0.66),
  runnerStrokes: between(1.5, 9),
  /** Above this share of the redline, a flap shortens the runners; 0 with one length. */
  runnerSwitchShare: between(0, 0.95),
  shortRunnerShare: between(0.3, 1),
  /** How far the port warms the charge towards the head's temperature, at full flow. */
  portHeating: between(0.03, 0.45),

  primaryBores: between(0.34, 0.6),
  primaryStrokes: between(1.5, 13),
  /** How much longer a collector's first primary is than its last, as a share of their mean. */
  primarySpread: between(0, 1),
  /** A collector's outlet area over that of all its primaries, and its length as far as the catalyst. */
  collectorAreaShare: between(0.25, 1.5),
  collectorStrokes: between(2, 16),
  /** What the catalyst and silencer hold back at the redline, with the cylinders filling completely. */
  backPressureKpa: between(0, 60),
  /** The share of each side's pulses that a balance pipe passes to the other; 0.5 mixes them fully. */
  crossover: between(0, 0.5),
  /** From the catalyst to the silencer. Pulses steepen along it, so a longer one rasps more. */
  midPipeStrokes: between(2, 45),
  /** The boom that a Helmholtz resonator on that pipe is tuned to take out. */
  resonatorHz: between(20, 300),
  /** The silencer's chamber: its length, its area over its pipes', and the share of its length that is packed. */
  silencerStrokes: between(2, 10),
  silencerAreaRatio: between(1, 25),
  silencerPacking: between(0.02, 1),
  tailpipeStrokes: between(2, 16),

  /** The whole burn at 4,000 rpm, in a fresh charge and an 86 mm bore. */
  burnDeg: between(35, 80),
  sparkPlugs: wholeBetween(1, 2),
  /** A carburettor has magnetos with fixed timing, and no idle control, limiter or fuel cut. */
  fuelling: z.enum(['injection', 'carburettor']),
  fixedSparkDeg: between(0, 45),
  /** The fuel-air ratio at full load, over the stoichiometric one. */
  powerEquivalence: between(1, 1.3),
  limiterCuts: z.enum(['fuel', 'spark']),
  /** How long the fuel stays on after a lift, with a late spark. */
  overrunFuelS: between(0, 3),
  /** What the fins shed in air at 40 m/s, for each kelvin and each litre; 0 for liquid cooling. */
  finWKPerL: between(0, 150),
  coldStart: z.boolean(),
  /** Divides the gas path's 24 kHz step, to check that the step is short enough. */
  substeps: z.literal([1, 2, 4]),
};

const carEngineFields = z.strictObject({
  ...pistonShape,
  kind: z.literal('car'),
  carId: z.enum(CAR_ENGINE_IDS),
  defaultGearboxId: z.enum(GEARBOX_TYPES),
});
export type CarEngineDef = z.infer<typeof carEngineFields>;
export type PistonDef = z.infer<z.ZodObject<typeof pistonShape>>;

/** Refuses fields that are each in range but contradict one another. Pass it to `superRefine`. */
export function checkPiston(engine: PistonDef, context: z.RefinementCtx): void {
  const fault = findInconsistency(engine);
  if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
}

export const carEngineSchema = carEngineFields.superRefine(checkPiston);
