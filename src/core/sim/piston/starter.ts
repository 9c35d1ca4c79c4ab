import { PistonField } from '../blocks/definition/piston';
import { approach, clamp, RAD_S_PER_RPM } from '../math';
import { COUPLING_S } from '../timing';

/** The solenoid's travel and the rise of current in the windings. */
const ENGAGE_S: f64 = 0.04;
/** With no load, the armature gains its free speed in the first time, and loses it in the second. */
const RUN_UP_S: f64 = 0.03;
const RUN_DOWN_S: f64 = 0.7;

/** A DC motor behind a one-way clutch. Its torque falls in a line from stall to its free speed. */
export class Starter {
  engaged: boolean = false;
  /** 0–1 of the stall current. */
  current: f64 = 0.0;
  /** The armature's speed over its free speed. */
  pace: f64 = 0.0;
  private supply: f64 = 0.0;
  private readonly stallNm: f64;
  readonly freeRadS: f64;

  constructor(definition: Float64Array) {
    this.stallNm = definition[PistonField.StarterStallNm];
    this.freeRadS = definition[PistonField.StarterFreeRpm] * RAD_S_PER_RPM;
  }

  /** The torque on the crank through one coupling interval. */
  drive(crankRadS: f64): f64 {
    this.supply = approach(this.supply, this.engaged ? 1.0 : 0.0, COUPLING_S / ENGAGE_S);
    this.current = this.supply * clamp(1.0 - crankRadS / this.freeRadS, 0.0, 1.5);
    this.pace = this.engaged
      ? approach(this.pace, clamp(crankRadS / this.freeRadS, 0.0, 1.0), COUPLING_S / RUN_UP_S)
      : approach(this.pace, 0.0, COUPLING_S / RUN_DOWN_S);
    return this.stallNm * this.current;
  }
}
