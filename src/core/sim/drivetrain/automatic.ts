import { DriveMode } from '../blocks/controls';
import { RAD_S_PER_RPM } from '../math';
import { Shaft } from '../shaft';
import { TICK_S } from '../timing';
import { Clutch } from './clutch';
import { Driver } from './driver';
import { PowerShift } from './power-shift';
import { convertTorque } from './torque-converter';

const ECO_UPSHIFT_RPM: f64 = 2500.0;
const COMFORT_UPSHIFT_RPM: f64 = 3500.0;
const SPORT_UPSHIFT_SHARE: f64 = 0.9;
/** It shifts down when the lower gear would turn at less than this share of the upshift speed. */
const DOWNSHIFT_SHARE: f64 = 0.6;
/** At full throttle against the brakes, the engine reaches about this share of its redline. */
const STALL_SHARE: f64 = 0.45;
const TURBINE_KG_M2_PER_NM: f64 = 7.0e-5;
const LOCK_UP_S: f64 = 0.8;

/** A torque converter with a lock-up clutch, and planetary gears. */
export class Automatic extends PowerShift {
  private readonly turbine: Shaft = new Shaft();
  private readonly lockUp: Clutch = new Clutch();
  /** After an upshift it keeps the gear until the car slows or the mode changes, so it cannot hunt. */
  private keepsAboveMS: f64 = 0.0;
  private driveMode: i32 = DriveMode.Comfort;

  tick(driver: Driver): void {
    if (this.obey(driver)) this.manualHold = true;
    if (this.lever === 0 || (this.chassis.isAtRest() && !this.shifting)) this.manualHold = false;
    if (this.gear > 0 && !this.shifting) this.chooseGear(driver);
    this.clampClutches(2.0 * this.fullNm, 0.7);

    const inputRpm: f64 = Math.min(this.inputRadS / RAD_S_PER_RPM, this.roadRpm(this.gear));
    const fast: boolean = inputRpm > this.engine.idleRpm * (1.6 + 0.6 * driver.brake);
    const coupled: boolean = this.lockUp.capacityNm > 0.0 || inputRpm > 0.75 * this.engine.meanRpm;
    const locking: boolean = fast && coupled && !this.isStarting();
    const closerNm: f64 = Math.min(this.lockUp.capacityNm + (this.fullNm * TICK_S) / LOCK_UP_S, this.fullNm);
    this.lockUp.capacityNm = locking ? closerNm : 0.0;
  }

  protected transmit(flywheel: Shaft): f64 {
    const turbine: Shaft = this.turbine;
    const stallRadS: f64 = STALL_SHARE * this.engine.redlineRpm * RAD_S_PER_RPM;
    turbine.inertiaKgM2 = TURBINE_KG_M2_PER_NM * this.fullNm;
    turbine.rub(0.002 * this.fullNm);
    const fluidNm: f64 = convertTorque(flywheel, turbine, (0.55 * this.fullNm) / (stallRadS * stallRadS));
    const torqueNm: f64 = fluidNm + this.lockUp.grip(flywheel, turbine, 1.0);
    // On the line a brake inside the gearbox holds the turbine.
    if (this.held) turbine.speedRadS = 0.0;
    this.drive(turbine);
    this.inputRadS = turbine.speedRadS;
    this.slipRadS = this.lockUp.slipRadS;
    return torqueNm;
  }

  private chooseGear(driver: Driver): void {
    const speedMS: f64 = this.chassis.speedMS;
    const upshiftRpm: f64 = this.upshiftRpm(driver.driveMode);
    const automatic: boolean = !this.manualHold && !this.onStrip;
    if (driver.driveMode !== this.driveMode || speedMS <= this.keepsAboveMS) this.keepsAboveMS = -1.0;
    else if (this.keepsAboveMS >= 0.0) this.keepsAboveMS = Math.max(this.keepsAboveMS, 0.95 * speedMS);
    this.driveMode = driver.driveMode;

    if (automatic && this.gear < this.gearCount && this.inputRadS >= upshiftRpm * RAD_S_PER_RPM) {
      this.shiftTo(this.gear + 1);
      this.keepsAboveMS = 0.95 * speedMS;
    } else if (this.gear > 1 && this.keepsAboveMS < 0.0) {
      const lugging: boolean = this.roadRpm(this.gear) < 1.2 * this.engine.idleRpm;
      if (lugging || (automatic && this.roadRpm(this.gear - 1) < DOWNSHIFT_SHARE * upshiftRpm))
        this.shiftTo(this.gear - 1);
    }
  }

  private upshiftRpm(driveMode: i32): f64 {
    const sportRpm: f64 = SPORT_UPSHIFT_SHARE * this.engine.redlineRpm;
    if (driveMode === DriveMode.Sport) return sportRpm;
    return Math.min(driveMode === DriveMode.Eco ? ECO_UPSHIFT_RPM : COMFORT_UPSHIFT_RPM, sportRpm);
  }
}
