import { clamp, lerp, pow, smoothstep } from '../math';
import { Load, Shaft } from '../shaft';
import { TICK_S } from '../timing';

const AIR_KG_M3: f64 = 1.225;
const FINE_STOP_DEG: f64 = 11.0;
const COARSE_STOP_DEG: f64 = 27.0;
const PITCH_RATE_DEG_S: f64 = 5.0;
const GOVERNOR_DEG_S_PER_RPM: f64 = 0.02;
const FIGURE_OF_MERIT: f64 = 0.6;

/** A constant-speed propeller on a static stand, with its governor. */
export class Propeller extends Load {
  diameterM: f64 = 0.0;
  blades: f64 = 2.0;
  bladeDeg: f64 = FINE_STOP_DEG;
  thrustN: f64 = 0.0;
  slipstreamMS: f64 = 0.0;
  private nmPerRadS2: f64 = 0.0;

  /** Moves the blades for one tick. The governor's pump has no pressure at a crawl. */
  govern(lever: f64, speedRadS: f64): void {
    const rpm: f64 = (speedRadS * 30.0) / Math.PI;
    const governedRpm: f64 = lerp(1400.0, 2250.0, lever);
    const asked: f64 = (rpm - governedRpm) * GOVERNOR_DEG_S_PER_RPM;
    const rate: f64 = clamp(asked, -PITCH_RATE_DEG_S, PITCH_RATE_DEG_S) * smoothstep(200.0, 600.0, rpm);
    this.bladeDeg = clamp(this.bladeDeg + rate * TICK_S, FINE_STOP_DEG, COARSE_STOP_DEG);

    // P = Cp ρ n³ D⁵, with Cp fitted to a static propeller; thrust is from momentum theory.
    const powerCoefficient: f64 = this.blades * (0.006 + 0.0145 * pow(this.bladeDeg / FINE_STOP_DEG, 1.6));
    this.nmPerRadS2 = (powerCoefficient * AIR_KG_M3 * pow(this.diameterM, 5.0)) / pow(2.0 * Math.PI, 3.0);
    const idealW: f64 = FIGURE_OF_MERIT * this.nmPerRadS2 * Math.abs(speedRadS) * speedRadS * speedRadS;
    const discKgM: f64 = 0.5 * Math.PI * AIR_KG_M3 * this.diameterM * this.diameterM;
    this.slipstreamMS = idealW > 1e-6 ? pow(idealW / discKgM, 1.0 / 3.0) : 0.0;
    this.thrustN = discKgM * this.slipstreamMS * this.slipstreamMS;
  }

  couple(shaft: Shaft): void {
    shaft.loadTorqueNm = this.nmPerRadS2 * shaft.speedRadS * Math.abs(shaft.speedRadS);
  }
}
