import { DragEvent } from '../blocks/controls';
import { PASS_TRACE_SECTION } from '../blocks/snapshot/common';
import {
  EIGHTH_M,
  MAX_TRACE_SAMPLES,
  PassSnap,
  QUARTER_M,
  SIXTY_FT_M,
  SPEED_SPLIT_COUNT,
  SPEED_SPLIT_STEP_KMH,
  SPEED_SPLITS,
  THOUSAND_FT_M,
  THREE_THIRTY_FT_M,
  TRACE_HZ,
  TRACE_STRIDE,
  TraceField,
} from '../blocks/snapshot/pass';
import { lerp, toInt } from '../math';

/** A speed trap is the last 66 ft before its line. */
const TRAP_M: f64 = 20.117;
const FINISH_KMH: f64 = 100.0;

/** The timing equipment. It is told where the car is, and writes the pass's times and trace. */
export class Beams {
  private readonly record: Float64Array;
  private lastS: f64 = 0.0;
  private lastM: f64 = 0.0;
  private lastKmh: f64 = 0.0;
  private nowS: f64 = 0.0;
  private trapEnteredS: f64 = 0.0;

  constructor(record: Float64Array) {
    this.record = record;
  }

  reset(): void {
    this.lastS = 0.0;
    this.lastM = 0.0;
    this.lastKmh = 0.0;
  }

  /** Takes the car's state `elapsedS` after it first moved. Returns whether it has finished. */
  watch(event: i32, elapsedS: f64, distanceM: f64, speedKmh: f64, rpm: f64): boolean {
    const record: Float64Array = this.record;
    this.nowS = elapsedS;
    this.sample(distanceM, speedKmh, rpm);
    const finishS: f64 =
      event === DragEvent.Quarter ? this.timeDistances(distanceM) : this.timeSpeeds(speedKmh);
    record[PassSnap.ElapsedS] = finishS > 0.0 ? finishS : elapsedS;
    record[PassSnap.DistanceM] = distanceM;
    this.lastS = elapsedS;
    this.lastM = distanceM;
    this.lastKmh = speedKmh;
    return finishS > 0.0;
  }

  private timeDistances(distanceM: f64): f64 {
    const record: Float64Array = this.record;
    this.split(PassSnap.SixtyFtS, this.lastM, distanceM, SIXTY_FT_M);
    this.split(PassSnap.ThreeThirtyFtS, this.lastM, distanceM, THREE_THIRTY_FT_M);
    this.split(PassSnap.ThousandFtS, this.lastM, distanceM, THOUSAND_FT_M);
    const eighthS: f64 = this.trap(PassSnap.EighthSpeedKmh, distanceM, EIGHTH_M);
    if (eighthS > 0.0) record[PassSnap.EighthS] = eighthS;
    return this.trap(PassSnap.TrapSpeedKmh, distanceM, QUARTER_M);
  }

  private timeSpeeds(speedKmh: f64): f64 {
    for (let i: i32 = 0; i < SPEED_SPLIT_COUNT; i++)
      this.split(SPEED_SPLITS + i, this.lastKmh, speedKmh, SPEED_SPLIT_STEP_KMH * ((i + 1) as f64));
    return this.crossingS(this.lastKmh, speedKmh, FINISH_KMH);
  }

  /** Returns the time at the line if it was crossed in this step, and records the mean speed before it. */
  private trap(reading: i32, distanceM: f64, lineM: f64): f64 {
    const enteredS: f64 = this.crossingS(this.lastM, distanceM, lineM - TRAP_M);
    if (enteredS > 0.0) this.trapEnteredS = enteredS;
    const leftS: f64 = this.crossingS(this.lastM, distanceM, lineM);
    if (leftS > 0.0) this.record[reading] = (3.6 * TRAP_M) / (leftS - this.trapEnteredS);
    return leftS;
  }

  private split(reading: i32, before: f64, after: f64, mark: f64): void {
    if (this.record[reading] === 0.0) this.record[reading] = this.crossingS(before, after, mark);
  }

  /** When, within this step, a quantity rose through a mark; 0 if it did not. */
  private crossingS(before: f64, after: f64, mark: f64): f64 {
    return before < mark && after >= mark
      ? lerp(this.lastS, this.nowS, (mark - before) / (after - before))
      : 0.0;
  }

  private sample(distanceM: f64, speedKmh: f64, rpm: f64): void {
    const record: Float64Array = this.record;
    const count: i32 = toInt(record[PassSnap.TraceCount]);
    const dueS: f64 = (count as f64) / (TRACE_HZ as f64);
    if (dueS > this.nowS || count >= MAX_TRACE_SAMPLES) return;
    const share: f64 = (dueS - this.lastS) / (this.nowS - this.lastS);
    const at: i32 = PASS_TRACE_SECTION + count * TRACE_STRIDE;
    record[at + TraceField.DistanceM] = lerp(this.lastM, distanceM, share);
    record[at + TraceField.SpeedKmh] = lerp(this.lastKmh, speedKmh, share);
    record[at + TraceField.Rpm] = rpm;
    record[PassSnap.TraceCount] += 1.0;
  }
}
