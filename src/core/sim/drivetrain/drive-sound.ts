import { CarField, GearboxKind } from '../blocks/definition/car';
import { Context } from '../context';
import { smoothstep } from '../math';
import { Random } from '../random';
import { Casing } from '../sound/casing';
import { Mesh } from '../sound/mesh';
import { NoiseBand } from '../sound/noise-band';
import { Resonator } from '../sound/resonator';
import { Source } from '../sound/source';
import { Tone } from '../sound/tone';
import { STEPS_PER_TICK } from '../timing';
import { Chassis } from './chassis';
import { Gearbox } from './gearbox';
import { PEAK_SLIP } from './tyre';

const MESH_TEETH: f64 = 23.0;
const DOG_TEETH: i32 = 12;
/** The whine at 1 m under full torque at 500 rad/s. Straight-cut gears are far louder than helical ones. */
const HELICAL_PA: f64 = 0.05;
const STRAIGHT_CUT_PA: f64 = 0.9;
const CLASH_PA: f64 = 14.0;
const KNOCK_PA: f64 = 25.0;
/** The squeal at 1 m as the tread slides fast. It has half that power at the second figure. */
const SQUEAL_PA: f64 = 5.0;
const SQUEAL_M_S: f64 = 3.0;
/** Tread blocks stick and slip at up to this rate, and more slowly as the rubber heats in a fast slide. */
const TREAD_HZ: f64 = 1150.0;
/** The casing has stopped ringing this many ticks after it was last struck. */
const RINGING_TICKS: i32 = 150;

/** The gears' whine, the dogs' clash and knock, and the tyres' squeal. */
export class DriveSound {
  private readonly source: Source;
  private readonly whinePa: f64;
  private readonly whine: Tone = new Tone();
  private readonly dogs: Mesh;
  private readonly housing: Resonator = new Resonator(190.0, 3.0);
  private readonly gearWheel: Casing = new Casing(1250.0, 6.0);
  private readonly squeal: NoiseBand;
  private readonly overtone: NoiseBand;
  private ringingTicks: i32 = 0;

  constructor(context: Context) {
    const straightCut: boolean = context.definition[CarField.GearboxKind] === (GearboxKind.Sequential as f64);
    const random: Random = context.newRandom();
    this.source = context.field.addSource(0.0, 0.35, 0.5, 0.0);
    this.whinePa = straightCut ? STRAIGHT_CUT_PA : HELICAL_PA;
    this.dogs = new Mesh(random, DOG_TEETH, 0.00025, 0.45);
    this.squeal = new NoiseBand(random, 30.0);
    this.overtone = new NoiseBand(random, 30.0);
  }

  tick(box: Gearbox): void {
    const load: f64 =
      box.gear > 0 ? 0.15 + Math.min(Math.abs(box.engine.meanTorqueNm) / box.fullNm, 1.0) : 0.0;
    const inputRadS: f64 = Math.abs(box.inputRadS);
    this.whine.add(this.source.samples, MESH_TEETH * inputRadS, (this.whinePa * load * inputRadS) / 500.0);
    this.slide(box.chassis);
    if (box.knock + box.grindRadS > 0.0) this.ringingTicks = RINGING_TICKS;
    if (this.ringingTicks > 0) this.strike(box);
  }

  private slide(chassis: Chassis): void {
    const slidingMS: f64 = Math.abs(chassis.slidingMS);
    const fast: f64 = slidingMS / (slidingMS + SQUEAL_M_S);
    const sliding: f64 = smoothstep(1.3 * PEAK_SLIP, 4.0 * PEAK_SLIP, Math.abs(chassis.slip));
    const squealPa: f64 = SQUEAL_PA * sliding * Math.sqrt(fast);
    const pitchHz: f64 = TREAD_HZ * (1.0 - 0.25 * fast);
    this.squeal.add(this.source.samples, pitchHz, squealPa);
    this.overtone.add(this.source.samples, 2.0 * pitchHz, 0.4 * squealPa);
  }

  /** Each dog tooth that skates past strikes the sleeve, and harder at a higher speed. */
  private strike(box: Gearbox): void {
    const samples: Float64Array = this.source.samples;
    const knockPa: f64 = (KNOCK_PA * box.knock) / (STEPS_PER_TICK as f64);
    const clashPa: f64 = CLASH_PA * Math.sqrt(box.grindRadS / (box.grindRadS + 100.0));
    this.ringingTicks--;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const blowPa: f64 = clashPa * this.dogs.strike(box.grindRadS);
      samples[i] += this.housing.ring(knockPa + 0.3 * blowPa) + this.gearWheel.ring(0.3 * knockPa + blowPa);
    }
  }
}
