import { Driver } from './driver';
import { Layshaft } from './layshaft';

const DRUM_TURN_S: f64 = 0.06;
/** The dogs' faces meet for about this long, and carry far more than the clutch can. */
const IMPACT_S: f64 = 0.004;
const DOG_CAPACITY: f64 = 5.0;

/** A dog box. The ignition is cut while the drum turns, and the clutch slips to take up the blow. */
export class Sequential extends Layshaft {
  protected cutsTorque(_driver: Driver): boolean {
    return true;
  }

  protected select(_driver: Driver): void {
    if (this.selectingS > DRUM_TURN_S + IMPACT_S) this.engage(1.0);
    else if (this.selectingS > DRUM_TURN_S) this.selector.capacityNm = DOG_CAPACITY * this.fullNm;
  }
}
