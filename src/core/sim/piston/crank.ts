import { PistonField } from '../blocks/definition/piston';
import { clamp, lerp, PI, RAD_PER_DEG, RAD_S_PER_RPM, smoothstep, toInt, wrap } from '../math';
import { Shaft } from '../shaft';
import { COUPLING_S } from '../timing';
import { boreAreaM2, chamberAt, Column, ROW_DEG, ROWS_PER_TURN } from './geometry';
import { Interval } from './interval';

/** Chen and Flynn's terms in peak pressure and in the square of the mean piston speed. */
const FRICTION_PER_PEAK: f64 = 0.004;
const FRICTION_PA_PER_MS2: f64 = 120.0;
/** Boundary friction, which adds to the rest as the oil film thins below this piston speed. */
const BOUNDARY_PA: f64 = 0.5e5;
const BOUNDARY_MS: f64 = 0.6;
/** Below this speed an alternator cannot give its full power. */
const FULL_CHARGE_RAD_S: f64 = 800.0 * RAD_S_PER_RPM;
/** However it is driven, valve float and windage keep an engine under this multiple of its redline. */
const MOST_OVERSPEED: f64 = 1.6;

/** The crankshaft and all that moves with it: one degree of freedom. */
export class Crank {
  readonly shaft: Shaft;
  /** Within the cycle, and in all. */
  angleDeg: f64;
  turnedDeg: f64 = 0.0;
  frictionNm: f64 = 0.0;
  private readonly definition: Float64Array;
  /** The pistons' share of the inertia through a turn. */
  private readonly pistonsKgM2: Float64Array = new Float64Array(ROWS_PER_TURN + 1);
  private lastPistonsKgM2: f64 = 0.0;
  private sweptRadS: f64 = 0.0;
  private lastRadS: f64 = 0.0;

  constructor(definition: Float64Array, shaft: Shaft, angleDeg: f64) {
    this.definition = definition;
    this.shaft = shaft;
    this.angleDeg = angleDeg;
    shaft.inertiaKgM2 = definition[PistonField.RotatingKgM2];
  }

  /** Call it for each cylinder while building. */
  addPiston(chamber: Float64Array, firingDeg: f64): void {
    const areaM2: f64 = boreAreaM2(this.definition);
    for (let row: i32 = 0; row <= ROWS_PER_TURN; row++) {
      const leverM: f64 =
        chamberAt(chamber, Column.Slope, wrap((row as f64) * ROW_DEG - firingDeg, 360.0)) / areaM2;
      const inertiaKgM2: f64 = this.definition[PistonField.ReciprocatingKg] * leverM * leverM;
      this.pistonsKgM2[row] += inertiaKgM2;
      if (row > 0) this.shaft.inertiaKgM2 += inertiaKgM2 / (ROWS_PER_TURN as f64);
    }
    this.lastPistonsKgM2 = this.pistonInertia();
  }

  pistonSpeedMS(): f64 {
    return (this.definition[PistonField.StrokeM] * Math.abs(this.shaft.speedRadS)) / PI;
  }

  /** Chen-Flynn, and the accessories. `viscosity` is the oil's over its warm value, as it bears on friction. */
  rub(peakPa: f64, viscosity: f64): void {
    const definition: Float64Array = this.definition;
    const speedMS: f64 = this.pistonSpeedMS();
    const viscousPa: f64 =
      speedMS * (definition[PistonField.FrictionPaPerMS] + FRICTION_PA_PER_MS2 * speedMS);
    const boundaryPa: f64 = (BOUNDARY_PA * BOUNDARY_MS) / (BOUNDARY_MS + speedMS * speedMS);
    const meanPa: f64 =
      definition[PistonField.FrictionPa] + FRICTION_PER_PEAK * peakPa + viscosity * viscousPa + boundaryPa;
    // An alternator holds its power, so its torque falls with speed. It cuts in just below idle.
    const speedRadS: f64 = Math.abs(this.shaft.speedRadS);
    const idleRadS: f64 = definition[PistonField.IdleRpm] * RAD_S_PER_RPM;
    const charging: f64 = smoothstep(0.4 * idleRadS, 0.8 * idleRadS, speedRadS);
    const accessoryNm: f64 =
      (charging * definition[PistonField.AccessoryW]) / Math.max(speedRadS, FULL_CHARGE_RAD_S);
    this.frictionNm = (meanPa * definition[PistonField.DisplacementM3]) / (4.0 * PI) + accessoryNm;
  }

  /** Lays out the coming interval's steps. Their speed runs in an unbroken line, since a staircase would whine. */
  sweep(interval: Interval): void {
    const mostRadS: f64 = MOST_OVERSPEED * RAD_S_PER_RPM * this.definition[PistonField.RedlineRpm];
    const speedRadS: f64 = clamp(this.shaft.speedRadS, -0.1 * mostRadS, mostRadS);
    const endRadS: f64 =
      speedRadS === 0.0 ? 0.0 : clamp(2.0 * speedRadS - this.lastRadS, -mostRadS, mostRadS);
    const riseRadS: f64 = (endRadS - this.sweptRadS) / (interval.steps as f64);
    let turnedRad: f64 = 0.0;
    for (let i: i32 = 0; i < interval.steps; i++) {
      const stepRad: f64 = (this.sweptRadS + riseRadS * ((i as f64) + 0.5)) * interval.stepS;
      interval.stepRad[i] = stepRad;
      interval.turnedDeg[i] = (turnedRad + 0.5 * stepRad) * (1.0 / RAD_PER_DEG);
      turnedRad += stepRad;
    }
    interval.travelDeg = turnedRad * (1.0 / RAD_PER_DEG);
    this.shaft.speedRadS = speedRadS;
    this.sweptRadS = endRadS;
    this.lastRadS = speedRadS;
  }

  /** Ends the interval, in which the gas, the starter and the supercharger together gave `drivingNm`. */
  turn(interval: Interval, drivingNm: f64): void {
    const shaft: Shaft = this.shaft;
    this.angleDeg = wrap(this.angleDeg + interval.travelDeg, 720.0);
    this.turnedDeg += interval.travelDeg;
    // The pistons trade kinetic energy with the flywheel: −½ ω² dJ/dθ.
    const pistonsKgM2: f64 = this.pistonInertia();
    const inertialNm: f64 = (-0.5 * shaft.speedRadS * (pistonsKgM2 - this.lastPistonsKgM2)) / COUPLING_S;
    this.lastPistonsKgM2 = pistonsKgM2;

    // Friction takes up to its limit of whatever it would need to stop the shaft, and so can hold it still.
    const nmPerRadS: f64 = shaft.inertiaKgM2 / COUPLING_S;
    const stoppingNm: f64 = shaft.speedRadS * nmPerRadS + drivingNm + inertialNm - shaft.loadTorqueNm;
    const frictionNm: f64 = clamp(stoppingNm, -this.frictionNm, this.frictionNm);
    shaft.engineTorqueNm = drivingNm + inertialNm - frictionNm;
    shaft.speedRadS = (stoppingNm - frictionNm) / nmPerRadS;
  }

  private pistonInertia(): f64 {
    const position: f64 = wrap(this.angleDeg, 360.0) / ROW_DEG;
    const row: i32 = toInt(position);
    return lerp(this.pistonsKgM2[row], this.pistonsKgM2[row + 1], position - (row as f64));
  }
}
