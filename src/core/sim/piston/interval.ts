import { PistonField } from '../blocks/definition/piston';
import { toInt } from '../math';
import { COUPLINGS_PER_TICK, STEP_S, STEPS_PER_TICK } from '../timing';

/** The 24 kHz steps in one coupling interval. */
export const BLOCK_STEPS: i32 = STEPS_PER_TICK / COUPLINGS_PER_TICK;

/**
 * What the parts of the gas path share through one coupling interval, with an entry for each step.
 * Each part runs through all the steps in turn, which keeps its state in registers. That is exact for
 * the pipes, since no wave returns along one within an interval.
 */
export class Interval {
  readonly substeps: i32;
  readonly steps: i32;
  readonly stepS: f64;
  /** Counts steps, for the pipes' delay lines. */
  clock: i32 = 0;
  /** The crank's travel from the interval's start to the middle of each step, and within each step. */
  readonly turnedDeg: Float64Array;
  readonly stepRad: Float64Array;
  travelDeg: f64 = 0.0;
  readonly plenumPa: Float64Array;
  /** Sums over the cylinders. */
  readonly drawKgS: Float64Array;
  readonly pressurePa: Float64Array;
  readonly seatingMS: Float64Array;

  constructor(definition: Float64Array) {
    const substeps: i32 = toInt(definition[PistonField.Substeps]);
    const steps: i32 = BLOCK_STEPS * substeps;
    this.substeps = substeps;
    this.steps = steps;
    this.stepS = STEP_S / (substeps as f64);
    this.turnedDeg = new Float64Array(steps);
    this.stepRad = new Float64Array(steps);
    this.plenumPa = new Float64Array(steps);
    this.drawKgS = new Float64Array(steps);
    this.pressurePa = new Float64Array(steps);
    this.seatingMS = new Float64Array(steps);
  }

  clearSums(): void {
    for (let i: i32 = 0; i < this.steps; i++) {
      this.drawKgS[i] = 0.0;
      this.pressurePa[i] = 0.0;
      this.seatingMS[i] = 0.0;
    }
  }

  /** Brings one of this interval's series to 24 kHz. */
  resample(series: Float64Array, block: Float64Array): void {
    const substeps: i32 = this.substeps;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) block[i] = series[i * substeps];
  }
}
