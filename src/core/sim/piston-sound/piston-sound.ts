import { PistonField } from '../blocks/definition/piston';
import { Context } from '../context';
import { BLOCK_STEPS } from '../piston/interval';
import { Starter } from '../piston/starter';
import { Casing } from '../sound/casing';
import { ENGINE_Z } from '../sound/positions';
import { Resonator } from '../sound/resonator';
import { Source } from '../sound/source';
import { SoundFeed } from './feed';
import { IntakeSound } from './intake-sound';
import { StarterSound } from './starter-sound';

/** A casting's pitch falls with its size. These are the lowest modes of the block and the heads, times the bore. */
const BLOCK_HZ_M: f64 = 65.0;
const HEADS_HZ_M: f64 = 260.0;
/** The sound at 1 m for each pascal by which the cylinders' pressure changes in a step. */
const BLOCK_RADIATION: f64 = 7e-6;
/** The sound at 1 m for each metre a second of a valve's seating speed. */
const HEAD_RADIATION: f64 = 10.0;

/** Radiates the intake, the starter, and the block and heads as combustion and valves strike them. */
export class PistonSound {
  readonly feed: SoundFeed = new SoundFeed();
  private readonly source: Source;
  private readonly intake: IntakeSound;
  private readonly starter: StarterSound;
  private readonly block: Casing;
  private readonly heads: Resonator;
  private cylindersPa: f64 = 0.0;

  constructor(context: Context) {
    const boreM: f64 = context.definition[PistonField.BoreM];
    const source: Source = context.field.addSource(0.0, 0.7, ENGINE_Z, -0.2);
    this.source = source;
    this.intake = new IntakeSound(context.definition, source, context.newRandom());
    this.starter = new StarterSound(context.newRandom());
    this.block = new Casing(BLOCK_HZ_M / boreM, 5.0);
    this.heads = new Resonator(HEADS_HZ_M / boreM, 6.0);
  }

  /** Radiates the feed's block from `firstStep` of this tick. */
  radiate(starter: Starter, firstStep: i32): void {
    const feed: SoundFeed = this.feed;
    const samples: Float64Array = this.source.samples;
    let lastPa: f64 = this.cylindersPa > 0.0 ? this.cylindersPa : feed.cylindersPa[0];
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const cylindersPa: f64 = feed.cylindersPa[i];
      const seatingPa: f64 = HEAD_RADIATION * feed.seatingMS[i];
      samples[firstStep + i] +=
        this.block.ring(BLOCK_RADIATION * (cylindersPa - lastPa) + seatingPa) + this.heads.ring(seatingPa);
      lastPa = cylindersPa;
    }
    this.cylindersPa = lastPa;
    this.intake.radiate(feed, firstStep);
    this.starter.radiate(starter, samples, firstStep);
  }
}
