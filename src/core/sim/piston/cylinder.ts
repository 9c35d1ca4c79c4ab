import { AIR_DENSITY_KG_M3, AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { clamp, lerp, pow, RAD_PER_DEG, toInt, wrap } from '../math';
import { Random } from '../random';
import { COUPLING_S } from '../timing';
import { Flame } from './flame';
import { energyJKg, gammaLessOne, GAS_R, temperatureOf } from './gas';
import { chamberAt, Column, COLUMNS, FIRST_ROW_DEG, ROW_DEG, ROW_RAD } from './geometry';
import { Backflow, RUNNER_DAMPING_PER_S } from './intake';
import { CycleRecord } from './ledger';
import { inflow, outflow } from './orifice';
import { Primary } from './primary';
import { Surroundings } from './surroundings';
import { Lobe } from './valvetrain';
import { massFactor, temperatureFactor } from './wall-loss';

const CYCLE_DEG: f64 = 720.0;
/** The leak past the rings, for each pascal and each metre of bore: a gap of about 0.15 mm². */
const RING_LEAK_KG_S: f64 = 3.0e-9;
/** A valve meets its seat on a ramp of this many metres for each radian of the crank. */
const SEATING_RAMP_M: f64 = 5.0e-4;
/** No pipe pulls a deeper vacuum than this, whatever its linear waves say. */
const LEAST_PORT_PA: f64 = 0.25 * AMBIENT_PA;

/**
 * One zone of gas, with its mass, its energy and the unburnt air in it. Each step uses the pressure at
 * its own middle, which makes the scheme second order. The two inner loops are long because the
 * engine spends nearly all its time in them, and their state has to stay in registers.
 */
export class Cylinder {
  readonly primary: Primary;
  readonly flame: Flame;
  readonly intakeLobe: Lobe;
  readonly exhaustLobe: Lobe;
  readonly last: CycleRecord = new CycleRecord();
  /** From firing top centre. It drops by a cycle as the intake valve shuts. */
  angleDeg: f64;
  /** Both valves are shut. */
  sealed: boolean = false;
  energyJ: f64 = 0.0;
  pressurePa: f64 = AMBIENT_PA;
  temperatureK: f64 = 0.0;
  /** Over the last interval: the mean torque on the crank, and the heat released. */
  torqueNm: f64 = 0.0;
  releasedJ: f64 = 0.0;

  private readonly around: Surroundings;
  private readonly chamber: Float64Array;
  private readonly backflow: Backflow = new Backflow();
  private readonly usualKg: f64;
  private readonly usualMassFactor: f64;
  private massKg: f64 = 0.0;

  private airKg: f64 = 0.0;
  /** The flow down the runner in the last two steps. */
  private runnerKgS: f64 = 0.0;
  private earlierRunnerKgS: f64 = 0.0;
  /** The share of air in the gas that this cylinder last sent down its primary. */
  private exhaustAir: f64 = 1.0;
  private unburntKg: f64 = 0.0;
  /** The cycle so far. */
  private workJ: f64 = 0.0;
  private peakPa: f64 = 0.0;
  private peakK: f64 = 0.0;
  private exhaustKg: f64 = 0.0;
  private exhaustKgK: f64 = 0.0;

  constructor(around: Surroundings, chamber: Float64Array, primary: Primary, angleDeg: f64, random: Random) {
    const definition: Float64Array = around.definition;
    const usualKg: f64 =
      (AIR_DENSITY_KG_M3 * definition[PistonField.DisplacementM3]) / definition[PistonField.Cylinders];
    this.around = around;
    this.chamber = chamber;
    this.primary = primary;
    this.flame = new Flame(definition, around.wiebe, random);
    this.intakeLobe = new Lobe(definition[PistonField.IntakeValveM2], definition[PistonField.LiftRatio]);
    this.exhaustLobe = new Lobe(definition[PistonField.ExhaustValveM2], definition[PistonField.LiftRatio]);
    this.usualKg = usualKg;
    this.usualMassFactor = pow(usualKg, 0.8);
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
      (AMBIENT_PA * chamberAt(this.chamber, Column.VolumeM3, this.angleDeg)) / (GAS_R * this.temperatureK);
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

  private wallFactor(): f64 {
    return this.around.wallFactor * massFactor(this.massKg, this.usualKg, this.usualMassFactor);
  }

  /** Compression, burn and expansion, from step `first` until a valve opens. Returns the step it stopped at. */
  private runSealed(first: i32): i32 {
    const around: Surroundings = this.around;
    const interval = around.interval;
    const table: Float64Array = this.chamber;
    const flame: Flame = this.flame;
    const primary: Primary = this.primary;
    const wallFactor: f64 = this.wallFactor();
    const earliestDeg: f64 = this.intakeLobe.closesDeg - CYCLE_DEG - 1e-6;
    let massKg: f64 = this.massKg;
    let perKg: f64 = 1.0 / massKg;
    let energyJ: f64 = this.energyJ;
    let torqueNm: f64 = 0.0;
    let workJ: f64 = 0.0;
    let wallJ: f64 = 0.0;
    let step: i32 = first;
    for (; step < interval.steps; step++) {
      const angleDeg: f64 = this.angleDeg + interval.turnedDeg[step];
      if (angleDeg >= this.exhaustLobe.opensDeg || angleDeg < earliestDeg) break;
      const position: f64 = (angleDeg - FIRST_ROW_DEG) * (1.0 / ROW_DEG);
      const row: i32 = toInt(position);
      const part: f64 = position - (row as f64);
      const at: i32 = row * COLUMNS;
      const bend: f64 = part * (table[at + COLUMNS + Column.Slope] - table[at + Column.Slope]);
      const slope: f64 = table[at + Column.Slope] + bend;
      const perM3: f64 = 1.0 / (table[at + Column.VolumeM3] + part * ROW_RAD * (slope - 0.5 * bend));
      const stepRad: f64 = interval.stepRad[step];
      const growthM3: f64 = slope * stepRad;

      const temperatureK: f64 = temperatureOf(energyJ * perKg);
      const lossJ: f64 =
        wallFactor *
        table[at + Column.Wall] *
        temperatureFactor(temperatureK) *
        (temperatureK - around.wallK);
      const startPa: f64 = massKg * GAS_R * perM3 * temperatureK;
      let heatJ: f64 = 0.0;
      if (flame.lit && angleDeg > flame.sparkDeg && flame.burnt < 1.0) {
        const burning: f64 = Math.max(
          flame.burntBy(angleDeg + stepRad * (0.5 / RAD_PER_DEG)) - flame.burnt,
          0.0,
        );
        flame.burnt += burning;
        heatJ = burning * flame.heatJ;
        this.releasedJ += heatJ;
        around.ledger.heatReleasedJ += heatJ;
        // The fuel joins the gas as it burns, which is when it comes to count in the pressure.
        massKg += burning * flame.fuelKg;
        perKg = 1.0 / massKg;
      }
      const pressurePa: f64 =
        startPa + 0.5 * perM3 * gammaLessOne(temperatureK) * (heatJ - startPa * growthM3);
      energyJ += heatJ - lossJ - pressurePa * growthM3;

      wallJ += lossJ;
      workJ += pressurePa * growthM3;
      torqueNm += (pressurePa - AMBIENT_PA) * slope;
      if (pressurePa > this.peakPa) this.peakPa = pressurePa;
      if (temperatureK > this.peakK) this.peakK = temperatureK;
      this.pressurePa = pressurePa;
      this.temperatureK = temperatureK;
      interval.pressurePa[step] += pressurePa;
      const now: i32 = interval.clock + step;
      primary.outward[now & primary.mask] = primary.inward[(now - primary.inwardSteps) & primary.mask];
    }
    this.massKg = massKg;
    this.account(energyJ, torqueNm, workJ, wallJ);
    return step;
  }

  /** Exhaust, overlap and induction, from step `first` until both valves are shut. */
  private runOpen(first: i32): i32 {
    const around: Surroundings = this.around;
    const interval = around.interval;
    const intake = around.intake;
    const table: Float64Array = this.chamber;
    const primary: Primary = this.primary;
    const backflow: Backflow = this.backflow;
    const intakeLobe: Lobe = this.intakeLobe;
    const exhaustLobe: Lobe = this.exhaustLobe;
    const stepS: f64 = interval.stepS;
    const wallFactor: f64 = this.wallFactor();
    const inertia: f64 = intake.inertance / stepS;
    const runnerImpedance: f64 = 1.5 * inertia + RUNNER_DAMPING_PER_S * intake.inertance;
    let massKg: f64 = this.massKg;
    let energyJ: f64 = this.energyJ;
    let airKg: f64 = this.airKg;
    let torqueNm: f64 = 0.0;
    let workJ: f64 = 0.0;
    let wallJ: f64 = 0.0;
    let gainedJ: f64 = 0.0;
    let exhaustKg: f64 = 0.0;
    let step: i32 = first;
    for (; step < interval.steps; step++) {
      const angleDeg: f64 = this.angleDeg + interval.turnedDeg[step];
      if (angleDeg >= intakeLobe.closesDeg || angleDeg < exhaustLobe.opensDeg) break;
      const position: f64 = (angleDeg - FIRST_ROW_DEG) * (1.0 / ROW_DEG);
      const row: i32 = toInt(position);
      const part: f64 = position - (row as f64);
      const at: i32 = row * COLUMNS;
      const bend: f64 = part * (table[at + COLUMNS + Column.Slope] - table[at + Column.Slope]);
      const slope: f64 = table[at + Column.Slope] + bend;
      const perM3: f64 = 1.0 / (table[at + Column.VolumeM3] + part * ROW_RAD * (slope - 0.5 * bend));
      const growthM3: f64 = slope * interval.stepRad[step];

      const perKg: f64 = 1.0 / massKg;
      const temperatureK: f64 = temperatureOf(energyJ * perKg);
      const gasRT: f64 = GAS_R * temperatureK;
      const gasJKg: f64 = energyJ * perKg + gasRT;
      const air: f64 = airKg * perKg;
      const lossJ: f64 =
        wallFactor *
        table[at + Column.Wall] *
        temperatureFactor(temperatureK) *
        (temperatureK - around.wallK);
      // How far the pressure at the step's middle moves for each kg/s through a valve.
      const stiffness: f64 = 0.5 * 1.33 * stepS * perM3 * gasRT;
      let pressurePa: f64 = massKg * perM3 * (1.0 - 0.5 * 0.33 * perM3 * growthM3) * gasRT;
      let flowJ: f64 = 0.0;

      const now: i32 = interval.clock + step;
      let wavePa: f64 = primary.inward[(now - primary.inwardSteps) & primary.mask];
      if (angleDeg < exhaustLobe.closesDeg) {
        const areaM2: f64 = exhaustLobe.areaM2(angleDeg);
        const portPa: f64 = primary.meanPa + 2.0 * wavePa;
        const drivePa: f64 = pressurePa - (portPa > LEAST_PORT_PA ? portPa : LEAST_PORT_PA);
        const impedance: f64 = primary.impedance + stiffness;
        const leaving: boolean = drivePa > 0.0;
        const outKgS: f64 = leaving
          ? outflow(areaM2, gasRT, pressurePa, drivePa, impedance)
          : -inflow(areaM2, primary.gasRT, pressurePa, -drivePa, impedance);
        const outKg: f64 = outKgS * stepS;
        massKg -= outKg;
        airKg -= outKg * (leaving ? air : this.exhaustAir);
        flowJ -= outKg * (leaving ? gasJKg : primary.gasJKg);
        exhaustKg += outKg;
        this.exhaustKgK += outKg * (leaving ? temperatureK : primary.gasK);
        pressurePa -= stiffness * outKgS;
        wavePa += primary.impedance * outKgS;
      }
      primary.outward[now & primary.mask] = wavePa;

      if (angleDeg > intakeLobe.opensDeg) {
        // The runner's air is a slug with inertia, stepped by the second-order backward difference.
        const areaM2: f64 = intakeLobe.areaM2(angleDeg);
        const runnerKgS: f64 = this.runnerKgS;
        const drivePa: f64 =
          interval.plenumPa[step] + inertia * (2.0 * runnerKgS - 0.5 * this.earlierRunnerKgS) - pressurePa;
        const impedance: f64 = runnerImpedance + intake.drag * Math.abs(runnerKgS) + stiffness;
        let inKgS: f64;
        if (drivePa > 0.0) {
          inKgS = inflow(areaM2, intake.chargeRT, pressurePa, drivePa, impedance);
          let freshKg: f64 = inKgS * stepS;
          if (backflow.massKg > 0.0) {
            const share: f64 = freshKg < backflow.massKg ? freshKg / backflow.massKg : 1.0;
            freshKg -= share * backflow.massKg;
            airKg += share * backflow.airKg;
            flowJ += share * backflow.enthalpyJ;
            backflow.keep(1.0 - share);
          }
          airKg += freshKg;
          flowJ += freshKg * intake.chargeJKg;
        } else {
          inKgS = -outflow(areaM2, gasRT, pressurePa, -drivePa, impedance);
          const backKg: f64 = -inKgS * stepS;
          backflow.add(backKg, air, gasJKg);
          airKg -= backKg * air;
          flowJ -= backKg * gasJKg;
        }
        massKg += inKgS * stepS;
        pressurePa += stiffness * inKgS;
        this.earlierRunnerKgS = runnerKgS;
        this.runnerKgS = inKgS;
        interval.drawKgS[step] += inKgS;
      }

      energyJ += flowJ - lossJ - pressurePa * growthM3;
      gainedJ += flowJ;
      wallJ += lossJ;
      workJ += pressurePa * growthM3;
      torqueNm += (pressurePa - AMBIENT_PA) * slope;
      this.pressurePa = pressurePa;
      this.temperatureK = temperatureK;
      interval.pressurePa[step] += pressurePa;
    }
    this.massKg = massKg;
    this.airKg = airKg;
    this.exhaustKg += exhaustKg;
    around.ledger.gasOutKg += exhaustKg;
    around.ledger.gasLossJ -= gainedJ;
    this.account(energyJ, torqueNm, workJ, wallJ);
    return step;
  }

  private account(energyJ: f64, torqueNm: f64, workJ: f64, wallJ: f64): void {
    this.energyJ = energyJ;
    this.torqueNm += torqueNm;
    this.workJ += workJ;
    this.around.ledger.pistonWorkJ += workJ;
    this.around.ledger.wallLossJ += wallJ;
  }
}
