import { approach } from './math';
import { COUPLING_S } from './timing';

/** Anything that turns as one piece: a crankshaft, a gearbox's input or a pair of wheels. */
export class Shaft {
  speedRadS: f64 = 0.0;
  /** A crankshaft's includes the flywheel, and the mean share of the pistons. */
  inertiaKgM2: f64 = 1.0;
  /** The engine's net torque over the coupling interval that has just ended. */
  engineTorqueNm: f64 = 0.0;
  /** What the load takes from the shaft through the next interval; positive slows it. */
  loadTorqueNm: f64 = 0.0;

  /** Applies a torque for one coupling interval. */
  accelerate(torqueNm: f64): void {
    this.speedRadS += (torqueNm * COUPLING_S) / this.inertiaKgM2;
  }

  /** Applies friction for one coupling interval. It can stop the shaft, but never reverse it. */
  rub(frictionNm: f64): void {
    this.speedRadS = approach(this.speedRadS, 0.0, (frictionNm * COUPLING_S) / this.inertiaKgM2);
  }
}

/** What a piston engine drives: a clutch, a torque converter or a propeller. */
export abstract class Load {
  /**
   * Advances the load by COUPLING_S, just after the engine has. It sets `loadTorqueNm`, and may
   * also change `speedRadS` by an impulse, as a clutch does when it sticks.
   */
  abstract couple(shaft: Shaft): void;
}
