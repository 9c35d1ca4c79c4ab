import { clamp, lerp, toInt } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { STEP_S } from '../timing';

const LINE_STEPS: i32 = 512;
const MASK: i32 = LINE_STEPS - 1;

/** A wave's way along a pipe and back. That takes at least a block, so a whole block can be read ahead. */
export class Echo {
  private readonly wavePa: Float64Array = new Float64Array(BLOCK_STEPS);
  private readonly line: Float64Array = new Float64Array(LINE_STEPS);
  private readonly lengthM: f64;
  private clock: i32 = 0;

  constructor(lengthM: f64) {
    this.lengthM = lengthM;
  }

  /** What comes back during the next block to be sent. The caller may write over it. */
  listen(soundMS: f64): Float64Array {
    const line: Float64Array = this.line;
    const wavePa: Float64Array = this.wavePa;
    const steps: f64 = clamp((2.0 * this.lengthM) / (soundMS * STEP_S), BLOCK_STEPS as f64, MASK as f64);
    const part: f64 = steps - Math.floor(steps);
    const first: i32 = this.clock - toInt(steps);
    let earlierPa: f64 = line[(first - 1) & MASK];
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const laterPa: f64 = line[(first + i) & MASK];
      wavePa[i] = lerp(laterPa, earlierPa, part);
      earlierPa = laterPa;
    }
    return wavePa;
  }

  send(wavePa: Float64Array): void {
    const line: Float64Array = this.line;
    const clock: i32 = this.clock;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) line[(clock + i) & MASK] = wavePa[i];
    this.clock = (clock + BLOCK_STEPS) & MASK;
  }
}
