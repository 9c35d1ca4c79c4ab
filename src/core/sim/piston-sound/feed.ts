import { AMBIENT_PA } from '../atmosphere';
import { BLOCK_STEPS } from '../piston/interval';

/** What the engine did in the block just run, at 24 kHz. */
export class SoundFeed {
  readonly throttleKgS: Float64Array = new Float64Array(BLOCK_STEPS);
  /** Sums over the cylinders: the flow down the runners, and the absolute pressure on the pistons. */
  readonly runnersKgS: Float64Array = new Float64Array(BLOCK_STEPS);
  readonly cylindersPa: Float64Array = new Float64Array(BLOCK_STEPS);
  /** The speed of a valve that meets its seat in that step; otherwise 0. */
  readonly seatingMS: Float64Array = new Float64Array(BLOCK_STEPS);
  /** 0–1. */
  plate: f64 = 0.0;
  plenumPa: f64 = AMBIENT_PA;
  crankRadS: f64 = 0.0;
  starterEngaged: boolean = false;
  /** 0–1 of the stall current. */
  starterCurrent: f64 = 0.0;
}
