import { Starter } from '../piston/starter';
import { BLOCK_STEPS } from '../piston/interval';
import { Random } from '../random';
import { Casing } from '../sound/casing';
import { Mesh } from '../sound/mesh';

const RING_GEAR_TEETH: f64 = 120.0;
const PINION_TEETH: i32 = 10;
/** The armature turns this much faster than the pinion, through a sun wheel with this many teeth. */
const REDUCTION: f64 = 4.4;
const SUN_TEETH: i32 = 11;
// The force of each blow on the casing, as pascals at 1 m.
const PINION_PA: f64 = 3.0;
const SUN_PA: f64 = 0.3;
const BRUSHES_PA: f64 = 0.5;
const SOLENOID_PA: f64 = 6.0;
/** The casing has stopped ringing this many blocks after the motor has. */
const RINGING_BLOCKS: i32 = 100;

/** The solenoid's clack, the pinion's growl under each compression, and the motor's whirr as it runs down. */
export class StarterSound {
  private readonly random: Random;
  private readonly pinion: Mesh;
  private readonly sun: Mesh;
  private readonly casing: Casing = new Casing(620.0, 2.5);
  private engaged: boolean = false;
  private clackPa: f64 = 0.0;
  private ringingBlocks: i32 = 0;

  constructor(random: Random) {
    this.random = random;
    this.pinion = new Mesh(random, PINION_TEETH, 0.0006, 0.35);
    this.sun = new Mesh(random, SUN_TEETH, 0.0004, 0.3);
  }

  radiate(starter: Starter, samples: Float64Array, firstStep: i32): void {
    if (starter.engaged !== this.engaged) this.clackPa = starter.engaged ? SOLENOID_PA : 0.4 * SOLENOID_PA;
    this.engaged = starter.engaged;
    if (starter.engaged || starter.pace > 0.0) this.ringingBlocks = RINGING_BLOCKS;
    if (this.ringingBlocks === 0) return;
    this.ringingBlocks--;
    const pinionRadS: f64 = (starter.pace * starter.freeRadS * RING_GEAR_TEETH) / (PINION_TEETH as f64);
    const pinionPa: f64 = PINION_PA * Math.sqrt(starter.current * starter.pace);
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      this.clackPa *= 0.992;
      samples[firstStep + i] += this.casing.ring(
        pinionPa * this.pinion.strike(pinionRadS) +
          SUN_PA * starter.pace * this.sun.strike(REDUCTION * pinionRadS) +
          (BRUSHES_PA * starter.current + this.clackPa) * this.random.signed(),
      );
    }
    if (this.clackPa < 1e-9) this.clackPa = 0.0;
  }
}
