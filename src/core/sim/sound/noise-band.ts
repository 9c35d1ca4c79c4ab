import { clamp, PI } from '../math';
import { Random } from '../random';
import { STEP_S, STEPS_PER_TICK } from '../timing';

const GLIDE_PER_TICK: f64 = 0.1;

/** Turbulence: noise in a band whose centre and level can move from tick to tick. */
export class NoiseBand {
  private readonly random: Random;
  private readonly damping: f64;
  private band: f64 = 0.0;
  private low: f64 = 0.0;
  private gain: f64 = 0.0;

  /** A `quality` of 0.5 is a broad hump, which falls 6 dB an octave on both sides. */
  constructor(random: Random, quality: f64) {
    this.random = random;
    this.damping = 1.0 / quality;
  }

  /** Adds one tick of it to `samples`, through a trapezoidal state-variable filter. */
  add(samples: Float64Array, centreHz: f64, rmsPa: f64): void {
    if (rmsPa + this.gain < 1e-6) return;
    const turn: f64 = PI * STEP_S * clamp(centreHz, 15.0, 7000.0);
    const g: f64 = turn * (1.0 + (turn * turn) / 3.0);
    const solve: f64 = 1.0 / (1.0 + g * (g + this.damping));
    // Uniform noise has a variance of a third, of which the filter passes g / damping.
    const wanted: f64 = rmsPa * Math.sqrt((3.0 * this.damping) / g);
    const rise: f64 = (GLIDE_PER_TICK * (wanted - this.gain)) / (STEPS_PER_TICK as f64);
    let band: f64 = this.band;
    let low: f64 = this.low;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      this.gain += rise;
      const passed: f64 = solve * (band + g * (this.gain * this.random.signed() - low));
      band = 2.0 * passed - band;
      low += 2.0 * g * passed;
      samples[i] += passed;
    }
    this.band = band;
    this.low = low;
  }
}
