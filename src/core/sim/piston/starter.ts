import { PistonField } from '../blocks/definition/piston';
import { approach, clamp, RAD_S_PER_RPM } from '../math';
import { COUPLING_S } from '../timing';

/** The solenoid's travel and the rise of current in the windings. */
const ENGAGE_S: f64 = 0.04;

/** A DC motor behind a one-way clutch. Its torque falls in a line from stall to its free speed. */
export class Starter {
  engaged: boolean = false;
  /** 0–1 of the stall current. */
  current: f64 = 0.0;
  private supply: f64 = 0.0;
  private readonly stallNm: f64;
  private readonly freeRadS: f64;

  constructor(definition: Float64Array) {
    this.stallNm = definition[PistonField.StarterStallNm];
    this.freeRadS = definition[PistonField.StarterFreeRpm] * RAD_S_PER_RPM;
  }

  /** The torque on the crank through one coupling interval. */
  drive(crankRadS: f64): f64 {
    this.supply = approach(this.supply, this.engaged ? 1.0 : 0.0, COUPLING_S / ENGAGE_S);
    this.current = this.supply * clamp(1.0 - crankRadS / this.freeRadS, 0.0, 1.5);
    return this.stallNm * this.current;
  }
}
