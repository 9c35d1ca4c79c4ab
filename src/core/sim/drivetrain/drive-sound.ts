import { CarField, GearboxKind } from '../blocks/definition/car';
import { Context } from '../context';
import { smoothstep, TWO_PI } from '../math';
import { Random } from '../random';
import { Resonator } from '../sound/resonator';
import { Source } from '../sound/source';
import { Tone } from '../sound/tone';
import { STEP_S, STEPS_PER_TICK } from '../timing';
import { Gearbox } from './gearbox';
import { PEAK_SLIP } from './tyre';

const MESH_TEETH: f64 = 23.0;
const DOG_TEETH: f64 = 12.0;
/** The whine at 1 m under full torque at 500 rad/s. Straight-cut gears are far louder than helical ones. */
const HELICAL_PA: f64 = 0.05;
const STRAIGHT_CUT_PA: f64 = 0.5;
const CLASH_PA: f64 = 9.0;
const KNOCK_PA: f64 = 25.0;
const SQUEAL_PA: f64 = 9.0;
/** The casing has stopped ringing this many ticks after it was last struck. */
const RINGING_TICKS: i32 = 150;

/** The gears' whine, the dogs' clash and knock, and the tyres' squeal. */
export class DriveSound {
  private readonly source: Source;
  private readonly random: Random;
  private readonly whinePa: f64;
  private readonly whine: Tone = new Tone();
  private readonly casing: Resonator = new Resonator(190.0, 3.0);
  private readonly gearWheel: Resonator = new Resonator(1750.0, 7.0);
  private readonly sleeve: Resonator = new Resonator(3400.0, 9.0);
  /** Tread blocks stick and slip near their own frequencies. */
  private readonly tread: Resonator = new Resonator(820.0, 25.0);
  private readonly shoulder: Resonator = new Resonator(1560.0, 14.0);
  private tooth: f64 = 0.0;
  private squealPa: f64 = 0.0;
  private ringingTicks: i32 = 0;

  constructor(context: Context) {
    const straightCut: boolean = context.definition[CarField.GearboxKind] === (GearboxKind.Sequential as f64);
    this.source = context.field.addSource(0.0, 0.35, 0.5, 0.0);
    this.random = context.newRandom();
    this.whinePa = straightCut ? STRAIGHT_CUT_PA : HELICAL_PA;
  }

  tick(box: Gearbox): void {
    const samples: Float64Array = this.source.samples;
    const load: f64 =
      box.gear > 0 ? 0.15 + Math.min(Math.abs(box.engine.meanTorqueNm) / box.fullNm, 1.0) : 0.0;
    const inputRadS: f64 = Math.abs(box.inputRadS);
    this.whine.add(samples, MESH_TEETH * inputRadS, (this.whinePa * load * inputRadS) / 500.0);

    const chassis = box.chassis;
    const sliding: f64 = smoothstep(1.3 * PEAK_SLIP, 4.0 * PEAK_SLIP, Math.abs(chassis.slip));
    const wantedPa: f64 = SQUEAL_PA * sliding * Math.sqrt(Math.abs(chassis.slidingMS) / 5.0);
    this.squealPa += 0.05 * (wantedPa - this.squealPa);
    if (box.knock + box.grindRadS + wantedPa > 0.0) this.ringingTicks = RINGING_TICKS;
    if (this.ringingTicks === 0) {
      this.squealPa = 0.0;
      return;
    }
    this.ringingTicks--;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const knockPa: f64 = (KNOCK_PA * box.knock) / (STEPS_PER_TICK as f64);
      const clashPa: f64 = this.clash(box.grindRadS);
      const rubPa: f64 = this.squealPa * this.random.signed();
      samples[i] +=
        this.casing.ring(knockPa + clashPa) +
        this.gearWheel.ring(0.3 * knockPa + clashPa) +
        this.sleeve.ring(clashPa) +
        this.tread.ring(rubPa) +
        this.shoulder.ring(0.4 * rubPa);
    }
  }

  /** Each dog tooth that passes strikes the sleeve, harder at higher speed and never twice alike. */
  private clash(slipRadS: f64): f64 {
    this.tooth += (DOG_TEETH * slipRadS * STEP_S) / TWO_PI;
    if (this.tooth < 1.0) return 0.0;
    this.tooth = 0.0;
    return CLASH_PA * Math.sqrt(slipRadS / 100.0) * (0.3 + this.random.unit());
  }
}
