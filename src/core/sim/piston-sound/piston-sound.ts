import { Context } from '../context';
import { PI, sin, TWO_PI, wrap } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { Random } from '../random';
import { Resonator } from '../sound/resonator';
import { Source } from '../sound/source';
import { STEP_S } from '../timing';
import { SoundFeed } from './feed';

const AIRBOX_TRANSMISSION: f64 = 0.15;
const RING_GEAR_TEETH: f64 = 120.0;
/** The sound at 1 m for each pascal by which the cylinders' pressure changes in a step. */
const BLOCK_RADIATION: f64 = 7e-6;
/** The sound at 1 m for each metre a second of a valve's seating speed. */
const HEAD_RADIATION: f64 = 1.2;

/** Radiates the intake, the starter, and the block and heads as combustion and valves strike them. */
export class PistonSound {
  readonly feed: SoundFeed = new SoundFeed();
  private readonly source: Source;
  private throttleKgS: f64 = 0.0;
  private meshRad: f64 = 0.0;
  private cylindersPa: f64 = 0.0;
  private readonly block: Resonator = new Resonator(900.0, 3.0);
  private readonly heads: Resonator = new Resonator(3100.0, 4.0);

  private readonly starterBody: Resonator = new Resonator(1500.0, 2.0);
  private readonly random: Random;

  constructor(context: Context) {
    this.random = context.newRandom();
    this.source = context.field.addSource(0.0, 0.7, -1.3, -0.2);
  }

  /** Radiates the feed's block from `firstStep` of this tick. */
  radiate(firstStep: i32): void {
    const feed: SoundFeed = this.feed;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      let samplePa: f64 =
        (AIRBOX_TRANSMISSION * (this.throttleKgS - feed.throttleKgS[i])) / (4.0 * PI * STEP_S);
      this.throttleKgS = feed.throttleKgS[i];
      const risePa: f64 = this.cylindersPa > 0.0 ? feed.cylindersPa[i] - this.cylindersPa : 0.0;
      this.cylindersPa = feed.cylindersPa[i];
      samplePa +=
        this.block.ring(BLOCK_RADIATION * risePa) + this.heads.ring(HEAD_RADIATION * feed.seatingMS[i]);
      if (feed.starterCurrent > 0.0) {
        this.meshRad = wrap(this.meshRad + RING_GEAR_TEETH * feed.crankRadS * STEP_S, TWO_PI);
        // The pinion's teeth slap as well as hum, and the brushes hiss in time with them.
        const mesh: f64 = sin(this.meshRad);
        const slap: f64 = mesh * mesh * mesh * mesh * (1.0 + mesh);
        const rattlePa: f64 = this.starterBody.ring(slap * (1.0 + 2.5 * this.random.signed()));
        samplePa += feed.starterCurrent * (0.45 * mesh + 0.3 * (slap - 0.375) + 0.8 * rattlePa);
      }
      this.source.samples[firstStep + i] += samplePa;
    }
  }
}
