import { AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { ExhaustPort } from '../exhaust/port';
import { Random } from '../random';
import { Afterfire } from './afterfire';
import { Cylinder } from './cylinder';
import { GAS_R, soundSpeedMS } from './gas';
import { BLOCK_STEPS, Interval } from './interval';

/** The open air meets a stack like a pipe this many times as wide in area. */
const OPEN_END_RATIO: f64 = 14.0;

/** Where primaries meet each other and the rest of the exhaust. An open stack has one to itself. */
export class Collector {
  readonly port: ExhaustPort;
  meanPa: f64 = AMBIENT_PA;
  private readonly cylinders: Cylinder[] = [];
  private readonly afterfire: Afterfire;
  private readonly junctionPa: Float64Array;
  private readonly definition: Float64Array;
  private pipesM3: f64 = 0.0;

  constructor(definition: Float64Array, interval: Interval, random: Random) {
    const open: boolean = definition[PistonField.Collectors] === 0.0;
    const areaM2: f64 = open
      ? OPEN_END_RATIO * definition[PistonField.PrimaryM2]
      : definition[PistonField.CollectorM2];
    this.port = new ExhaustPort(areaM2);
    this.afterfire = new Afterfire(random);
    this.junctionPa = new Float64Array(interval.steps);
    this.definition = definition;
  }

  join(cylinder: Cylinder, primaryM: f64): void {
    this.cylinders.push(cylinder);
    this.pipesM3 += primaryM * this.definition[PistonField.PrimaryM2];
  }

  /** Moves the slow states. Returns the strength of a pop that begins now, or 0. */
  tick(cyclesPerS: f64): f64 {
    const cylinders: Cylinder[] = this.cylinders;
    let flowKgS: f64 = 0.0;
    let sumK: f64 = 0.0;
    let hottestK: f64 = 0.0;
    for (let i: i32 = 0; i < cylinders.length; i++) {
      const cylinder: Cylinder = cylinders[i];
      const primary = cylinder.primary;
      const ownKgS: f64 = cylinder.last.exhaustKg * cyclesPerS;
      primary.warm(ownKgS, cylinder.last.exhaustK);
      primary.meanPa = this.meanPa;
      this.afterfire.addFuel(cylinder.takeUnburntKg());
      flowKgS += ownKgS;
      sumK += primary.gasK;
      hottestK = Math.max(hottestK, Math.max(primary.gasK, primary.wallK));
    }
    const port: ExhaustPort = this.port;
    port.gasK = sumK / (cylinders.length as f64);
    port.meanKgS += 0.04 * (flowKgS - port.meanKgS);
    port.impedance = soundSpeedMS(port.gasK) / port.areaM2;

    // The catalyst and silencer resist the mean flow as an orifice does.
    const density: f64 = this.meanPa / (GAS_R * port.gasK);
    const silencerM2: f64 = this.definition[PistonField.SilencerM2];
    const flux: f64 = silencerM2 > 0.0 ? port.meanKgS / silencerM2 : 0.0;
    this.meanPa += 0.1 * (AMBIENT_PA + (0.5 * flux * flux) / density - this.meanPa);
    return this.afterfire.tick(density * this.pipesM3, flowKgS, port.gasK, hottestK);
  }

  /** A junction has one pressure, and the flows into it sum to nothing. */
  scatter(interval: Interval): void {
    const cylinders: Cylinder[] = this.cylinders;
    const junctionPa: Float64Array = this.junctionPa;
    const port: ExhaustPort = this.port;
    const substeps: i32 = interval.substeps;
    for (let i: i32 = 0; i < interval.steps; i++) junctionPa[i] = 0.0;
    for (let i: i32 = 0; i < cylinders.length; i++) cylinders[i].primary.arrive(interval, junctionPa);
    this.afterfire.swell(interval, junctionPa, 0.5 * cylinders[0].primary.impedance);

    const outlet: f64 = port.areaM2 / this.definition[PistonField.PrimaryM2];
    const share: f64 = 2.0 / ((cylinders.length as f64) + outlet);
    for (let step: i32 = 0; step < BLOCK_STEPS; step++) {
      const returningPa: f64 = port.returningPa[step];
      for (let i: i32 = step * substeps; i < (step + 1) * substeps; i++) {
        junctionPa[i] = share * (junctionPa[i] + outlet * returningPa);
      }
      port.leavingPa[step] = junctionPa[step * substeps] - returningPa;
    }
    for (let i: i32 = 0; i < cylinders.length; i++) cylinders[i].primary.reflect(interval, junctionPa);
  }
}
