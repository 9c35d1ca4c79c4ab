import { EventKind } from '../blocks/snapshot/events';
import { TICK_S } from '../timing';
import { Driver } from './driver';
import { Layshaft } from './layshaft';

/** With the pedal above this, the clutch drags more than a synchroniser can overcome. */
const CLEAR_TRAVEL: f64 = 0.65;
const SYNCHRONISER_RAD_S2: f64 = 9000.0;
const SLEEVE_TRAVEL_S: f64 = 0.04;
/** The auto clutch has to open before the sleeve can move. */
const DECLUTCH_S: f64 = 0.06;
const GRIND_S: f64 = 0.35;

/** A synchromesh gearbox with a gate. */
export class Manual extends Layshaft {
  private grindingS: f64 = 0.0;
  private groundGear: i32 = 0;

  tick(driver: Driver): void {
    super.tick(driver);
    this.grindingS = this.gear > 0 ? 0.0 : Math.max(this.grindingS - TICK_S, 0.0);
    const dogsRadS: f64 = this.ratio(this.groundGear) * this.chassis.output.speedRadS;
    this.grindRadS = this.grindingS > 0.0 ? Math.abs(this.inputRadS - dogsRadS) : 0.0;
  }

  protected cutsTorque(driver: Driver): boolean {
    return this.declutchesItself(driver);
  }

  protected select(driver: Driver): void {
    const automated: boolean = this.declutchesItself(driver) && driver.clutch < CLEAR_TRAVEL;
    const turning: boolean = this.engine.meanRpm > 0.0 || !this.chassis.isAtRest();
    if (turning && !automated && !this.isStarting() && driver.clutch < CLEAR_TRAVEL) {
      this.grind();
    } else if (this.selectingS > SLEEVE_TRAVEL_S + (automated ? DECLUTCH_S : 0.0) && this.isSynchronised()) {
      this.engage(0.5);
    } else {
      this.selector.capacityNm = SYNCHRONISER_RAD_S2 * this.input.inertiaKgM2 + 0.01 * this.fullNm;
    }
  }

  private isSynchronised(): boolean {
    return Math.abs(this.selector.slipRadS) < 1.0;
  }

  private grind(): void {
    this.groundGear = this.lever;
    this.lever = 0;
    this.grindingS = GRIND_S;
    this.grinds += 1.0;
    this.context.emit(EventKind.Grind, 1.0);
  }
}
