import { CYCLE_BINS, HEADER_BINS, HEADER_POINTS, PistonTrace } from '../blocks/snapshot/piston';
import { toInt, wrap } from '../math';
import { Cylinder } from './cylinder';
import { Interval } from './interval';

const BINS_PER_HEADER_BIN: i32 = CYCLE_BINS / HEADER_BINS;

/** Follows one cylinder round its cycle, for the Focus views. */
export class Traces {
  /** Laid out as in the snapshot, less this offset. */
  private readonly values: Float64Array = new Float64Array(PistonTrace.End - PistonTrace.PressureBar);
  private readonly pressurePa: Float64Array;
  private bin: i32 = 0;

  constructor(steps: i32) {
    this.pressurePa = new Float64Array(steps);
  }

  /** Call it when only the traced cylinder has added to the interval's sums. */
  notePressure(interval: Interval): void {
    for (let i: i32 = 0; i < interval.steps; i++) this.pressurePa[i] = interval.pressurePa[i];
  }

  /** Call it once the pipes have ended the interval. */
  record(interval: Interval, cylinder: Cylinder): void {
    for (let step: i32 = 0; step < interval.steps; step++) {
      const angleDeg: f64 = wrap(cylinder.angleDeg - interval.travelDeg + interval.turnedDeg[step], 720.0);
      // Each bin is sampled at the step nearest to its own angle.
      const leadDeg: f64 = (0.5 * interval.travelDeg) / (interval.steps as f64);
      const bin: i32 = toInt((wrap(angleDeg + leadDeg, 720.0) * (CYCLE_BINS as f64)) / 720.0);
      if (bin === this.bin) continue;
      this.bin = bin;
      this.put(PistonTrace.PressureBar + bin, this.pressurePa[step] * 1e-5);
      this.put(PistonTrace.BurntFraction + bin, cylinder.burntShare(angleDeg));
      if (bin % BINS_PER_HEADER_BIN !== 0) continue;
      const first: i32 =
        PistonTrace.HeaderKpa + toInt((bin as f64) / (BINS_PER_HEADER_BIN as f64)) * HEADER_POINTS;
      for (let point: i32 = 0; point < HEADER_POINTS; point++) {
        const share: f64 = (point as f64) / ((HEADER_POINTS - 1) as f64);
        this.put(first + point, cylinder.primary.gaugePa(interval.clock + step, share) * 1e-3);
      }
    }
  }

  publish(snapshot: Float64Array): void {
    for (let i: i32 = 0; i < this.values.length; i++) snapshot[PistonTrace.PressureBar + i] = this.values[i];
  }

  private put(reading: i32, value: f64): void {
    this.values[reading - PistonTrace.PressureBar] = value;
  }
}
