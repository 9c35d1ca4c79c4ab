import { AMBIENT_K } from '../atmosphere';
import {
  CYLINDER_FIELD_STRIDE,
  CYLINDER_FIELDS,
  CylinderField,
  PistonField,
} from '../blocks/definition/piston';
import { EventKind } from '../blocks/snapshot/events';
import { Context } from '../context';
import { ExhaustPort } from '../exhaust/port';
import { RAD_PER_DEG, toInt } from '../math';
import { Collector } from './collector';
import { Crank } from './crank';
import { Cylinder } from './cylinder';
import { tabulateChamber } from './geometry';
import { Primary } from './primary';
import { Surroundings } from './surroundings';
import { Traces } from './traces';

/** A warm engine's headers, a few minutes after it last ran. */
const WARM_HEADER_K: f64 = 520.0;
const CLOCK_MASK: i32 = 0xfffff;

/** Everything that the gas passes through, from the throttle to the collectors' outlets. */
export class GasPath {
  readonly around: Surroundings;
  readonly cylinders: Cylinder[] = [];
  readonly collectors: Collector[] = [];
  readonly ports: ExhaustPort[] = [];
  readonly traces: Traces;
  private readonly context: Context;

  constructor(context: Context, crank: Crank, wallK: f64) {
    const definition: Float64Array = context.definition;
    const around = new Surroundings(definition);
    around.wallK = wallK;
    this.context = context;
    this.around = around;
    this.traces = new Traces(around.interval.steps);

    const count: i32 = toInt(definition[PistonField.Cylinders]);
    const outlets: i32 =
      definition[PistonField.Collectors] > 0.0 ? toInt(definition[PistonField.Collectors]) : count;
    for (let i: i32 = 0; i < outlets; i++) {
      this.collectors.push(new Collector(definition, around.interval, context.newRandom()));
      this.ports.push(this.collectors[i].port);
    }
    const headerK: f64 = definition[PistonField.ColdStart] > 0.0 ? AMBIENT_K : WARM_HEADER_K;
    const master: Float64Array = tabulateChamber(definition, 0.0);
    for (let i: i32 = 0; i < count; i++) {
      const fields: i32 = CYLINDER_FIELDS + i * CYLINDER_FIELD_STRIDE;
      const firingDeg: f64 = definition[fields + CylinderField.FiringDeg];
      const primaryM: f64 = definition[fields + CylinderField.PrimaryM];
      const linked: boolean = i > 0 && definition[PistonField.LinkPinM] > 0.0;
      const chamber: Float64Array = linked ? tabulateChamber(definition, firingDeg * RAD_PER_DEG) : master;
      const primary = new Primary(definition, around.interval, primaryM, headerK);
      const cylinder = new Cylinder(
        around,
        chamber,
        primary,
        crank.angleDeg - firingDeg,
        context.newRandom(),
      );
      this.cylinders.push(cylinder);
      this.collectors[toInt(definition[fields + CylinderField.Outlet])].join(cylinder, primaryM);
      crank.addPiston(chamber, firingDeg);
    }
  }

  /** Moves the pipes' slow states. */
  tick(rpm: f64): void {
    for (let i: i32 = 0; i < this.collectors.length; i++) {
      const pop: f64 = this.collectors[i].tick(rpm / 120.0);
      if (pop > 0.0) this.context.emit(EventKind.Pop, pop);
    }
  }

  /** Runs the interval that the crank has laid out, and returns the gas's mean torque. */
  advance(tracing: boolean): f64 {
    const interval = this.around.interval;
    const cylinders: Cylinder[] = this.cylinders;
    let torqueNm: f64 = 0.0;
    interval.clearSums();
    this.around.intake.foresee(interval);
    for (let i: i32 = 0; i < cylinders.length; i++) {
      cylinders[i].advance();
      torqueNm += cylinders[i].torqueNm;
      if (tracing && i === 0) this.traces.notePressure(interval);
    }
    this.around.intake.refill(interval);
    for (let i: i32 = 0; i < this.collectors.length; i++) this.collectors[i].scatter(interval);
    if (tracing) this.traces.record(interval, cylinders[0]);
    interval.clock = (interval.clock + interval.steps) & CLOCK_MASK;
    return torqueNm;
  }

  sleep(seconds: f64, wallK: f64): void {
    this.around.wallK = wallK;
    for (let i: i32 = 0; i < this.cylinders.length; i++) {
      this.cylinders[i].primary.cool(seconds);
      this.cylinders[i].settle();
    }
  }

  /** The mean over the cylinders of each one's last peak. */
  meanPeakPa(): f64 {
    let sum: f64 = 0.0;
    for (let i: i32 = 0; i < this.cylinders.length; i++) sum += this.cylinders[i].last.peakPa;
    return sum / (this.cylinders.length as f64);
  }

  /** The work of all the cylinders' last cycles. */
  cycleWorkJ(): f64 {
    let sum: f64 = 0.0;
    for (let i: i32 = 0; i < this.cylinders.length; i++) sum += this.cylinders[i].last.workJ;
    return sum;
  }
}
