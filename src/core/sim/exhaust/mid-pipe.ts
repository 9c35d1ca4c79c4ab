import { AMBIENT_PA } from '../atmosphere';
import { toInt } from '../math';
import { BLOCK_STEPS } from '../piston/interval';
import { STEP_S } from '../timing';

const SECTION_M: f64 = 0.15;
const HOT_SOUND_M_S: f64 = 590.0;
/** A crest outruns the mean flow by (γ + 1)/2γ of p/p₀, so it gains this many steps in a section for each pascal. */
const LEAD_PER_PA: f64 = (0.87 * SECTION_M) / (AMBIENT_PA * HOT_SOUND_M_S * STEP_S);

/**
 * The long pipe under the floor, where strong pulses steepen into shocks, as they do in a trombone. That is
 * the rasp of an engine under load. It is Burgers' equation, marched along the pipe by Engquist and Osher's scheme.
 */
export class MidPipe {
  /** Each section's last sample, and what had passed from that to the one before. */
  private readonly held: Float64Array;
  private readonly passed: Float64Array;

  constructor(lengthM: f64) {
    const sections: i32 = toInt(lengthM / SECTION_M + 0.5);
    this.held = new Float64Array(sections);
    this.passed = new Float64Array(sections);
  }

  /** Turns a block of the wave that enters into the wave that reaches the far end. */
  steepen(wave: Float64Array): void {
    // The catalyst resists as the square of the flow, so that even a pop gains less than a step in a section.
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const lead: f64 = LEAD_PER_PA * wave[i];
      wave[i] = lead / Math.sqrt(1.0 + lead * lead);
    }
    for (let section: i32 = 0; section < this.held.length; section++) {
      let held: f64 = this.held[section];
      let passed: f64 = this.passed[section];
      for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
        const next: f64 = wave[i];
        const crest: f64 = next + Math.abs(next);
        const trough: f64 = held - Math.abs(held);
        const passing: f64 = 0.125 * (crest * crest + trough * trough);
        wave[i] = held + passing - passed;
        held = next;
        passed = passing;
      }
      this.held[section] = held;
      this.passed[section] = passed;
    }
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) wave[i] *= 1.0 / LEAD_PER_PA;
  }
}
