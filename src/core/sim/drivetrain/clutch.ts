import { clamp } from '../math';
import { Shaft } from '../shaft';
import { COUPLING_S } from '../timing';

/** Coulomb friction between two shafts. It sticks whenever its capacity is enough to end the slip. */
export class Clutch {
  capacityNm: f64 = 0.0;
  torqueNm: f64 = 0.0;
  /** Exactly 0 while it sticks. */
  slipRadS: f64 = 0.0;
  heatJ: f64 = 0.0;

  /** Acts for one coupling interval. `ratio` is the turns of `input` for each of `output`. */
  grip(input: Shaft, output: Shaft, ratio: f64): f64 {
    const mobility: f64 = COUPLING_S * (1.0 / input.inertiaKgM2 + (ratio * ratio) / output.inertiaKgM2);
    const stickingNm: f64 = (input.speedRadS - ratio * output.speedRadS) / mobility;
    const torqueNm: f64 = clamp(stickingNm, -this.capacityNm, this.capacityNm);
    input.accelerate(-torqueNm);
    output.accelerate(ratio * torqueNm);
    this.torqueNm = torqueNm;
    this.slipRadS = (stickingNm - torqueNm) * mobility;
    this.heatJ += torqueNm * this.slipRadS * COUPLING_S;
    return torqueNm;
  }
}
