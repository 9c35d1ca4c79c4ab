import { AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { clamp, lerp, toInt, wrap } from '../math';
import { Random } from '../random';
import { COUPLING_S } from '../timing';
import { Chamber } from './chamber';
import { Flame } from './flame';
import { energyJKg, GAS_R } from './gas';
import { chamberAt, Column, CYCLE_DEG } from './geometry';
import { CycleRecord } from './ledger';
import { Primary } from './primary';
import { Surroundings } from './surroundings';

/** The leak past the rings, for each pascal and each metre of bore: a gap of about 0.15 mm². */
const RING_LEAK_KG_S: f64 = 3.0e-9;
/** A valve meets its seat on a ramp of this many metres for each radian of the crank. */
const SEATING_RAMP_M: f64 = 5.0e-4;

/** Takes a chamber through its cycle: it traps and fuels each charge, and keeps a record of what came of it. */
export class Cylinder extends Chamber {
  readonly last: CycleRecord = new CycleRecord();
  /** Both valves are shut. */
  private sealed: boolean = false;
  private unburntKg: f64 = 0.0;

  constructor(around: Surroundings, table: Float64Array, primary: Primary, angleDeg: f64, random: Random) {
    super(around, table, primary, random);
    this.angleDeg = wrap(angleDeg, CYCLE_DEG);
    around.valvetrain.timeIntake(this.intakeLobe);
    around.valvetrain.timeExhaust(this.exhaustLobe);
    if (this.angleDeg >= this.intakeLobe.closesDeg) this.angleDeg -= CYCLE_DEG;
    this.sealed = this.angleDeg < this.exhaustLobe.opensDeg;
    this.settle();
  }

  /** Leaves it as a long rest would: full of still air at the walls' temperature. */
  settle(): void {
    this.pressurePa = AMBIENT_PA;
    this.temperatureK = this.around.wallK;
    this.massKg =
      (AMBIENT_PA * chamberAt(this.table, Column.VolumeM3, this.angleDeg)) / (GAS_R * this.temperatureK);
    this.energyJ = this.massKg * energyJKg(this.temperatureK);
    this.airKg = this.massKg;
    this.flame.lit = false;
    this.last.heatJ = 0.0;
  }

  /** Its gas, what it has pushed back up its runner, and fuel that has yet to burn. */
  heldKg(): f64 {
    return this.massKg + this.backflow.massKg + this.flame.fuelKg * (1.0 - this.flame.burnt);
  }

  /** The fuel sent down the primary since the last call. */
  takeUnburntKg(): f64 {
    const unburntKg: f64 = this.unburntKg;
    this.unburntKg = 0.0;
    return unburntKg;
  }

  /** The share of the gas that is burnt, at an angle of the cycle within the last interval. */
  burntShare(cycleDeg: f64): f64 {
    const residual: f64 = clamp(1.0 - this.airKg / this.massKg, 0.0, 1.0);
    if (!this.flame.lit) return residual;
    return lerp(
      residual,
      1.0,
      this.flame.burntBy(cycleDeg > 0.5 * CYCLE_DEG ? cycleDeg - CYCLE_DEG : cycleDeg),
    );
  }

  advance(): void {
    const interval = this.around.interval;
    const steps: i32 = interval.steps;
    const seatsInDeg: f64 = this.exhaustLobe.closesDeg - this.angleDeg;
    if (seatsInDeg >= 0.0 && seatsInDeg < interval.travelDeg) {
      this.seatValve(toInt(((steps as f64) * seatsInDeg) / interval.travelDeg));
    }
    this.torqueNm = 0.0;
    this.releasedJ = 0.0;
    let step: i32 = 0;
    while (true) {
      step = this.sealed ? this.runSealed(step) : this.runOpen(step);
      if (step === steps) break;
      this.passValveEvent(step);
    }
    this.torqueNm /= steps as f64;
    this.angleDeg += interval.travelDeg;
    if (this.sealed) this.leak();
  }

  /** The crank can rock backwards as it stops, so either valve event can be met from either side. */
  private passValveEvent(step: i32): void {
    const angleDeg: f64 = this.angleDeg + this.around.interval.turnedDeg[step];
    if (this.sealed) {
      this.endBurn();
      if (angleDeg < 0.0) this.angleDeg += CYCLE_DEG;
      else this.around.valvetrain.timeIntake(this.intakeLobe);
    } else if (angleDeg > 0.5 * CYCLE_DEG) {
      this.angleDeg -= CYCLE_DEG;
      this.seatValve(step);
      this.trapCharge();
    }
    this.sealed = !this.sealed;
  }

  private seatValve(step: i32): void {
    const interval = this.around.interval;
    const at: i32 = step - (step % interval.substeps);
    interval.seatingMS[at] += (SEATING_RAMP_M * interval.stepRad[step]) / interval.stepS;
  }

  private trapCharge(): void {
    const last: CycleRecord = this.last;
    last.residual = clamp(1.0 - this.airKg / this.massKg, 0.0, 1.0);
    last.airKg = this.massKg * (1.0 - last.residual);
    last.workJ = this.workJ;
    last.exhaustKg = Math.max(this.exhaustKg, 0.0);
    if (this.exhaustKg > 0.01 * this.usualKg) {
      last.exhaustK = clamp(this.exhaustKgK / this.exhaustKg, 250.0, 1500.0);
    }
    this.workJ = this.peakPa = this.peakK = this.exhaustKg = this.exhaustKgK = 0.0;
    this.runnerKgS = this.earlierRunnerKgS = 0.0;
    this.flame.plan(this.around.ignition, last.airKg, last.residual);
    last.fuelKg = this.flame.fuelKg;
    this.around.ledger.fuelKg += last.fuelKg;
    this.around.valvetrain.timeExhaust(this.exhaustLobe);
  }

  /** Whatever the flame has not reached when the valve opens goes down the pipe. */
  private endBurn(): void {
    const flame: Flame = this.flame;
    const unburntKg: f64 = flame.fuelKg * (1.0 - flame.burnt);
    this.unburntKg += unburntKg;
    this.around.ledger.gasOutKg += unburntKg;
    this.airKg *= 1.0 - flame.burnt * Math.min(flame.equivalence, 1.0);
    this.exhaustAir = this.airKg / this.massKg;
    this.last.heatJ = flame.heatJ * flame.burnt;
    this.last.peakPa = this.peakPa;
    this.last.peakK = this.peakK;
    // What waited in the runner since the last cycle has cooled to the charge's temperature.
    this.backflow.enthalpyJ = this.backflow.massKg * this.around.intake.chargeJKg;
    flame.lit = false;
    flame.fuelKg = flame.burnt = 0.0;
  }

  private leak(): void {
    const around: Surroundings = this.around;
    const lostKg: f64 =
      RING_LEAK_KG_S * COUPLING_S * around.definition[PistonField.BoreM] * (this.pressurePa - AMBIENT_PA);
    const share: f64 = lostKg / this.massKg;
    const lostJ: f64 = share * this.energyJ + lostKg * GAS_R * this.temperatureK;
    this.massKg -= lostKg;
    this.airKg -= share * this.airKg;
    this.energyJ -= lostJ;
    around.ledger.gasOutKg += lostKg;
    around.ledger.gasLossJ += lostJ;
  }
}
