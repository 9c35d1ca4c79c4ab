import { SOUND_SPEED_M_S } from '../atmosphere';
import { lagShare, PI } from '../math';
import { Random } from '../random';
import { STEP_S } from '../timing';
import { SUBNORMAL_GUARD } from './resonator';
import { Source } from './source';

/** The eddies that leave a pipe reach up to about 850 Hz. */
const EDDY_SMOOTHING: f64 = 0.2;

/**
 * The open end of a pipe. As a monopole it radiates the rate of change of its mass flow, eddies included. That
 * stops rising with pitch once a wave is shorter than the mouth's circumference.
 */
export class Mouth {
  private readonly source: Source;
  private readonly random: Random;
  private readonly turbulence: f64;
  private readonly smoothing: f64;
  private stirred: f64 = 0.0;
  private eddy: f64 = 0.0;
  private flowKgS: f64 = 0.0;

  /** `turbulence` sizes the eddies as a share of the flow. */
  constructor(source: Source, random: Random, areaM2: f64, turbulence: f64) {
    this.source = source;
    this.random = random;
    this.turbulence = turbulence;
    this.smoothing = lagShare(STEP_S, Math.sqrt(areaM2 / PI) / SOUND_SPEED_M_S);
  }

  /** Radiates a flow of `scale` times the block, from `firstStep` of this tick. `steadyKgS` adds only its eddies. */
  radiate(firstStep: i32, block: Float64Array, scale: f64, steadyKgS: f64): void {
    const samples: Float64Array = this.source.samples;
    let stirred: f64 = this.stirred;
    let eddy: f64 = this.eddy;
    let flowKgS: f64 = this.flowKgS;
    for (let i: i32 = 0, steps: i32 = block.length; i < steps; i++) {
      stirred += EDDY_SMOOTHING * (this.turbulence * this.random.signed() - stirred);
      eddy += EDDY_SMOOTHING * (stirred - eddy);
      const pulseKgS: f64 = scale * block[i] + SUBNORMAL_GUARD;
      const riseKgS: f64 = this.smoothing * (pulseKgS + eddy * (steadyKgS + pulseKgS) - flowKgS);
      flowKgS += riseKgS;
      samples[firstStep + i] += riseKgS * (1.0 / (4.0 * PI * STEP_S));
    }
    this.stirred = stirred;
    this.eddy = eddy;
    this.flowKgS = flowKgS;
  }
}
