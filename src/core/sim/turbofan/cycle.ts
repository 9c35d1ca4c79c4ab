import { AMBIENT_K, AMBIENT_PA } from '../atmosphere';
import { TurbofanField } from '../blocks/definition/turbofan';
import { clamp, lerp, pow } from '../math';
import { TICK_S } from '../timing';
import { AIR_J_KG_K, GAS_J_KG_K, isentropic, KEROSENE_J_KG, pressureRatioFor } from './gas';
import { Nozzle } from './nozzle';
import { Spool } from './spool';
import { Turbine } from './turbine';

/** The share of its pressure rise that survives the burner, and the duct behind the fan. */
const BURNER_RECOVERY: f64 = 0.95;
const DUCT_RECOVERY: f64 = 0.96;
/** The share of the fan's work that its speed alone sets, whatever pressure it meets. */
const FAN_WORK_BY_SPEED: f64 = 0.35;
/** The ducts take about 20 ms to fill. */
const FILLING_PER_TICK: f64 = 0.05;
/** The hot section's metal: the gas flow that it would bring half way to its own temperature, and its heat capacity. */
const SOAK_FLOW_SHARE: f64 = 0.004;
const METAL_J_K_PER_KG_S: f64 = 500.0;
const LEAST_FLOW_KG_S: f64 = 1e-3;

/** The gas path from inlet to nozzles. It sizes its own turbines and nozzles to balance at rated thrust. */
export class Cycle {
  readonly low: Spool;
  readonly high: Spool;
  readonly highTurbine: Turbine;
  readonly lowTurbine: Turbine;
  /** The core's nozzle, or the one that both streams share. */
  readonly nozzle: Nozzle = new Nozzle(GAS_J_KG_K);
  readonly fanNozzle: Nozzle = new Nozzle(AIR_J_KG_K);
  readonly mixed: boolean;
  ratedFuelKgS: f64 = 0.0;
  ratedBurnerPa: f64 = 0.0;
  ratedAreaM2: f64 = 0.0;
  /** The powers that the two spools' compressors take. */
  lowW: f64 = 0.0;
  highW: f64 = 0.0;
  airKgS: f64 = 0.0;
  coreKgS: f64 = 0.0;
  // Total temperatures and pressures, named for the part that the gas has just left.
  fanK: f64 = AMBIENT_K;
  fanPa: f64 = AMBIENT_PA;
  boosterK: f64 = AMBIENT_K;
  boosterPa: f64 = AMBIENT_PA;
  compressorK: f64 = AMBIENT_K;
  compressorPa: f64 = AMBIENT_PA;
  burnerK: f64 = AMBIENT_K;
  burnerPa: f64 = AMBIENT_PA;
  highTurbineK: f64 = AMBIENT_K;
  highTurbinePa: f64 = AMBIENT_PA;
  lowTurbineK: f64 = AMBIENT_K;
  lowTurbinePa: f64 = AMBIENT_PA;
  /** What enters the jet pipe, ahead of any afterburner. */
  pipeK: f64 = AMBIENT_K;
  pipeKgS: f64 = 0.0;
  metalK: f64 = AMBIENT_K;
  private readonly definition: Float64Array;
  private readonly ratedCoreKgS: f64;
  private ratedFanRiseK: f64 = 0.0;
  private ratedBoosterWarming: f64 = 0.0;
  private ratedCompressorWarming: f64 = 0.0;
  private ratedBoosterK: f64 = AMBIENT_K;
  /** On a mixed-flow engine, the turbine's exit pressure rise over the jet pipe's. */
  private mixerRatio: f64 = 1.0;

  constructor(definition: Float64Array) {
    const low = new Spool(
      definition[TurbofanField.N1Rpm],
      definition[TurbofanField.RatedN1],
      definition[TurbofanField.LowSpoolKgM2],
    );
    const high = new Spool(
      definition[TurbofanField.N2Rpm],
      definition[TurbofanField.RatedN2],
      definition[TurbofanField.HighSpoolKgM2],
    );
    this.definition = definition;
    this.low = low;
    this.high = high;
    this.highTurbine = new Turbine(high, definition[TurbofanField.TurbineEfficiency]);
    this.lowTurbine = new Turbine(low, definition[TurbofanField.TurbineEfficiency]);
    this.mixed = definition[TurbofanField.AfterburnerK] > 0.0;
    this.ratedCoreKgS = definition[TurbofanField.AirflowKgS] / (1.0 + definition[TurbofanField.BypassRatio]);
    this.size();
  }

  /** Passes the air through for one tick, with this much fuel burning in the burner and the jet pipe. */
  tick(fuelKgS: f64, afterburnerKgS: f64, afterburnerW: f64): void {
    this.compress();
    this.burn(fuelKgS);
    const gasKgS: f64 = this.coreKgS + fuelKgS;
    const lowDrop: f64 = this.lowTurbine.resistance * this.highTurbineK;
    const lowShare: f64 = lowDrop / (lowDrop + this.highTurbine.resistance * this.burnerK);
    const exitSquared: f64 = this.lowTurbinePa * this.lowTurbinePa;
    this.highTurbinePa = Math.sqrt(lerp(exitSquared, this.burnerPa * this.burnerPa, lowShare));
    this.highTurbineK = this.highTurbine.expand(gasKgS, this.burnerK, this.burnerPa, this.highTurbinePa);
    this.lowTurbineK = this.lowTurbine.expand(
      gasKgS,
      this.highTurbineK,
      this.highTurbinePa,
      this.lowTurbinePa,
    );
    this.exhaust(gasKgS, afterburnerKgS, afterburnerW);
  }

  egtK(): f64 {
    return lerp(this.highTurbineK, this.lowTurbineK, this.definition[TurbofanField.EgtProbeShare]);
  }

  thrustN(): f64 {
    return this.nozzle.thrustN() + this.fanNozzle.thrustN();
  }

  private size(): void {
    const definition: Float64Array = this.definition;
    const airKgS: f64 = definition[TurbofanField.AirflowKgS];
    const coreKgS: f64 = this.ratedCoreKgS;
    const fanRatio: f64 = definition[TurbofanField.FanPressureRatio];
    const boosterRatio: f64 = definition[TurbofanField.BoosterPressureRatio];
    const compressorRatio: f64 = definition[TurbofanField.CompressorPressureRatio];
    const fanEfficiency: f64 = definition[TurbofanField.FanEfficiency];
    this.ratedFanRiseK = (AMBIENT_K * isentropic(fanRatio, AIR_J_KG_K)) / fanEfficiency;
    this.ratedBoosterWarming = isentropic(boosterRatio, AIR_J_KG_K) / fanEfficiency;
    this.ratedCompressorWarming =
      isentropic(compressorRatio, AIR_J_KG_K) / definition[TurbofanField.CompressorEfficiency];
    const fanK: f64 = AMBIENT_K + this.ratedFanRiseK;
    const boosterK: f64 = fanK * (1.0 + this.ratedBoosterWarming);
    const compressorK: f64 = boosterK * (1.0 + this.ratedCompressorWarming);
    const burnerK: f64 = definition[TurbofanField.TurbineInletK];
    const heatJKg: f64 = GAS_J_KG_K * (burnerK - compressorK);
    this.ratedBoosterK = boosterK;
    this.ratedFuelKgS = (coreKgS * heatJKg) / (KEROSENE_J_KG - heatJKg);
    this.ratedBurnerPa = AMBIENT_PA * lerp(1.0, fanRatio * boosterRatio * compressorRatio, BURNER_RECOVERY);

    const gasKgS: f64 = coreKgS + this.ratedFuelKgS;
    const coolingPerK: f64 = AIR_J_KG_K / (gasKgS * GAS_J_KG_K);
    const highCoolingK: f64 = coolingPerK * coreKgS * (compressorK - boosterK);
    const lowCoolingK: f64 = coolingPerK * (airKgS * this.ratedFanRiseK + coreKgS * (boosterK - fanK));
    const betweenPa: f64 = this.highTurbine.size(gasKgS, burnerK, this.ratedBurnerPa, highCoolingK);
    const exitRatio: f64 =
      this.lowTurbine.size(gasKgS, burnerK - highCoolingK, betweenPa, lowCoolingK) / AMBIENT_PA;
    const exitK: f64 = burnerK - highCoolingK - lowCoolingK;
    const ductRatio: f64 = lerp(1.0, fanRatio, DUCT_RECOVERY);
    const bypassKgS: f64 = airKgS - coreKgS;
    if (this.mixed) {
      this.mixerRatio = (exitRatio - 1.0) / (ductRatio - 1.0);
      this.nozzle.size(gasKgS + bypassKgS, lerp(exitK, fanK, bypassKgS / (gasKgS + bypassKgS)), ductRatio);
    } else {
      this.nozzle.size(gasKgS, exitK, exitRatio);
      this.fanNozzle.size(bypassKgS, fanK, ductRatio);
    }
    this.ratedAreaM2 = this.nozzle.areaM2;
  }

  /** The fan's speed sets its flow, and the nozzle its pressure. The other compressors' speeds set their work. */
  private compress(): void {
    const definition: Float64Array = this.definition;
    const lowPace: f64 = this.low.pace();
    const fanEfficiency: f64 = definition[TurbofanField.FanEfficiency];
    const byPressureK: f64 = (AMBIENT_K * isentropic(this.fanPa / AMBIENT_PA, AIR_J_KG_K)) / fanEfficiency;
    const fanRiseK: f64 = lerp(byPressureK, this.ratedFanRiseK * lowPace * lowPace, FAN_WORK_BY_SPEED);
    const boosterWarming: f64 = this.ratedBoosterWarming * lowPace * lowPace;
    const ratedKgS: f64 = definition[TurbofanField.AirflowKgS];
    // A fan of several stages swallows less than its share at low speed, as its last stage chokes.
    const fanKgS: f64 = ratedKgS * lowPace * (this.mixed ? lerp(0.45, 1.0, lowPace) : 1.0);
    this.airKgS = Math.max(fanKgS, this.coreKgS);
    this.fanK = AMBIENT_K + fanRiseK;
    this.boosterK = this.fanK * (1.0 + boosterWarming);
    this.boosterPa = this.fanPa * pressureRatioFor(boosterWarming * fanEfficiency, AIR_J_KG_K);
    this.lowW = AIR_J_KG_K * (fanKgS * fanRiseK + this.coreKgS * (this.boosterK - this.fanK));

    const pace: f64 = this.high.pace();
    const corrected: f64 = pace * Math.sqrt(this.ratedBoosterK / this.boosterK);
    // The stators close as the speed falls, until they meet their stops and the work goes as its square.
    const stators: f64 = pow(clamp(corrected, 0.5, 1.1), definition[TurbofanField.CompressorSteepness] - 2.0);
    const warming: f64 = this.ratedCompressorWarming * corrected * corrected * stators;
    const offDesign: f64 = clamp((1.0 - pace) / (1.0 - definition[TurbofanField.IdleN2]), 0.0, 1.0);
    const efficiency: f64 =
      definition[TurbofanField.CompressorEfficiency] -
      definition[TurbofanField.IdleEfficiencyLoss] * offDesign;
    this.compressorK = this.boosterK * (1.0 + warming);
    this.compressorPa = this.boosterPa * pressureRatioFor(warming * efficiency, AIR_J_KG_K);
    this.highW = AIR_J_KG_K * this.coreKgS * (this.compressorK - this.boosterK);
  }

  /** The turbines pass less of a hotter gas, so the flow and the burner's temperature settle together. */
  private burn(fuelKgS: f64): void {
    this.burnerPa = Math.max(lerp(AMBIENT_PA, this.compressorPa, BURNER_RECOVERY), this.lowTurbinePa);
    const resistance: f64 =
      this.highTurbine.resistance * this.burnerK + this.lowTurbine.resistance * this.highTurbineK;
    const passedKgS: f64 = Math.sqrt(
      (this.burnerPa * this.burnerPa - this.lowTurbinePa * this.lowTurbinePa) / resistance,
    );
    this.coreKgS = Math.max(lerp(this.coreKgS, passedKgS - fuelKgS, FILLING_PER_TICK), 0.0);
    if (this.high.speedRadS === 0.0) this.coreKgS = 0.0;

    const gasKgS: f64 = this.coreKgS + fuelKgS + LEAST_FLOW_KG_S;
    const flameK: f64 =
      this.compressorK + Math.min((fuelKgS * KEROSENE_J_KG) / (gasKgS * GAS_J_KG_K), 1800.0);
    const soakKgS: f64 = SOAK_FLOW_SHARE * this.ratedCoreKgS;
    this.burnerK = lerp(flameK, this.metalK, soakKgS / (soakKgS + gasKgS));
    const soakW: f64 = gasKgS * GAS_J_KG_K * (flameK - this.burnerK);
    this.metalK += (soakW * TICK_S) / (METAL_J_K_PER_KG_S * this.ratedCoreKgS);
  }

  private exhaust(gasKgS: f64, afterburnerKgS: f64, afterburnerW: f64): void {
    const bypassKgS: f64 = Math.max(this.airKgS - this.coreKgS, 0.0);
    const joiningKgS: f64 = this.mixed ? bypassKgS : 0.0;
    this.pipeKgS = gasKgS + joiningKgS;
    this.pipeK = lerp(this.lowTurbineK, this.fanK, joiningKgS / (this.pipeKgS + LEAST_FLOW_KG_S));
    const jetKgS: f64 = this.pipeKgS + afterburnerKgS;
    this.nozzle.pass(jetKgS, this.pipeK + afterburnerW / ((jetKgS + LEAST_FLOW_KG_S) * GAS_J_KG_K));
    if (!this.mixed) this.fanNozzle.pass(bypassKgS, this.fanK);

    const ductRatio: f64 = this.mixed ? this.nozzle.pressureRatio : this.fanNozzle.pressureRatio;
    const fanPa: f64 = AMBIENT_PA * lerp(1.0, ductRatio, 1.0 / DUCT_RECOVERY);
    const exitPa: f64 = AMBIENT_PA * lerp(1.0, this.nozzle.pressureRatio, this.mixerRatio);
    this.fanPa = lerp(this.fanPa, fanPa, FILLING_PER_TICK);
    this.lowTurbinePa = lerp(this.lowTurbinePa, exitPa, FILLING_PER_TICK);
  }
}
