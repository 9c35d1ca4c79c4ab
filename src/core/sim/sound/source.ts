import { STEPS_PER_TICK } from '../timing';

/** A place that sound comes from. Axes are in metres: x to the right, y up from the ground, z rearwards. */
export class Source {
  /** This tick's pressure in pascals at 1 m. Parts add to it, and the field clears it. */
  readonly samples: Float64Array = new Float64Array(STEPS_PER_TICK);
  readonly x: f64;
  readonly y: f64;
  readonly z: f64;
  /** The angle from straight rearwards at which it is loudest. */
  lobeRad: f64 = 0.0;
  /** How much quieter it is far from that angle; 0 radiates evenly. */
  lobeDepthDb: f64 = 0.0;

  constructor(x: f64, y: f64, z: f64) {
    this.x = x;
    this.y = y;
    this.z = z;
  }
}
