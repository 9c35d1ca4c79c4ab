import { clamp, toInt } from '../math';
import { Shaft } from '../shaft';
import { TICK_S } from '../timing';
import { Clutch } from './clutch';
import { Driver, NO_REQUEST } from './driver';
import { Gearbox } from './gearbox';

const HANDOVER_S: f64 = 0.03;
const LONGEST_SHIFT_S: f64 = 0.5;
/** The least share of their full capacity that the clutches carry through a shift. */
const LIGHTEST_SHIFT: f64 = 0.12;

/** A gearbox that shifts by passing the torque from one clutch to another, so that drive never stops. */
export abstract class PowerShift extends Gearbox {
  protected shifting: boolean = false;
  protected sinceShiftS: f64 = 0.0;
  private readonly oncoming: Clutch = new Clutch();
  private readonly offgoing: Clutch = new Clutch();
  private lastGear: i32 = 0;
  private carriedNm: f64 = 0.0;
  private shiftNm: f64 = 0.0;

  stage(): void {
    this.lever = 1;
    this.gear = 1;
    this.shifting = false;
  }

  heatJ(): f64 {
    return this.oncoming.heatJ + this.offgoing.heatJ;
  }

  /** Obeys the N/D button and the paddles. Returns whether a paddle changed the gear. */
  protected obey(driver: Driver): boolean {
    if (this.held) return false;
    if (driver.slot === 0) {
      this.lever = 0;
      this.gear = 0;
      this.shifting = false;
    } else if (this.lever === 0) {
      if (driver.slot !== NO_REQUEST || driver.paddles > 0) this.selectDrive();
    } else if (driver.paddles !== 0) {
      const gear: i32 = toInt(clamp((this.gear + driver.paddles) as f64, 1.0, this.gearCount as f64));
      if (gear === this.gear || this.refuses(gear)) return false;
      this.shiftTo(gear);
      return true;
    }
    return false;
  }

  protected shiftTo(gear: i32): void {
    this.lastGear = this.gear;
    this.gear = gear;
    this.shifting = true;
    this.sinceShiftS = 0.0;
    this.launchRpm = 0.0;
    this.shiftNm = Math.max(1.15 * this.carriedNm, LIGHTEST_SHIFT * this.fullNm);
    this.announce(0.3);
  }

  /** Sets both clutches, to at most `capacityNm`. During a shift the engine sheds `cut` of its torque. */
  protected clampClutches(capacityNm: f64, cut: f64): void {
    this.sinceShiftS += TICK_S;
    const handed: f64 = this.shifting ? Math.min(this.sinceShiftS / HANDOVER_S, 1.0) : 1.0;
    if (handed === 1.0 && (this.oncoming.slipRadS === 0.0 || this.sinceShiftS > LONGEST_SHIFT_S))
      this.shifting = false;
    const totalNm: f64 =
      this.gear === 0 ? 0.0 : this.shifting ? Math.min(this.shiftNm, capacityNm) : capacityNm;
    this.oncoming.capacityNm = handed * totalNm;
    this.offgoing.capacityNm = (1.0 - handed) * totalNm;
    if (this.shifting) this.matchRevs(this.roadRpm(this.gear), cut);
    else this.carriedNm += 0.03 * (this.oncoming.torqueNm - this.carriedNm);
  }

  protected drive(input: Shaft): f64 {
    const output: Shaft = this.chassis.output;
    const ratio: f64 = this.ratio(this.gear);
    return (
      this.offgoing.grip(input, output, this.ratio(this.lastGear)) + this.oncoming.grip(input, output, ratio)
    );
  }

  protected gearSlipRadS(): f64 {
    return this.gear > 0 ? this.oncoming.slipRadS : 0.0;
  }

  /** Takes the lowest gear that suits the car's speed. */
  private selectDrive(): void {
    let gear: i32 = 1;
    while (gear < this.gearCount && this.roadRpm(gear) > 0.35 * this.engine.redlineRpm) gear++;
    this.lever = 1;
    this.shiftTo(gear);
  }
}
