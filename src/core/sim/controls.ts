import { CONTROL_COUNT } from './blocks/controls';
import { clamp, toInt } from './math';

const LARGEST_CONTROL: f64 = 1e9;

/** The controls as they stood when this tick began. */
export class Controls {
  private readonly now: Float64Array = new Float64Array(CONTROL_COUNT);
  private readonly before: Float64Array = new Float64Array(CONTROL_COUNT);

  /** A value that is not a number, or is absurdly large, reads as 0. */
  latch(block: Float64Array): void {
    for (let i: i32 = 0; i < CONTROL_COUNT; i++) {
      const value: f64 = block[i];
      this.before[i] = this.now[i];
      this.now[i] = Math.abs(value) < LARGEST_CONTROL ? value : 0.0;
    }
  }

  value(control: i32): f64 {
    return this.now[control];
  }

  /** A pedal or lever, within 0–1. */
  travel(control: i32): f64 {
    return clamp(this.now[control], 0.0, 1.0);
  }

  /** An enumerated control, within 0–`last`. */
  choice(control: i32, last: i32): i32 {
    return toInt(clamp(this.now[control], 0.0, last as f64));
  }

  isOn(control: i32): boolean {
    return this.now[control] > 0.5;
  }

  /** How far a running total rose since the last tick. */
  rise(control: i32): f64 {
    return Math.max(this.now[control] - this.before[control], 0.0);
  }

  /** Whether a button that switches on and off has, on balance, done so since the last tick. */
  toggled(control: i32): boolean {
    return this.presses(control) % 2 === 1;
  }

  /** How many times a button was pressed since the last tick. */
  presses(control: i32): i32 {
    return toInt(this.rise(control));
  }
}
