import { MAX_SHIFTS, PASS_SHIFTS, PassSnap, SHIFT_STRIDE, ShiftField } from '../blocks/snapshot/pass';
import { Gearbox } from '../drivetrain/gearbox';
import { toInt } from '../math';
import { TICK_S } from '../timing';

/** The limiter cuts in bursts. It counts as cutting for this long after each. */
const BOUNCE_S: f64 = 0.15;

/** Records each upshift, with the engine's speed as the old gear was left. It knows nothing of grades. */
export class ShiftLog {
  private gear: i32 = 1;
  private rpm: f64 = 0.0;
  private bouncingS: f64 = 0.0;

  reset(): void {
    this.gear = 1;
    this.bouncingS = 0.0;
  }

  watch(record: Float64Array, box: Gearbox): void {
    if (box.gear === 0) return;
    const count: i32 = toInt(record[PassSnap.ShiftCount]);
    if (box.gear > this.gear && count < MAX_SHIFTS) {
      const at: i32 = PASS_SHIFTS + count * SHIFT_STRIDE;
      record[at + ShiftField.FromGear] = this.gear as f64;
      record[at + ShiftField.ToGear] = box.gear as f64;
      record[at + ShiftField.Rpm] = this.rpm;
      record[at + ShiftField.TimeS] = record[PassSnap.ElapsedS];
      record[PassSnap.ShiftCount] += 1.0;
    }
    const engine = box.engine;
    const cutting: boolean = engine.limiting && engine.meanRpm > engine.redlineRpm;
    this.bouncingS = box.gear !== this.gear ? 0.0 : cutting ? BOUNCE_S : this.bouncingS - TICK_S;
    this.rpm = this.bouncingS > 0.0 ? engine.limiterRpm : engine.meanRpm;
    this.gear = box.gear;
  }
}
