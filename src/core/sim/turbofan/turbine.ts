import { clamp } from '../math';
import { GAS_J_KG_K, isentropic, pressureRatioFor } from './gas';
import { Spool } from './spool';

/** A turbine that passes gas by Stodola's ellipse, and works best at its rated ratio of blade to gas speed. */
export class Turbine {
  /** Inlet pressure squared less exit pressure squared, over flow squared times inlet temperature. */
  resistance: f64 = 1.0;
  torqueNm: f64 = 0.0;
  private readonly spool: Spool;
  private readonly efficiency: f64;
  private ratedDropK: f64 = 1.0;

  constructor(spool: Spool, efficiency: f64) {
    this.spool = spool;
    this.efficiency = efficiency;
  }

  /** Sizes it to cool the rated flow by `coolingK`, and returns the pressure that this leaves. */
  size(flowKgS: f64, inletK: f64, inletPa: f64, coolingK: f64): f64 {
    this.ratedDropK = coolingK / this.efficiency;
    const exitPa: f64 = inletPa * pressureRatioFor(-this.ratedDropK / inletK, GAS_J_KG_K);
    this.resistance = (inletPa * inletPa - exitPa * exitPa) / (flowKgS * flowKgS * inletK);
    return exitPa;
  }

  /** Sets the torque, and returns the exit temperature. */
  expand(flowKgS: f64, inletK: f64, inletPa: f64, exitPa: f64): f64 {
    const dropK: f64 = Math.max(-inletK * isentropic(exitPa / inletPa, GAS_J_KG_K), 0.0);
    const gasPace: f64 = Math.sqrt(dropK / this.ratedDropK);
    // Torque falls in a line as the blades catch up with the gas, so efficiency is a parabola.
    const push: f64 = clamp(2.0 * gasPace - this.spool.pace(), 0.0, 2.0 * gasPace);
    const coolingPerPaceK: f64 = this.efficiency * this.ratedDropK * push;
    this.torqueNm = (flowKgS * GAS_J_KG_K * coolingPerPaceK) / this.spool.ratedRadS;
    return inletK - coolingPerPaceK * this.spool.pace();
  }
}
