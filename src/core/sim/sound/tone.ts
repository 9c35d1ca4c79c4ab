import { cos, sin, smoothstep, TWO_PI, wrap } from '../math';
import { STEP_S, STEPS_PER_TICK } from '../timing';

/** A tone fades out between these speeds, before it could alias. */
const FADING_RAD_S: f64 = TWO_PI * 8500.0;
const SILENT_RAD_S: f64 = TWO_PI * 10500.0;
const GLIDE_PER_TICK: f64 = 0.1;

/** The sound of teeth or blades passing a point. Its phase is theirs, and its level never jumps. */
export class Tone {
  private angleRad: f64 = 0.0;
  private amplitudePa: f64 = 0.0;

  /** Adds one tick of it to `samples`. */
  add(samples: Float64Array, passingRadS: f64, amplitudePa: f64): void {
    const wantedPa: f64 = amplitudePa * (1.0 - smoothstep(FADING_RAD_S, SILENT_RAD_S, passingRadS));
    if (wantedPa + this.amplitudePa < 1e-7) return;
    const stepRad: f64 = passingRadS * STEP_S;
    const risePa: f64 = (GLIDE_PER_TICK * (wantedPa - this.amplitudePa)) / (STEPS_PER_TICK as f64);
    // Chebyshev's recurrence gives each sine from the two before it.
    const twiceCos: f64 = 2.0 * cos(stepRad);
    let before: f64 = sin(this.angleRad - stepRad);
    let now: f64 = sin(this.angleRad);
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      this.amplitudePa += risePa;
      samples[i] += this.amplitudePa * now;
      const next: f64 = twiceCos * now - before;
      before = now;
      now = next;
    }
    this.angleRad = wrap(this.angleRad + stepRad * (STEPS_PER_TICK as f64), TWO_PI);
  }
}
