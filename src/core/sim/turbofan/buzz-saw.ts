import { cos, lerp, sin, toInt, TWO_PI } from '../math';
import { Random } from '../random';
import { STEP_S, STEPS_PER_TICK } from '../timing';
import { Spool } from './spool';

const POINTS: i32 = 2048;
const HIGHEST_RAD_S: f64 = TWO_PI * 9500.0;
/** Blades differ a little, and the stronger shocks overtake the weaker on their way up the inlet. */
const STRENGTH_SCATTER: f64 = 0.5;
const SPACING_SCATTER: f64 = 0.3;

/** The shocks that supersonic fan tips send up the inlet. Their pattern turns with the fan. */
export class BuzzSaw {
  private readonly pattern: Float64Array = new Float64Array(POINTS + 1);
  private readonly fan: Spool;
  private rmsPa: f64 = 0.0;

  constructor(fan: Spool, blades: i32, random: Random) {
    this.fan = fan;
    const strengths = new Float64Array(blades);
    const anglesRad = new Float64Array(blades);
    for (let blade: i32 = 0; blade < blades; blade++) {
      strengths[blade] = 1.0 + STRENGTH_SCATTER * random.signed();
      anglesRad[blade] = (TWO_PI * ((blade as f64) + SPACING_SCATTER * random.signed())) / (blades as f64);
    }
    const sines = new Float64Array(POINTS);
    for (let i: i32 = 0; i < POINTS; i++) sines[i] = sin((TWO_PI * (i as f64)) / (POINTS as f64));
    for (let order: i32 = 1; (order as f64) * fan.ratedRadS < HIGHEST_RAD_S; order++) {
      let inPhase: f64 = 0.0;
      let across: f64 = 0.0;
      for (let blade: i32 = 0; blade < blades; blade++) {
        inPhase += strengths[blade] * cos((order as f64) * anglesRad[blade]);
        across += strengths[blade] * sin((order as f64) * anglesRad[blade]);
      }
      // A sawtooth's orders fall as 1/n, and the duct lets little of the lowest ones out.
      const passing: f64 = (order as f64) / (blades as f64);
      const weight: f64 = (2.0 * passing) / ((0.3 + passing * passing * passing) * (blades as f64));
      for (let i: i32 = 0; i <= POINTS; i++) {
        const at: i32 = order * i;
        this.pattern[i] +=
          weight * (inPhase * sines[at & (POINTS - 1)] - across * sines[(at + (POINTS >> 2)) & (POINTS - 1)]);
      }
    }
  }

  add(samples: Float64Array, rmsPa: f64): void {
    if (rmsPa + this.rmsPa === 0.0) return;
    const perRad: f64 = (POINTS as f64) / TWO_PI;
    const step: f64 = this.fan.speedRadS * STEP_S * perRad;
    // The spool has already turned through this tick.
    let position: f64 = this.fan.angleRad * perRad - step * (STEPS_PER_TICK as f64) + (POINTS as f64);
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const whole: i32 = toInt(position);
      const at: i32 = whole & (POINTS - 1);
      const levelPa: f64 = lerp(this.rmsPa, rmsPa, (i as f64) / (STEPS_PER_TICK as f64));
      samples[i] += levelPa * lerp(this.pattern[at], this.pattern[at + 1], position - (whole as f64));
      position += step;
    }
    this.rmsPa = rmsPa;
  }
}
