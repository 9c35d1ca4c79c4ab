import { clamp, smoothstep } from '../math';
import { Random } from '../random';
import { TICK_S } from '../timing';
import { FUEL_J_KG, STOICHIOMETRIC_FUEL_AIR } from './gas';
import { Interval } from './interval';

/** How often a flammable pocket finds a hot spot, in a glowing pipe. */
const IGNITIONS_PER_S: f64 = 18.0;
const LEAN_LIMIT: f64 = 0.2;
const GAS_CP_J_KG_K: f64 = 1200.0;
const SHORTEST_BURN_S: f64 = 0.0008;

/** Fuel that left the cylinders unburnt, waiting in a collector until it is swept out or lights. */
export class Afterfire {
  private fuelKg: f64 = 0.0;
  /** How far the present burn has gone; 1 when there is none. */
  private progress: f64 = 1.0;
  private progressPerS: f64 = 0.0;
  /** The cold gas that would take up the room that the burn's heat makes. */
  private swellKg: f64 = 0.0;
  private readonly random: Random;

  constructor(random: Random) {
    this.random = random;
  }

  addFuel(fuelKg: f64): void {
    this.fuelKg += fuelKg;
  }

  /** `heldKg` is the gas in the pipes. Returns the strength of a pop that begins now, or 0. */
  tick(heldKg: f64, flowKgS: f64, gasK: f64, hottestK: f64): f64 {
    if (this.fuelKg < 1e-12) return 0.0;
    this.fuelKg /= 1.0 + TICK_S * (1.0 + flowKgS / heldKg);
    const stoichiometricKg: f64 = heldKg * STOICHIOMETRIC_FUEL_AIR;
    const flammable: f64 = smoothstep(LEAN_LIMIT, 2.0 * LEAN_LIMIT, this.fuelKg / stoichiometricKg);
    const chance: f64 = IGNITIONS_PER_S * TICK_S * flammable * smoothstep(600.0, 850.0, hottestK);
    if (this.progress < 1.0 || this.random.unit() >= chance) return 0.0;

    // Only the pocket round the hot spot goes off at once. The rest smoulders, unheard.
    const size: f64 = this.random.unit();
    const burntKg: f64 = Math.min(this.fuelKg, stoichiometricKg) * (0.08 + 0.35 * size * size);
    this.fuelKg *= 0.25;
    this.swellKg = (burntKg * FUEL_J_KG) / (GAS_CP_J_KG_K * Math.max(gasK, 700.0));
    this.progress = 0.0;
    this.progressPerS = 1.0 / (SHORTEST_BURN_S * (1.0 + 1.5 * this.random.unit()));
    return clamp(burntKg / (0.35 * stoichiometricKg), 0.05, 1.0);
  }

  /** Adds the burn's swelling to a junction's waves, at `paPerKgS`. It rises fast and dies away. */
  swell(interval: Interval, sumPa: Float64Array, paPerKgS: f64): void {
    for (let i: i32 = 0; i < interval.steps && this.progress < 1.0; i++) {
      const left: f64 = 1.0 - this.progress;
      const arch: f64 = this.progress * left * left;
      // The factor makes the shape's area 1.
      sumPa[i] += paPerKgS * this.swellKg * this.progressPerS * 105.0 * arch * arch;
      this.progress += this.progressPerS * interval.stepS;
    }
  }
}
