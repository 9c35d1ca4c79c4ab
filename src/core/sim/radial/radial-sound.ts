import { SOUND_SPEED_M_S } from '../atmosphere';
import { Context } from '../context';
import { cos, lerp, RAD_S_PER_RPM, sin, smoothstep, TWO_PI, wrap } from '../math';
import { Random } from '../random';
import { Casing } from '../sound/casing';
import { Mesh } from '../sound/mesh';
import { NoiseBand } from '../sound/noise-band';
import { Source } from '../sound/source';
import { STEP_S, STEPS_PER_TICK } from '../timing';
import { Propeller } from './propeller';

/** Gutin: the first harmonic at 1 m, for each newton of thrust with the tips at Mach 1. */
const LOADING_PA_PER_N: f64 = 0.0016;
/** The starter's flywheel at its free speed, and the two stages of gears that it turns. */
const FLYWHEEL_RAD_S: f64 = 10400.0 * RAD_S_PER_RPM;
const FLYWHEEL_TEETH: i32 = 11;
const LAYSHAFT_TEETH: i32 = 13;
const LAYSHAFT_RATIO: f64 = 0.245;
const GEARS_PA: f64 = 2.2;

/** The propeller's beat and wash, and the whine of the starter's flywheel. */
export class RadialSound {
  private readonly source: Source;
  private readonly wash: NoiseBand;
  private readonly random: Random;
  private readonly flywheelGear: Mesh;
  private readonly layshaftGear: Mesh;
  private readonly gearCase: Casing = new Casing(750.0, 2.0);
  private passingRad: f64 = 0.0;
  private loadingPa: f64 = 0.0;

  constructor(context: Context) {
    this.source = context.field.addSource(0.0, 1.6, -1.0, 0.15);
    this.wash = new NoiseBand(context.newRandom(), 0.6);
    const random: Random = context.newRandom();
    this.random = random;
    this.flywheelGear = new Mesh(random, FLYWHEEL_TEETH, 0.0004, 0.15);
    this.layshaftGear = new Mesh(random, LAYSHAFT_TEETH, 0.0007, 0.25);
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
    if (flywheel > 0.0) this.whine(samples, flywheel);
  }

  private whine(samples: Float64Array, flywheel: f64): void {
    const speedRadS: f64 = FLYWHEEL_RAD_S * flywheel;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const teeth: f64 =
        this.flywheelGear.strike(speedRadS) + this.layshaftGear.strike(LAYSHAFT_RATIO * speedRadS);
      const bearings: f64 = 0.1 * this.random.signed();
      samples[i] += this.gearCase.ring(GEARS_PA * flywheel * (teeth + bearings));
    }
  }
}
