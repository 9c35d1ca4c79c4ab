import { toInt, TWO_PI } from '../math';
import { Random } from '../random';
import { STEP_S } from '../timing';

/** Teeth that strike one after another. Each has its own error, which comes round once a turn, and no two blows are alike. */
export class Mesh {
  private readonly errors: Float64Array;
  private readonly random: Random;
  private readonly contactSteps: f64;
  private readonly roughness: f64;
  private tooth: i32 = 0;
  /** 0–1 of the way to the next tooth. */
  private pitch: f64 = 0.0;
  private blow: f64 = 0.0;

  /** A blow lasts `contactS`. Under 0.25 ms it would alias. `roughness` is the scatter of the blows' strength. */
  constructor(random: Random, teeth: i32, contactS: f64, roughness: f64) {
    this.errors = new Float64Array(teeth);
    this.random = random;
    this.contactSteps = contactS / STEP_S;
    this.roughness = roughness;
    for (let i: i32 = 0; i < teeth; i++) this.errors[i] = 1.0 + roughness * random.signed();
  }

  /** The force through one step, where a usual blow peaks at 1. */
  strike(speedRadS: f64): f64 {
    const teeth: i32 = this.errors.length;
    const passing: f64 = (teeth as f64) * Math.abs(speedRadS) * (STEP_S / TWO_PI);
    this.pitch += passing;
    if (this.pitch >= 1.0) {
      this.tooth = (this.tooth + toInt(this.pitch)) % teeth;
      this.pitch -= Math.floor(this.pitch);
      this.blow = this.errors[this.tooth] + this.roughness * this.random.signed();
    }
    const contact: f64 = passing * this.contactSteps;
    if (this.pitch >= contact) return 0.0;
    const x: f64 = contact < 1.0 ? this.pitch / contact : this.pitch;
    const arch: f64 = 4.0 * x * (1.0 - x);
    return this.blow * arch * arch;
  }
}
