import { AIR_DENSITY_KG_M3, AMBIENT_PA } from '@/core/sim/atmosphere';
import {
  CYLINDER_FIELD_STRIDE,
  CYLINDER_FIELDS,
  CylinderField,
  PistonField,
} from '@/core/sim/blocks/definition/piston';
import { clamp } from '@/core/sim/math';
import { GAS_R } from '@/core/sim/piston/gas';

import type { PistonDef } from './schema';
import { displacementL } from './size';

/** A wave must take longer than a coupling interval to return, and must fit its delay line. */
const SHORTEST_PIPE_M = 0.2;
const LONGEST_PIPE_M = 1.6;
const LONGEST_MID_PIPE_M = 3.3;
const REFERENCE_BORE_MM = 86;
const FULL_LOAD_EXHAUST_K = 1100;

type Fields = Partial<Record<PistonField, number>>;

const areaM2 = (engine: PistonDef, bores: number): number =>
  (Math.PI / 4e6) * (bores * engine.boreMm) * (bores * engine.boreMm);
const lengthM = (engine: PistonDef, strokes: number): number => (strokes * engine.strokeMm) / 1000;
const pipeM = (engine: PistonDef, strokes: number): number =>
  clamp(lengthM(engine, strokes), SHORTEST_PIPE_M, LONGEST_PIPE_M);
const sweptAtRedlineM3S = (engine: PistonDef): number =>
  (displacementL(engine) * engine.redlineRpm) / 120_000;

function crankFields(engine: PistonDef): Fields {
  const litres = displacementL(engine);
  // With few cylinders, it is each one's compression that sizes the flywheel and the starter.
  const sizingL = litres * (1 + 4 / engine.cylinders);
  return {
    [PistonField.Cylinders]: engine.cylinders,
    [PistonField.BoreM]: engine.boreMm / 1000,
    [PistonField.StrokeM]: engine.strokeMm / 1000,
    [PistonField.RodM]: engine.rodMm / 1000,
    [PistonField.LinkPinM]: lengthM(engine, engine.linkPinStrokes),
    [PistonField.CompressionRatio]: engine.compressionRatio,
    [PistonField.DisplacementM3]: litres / 1000,
    [PistonField.IdleRpm]: engine.idleRpm,
    [PistonField.RedlineRpm]: engine.redlineRpm,
    [PistonField.RotatingKgM2]: engine.flywheelKgM2PerL * sizingL,
    [PistonField.ReciprocatingKg]: (engine.reciprocatingKgPerL * litres) / engine.cylinders,
    [PistonField.FrictionPa]: engine.frictionBar * 1e5,
    [PistonField.FrictionPaPerMS]: engine.frictionBarPerMS * 1e5,
    [PistonField.AccessoryW]: engine.accessoryWPerL * litres,
    [PistonField.StarterStallNm]: (engine.starterBar * 100 * sizingL) / (4 * Math.PI),
    [PistonField.StarterFreeRpm]: engine.starterFreeRpm,
    [PistonField.FinWK]: engine.finWKPerL * litres,
    [PistonField.ColdStart]: Number(engine.coldStart),
    [PistonField.Substeps]: engine.substeps,
  };
}

function headFields(engine: PistonDef): Fields {
  return {
    [PistonField.IntakeValveM2]: engine.portFlow * areaM2(engine, engine.intakeValveBores),
    [PistonField.ExhaustValveM2]: engine.portFlow * areaM2(engine, engine.exhaustValveBores),
    [PistonField.LiftRatio]: engine.liftRatio,
    [PistonField.IntakeDurationDeg]: engine.intakeDurationDeg,
    [PistonField.IntakeCentreDeg]: engine.intakeCentreDeg,
    [PistonField.IntakePhaserDeg]: engine.intakePhaserDeg,
    [PistonField.ExhaustDurationDeg]: engine.exhaustDurationDeg,
    [PistonField.ExhaustCentreDeg]: engine.exhaustCentreDeg,
    [PistonField.ExhaustPhaserDeg]: engine.exhaustPhaserDeg,
    [PistonField.PhaserRpm]: engine.phaserShare * engine.redlineRpm,
    [PistonField.CamSwitchRpm]: engine.camSwitchShare * engine.redlineRpm,
    [PistonField.LowCamShare]: engine.lowCamShare,
    // The flame has further to go in a wider bore.
    [PistonField.BurnDeg]: engine.burnDeg * Math.sqrt(engine.boreMm / REFERENCE_BORE_MM),
    [PistonField.SparkPlugs]: engine.sparkPlugs,
    [PistonField.Managed]: Number(engine.fuelling === 'injection'),
    [PistonField.FixedSparkDeg]: engine.fixedSparkDeg,
    [PistonField.PowerEquivalence]: engine.powerEquivalence,
    [PistonField.SparkLimiter]: Number(engine.limiterCuts === 'spark'),
    [PistonField.OverrunFuelS]: engine.overrunFuelS,
  };
}

/** The orifice behind each collector that gives the stated back pressure; 0 when there is none. */
function silencerM2(engine: PistonDef): number {
  const backPa = engine.backPressureKpa * 1000;
  if (backPa === 0 || engine.collectors.length === 0) return 0;
  const flowKgS = (AIR_DENSITY_KG_M3 * sweptAtRedlineM3S(engine)) / engine.collectors.length;
  return flowKgS / Math.sqrt((2 * backPa * (AMBIENT_PA + backPa)) / (GAS_R * FULL_LOAD_EXHAUST_K));
}

function pipeFields(engine: PistonDef): Fields {
  const primaryM2 = areaM2(engine, engine.primaryBores);
  const joined = engine.cylinders / (engine.collectors.length || engine.cylinders);
  return {
    [PistonField.ThrottleM2]: sweptAtRedlineM3S(engine) / engine.throttleAirMS,
    [PistonField.IdleAir]: engine.idleAir,
    [PistonField.PlenumM3]: (engine.plenumDisplacements * displacementL(engine)) / 1000,
    [PistonField.RunnerM2]: areaM2(engine, engine.runnerBores),
    [PistonField.RunnerM]: lengthM(engine, engine.runnerStrokes),
    [PistonField.ShortRunnerM]: lengthM(engine, engine.runnerStrokes * engine.shortRunnerShare),
    [PistonField.RunnerSwitchRpm]: engine.runnerSwitchShare * engine.redlineRpm,
    [PistonField.PortHeating]: engine.portHeating,
    [PistonField.Collectors]: engine.collectors.length,
    [PistonField.PrimaryM2]: primaryM2,
    [PistonField.CollectorM2]: primaryM2 * Math.max(engine.collectorAreaShare * joined, 1),
    [PistonField.CollectorM]: pipeM(engine, engine.collectorStrokes),
    [PistonField.SilencerM2]: silencerM2(engine),
    [PistonField.Crossover]: engine.collectors.length === 2 ? engine.crossover : 0,
    [PistonField.MidPipeM]: Math.min(lengthM(engine, engine.midPipeStrokes), LONGEST_MID_PIPE_M),
    [PistonField.ResonatorHz]: engine.resonatorHz,
    [PistonField.SilencerM]: pipeM(engine, engine.silencerStrokes),
    [PistonField.SilencerAreaRatio]: engine.silencerAreaRatio,
    [PistonField.SilencerPacking]: engine.silencerPacking,
    [PistonField.TailpipeM]: pipeM(engine, engine.tailpipeStrokes),
  };
}

export function encodePiston(engine: PistonDef, block: Float64Array): void {
  Object.assign(block, crankFields(engine), headFields(engine), pipeFields(engine));
  const outlets =
    engine.collectors.length > 0 ? engine.collectors : engine.crankAngles.map((_, i) => [i + 1]);
  outlets.forEach((cylinders, outlet) => {
    cylinders.forEach((cylinder, place) => {
      const fields = CYLINDER_FIELDS + (cylinder - 1) * CYLINDER_FIELD_STRIDE;
      const forward = cylinders.length > 1 ? 0.5 - place / (cylinders.length - 1) : 0;
      block[fields + CylinderField.FiringDeg] = engine.crankAngles[cylinder - 1];
      block[fields + CylinderField.Outlet] = outlet;
      block[fields + CylinderField.PrimaryM] = pipeM(
        engine,
        engine.primaryStrokes * (1 + engine.primarySpread * forward),
      );
    });
  });
}
