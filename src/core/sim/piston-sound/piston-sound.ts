import { Context } from '../context';
import { PI, sin, TWO_PI, wrap } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { Source } from '../sound/source';
import { STEP_S } from '../timing';
import { SoundFeed } from './feed';

const AIRBOX_TRANSMISSION: f64 = 0.15;
const RING_GEAR_TEETH: f64 = 120.0;

/** Radiates the intake and the starter. */
export class PistonSound {
  readonly feed: SoundFeed = new SoundFeed();
  private readonly source: Source;
  private throttleKgS: f64 = 0.0;
  private meshRad: f64 = 0.0;

  constructor(context: Context) {
    this.source = context.field.addSource(0.0, 0.7, -1.3);
  }

  /** Radiates the feed's block from `firstStep` of this tick. */
  radiate(firstStep: i32): void {
    const feed: SoundFeed = this.feed;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      let samplePa: f64 =
        (AIRBOX_TRANSMISSION * (this.throttleKgS - feed.throttleKgS[i])) / (4.0 * PI * STEP_S);
      this.throttleKgS = feed.throttleKgS[i];
      if (feed.starterCurrent > 0.0) {
        this.meshRad = wrap(this.meshRad + RING_GEAR_TEETH * feed.crankRadS * STEP_S, TWO_PI);
        samplePa += feed.starterCurrent * sin(this.meshRad);
      }
      this.source.samples[firstStep + i] += samplePa;
    }
  }
}
