import { clamp, lerp, toInt } from '../math';
import { TICK_S } from '../timing';

const SLOTS: i32 = 256;
const LONGEST_TICKS: f64 = 200.0;

/** The crank's speed over a whole number of firing intervals, which cancels its ripple with the least delay. */
export class Tachometer {
  rpm: f64 = 0.0;
  private readonly turnedDeg: Float64Array = new Float64Array(SLOTS);
  private readonly windowDeg: f64;
  private newest: i32 = 0;

  constructor(cylinders: i32) {
    // A twin may fire unevenly, so only its whole cycle repeats.
    const firingDeg: f64 = cylinders <= 2 ? 720.0 : 720.0 / (cylinders as f64);
    this.windowDeg = firingDeg * Math.ceil(180.0 / firingDeg);
  }

  tick(turnedDeg: f64): void {
    this.newest = (this.newest + 1) & (SLOTS - 1);
    this.turnedDeg[this.newest] = turnedDeg;
    const ticks: f64 = clamp(this.windowDeg / (6.0 * TICK_S * Math.max(this.rpm, 1.0)), 1.0, LONGEST_TICKS);
    const whole: i32 = toInt(ticks);
    const laterDeg: f64 = this.turnedDeg[(this.newest - whole) & (SLOTS - 1)];
    const earlierDeg: f64 = this.turnedDeg[(this.newest - whole - 1) & (SLOTS - 1)];
    const travelDeg: f64 = turnedDeg - lerp(laterDeg, earlierDeg, ticks - (whole as f64));
    this.rpm = Math.max(travelDeg / (6.0 * TICK_S * ticks), 0.0);
  }
}
