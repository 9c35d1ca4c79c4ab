import { lagShare, log, PI } from '../math';
import { STEP_S, STEPS_PER_TICK, TICK_S } from '../timing';

/** The poles of IEC 61672's A-weighting that lie under 12 kHz, and the gain that makes it level at 1 kHz. */
const POLES_HZ: f64[] = [20.6, 20.6, 107.7, 737.9];
const GAIN: f64 = 1.248;
const FAST_S: f64 = 0.125;
const REFERENCE_PA2: f64 = 4.0e-10;
const DB_PER_NEPER: f64 = 4.342944819032518;

/** A sound level meter: A-weighted, fast. */
export class LevelMeter {
  private readonly lows: Float64Array = new Float64Array(4);
  private readonly share: f64 = lagShare(TICK_S, FAST_S);
  private squarePa2: f64 = 0.0;

  listen(pressurePa: Float64Array): void {
    let sum: f64 = 0.0;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      let x: f64 = GAIN * pressurePa[i];
      for (let pole: i32 = 0; pole < 4; pole++) {
        const g: f64 = PI * POLES_HZ[pole] * STEP_S;
        x = (x - this.lows[pole]) / (1.0 + g);
        this.lows[pole] += 2.0 * g * x;
      }
      sum += x * x;
    }
    this.squarePa2 += this.share * (sum / (STEPS_PER_TICK as f64) + 1e-15 - this.squarePa2);
  }

  decibels(): f64 {
    return DB_PER_NEPER * log(1.0 + this.squarePa2 / REFERENCE_PA2);
  }
}
