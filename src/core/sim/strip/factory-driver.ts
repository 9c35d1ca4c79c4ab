import { Control } from '../blocks/controls';
import { CarField, GearboxKind } from '../blocks/definition/car';
import { Context } from '../context';
import { Driver, NO_REQUEST } from '../drivetrain/driver';
import { Gearbox } from '../drivetrain/gearbox';
import { PEAK_SLIP } from '../drivetrain/tyre';
import { clamp, smoothstep } from '../math';
import { TICK_S } from '../timing';

// A practised hand's shift of a manual, in seconds from its beginning.
const LEVER_IN_S: f64 = 0.14;
const CLUTCH_RISES_S: f64 = 0.22;
const SHIFT_DONE_S: f64 = 0.36;
/** Nobody shifts again sooner than this. */
const SETTLED_S: f64 = 0.6;
/** The foot eases off while the tyres are past their best, and this is how fast. */
const FEATHERING_PER_S: f64 = 8.0;

/** A test driver who works the same pedals, lever and LAUNCH button as anyone else. */
export class FactoryDriver {
  private readonly context: Context;
  private sinceShiftS: f64 = SETTLED_S;
  private nextGear: i32 = 1;
  private throttle: f64 = 1.0;

  constructor(context: Context) {
    this.context = context;
  }

  reset(): void {
    this.sinceShiftS = SETTLED_S;
    this.nextGear = 1;
    this.throttle = 1.0;
  }

  drive(driver: Driver, box: Gearbox, sinceGreenS: f64): void {
    const controls = this.context.controls;
    const excessSlip: f64 = clamp(box.chassis.slip - 2.0 * PEAK_SLIP, -0.3, 0.3);
    this.throttle = clamp(this.throttle - FEATHERING_PER_S * excessSlip * TICK_S, 0.6, 1.0);
    driver.launchHeld = sinceGreenS < controls.value(Control.FactoryReactionS);
    driver.throttle = this.throttle;
    driver.brake = 0.0;
    driver.clutch = 0.0;
    driver.slot = NO_REQUEST;
    driver.paddles = 0;

    this.sinceShiftS += TICK_S;
    // A launch can start above the shift speed, so the clutch must be home first.
    const ready: boolean = this.sinceShiftS > SETTLED_S && box.gear > 0 && box.gear < box.gearCount;
    const askedRpm: f64 = ready ? controls.value(Control.FactoryShiftRpm + box.gear - 1) : 0.0;
    const shiftRpm: f64 = Math.min(askedRpm, box.engine.limiterRpm);
    const due: boolean = box.engine.meanRpm >= shiftRpm;
    if (ready && due && box.roadRpm(box.gear) > 0.55 * shiftRpm) {
      this.sinceShiftS = 0.0;
      this.nextGear = box.gear + 1;
      this.throttle = 1.0;
    }
    if (this.context.definition[CarField.GearboxKind] === (GearboxKind.Manual as f64))
      this.shiftByHand(driver);
    else if (this.sinceShiftS === 0.0) driver.paddles = 1;
  }

  private shiftByHand(driver: Driver): void {
    if (this.sinceShiftS >= SHIFT_DONE_S) return;
    const back: f64 = smoothstep(CLUTCH_RISES_S, SHIFT_DONE_S, this.sinceShiftS);
    driver.slot = this.sinceShiftS < LEVER_IN_S ? 0 : this.nextGear;
    driver.clutch = 1.0 - back;
    driver.throttle = back;
  }
}
