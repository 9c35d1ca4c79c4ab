import { cos, PI } from '../math';
import { STEPS_PER_TICK } from '../timing';

const PAIRS: i32 = 6;
const KEPT: i32 = 2 * PAIRS - 1;

/** Doubles the rate of one channel with a Hann-windowed half-band filter. */
export class Interpolator {
  /** This tick at 24 kHz. It is cleared once it has been used. */
  readonly input: Float64Array = new Float64Array(STEPS_PER_TICK);
  private readonly line: Float64Array = new Float64Array(KEPT + STEPS_PER_TICK);
  private readonly taps: Float64Array = new Float64Array(PAIRS);

  constructor() {
    for (let k: i32 = 0; k < PAIRS; k++) {
      const phase: f64 = PI * ((k as f64) + 0.5);
      this.taps[k] = ((k % 2 === 0 ? 1.0 : -1.0) / phase) * (0.5 + 0.5 * cos(phase / (PAIRS as f64)));
    }
  }

  writeTo(output: Float64Array): void {
    const line: Float64Array = this.line;
    const taps: Float64Array = this.taps;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      line[KEPT + i] = this.input[i];
      this.input[i] = 0.0;
      let between: f64 = 0.0;
      for (let k: i32 = 0; k < PAIRS; k++)
        between += taps[k] * (line[i + PAIRS - 1 - k] + line[i + PAIRS + k]);
      output[2 * i] = line[i + PAIRS - 1];
      output[2 * i + 1] = between;
    }
    for (let i: i32 = 0; i < KEPT; i++) line[i] = line[STEPS_PER_TICK + i];
  }
}
