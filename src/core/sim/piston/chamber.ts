import { AIR_DENSITY_KG_M3, AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { pow, RAD_PER_DEG, toInt } from '../math';
import { Random } from '../random';
import { Flame } from './flame';
import { gammaLessOne, GAS_R, temperatureNear, temperatureOf } from './gas';
import { Column, COLUMNS, CYCLE_DEG, FIRST_ROW_DEG, ROW_DEG, ROW_RAD } from './geometry';
import { Backflow, RUNNER_DAMPING_PER_S } from './intake';
import { inflow, outflow } from './orifice';
import { Primary } from './primary';
import { Surroundings } from './surroundings';
import { Lobe } from './valvetrain';
import { massFactor, temperatureFactor } from './wall-loss';

/** γ while a valve is open, where it only corrects a step's pressure to its middle. */
const OPEN_GAMMA: f64 = 1.33;
/** No pipe pulls a deeper vacuum than this, whatever its linear waves say. */
const LEAST_PORT_PA: f64 = 0.25 * AMBIENT_PA;

/**
 * One zone of gas, with its mass, its energy and the unburnt air in it. Each step uses the pressure at
 * its own middle, which makes the scheme second order. The two inner loops are long because the
 * engine spends nearly all its time in them, and their state has to stay in registers.
 */
export class Chamber {
  readonly primary: Primary;
  readonly flame: Flame;
  readonly intakeLobe: Lobe;
  readonly exhaustLobe: Lobe;
  /** From firing top centre. It drops by a cycle as the intake valve shuts. */
  angleDeg: f64 = 0.0;
  energyJ: f64 = 0.0;
  pressurePa: f64 = AMBIENT_PA;
  temperatureK: f64 = 0.0;
  /** Over the last interval: the mean torque on the crank, and the heat released. */
  torqueNm: f64 = 0.0;
  releasedJ: f64 = 0.0;

  protected readonly around: Surroundings;
  protected readonly table: Float64Array;
  protected readonly backflow: Backflow = new Backflow();
  protected readonly usualKg: f64;
  private readonly usualMassFactor: f64;
  protected massKg: f64 = 0.0;

  protected airKg: f64 = 0.0;
  /** The flow down the runner in the last two steps. */
  protected runnerKgS: f64 = 0.0;
  protected earlierRunnerKgS: f64 = 0.0;
  /** The share of air in the gas that this cylinder last sent down its primary. */
  protected exhaustAir: f64 = 1.0;
  /** The cycle so far. */
  protected workJ: f64 = 0.0;
  protected peakPa: f64 = 0.0;
  protected peakK: f64 = 0.0;
  protected exhaustKg: f64 = 0.0;
  protected exhaustKgK: f64 = 0.0;

  constructor(around: Surroundings, table: Float64Array, primary: Primary, random: Random) {
    const definition: Float64Array = around.definition;
    const usualKg: f64 =
      (AIR_DENSITY_KG_M3 * definition[PistonField.DisplacementM3]) / definition[PistonField.Cylinders];
    const liftRatio: f64 = definition[PistonField.LiftRatio];
    this.around = around;
    this.table = table;
    this.primary = primary;
    this.flame = new Flame(definition, around.wiebe, random);
    this.intakeLobe = new Lobe(definition[PistonField.IntakeValveM2], liftRatio, around.making);
    this.exhaustLobe = new Lobe(definition[PistonField.ExhaustValveM2], liftRatio, around.making);
    this.usualKg = usualKg;
    this.usualMassFactor = pow(usualKg, 0.8);
  }

  private wallFactor(): f64 {
    return this.around.wallFactor * massFactor(this.massKg, this.usualKg, this.usualMassFactor);
  }

  /** Compression, burn and expansion, from step `first` until a valve opens. Returns the step it stopped at. */
  protected runSealed(first: i32): i32 {
    const around: Surroundings = this.around;
    const interval = around.interval;
    const table: Float64Array = this.table;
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
  protected runOpen(first: i32): i32 {
    const around: Surroundings = this.around;
    const interval = around.interval;
    const intake = around.intake;
    const table: Float64Array = this.table;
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
    let temperatureK: f64 = this.temperatureK;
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
      temperatureK = temperatureNear(temperatureK, energyJ * perKg);
      const gasRT: f64 = GAS_R * temperatureK;
      const gasJKg: f64 = energyJ * perKg + gasRT;
      const air: f64 = airKg * perKg;
      const lossJ: f64 =
        wallFactor *
        table[at + Column.Wall] *
        temperatureFactor(temperatureK) *
        (temperatureK - around.wallK);
      // How far the pressure at the step's middle moves for each kg/s through a valve.
      const stiffness: f64 = 0.5 * OPEN_GAMMA * stepS * perM3 * gasRT;
      let pressurePa: f64 = massKg * perM3 * (1.0 - 0.5 * (OPEN_GAMMA - 1.0) * perM3 * growthM3) * gasRT;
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
      interval.pressurePa[step] += pressurePa;
    }
    this.massKg = massKg;
    this.airKg = airKg;
    this.temperatureK = temperatureK;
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
