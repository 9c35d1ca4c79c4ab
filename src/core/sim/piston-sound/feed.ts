import { BLOCK_STEPS } from '../piston/interval';

/** What the engine did in the block just run, at 24 kHz. */
export class SoundFeed {
  readonly throttleKgS: Float64Array = new Float64Array(BLOCK_STEPS);
  /** The absolute pressure on the pistons, summed. */
  readonly cylindersPa: Float64Array = new Float64Array(BLOCK_STEPS);
  /** The speed of a valve that meets its seat in that step; otherwise 0. */
  readonly seatingMS: Float64Array = new Float64Array(BLOCK_STEPS);
  manifoldPa: f64 = 0.0;
}
