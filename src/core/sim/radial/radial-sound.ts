import { SOUND_SPEED_M_S } from '../atmosphere';
import { Context } from '../context';
import { cos, lerp, sin, smoothstep, TWO_PI, wrap } from '../math';
import { NoiseBand } from '../sound/noise-band';
import { Source } from '../sound/source';
import { Tone } from '../sound/tone';
import { STEP_S, STEPS_PER_TICK } from '../timing';
import { Propeller } from './propeller';

/** Gutin: the first harmonic at 1 m, for each newton of thrust with the tips at Mach 1. */
const LOADING_PA_PER_N: f64 = 0.0016;
const STARTER_MESH_RAD_S: f64 = TWO_PI * 1900.0;

/** The propeller's beat and wash, and the whine of the starter's flywheel. */
export class RadialSound {
  private readonly source: Source;
  private readonly wash: NoiseBand;
  private readonly starterMesh: Tone = new Tone();
  private readonly starterGrowl: Tone = new Tone();
  private passingRad: f64 = 0.0;
  private loadingPa: f64 = 0.0;

  constructor(context: Context) {
    this.source = context.field.addSource(0.0, 1.6, -1.0, 0.15);
    this.wash = new NoiseBand(context.newRandom(), 0.6);
  }

  tick(propeller: Propeller, speedRadS: f64, flywheel: f64): void {
    const samples: Float64Array = this.source.samples;
    const mach: f64 = (0.5 * propeller.diameterM * Math.abs(speedRadS)) / SOUND_SPEED_M_S;
    const loadingPa: f64 = LOADING_PA_PER_N * propeller.thrustN * Math.min(mach, 1.0);
    // Each harmonic is this share of the one below, and the sum of that series has a closed form.
    const hardness: f64 = lerp(0.3, 0.84, smoothstep(0.3, 1.05, mach));
    for (let i: i32 = 0; i < STEPS_PER_TICK && loadingPa > 0.0; i++) {
      this.passingRad += propeller.blades * speedRadS * STEP_S;
      this.loadingPa += 0.005 * (loadingPa - this.loadingPa);
      samples[i] +=
        (this.loadingPa * sin(this.passingRad)) / (1.0 + hardness * (hardness - 2.0 * cos(this.passingRad)));
    }
    this.passingRad = wrap(this.passingRad, TWO_PI);
    this.wash.add(samples, 150.0 + 700.0 * mach, 0.2 * loadingPa);
    this.starterMesh.add(samples, STARTER_MESH_RAD_S * flywheel, 0.6 * flywheel);
    this.starterGrowl.add(samples, 0.29 * STARTER_MESH_RAD_S * flywheel, 0.35 * flywheel);
  }
}
