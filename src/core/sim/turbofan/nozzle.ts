import { AIR_GAS_CONSTANT_J_KG_K, AMBIENT_PA } from '../atmosphere';
import { PI, pow } from '../math';
import { isentropic, pressureRatioFor } from './gas';

const VELOCITY_COEFFICIENT: f64 = 0.985;
/** A jet has shock cells above this pressure ratio, and Prandtl and Pack give their spacing. */
export const CHOKING_RATIO: f64 = 1.89;
const PRANDTL_PACK: f64 = 1.306;

/** A propelling nozzle. Given the flow that must pass it, it sets the pressure behind it. */
export class Nozzle {
  areaM2: f64 = 1.0;
  pressureRatio: f64 = 1.0;
  flowKgS: f64 = 0.0;
  totalK: f64 = 0.0;
  /** Once the jet has expanded to the air's pressure. */
  velocityMS: f64 = 0.0;
  private readonly heatJKgK: f64;
  private readonly gamma: f64;
  private readonly criticalRatio: f64;

  constructor(heatJKgK: f64) {
    const gamma: f64 = heatJKgK / (heatJKgK - AIR_GAS_CONSTANT_J_KG_K);
    this.heatJKgK = heatJKgK;
    this.gamma = gamma;
    this.criticalRatio = pressureRatioFor(0.5 * (gamma - 1.0), heatJKgK);
  }

  /** Sets the area at which this flow needs this pressure ratio. */
  size(flowKgS: f64, totalK: f64, pressureRatio: f64): void {
    const warming: f64 = isentropic(Math.min(pressureRatio, this.criticalRatio), this.heatJKgK);
    const flux: f64 = Math.sqrt(((2.0 * warming) / (this.gamma - 1.0)) * (1.0 + warming));
    this.areaM2 = this.fluxArea(flowKgS, totalK) / (flux * Math.max(pressureRatio / this.criticalRatio, 1.0));
  }

  pass(flowKgS: f64, totalK: f64): void {
    // At the air's pressure, flux² = M² (1 + h M²). Past Mach 1 the throat's pressure rises instead.
    const half: f64 = 0.5 * (this.gamma - 1.0);
    const flux: f64 = this.fluxArea(flowKgS, totalK) / this.areaM2;
    const warming: f64 = 0.5 * (Math.sqrt(1.0 + 4.0 * half * flux * flux) - 1.0);
    this.pressureRatio =
      warming < half
        ? pressureRatioFor(warming, this.heatJKgK)
        : (this.criticalRatio * flux) / Math.sqrt(1.0 + half);
    const cooling: f64 = Math.max(-isentropic(1.0 / this.pressureRatio, this.heatJKgK), 0.0);
    this.velocityMS = VELOCITY_COEFFICIENT * Math.sqrt(2.0 * this.heatJKgK * totalK * cooling);
    this.flowKgS = flowKgS;
    this.totalK = totalK;
  }

  thrustN(): f64 {
    return this.flowKgS * this.velocityMS;
  }

  diameterM(): f64 {
    return Math.sqrt((4.0 * this.areaM2) / PI);
  }

  shockCellM(): f64 {
    if (this.pressureRatio <= CHOKING_RATIO) return 0.0;
    const gamma: f64 = this.gamma;
    const warming: f64 = isentropic(this.pressureRatio, this.heatJKgK);
    const machSquared: f64 = (2.0 * warming) / (gamma - 1.0);
    const swelling: f64 =
      pow((2.0 * (1.0 + warming)) / (gamma + 1.0), (0.5 * (gamma + 1.0)) / (gamma - 1.0)) /
      Math.sqrt(machSquared);
    return PRANDTL_PACK * this.diameterM() * Math.sqrt(swelling * Math.max(machSquared - 1.0, 0.0));
  }

  private fluxArea(flowKgS: f64, totalK: f64): f64 {
    return (flowKgS * Math.sqrt((AIR_GAS_CONSTANT_J_KG_K * totalK) / this.gamma)) / AMBIENT_PA;
  }
}
