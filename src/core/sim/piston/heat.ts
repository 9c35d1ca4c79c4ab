import { AMBIENT_K } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { clamp, exp, lerp, smoothstep } from '../math';
import { TICK_S } from '../timing';

const WARM_K: f64 = 361.0;
const THERMOSTAT_OPEN_K: f64 = 375.0;
// Capacities and conductances are for each cubic metre of displacement.
const WATER_JACKET_J_K: f64 = 1.6e7;
const FINNED_HEADS_J_K: f64 = 4.0e6;
const OIL_J_K: f64 = 4.0e6;
const RADIATOR_W_K: f64 = 6.0e5;
const STILL_AIR_W_K: f64 = 6.0e3;
const OIL_TO_METAL_W_K: f64 = 8.0e4;
const OIL_TO_HEADS_W_K: f64 = 2.5e3;
const OIL_COOLER_W_K: f64 = 6.0e4;
/** How far the chambers' surface is above the coolant, for each W/m³ that passes through it. */
const SURFACE_K_PER_W: f64 = 5.0e-6;
const COOLING_AT_REST_S: f64 = 2400.0;
const RELIEF_VALVE_KPA: f64 = 520.0;

/** The slow temperatures: the coolant or the finned heads, the chambers' surface and the oil. */
export class Heat {
  headK: f64;
  oilK: f64;
  surfaceK: f64;
  private readonly definition: Float64Array;

  constructor(definition: Float64Array) {
    const startK: f64 = definition[PistonField.ColdStart] > 0.0 ? AMBIENT_K : WARM_K;
    this.definition = definition;
    this.headK = startK;
    this.oilK = startK;
    this.surfaceK = startK;
  }

  tick(wallW: f64, frictionW: f64, coolingAirMS: f64): void {
    const displacementM3: f64 = this.definition[PistonField.DisplacementM3];
    const finWK: f64 = this.definition[PistonField.FinWK];
    const finned: boolean = finWK > 0.0;
    // Fins shed heat as the three-quarter power of the air's speed, from their figure at 40 m/s.
    const root: f64 = Math.sqrt((Math.abs(coolingAirMS) + 2.0) / 42.0);
    const shedWK: f64 = finned
      ? (finWK / displacementM3) * root * Math.sqrt(root)
      : STILL_AIR_W_K + RADIATOR_W_K * smoothstep(WARM_K - 2.0, THERMOSTAT_OPEN_K, this.headK);
    const heating: f64 = wallW / displacementM3;
    const toOil: f64 = (finned ? OIL_TO_HEADS_W_K : OIL_TO_METAL_W_K) * (this.headK - this.oilK);
    const cooler: f64 =
      OIL_COOLER_W_K * smoothstep(finned ? 335.0 : 365.0, 410.0, this.oilK) * (this.oilK - AMBIENT_K);
    this.headK +=
      (TICK_S * (heating - toOil - shedWK * (this.headK - AMBIENT_K))) /
      (finned ? FINNED_HEADS_J_K : WATER_JACKET_J_K);
    this.oilK += (TICK_S * ((0.6 * frictionW) / displacementM3 + toOil - cooler)) / OIL_J_K;
    this.surfaceK += 2.0 * TICK_S * (this.headK + SURFACE_K_PER_W * heating - this.surfaceK);
  }

  sleep(seconds: f64): void {
    const kept: f64 = exp(-seconds / COOLING_AT_REST_S);
    this.headK = lerp(AMBIENT_K, this.headK, kept);
    this.oilK = lerp(AMBIENT_K, this.oilK, kept);
    this.surfaceK = this.headK;
  }

  /** Viscous friction over its warm value. It goes as a small power of the viscosity, and doubles when cold. */
  viscosity(): f64 {
    const cold: f64 = clamp((WARM_K - this.oilK) / (WARM_K - AMBIENT_K), 0.0, 1.0);
    return 1.0 + cold * cold;
  }

  /** The share of a change in fuelling that a port this warm passes on in one cycle. */
  vaporised(): f64 {
    return lerp(0.35, 0.85, smoothstep(AMBIENT_K, WARM_K, this.headK));
  }

  /** The pump's flow goes as the speed, and its relief valve rounds off the top. */
  oilPressureKpa(rpm: f64): f64 {
    const thinning: f64 = WARM_K / this.oilK;
    const freeKpa: f64 =
      (1500.0 * rpm * this.viscosity() * thinning * thinning) / this.definition[PistonField.RedlineRpm];
    return freeKpa / Math.sqrt(1.0 + (freeKpa * freeKpa) / (RELIEF_VALVE_KPA * RELIEF_VALVE_KPA));
  }
}
