import { AIR_DENSITY_KG_M3, ZERO_CELSIUS_K } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { Snap } from '../blocks/snapshot/common';
import { CYLINDER_READINGS, CYLINDER_STRIDE, CylinderSnap, PistonSnap } from '../blocks/snapshot/piston';
import { Cylinder } from './cylinder';
import { FUEL_J_KG, GAS_R, STOICHIOMETRIC_FUEL_AIR } from './gas';
import { GasPath } from './gas-path';

/** The share of a full charge that burns in one degree, at the height of a usual burn. */
const PEAK_BURN_PER_DEG: f64 = 0.036;
/** What a wide-band gauge shows when there is no fuel. */
const LEANEST_READING: f64 = 30.0;

function publishCylinder(
  snapshot: Float64Array,
  at: i32,
  cylinder: Cylinder,
  fullHeatJ: f64,
  travelDeg: f64,
): void {
  const burnPerDeg: f64 = travelDeg > 0.0 ? cylinder.releasedJ / (fullHeatJ * travelDeg) : 0.0;
  snapshot[at + CylinderSnap.BurnRate] = burnPerDeg / PEAK_BURN_PER_DEG;
  snapshot[at + CylinderSnap.CycleHeat] = travelDeg > 0.0 ? cylinder.last.heatJ / fullHeatJ : 0.0;
  snapshot[at + CylinderSnap.IntakeLift] = cylinder.intakeLobe.lift(cylinder.angleDeg);
  snapshot[at + CylinderSnap.ExhaustLift] = cylinder.exhaustLobe.lift(cylinder.angleDeg);
  snapshot[at + CylinderSnap.HeaderWallC] = cylinder.primary.wallK - ZERO_CELSIUS_K;
}

function publishCylinders(snapshot: Float64Array, path: GasPath, rpm: f64): void {
  const count: f64 = path.cylinders.length as f64;
  const sweptKg: f64 = (AIR_DENSITY_KG_M3 * path.around.definition[PistonField.DisplacementM3]) / count;
  const fullHeatJ: f64 = sweptKg * STOICHIOMETRIC_FUEL_AIR * FUEL_J_KG;
  let airKg: f64 = 0.0;
  let fuelKg: f64 = 0.0;
  let peakK: f64 = 0.0;
  for (let i: i32 = 0; i < path.cylinders.length; i++) {
    const cylinder: Cylinder = path.cylinders[i];
    publishCylinder(
      snapshot,
      CYLINDER_READINGS + i * CYLINDER_STRIDE,
      cylinder,
      fullHeatJ,
      path.around.interval.travelDeg,
    );
    airKg += cylinder.last.airKg;
    fuelKg += cylinder.last.fuelKg;
    peakK += rpm > 0.0 ? cylinder.last.peakK : cylinder.temperatureK;
  }
  const fuelled: boolean = rpm > 0.0 && fuelKg * LEANEST_READING > airKg;
  snapshot[Snap.FuelKgS] = (fuelKg * rpm) / 120.0;
  snapshot[PistonSnap.AirFuelRatio] = fuelled ? airKg / fuelKg : LEANEST_READING;
  snapshot[PistonSnap.PeakPressureBar] =
    (rpm > 0.0 ? path.meanPeakPa() : path.cylinders[0].pressurePa) * 1e-5;
  snapshot[PistonSnap.PeakTemperatureK] = peakK / count;
}

/** Writes the readings that come from the gas path alone. */
export function publishGasPath(snapshot: Float64Array, path: GasPath, rpm: f64): void {
  publishCylinders(snapshot, path, rpm);
  publishLedger(snapshot, path);
  const intake = path.around.intake;
  snapshot[PistonSnap.ManifoldKpa] = intake.meanPa * 1e-3;
  snapshot[PistonSnap.ManifoldC] = intake.temperatureK - ZERO_CELSIUS_K;
  snapshot[PistonSnap.ThrottlePlate] = intake.plate;
  snapshot[PistonSnap.AirKgS] = rpm > 0.0 ? Math.max(intake.meanKgS, 0.0) : 0.0;
  snapshot[PistonSnap.HighCam] = path.around.valvetrain.highCam ? 1.0 : 0.0;

  let exhaustPa: f64 = 0.0;
  let exhaustK: f64 = 0.0;
  for (let i: i32 = 0; i < path.collectors.length; i++) {
    exhaustPa += path.collectors[i].meanPa;
    exhaustK += path.ports[i].gasK;
  }
  snapshot[PistonSnap.ExhaustKpa] = (exhaustPa * 1e-3) / (path.collectors.length as f64);
  snapshot[Snap.EgtC] = exhaustK / (path.collectors.length as f64) - ZERO_CELSIUS_K;
}

function publishLedger(snapshot: Float64Array, path: GasPath): void {
  const intake = path.around.intake;
  const ledger = path.around.ledger;
  let heldKg: f64 =
    (intake.pressurePa * path.around.definition[PistonField.PlenumM3]) / (GAS_R * intake.temperatureK);
  let heldJ: f64 = 0.0;
  for (let i: i32 = 0; i < path.cylinders.length; i++) {
    heldKg += path.cylinders[i].heldKg();
    heldJ += path.cylinders[i].energyJ;
  }
  snapshot[PistonSnap.HeldKg] = heldKg;
  snapshot[PistonSnap.HeldJ] = heldJ;
  snapshot[Snap.FuelUsedKg] = ledger.fuelKg;
  snapshot[PistonSnap.AirInKg] = intake.totalKg;
  snapshot[PistonSnap.GasOutKg] = ledger.gasOutKg;
  snapshot[PistonSnap.HeatReleasedJ] = ledger.heatReleasedJ;
  snapshot[PistonSnap.PistonWorkJ] = ledger.pistonWorkJ;
  snapshot[PistonSnap.WallLossJ] = ledger.wallLossJ;
  snapshot[PistonSnap.GasLossJ] = ledger.gasLossJ;
}
