import { AMBIENT_K } from '../atmosphere';
import { BLOCK_STEPS } from '../piston/interval';

/** Where one collector, or one open stack, meets the rest of the exhaust. Waves are gauge pressures at 24 kHz. */
export class ExhaustPort {
  /** The engine fills this with the wave that left the collector in the block just run. */
  readonly leavingPa: Float64Array = new Float64Array(BLOCK_STEPS);
  /** The exhaust system fills this with the wave that will reach the collector in the next block. */
  readonly returningPa: Float64Array = new Float64Array(BLOCK_STEPS);
  readonly areaM2: f64;
  /** A wave's pressure over its mass flow, so the flow is (leaving − returning) / impedance. */
  impedance: f64 = 1.0;
  gasK: f64 = AMBIENT_K;
  meanKgS: f64 = 0.0;

  constructor(areaM2: f64) {
    this.areaM2 = areaM2;
  }
}
