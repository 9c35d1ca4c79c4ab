import { Shaft } from '../shaft';
import { AutoClutch } from './auto-clutch';
import { Driver } from './driver';
import { PowerShift } from './power-shift';

/** It shifts down by itself below this multiple of idle. */
const LUGGING: f64 = 1.5;

/** Two clutches, one for the odd gears and one for the even, straight on the flywheel. */
export class DualClutch extends PowerShift {
  private readonly actuator: AutoClutch = new AutoClutch();

  tick(driver: Driver): void {
    this.obey(driver);
    const slowing: boolean = this.chassis.accelerationMS2 <= 0.0 || this.actuator.movingOff;
    const lugging: boolean = this.roadRpm(this.gear) < LUGGING * this.engine.idleRpm;
    if (this.gear > 1 && !this.shifting && slowing && lugging) this.shiftTo(this.gear - 1);
    if (this.held || this.gear === 0 || this.isStarting()) this.actuator.open();
    else this.actuator.guard(this, driver);
    this.clampClutches(this.fullNm * this.actuator.engagement, 0.9);
  }

  protected transmit(flywheel: Shaft): f64 {
    const torqueNm: f64 = this.drive(flywheel);
    this.inputRadS = this.ratio(this.gear) * this.chassis.output.speedRadS;
    this.slipRadS = this.gearSlipRadS();
    return torqueNm;
  }
}
