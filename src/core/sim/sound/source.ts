import { STEPS_PER_TICK } from '../timing';

/** 43 ms, or 14 m of path. */
export const HISTORY_STEPS: i32 = 1024;

/** A place that sound comes from. Axes are in metres: x to the right, y up from the ground, z rearwards. */
export class Source {
  /** This tick's pressure in pascals at 1 m. Parts add to it, and the field clears it. */
  readonly samples: Float64Array = new Float64Array(STEPS_PER_TICK);
  /** A ring of what it has radiated, which the paths read. */
  readonly history: Float64Array = new Float64Array(HISTORY_STEPS);
  readonly x: f64;
  readonly y: f64;
  readonly z: f64;

  /** It is this much stronger straight behind, and as much weaker straight ahead. */
  readonly rearwards: f64;

  constructor(x: f64, y: f64, z: f64, rearwards: f64) {
    this.rearwards = rearwards;
    this.x = x;
    this.y = y;
    this.z = z;
  }
}
