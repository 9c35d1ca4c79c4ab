import { Listen } from '../blocks/controls';
import { approach } from '../math';
import { FRAMES_PER_TICK, STEPS_PER_TICK } from '../timing';
import { Ear } from './ear';
import { Interpolator } from './interpolator';
import { LevelMeter } from './level-meter';
import { listeningPositions, Position } from './positions';
import { HISTORY_STEPS, Source } from './source';

/** A change of position cross-fades over 64 ms. */
const FADE_PER_TICK: f64 = 1.0 / 64.0;
const SILENCE: f64 = 1e-4;

/** Carries each source's sound to the two ears. */
export class SoundField {
  readonly left: Float64Array = new Float64Array(FRAMES_PER_TICK);
  readonly right: Float64Array = new Float64Array(FRAMES_PER_TICK);
  readonly meter: LevelMeter = new LevelMeter();
  private readonly sources: Source[] = [];
  /** The left and then the right ear of each position. */
  private readonly ears: Ear[] = [];
  private readonly weights: Float64Array;
  private readonly leftChannel: Interpolator = new Interpolator();
  private readonly rightChannel: Interpolator = new Interpolator();
  private clock: i32 = 0;

  constructor(definition: Float64Array) {
    const positions: Position[] = listeningPositions(definition);
    this.weights = new Float64Array(positions.length);
    for (let i: i32 = 0; i < positions.length; i++) {
      this.ears.push(new Ear(positions[i], -1.0));
      this.ears.push(new Ear(positions[i], 1.0));
    }
  }

  /** Call it while building the machine. */
  addSource(x: f64, y: f64, z: f64, rearwards: f64): Source {
    const source = new Source(x, y, z, rearwards);
    this.sources.push(source);
    for (let i: i32 = 0; i < this.ears.length; i++) this.ears[i].connect(source);
    return source;
  }

  /** Turns this tick's sources into `left` and `right`, as heard at a `Listen` position. */
  mix(position: i32, metering: boolean): void {
    const clock: i32 = this.clock;
    this.discard();
    if (metering) this.meter.listen(this.ears[2 * Listen.Mic].gather(clock));
    for (let i: i32 = 0; i < this.weights.length; i++) {
      const before: f64 = this.weights[i];
      const after: f64 = approach(before, i === position ? 1.0 : 0.0, FADE_PER_TICK);
      if (before + after === 0.0) continue;
      this.weights[i] = after;
      this.ears[2 * i].hear(clock, this.leftChannel.input, before, after);
      this.ears[2 * i + 1].hear(clock, this.rightChannel.input, before, after);
    }
    this.leftChannel.writeTo(this.left);
    this.rightChannel.writeTo(this.right);
  }

  /** Sends this tick's sources on their way, whether or not anyone listens. */
  discard(): void {
    for (let s: i32 = 0; s < this.sources.length; s++) {
      const source: Source = this.sources[s];
      for (let i: i32 = 0; i < STEPS_PER_TICK; i++) {
        source.history[(this.clock + i) & (HISTORY_STEPS - 1)] = source.samples[i];
        source.samples[i] = 0.0;
      }
    }
    this.clock = (this.clock + STEPS_PER_TICK) & (HISTORY_STEPS - 1);
  }

  isSilent(): boolean {
    return Math.abs(this.left[0]) + Math.abs(this.right[STEPS_PER_TICK]) < SILENCE;
  }
}
