import { clamp } from '../math';
import { FRAMES_PER_TICK, STEPS_PER_TICK } from '../timing';
import { Source } from './source';

const FULL_SCALE_PA: f64 = 50.0;

/** Carries each source's sound to the two ears. */
export class SoundField {
  readonly left: Float64Array = new Float64Array(FRAMES_PER_TICK);
  readonly right: Float64Array = new Float64Array(FRAMES_PER_TICK);
  private readonly sources: Source[] = [];

  constructor(_definition: Float64Array) {}

  /** Call it while building the machine. */
  addSource(x: f64, y: f64, z: f64): Source {
    const source = new Source(x, y, z);
    this.sources.push(source);
    return source;
  }

  /** Turns this tick's sources into `left` and `right`, as heard at a `Listen` position. */
  mix(_position: i32): void {
    for (let step: i32 = 0; step < STEPS_PER_TICK; step++) {
      let sum: f64 = 0.0;
      for (let i: i32 = 0; i < this.sources.length; i++) sum += this.sources[i].samples[step];
      const sample: f64 = clamp(sum / FULL_SCALE_PA, -1.0, 1.0);
      this.left[2 * step] = this.left[2 * step + 1] = sample;
      this.right[2 * step] = this.right[2 * step + 1] = sample;
    }
    this.discard();
  }

  /** Drops this tick's sources unheard. */
  discard(): void {
    for (let i: i32 = 0; i < this.sources.length; i++) this.sources[i].samples.fill(0.0);
  }

  isSilent(): boolean {
    return Math.abs(this.left[0]) < 1e-5;
  }

  levelDbA(): f64 {
    return 0.0;
  }
}
