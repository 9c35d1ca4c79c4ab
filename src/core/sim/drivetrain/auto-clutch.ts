import { clamp, RAD_S_PER_RPM, smoothstep } from '../math';
import { TICK_S } from '../timing';
import { Driver } from './driver';
import { Gearbox } from './gearbox';
import { PEAK_SLIP } from './tyre';

const CLOSING_S: f64 = 0.14;
/** Shares of the clutch's full capacity: what an idling engine can spare, and about its peak torque. */
const CREEP: f64 = 0.035;
const PEAK: f64 = 0.6;

/** An actuator that opens a clutch at once and closes it smoothly, and can slip it to move off. */
export class AutoClutch {
  /** A share of the clutch's full capacity. */
  engagement: f64 = 0.0;
  /** The car is too slow for the gear, so the clutch has to slip. */
  movingOff: boolean = true;

  open(): void {
    this.engagement = 0.0;
  }

  close(): void {
    this.moveTo(1.0);
  }

  /** Closes as far as the engine can bear. */
  guard(box: Gearbox, driver: Driver): void {
    const idleRpm: f64 = box.engine.idleRpm;
    const rpm: f64 = box.engine.meanRpm;
    const inputRpm: f64 = box.inputRadS / RAD_S_PER_RPM;
    // Wheelspin can end at any moment, so it is the car's own speed that must be enough for the gear.
    const leastRpm: f64 = Math.min(inputRpm, box.roadRpm(box.gear));
    if (leastRpm < idleRpm * (1.1 + 0.6 * driver.brake)) this.movingOff = true;
    else if (leastRpm > 1.25 * idleRpm && inputRpm > 0.97 * rpm) this.movingOff = false;
    if (!this.movingOff) {
      box.launchRpm = 0.0;
      this.close();
      return;
    }
    // Like a centrifugal clutch, it takes more torque the faster the engine turns.
    const launching: boolean = box.launchRpm > 0.0;
    if (launching) box.engine.inputs.launchRpm = Math.max(box.launchRpm, 1.05 * inputRpm);
    const usualRpm: f64 = 2.0 * idleRpm + 0.28 * driver.throttle * box.engine.redlineRpm;
    const heldRpm: f64 = launching ? Math.max(0.92 * box.launchRpm, 2.0 * idleRpm) : usualRpm;
    const rise: f64 = clamp((rpm - 1.15 * idleRpm) / (heldRpm - 1.15 * idleRpm), 0.0, 1.3);
    const creep: f64 = driver.brake > 0.05 ? 0.0 : CREEP * smoothstep(0.8 * idleRpm, idleRpm, rpm);
    const wanted: f64 = Math.min(creep + PEAK * rise * rise, 1.0);
    // Launch control passes what the tyres can take, and eases off as they pass their best slip.
    const easing: f64 = clamp(1.16 - 0.14 * (box.chassis.slip / PEAK_SLIP), 0.6, 1.1);
    const traction: f64 = (easing * box.chassis.tractionNm()) / (box.ratio(box.gear) * box.fullNm);
    this.moveTo(launching ? Math.min(wanted, traction) : wanted);
  }

  private moveTo(engagement: f64): void {
    this.engagement = Math.min(engagement, this.engagement + TICK_S / CLOSING_S);
  }
}
