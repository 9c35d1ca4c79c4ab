import { PistonField } from '../blocks/definition/piston';
import { clamp, exp, lerp, toInt } from '../math';
import { Random } from '../random';
import { FUEL_J_KG, STOICHIOMETRIC_FUEL_AIR } from './gas';

const WIEBE_ROWS: i32 = 256;
/** With Heywood's a = 5 and m = 2, half the charge has burnt at this share of the duration. */
const HALF_BURNT_AT: f64 = 0.518;
/** The best torque comes with half the charge burnt this long after top centre. */
const BEST_HALF_BURNT_DEG: f64 = 8.0;
const MOST_ADVANCE_DEG: f64 = 48.0;
/** Fuel in crevices and oil films escapes the flame. */
const COMBUSTION_EFFICIENCY: f64 = 0.985;
/** A flame slower than this share of its best speed goes out. */
const QUENCH_SPEED: f64 = 0.16;
/** Turbulence alone carries a flame at this share of its best speed. */
const SLOWEST_BURN: f64 = 0.4;
/** One of two plugs alone leaves the flame further to go. */
const ONE_OF_TWO_PLUGS: f64 = 1.28;

/** What the control unit or the pilot asks of the next charge. */
export class Ignition {
  equivalence: f64 = 0.0;
  /** The share of a change in fuelling that reaches the cylinder in one cycle. The rest wets the port. */
  vaporised: f64 = 1.0;
  livePlugs: i32 = 0;
  /** When false, the spark comes at `retardDeg` after top centre, not that long after its best angle. */
  followsBurn: boolean = true;
  retardDeg: f64 = 0.0;
  rpm: f64 = 0.0;
}

export function tabulateWiebe(): Float64Array {
  const table = new Float64Array(WIEBE_ROWS + 1);
  for (let row: i32 = 0; row <= WIEBE_ROWS; row++) {
    const x: f64 = (row as f64) / (WIEBE_ROWS as f64);
    table[row] = (1.0 - exp(-5.0 * x * x * x)) / (1.0 - exp(-5.0));
  }
  return table;
}

/**
 * The heat from a charge, over what its air could give. A lean one is limited by its fuel. A rich one is
 * limited by its oxygen, and gives less the richer it is, as carbon stops at the monoxide.
 */
function heatShare(equivalence: f64): f64 {
  const byOxygen: f64 = 1.03 - 0.3 * (equivalence - 1.0);
  const gap: f64 = equivalence - byOxygen;
  return Math.max(0.5 * (equivalence + byOxygen - Math.sqrt(gap * gap + 0.004)), 0.0);
}

/** The laminar flame speed over its best: fastest a little rich, and slowed by burnt gas. */
function flameSpeed(equivalence: f64, residual: f64): f64 {
  const offBest: f64 = (equivalence - 1.12) / (equivalence < 1.12 ? 0.6 : 0.85);
  return Math.max(1.0 - offBest * offBest, 0.0) * Math.max(1.0 - 1.4 * residual, 0.0);
}

/** One cylinder's burn, planned as its intake valve shuts. */
export class Flame {
  sparkDeg: f64 = 0.0;
  /** False on a misfire, and when there is no spark or no fuel. */
  lit: boolean = false;
  fuelKg: f64 = 0.0;
  /** What the whole burn would release. */
  heatJ: f64 = 0.0;
  /** 0–1, so far. */
  burnt: f64 = 0.0;
  equivalence: f64 = 0.0;
  private rowsPerDeg: f64 = 1.0;
  private readonly definition: Float64Array;
  private readonly wiebe: Float64Array;
  private readonly random: Random;

  constructor(definition: Float64Array, wiebe: Float64Array, random: Random) {
    this.definition = definition;
    this.wiebe = wiebe;
    this.random = random;
  }

  plan(ignition: Ignition, airKg: f64, residual: f64): void {
    this.equivalence = lerp(this.equivalence, ignition.equivalence, ignition.vaporised);
    if (this.equivalence < 0.01) this.equivalence = 0.0;
    const speed: f64 = flameSpeed(this.equivalence, residual);
    // Turbulence grows with engine speed, so a burn takes only a little more crank angle.
    const pace: f64 = Math.sqrt(Math.sqrt(clamp(ignition.rpm, 1000.0, 20000.0) / 4000.0));
    const usualDeg: f64 = (this.definition[PistonField.BurnDeg] * pace) / Math.max(speed, SLOWEST_BURN);
    const bestDeg: f64 = Math.max(BEST_HALF_BURNT_DEG - HALF_BURNT_AT * usualDeg, -MOST_ADVANCE_DEG);
    this.sparkDeg = ignition.retardDeg + (ignition.followsBurn ? bestDeg : 0.0);

    // A weak flame is at the mercy of the eddy that it starts in.
    const scatter: f64 = 0.045 + 0.16 * (1.0 - speed) * (1.0 - speed);
    const luck: f64 = 1.0 + scatter * this.random.bell();
    const onePlug: boolean = (ignition.livePlugs as f64) < this.definition[PistonField.SparkPlugs];
    this.rowsPerDeg = (WIEBE_ROWS as f64) / (usualDeg * luck * (onePlug ? ONE_OF_TWO_PLUGS : 1.0));
    this.lit = ignition.livePlugs > 0 && speed > QUENCH_SPEED * luck;

    const stoichiometricKg: f64 = airKg * STOICHIOMETRIC_FUEL_AIR;
    const completeness: f64 =
      COMBUSTION_EFFICIENCY - 0.2 * scatter * (luck - 1.0 + Math.abs(this.random.bell()) * (1.0 - speed));
    this.fuelKg = stoichiometricKg * this.equivalence;
    this.heatJ = stoichiometricKg * FUEL_J_KG * heatShare(this.equivalence) * completeness;
    this.burnt = 0.0;
  }

  /** Wiebe's law: the share that has burnt by this angle, if the charge lit. */
  burntBy(angleDeg: f64): f64 {
    const position: f64 = (angleDeg - this.sparkDeg) * this.rowsPerDeg;
    if (position <= 0.0) return 0.0;
    if (position >= (WIEBE_ROWS as f64)) return 1.0;
    const row: i32 = toInt(position);
    return lerp(this.wiebe[row], this.wiebe[row + 1], position - (row as f64));
  }
}
