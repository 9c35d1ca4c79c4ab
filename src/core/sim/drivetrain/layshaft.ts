import { ClutchMode } from '../blocks/controls';
import { EventKind } from '../blocks/snapshot/events';
import { clamp, toInt } from '../math';
import { Shaft } from '../shaft';
import { TICK_S } from '../timing';
import { AutoClutch } from './auto-clutch';
import { OUTPUT_KG_M2 } from './chassis';
import { Clutch } from './clutch';
import { Driver, NO_REQUEST } from './driver';
import { Gearbox } from './gearbox';

/** The plates touch at this pedal travel, and are fully clamped that much further up. */
export const BITE_TRAVEL: f64 = 0.85;
const CLAMPING_TRAVEL: f64 = 0.75;
/** The driven plate and input shaft, for each newton metre that the clutch can carry. */
const INPUT_KG_M2_PER_NM: f64 = 1.6e-5;
const OIL_DRAG_RAD_S2: f64 = 120.0;
/** Assistance with a shift ends this long after the old gear is left, if the new one has not locked. */
const LONGEST_SHIFT_S: f64 = 0.6;

/** A gearbox with one clutch and a pedal for it: what the manual and the sequential have in common. */
export abstract class Layshaft extends Gearbox {
  /** Brings the input to the speed of the gear that the lever asks for. */
  protected readonly selector: Clutch = new Clutch();
  protected readonly input: Shaft = new Shaft();
  /** How long the lever has been in its slot. */
  protected selectingS: f64 = 0.0;
  private readonly clutch: Clutch = new Clutch();
  private readonly actuator: AutoClutch = new AutoClutch();
  /** After START or STAGE the clutch is let in gently, in any mode, unless a foot takes it over. */
  private assisted: boolean = false;
  private shiftingS: f64 = 0.0;
  private biting: boolean = false;

  /** Called each tick while the lever is in a slot whose gear is not yet engaged. */
  protected abstract select(driver: Driver): void;

  /** Whether the box itself looks after the engine's torque during a shift. */
  protected abstract cutsTorque(driver: Driver): boolean;

  tick(driver: Driver): void {
    const slot: i32 = driver.slot === NO_REQUEST ? this.lever + driver.paddles : driver.slot;
    if (!this.held) this.moveLever(toInt(clamp(slot as f64, 0.0, this.gearCount as f64)), driver);
    this.selectingS += TICK_S;
    this.selector.capacityNm = 0.0;
    if (this.gear !== this.lever) this.select(driver);
    this.workClutch(driver);

    const locked: boolean = this.gear > 0 && this.clutch.slipRadS === 0.0;
    this.shiftingS = locked ? 0.0 : Math.max(this.shiftingS - TICK_S, 0.0);
    if (this.shiftingS > 0.0 && driver.clutch < 0.5) this.matchRevs(this.roadRpm(this.lever), 1.0);
  }

  stage(): void {
    this.lever = 1;
    this.gear = 1;
    this.assisted = true;
    this.shiftingS = 0.0;
    this.actuator.movingOff = true;
  }

  heatJ(): f64 {
    return this.clutch.heatJ;
  }

  protected declutchesItself(driver: Driver): boolean {
    return driver.clutchMode === ClutchMode.Shift || driver.clutchMode === ClutchMode.Guard;
  }

  protected engage(strength: f64): void {
    this.gear = this.lever;
    this.announce(strength);
  }

  protected transmit(flywheel: Shaft): f64 {
    const output: Shaft = this.chassis.output;
    const input: Shaft = this.input;
    const ratio: f64 = this.ratio(this.gear);
    input.inertiaKgM2 = INPUT_KG_M2_PER_NM * this.fullNm;
    output.inertiaKgM2 = OUTPUT_KG_M2 + input.inertiaKgM2 * ratio * ratio;
    if (this.gear > 0) {
      this.clutch.grip(flywheel, output, ratio);
      input.speedRadS = ratio * output.speedRadS;
    } else {
      input.rub(OIL_DRAG_RAD_S2 * input.inertiaKgM2);
      this.clutch.grip(flywheel, input, 1.0);
      this.selector.grip(input, output, this.ratio(this.lever));
    }
    this.inputRadS = input.speedRadS;
    this.slipRadS = this.clutch.slipRadS;
    return this.clutch.torqueNm;
  }

  private moveLever(slot: i32, driver: Driver): void {
    if (slot === this.lever || (driver.clutchMode === ClutchMode.Guard && this.refuses(slot))) return;
    if (this.cutsTorque(driver) && this.chassis.speedMS > 1.0) this.shiftingS = LONGEST_SHIFT_S;
    this.lever = slot;
    this.gear = 0;
    this.selectingS = 0.0;
    this.launchRpm = 0.0;
  }

  private workClutch(driver: Driver): void {
    const actuator: AutoClutch = this.actuator;
    const starting: boolean = this.isStarting();
    const guards: boolean = driver.clutchMode === ClutchMode.Launch || driver.clutchMode === ClutchMode.Guard;
    if (starting) actuator.movingOff = true;
    this.assisted =
      driver.clutch < 0.5 && (starting || (this.assisted && this.gear > 0 && actuator.movingOff));
    if (this.held || starting || (this.gear !== this.lever && this.declutchesItself(driver))) actuator.open();
    else if (this.gear > 0 && (guards || this.assisted || this.launchRpm > 0.0)) actuator.guard(this, driver);
    else actuator.close();

    // The cushion spring between the linings makes the clamp load rise slowly at first.
    const clamped: f64 = clamp((BITE_TRAVEL - driver.clutch) / CLAMPING_TRAVEL, 0.0, 1.0);
    const engagement: f64 = Math.min(clamped * clamped * clamped, actuator.engagement);
    this.clutch.capacityNm = this.fullNm * engagement;
    this.pedal = Math.max(driver.clutch, 1.0 - Math.sqrt(Math.sqrt(actuator.engagement)));

    const biting: boolean = this.gear > 0 && engagement > 0.02;
    if (biting && !this.biting && Math.abs(this.slipRadS) > 10.0)
      this.context.emit(EventKind.ClutchBite, 0.5);
    if (biting || engagement < 0.005) this.biting = biting;
  }
}
