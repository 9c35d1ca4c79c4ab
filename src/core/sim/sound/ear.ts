import { SOUND_SPEED_M_S } from '../atmosphere';
import { clamp, lagShare, toInt, TWO_PI } from '../math';
import { STEP_S, STEPS_PER_TICK } from '../timing';
import { Position } from './positions';
import { SUBNORMAL_GUARD } from './resonator';
import { HISTORY_STEPS, Source } from './source';

/** The share of pressure that paved ground returns. */
const GROUND_REFLECTION: f64 = 0.5;
/** Above about 1 kHz a source is too wide, and the air too stirred, for its image to keep in step with it. */
const GROUND_SMOOTHING: f64 = 0.23;
/** The head's shadow: an ear gains this share for each metre that it is nearer to a source than the head's middle. */
const SHADOW_PER_M: f64 = 3.5;
/** Above this mean square (−24 dBFS) the level is compressed 2:1, following it within 3 ms up and 100 ms down. */
const KNEE_POWER: f64 = 0.004;
const ATTACK_PER_TICK: f64 = 0.3;
const RELEASE_PER_TICK: f64 = 0.01;
/** The ceiling trims a pulse's crest more than its trough. What that leaves below 4 Hz is taken out. */
const OFFSET_SMOOTHING: f64 = 0.001;

class Path {
  private readonly source: Source;
  private readonly delaySteps: i32;
  private readonly gain: f64;

  constructor(source: Source, lengthM: f64, strength: f64) {
    this.source = source;
    this.delaySteps = toInt(lengthM / (SOUND_SPEED_M_S * STEP_S) + 0.5);
    this.gain = strength / lengthM;
  }

  /** Adds what it brings in the tick that starts at `clock`. */
  carry(clock: i32, arrivingPa: Float64Array): void {
    const history: Float64Array = this.source.history;
    const start: i32 = clock - this.delaySteps;
    const gain: f64 = this.gain;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++)
      arrivingPa[i] += gain * history[(start + i) & (HISTORY_STEPS - 1)];
  }
}

/** One ear at one position. Each source reaches it directly, and by its image under the ground. */
export class Ear {
  private readonly position: Position;
  /** From the middle of the head. */
  private readonly offsetX: f64;
  private readonly offsetZ: f64;
  private readonly smoothing: f64;
  private readonly direct: Path[] = [];
  private readonly reflected: Path[] = [];
  private readonly arrivingPa: Float64Array = new Float64Array(STEPS_PER_TICK);
  private groundPa: f64 = 0.0;
  private pressurePa: f64 = 0.0;
  private offset: f64 = 0.0;
  private power: f64 = 0.0;
  private gain: f64 = 1.0;

  /** `side` is -1 for the left ear and 1 for the right. */
  constructor(position: Position, side: f64) {
    this.position = position;
    this.offsetX = 0.5 * side * position.earSpacingM * position.rightX;
    this.offsetZ = 0.5 * side * position.earSpacingM * position.rightZ;
    this.smoothing = lagShare(STEP_S, 1.0 / (TWO_PI * position.cornerHz));
  }

  connect(source: Source): void {
    const across: f64 = source.x - this.position.x - this.offsetX;
    const along: f64 = source.z - this.position.z - this.offsetZ;
    const flat: f64 = across * across + along * along;
    const direct: f64 = this.position.y - source.y;
    const image: f64 = this.position.y + source.y;
    const directM: f64 = Math.sqrt(flat + direct * direct);
    const shadow: f64 = 1.0 + (SHADOW_PER_M * (across * this.offsetX + along * this.offsetZ)) / directM;
    const strength: f64 = shadow * (1.0 - (source.rearwards * along) / directM);
    this.direct.push(new Path(source, directM, strength));
    this.reflected.push(new Path(source, Math.sqrt(flat + image * image), strength * GROUND_REFLECTION));
  }

  /** The pressure that reaches this ear in the tick that starts at `clock`. */
  gather(clock: i32): Float64Array {
    const arrivingPa: Float64Array = this.arrivingPa;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) arrivingPa[i] = SUBNORMAL_GUARD;
    for (let p: i32 = 0; p < this.reflected.length; p++) this.reflected[p].carry(clock, arrivingPa);
    let groundPa: f64 = this.groundPa;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      groundPa = (1.0 - GROUND_SMOOTHING) * groundPa + GROUND_SMOOTHING * arrivingPa[i];
      arrivingPa[i] = groundPa;
    }
    this.groundPa = groundPa;
    for (let p: i32 = 0; p < this.direct.length; p++) this.direct[p].carry(clock, arrivingPa);
    return arrivingPa;
  }

  /** Adds the tick that starts at `clock` to `output`, with a weight that moves from one value to another. */
  hear(clock: i32, output: Float64Array, fromWeight: f64, toWeight: f64): void {
    const arrivingPa: Float64Array = this.gather(clock);
    const compressed: boolean = this.position.earSpacingM > 0.0;
    const scale: f64 = 1.0 / this.position.fullScalePa;
    const slope: f64 = (toWeight - fromWeight) / (STEPS_PER_TICK as f64);
    let power: f64 = 0.0;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      this.pressurePa += this.smoothing * (arrivingPa[i] - this.pressurePa);
      arrivingPa[i] = this.pressurePa;
      power += this.pressurePa * this.pressurePa;
    }
    const fromGain: f64 = this.gain;
    if (compressed) this.follow((power * scale * scale) / (STEPS_PER_TICK as f64));
    const gainSlope: f64 = (this.gain - fromGain) / (STEPS_PER_TICK as f64);
    let offset: f64 = this.offset;
    for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
      const x: f64 = arrivingPa[i] * scale * (fromGain + gainSlope * (i as f64));
      // The curve tends to 0.6, which leaves room for the interpolator's overshoot.
      const heard: f64 = compressed ? x / Math.sqrt(1.0 + (x * x) / 0.36) : clamp(x, -0.75, 0.75);
      offset += OFFSET_SMOOTHING * (heard - offset);
      output[i] += (fromWeight + slope * (i as f64)) * (heard - offset);
    }
    this.offset = offset;
  }

  private follow(power: f64): void {
    this.power += (power > this.power ? ATTACK_PER_TICK : RELEASE_PER_TICK) * (power - this.power);
    this.gain = 1.0 / Math.sqrt(Math.sqrt(1.0 + this.power / KNEE_POWER));
  }
}
