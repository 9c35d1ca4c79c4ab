import { cos, exp, PI, TWO_PI } from '../math';
import { STEP_S } from '../timing';

/** Keeps a decaying state out of the subnormal range, where arithmetic is many times slower. */
export const SUBNORMAL_GUARD: f64 = 1e-20;

/** One mode of a struck structure: a two-pole band-pass with unit gain at its own frequency. */
export class Resonator {
  private readonly feedback: f64;
  private readonly damping: f64;
  private last: f64 = 0.0;
  private beforeLast: f64 = 0.0;

  constructor(frequencyHz: f64, quality: f64) {
    const radius: f64 = exp((-PI * frequencyHz * STEP_S) / quality);
    this.feedback = 2.0 * radius * cos(TWO_PI * frequencyHz * STEP_S);
    this.damping = radius * radius;
  }

  ring(force: f64): f64 {
    const next: f64 = force + SUBNORMAL_GUARD + this.feedback * this.last - this.damping * this.beforeLast;
    const output: f64 = 0.5 * (1.0 - this.damping) * (next - this.beforeLast);
    this.beforeLast = this.last;
    this.last = next;
    return output;
  }
}
