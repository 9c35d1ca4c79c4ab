import { AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { clamp } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { Random } from '../random';
import { Mouth } from '../sound/mouth';
import { Resonator, SUBNORMAL_GUARD } from '../sound/resonator';
import { Source } from '../sound/source';
import { SoundFeed } from './feed';

/** The airbox passes this share of the pulses, and its filter takes up those above about 1 kHz. */
const AIRBOX_TRANSMISSION: f64 = 0.15;
const FILTER_SMOOTHING: f64 = 0.23;
const TURBULENCE: f64 = 0.06;
/** The hiss at 1 m of a choked throttle, for the root of each kg/s that it passes. */
const HISS_PA: f64 = 0.5;
const CHOKING_DROP: f64 = 0.47;

/** The pulses that leave the airbox, and the hiss of a throttle that is nearly shut. */
export class IntakeSound {
  private readonly source: Source;
  private readonly random: Random;
  private readonly mouth: Mouth;
  private readonly duct: Resonator = new Resonator(3600.0, 1.2);
  private readonly flowKgS: Float64Array = new Float64Array(BLOCK_STEPS);

  constructor(definition: Float64Array, source: Source, random: Random) {
    this.source = source;
    this.random = random;
    this.mouth = new Mouth(source, random, definition[PistonField.ThrottleM2], TURBULENCE);
  }

  radiate(feed: SoundFeed, firstStep: i32): void {
    const samples: Float64Array = this.source.samples;
    let flowKgS: f64 = this.flowKgS[BLOCK_STEPS - 1] + SUBNORMAL_GUARD;
    const choking: f64 = clamp((1.0 - feed.manifoldPa / AMBIENT_PA) / CHOKING_DROP, 0.0, 1.0);
    const hissPa: f64 = HISS_PA * choking * Math.sqrt(Math.abs(flowKgS));
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      flowKgS += FILTER_SMOOTHING * (feed.throttleKgS[i] - flowKgS);
      this.flowKgS[i] = flowKgS;
      samples[firstStep + i] += this.duct.ring(hissPa * this.random.signed());
    }
    this.mouth.radiate(firstStep, this.flowKgS, -AIRBOX_TRANSMISSION, 0.0);
  }
}
