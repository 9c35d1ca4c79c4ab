import { approach, RAD_S_PER_RPM, TWO_PI, wrap } from '../math';
import { TICK_S } from '../timing';

/** A turbine and its compressor on one shaft. */
export class Spool {
  speedRadS: f64 = 0.0;
  angleRad: f64 = 0.0;
  /** The rate of change of `share`. */
  risePerS: f64 = 0.0;
  readonly ratedRadS: f64;
  private readonly fullRadS: f64;
  private readonly inertiaKgM2: f64;

  constructor(fullRpm: f64, ratedShare: f64, inertiaKgM2: f64) {
    this.fullRadS = fullRpm * RAD_S_PER_RPM;
    this.ratedRadS = fullRpm * RAD_S_PER_RPM * ratedShare;
    this.inertiaKgM2 = inertiaKgM2;
  }

  /** Its speed as the gauge shows it, where 1 is 100%. */
  share(): f64 {
    return this.speedRadS / this.fullRadS;
  }

  /** Its speed over that at rated thrust. */
  pace(): f64 {
    return this.speedRadS / this.ratedRadS;
  }

  turn(turbineNm: f64, compressorW: f64, frictionNm: f64): void {
    const beforeRadS: f64 = this.speedRadS;
    const netNm: f64 = turbineNm - compressorW / Math.max(beforeRadS, 1.0);
    const drivenRadS: f64 = Math.max(beforeRadS + (netNm * TICK_S) / this.inertiaKgM2, 0.0);
    this.speedRadS = approach(drivenRadS, 0.0, (frictionNm * TICK_S) / this.inertiaKgM2);
    this.risePerS = (this.speedRadS - beforeRadS) / (this.fullRadS * TICK_S);
    this.angleRad = wrap(this.angleRad + this.speedRadS * TICK_S, TWO_PI);
  }
}
