import { Control, DragEvent } from '../blocks/controls';
import { FOCUS_SECTION, PASS_TRACE_SECTION, RunPhase } from '../blocks/snapshot/common';
import { LONGEST_PASS_S, PassAbort, PassPhase, PassSnap, TRACE_STRIDE } from '../blocks/snapshot/pass';
import { Context } from '../context';
import { Driver } from '../drivetrain/driver';
import { Gearbox } from '../drivetrain/gearbox';
import { BITE_TRAVEL } from '../drivetrain/layshaft';
import { clamp, toInt } from '../math';
import { Random } from '../random';
import { TICK_S } from '../timing';
import { Beams } from './beams';
import { FactoryDriver } from './factory-driver';
import { ShiftLog } from './shift-log';

/** The pre-stage bulb lights this long after the engine runs, and the stage bulb this long after that. */
const BULB_S: f64 = 0.6;
const AMBER_S: f64 = 0.5;
const AMBERS: f64 = 3.0;
/** From the stage bulb to the first amber. */
const LEAST_DELAY_S: f64 = 0.8;
const RANDOM_DELAY_S: f64 = 0.7;
const LONGEST_WAIT_S: f64 = 15.0;

/** One pass down the strip, from STAGE to the finish. Its record lies in the snapshot. */
export class Pass {
  private readonly context: Context;
  private readonly record: Float64Array;
  private readonly box: Gearbox;
  private readonly random: Random;
  private readonly beams: Beams;
  private readonly shifts: ShiftLog = new ShiftLog();
  private readonly factory: FactoryDriver;
  private phase: PassPhase = PassPhase.None;
  private event: i32 = DragEvent.None;
  /** Whole ticks since the engine ran, so that no time depends on when the pass began. */
  private ticks: f64 = 0.0;
  private greenS: f64 = 0.0;
  private lineM: f64 = 0.0;
  /** What was keeping the car on the line in the last tick. */
  private onLaunch: boolean = false;
  private onPedal: boolean = false;

  constructor(context: Context, box: Gearbox) {
    this.context = context;
    this.record = context.snapshot;
    this.box = box;
    this.random = context.newRandom();
    this.beams = new Beams(context.snapshot);
    this.factory = new FactoryDriver(context);
  }

  /** Before the car's tick: stages it, holds it on the line and lets it go. */
  prepare(driver: Driver): void {
    const controls = this.context.controls;
    const event: i32 = controls.choice(Control.DragEvent, DragEvent.ZeroToHundred);
    this.box.onStrip = event !== DragEvent.None;
    this.box.engine.inputs.launchRpm = 0.0;
    if (event !== this.event) this.clear(event);
    if (this.box.onStrip && controls.presses(Control.StagePresses) > 0) this.stage();
    else if (this.isUnderWay()) this.abortIfSpoilt();
    if (!this.isUnderWay()) return;
    if (controls.isOn(Control.FactoryDriver)) this.factory.drive(driver, this.box, this.sinceGreenS());
    if (this.box.held) this.holdOnLine(driver);
  }

  /** After the car's tick: runs the tree and the clock. */
  measure(): void {
    const box: Gearbox = this.box;
    if (!this.isUnderWay() || box.isStarting()) return;
    const record: Float64Array = this.record;
    this.ticks += 1.0;
    this.lightTree();
    if (this.phase !== PassPhase.Run && box.chassis.movingS > 0.0) {
      this.phase = PassPhase.Run;
      record[PassSnap.ReactionS] = this.sinceGreenS() - box.chassis.movingS;
      record[PassSnap.Foul] = record[PassSnap.ReactionS] < -1e-9 ? 1.0 : 0.0;
    }
    if (this.phase !== PassPhase.Run) return;
    this.shifts.watch(record, box);
    const elapsedS: f64 = this.sinceGreenS() - record[PassSnap.ReactionS];
    const distanceM: f64 = box.chassis.distanceM - this.lineM;
    if (this.beams.watch(this.event, elapsedS, distanceM, 3.6 * box.chassis.speedMS, box.engine.meanRpm))
      this.phase = PassPhase.Finished;
  }

  publish(): void {
    this.record[PassSnap.Phase] = this.phase as f64;
    if (this.phase === PassPhase.Finished)
      this.context.useSnapshotUpTo(
        PASS_TRACE_SECTION + TRACE_STRIDE * toInt(this.record[PassSnap.TraceCount]),
      );
  }

  private isUnderWay(): boolean {
    return this.phase >= PassPhase.Staging && this.phase <= PassPhase.Run;
  }

  private sinceGreenS(): f64 {
    return this.ticks * TICK_S - this.greenS;
  }

  private clear(event: i32): void {
    const number: f64 = this.record[PassSnap.Number];
    this.record.fill(0.0, PassSnap.Phase, FOCUS_SECTION);
    this.record[PassSnap.Number] = number;
    this.event = event;
    this.end(PassPhase.None);
  }

  private stage(): void {
    const box: Gearbox = this.box;
    this.clear(this.event);
    this.record[PassSnap.Number] += 1.0;
    this.phase = PassPhase.Staging;
    this.ticks = 0.0;
    const delayS: f64 = LEAST_DELAY_S + TICK_S * Math.floor((RANDOM_DELAY_S * this.random.unit()) / TICK_S);
    this.greenS = 2.0 * BULB_S + delayS + AMBERS * AMBER_S;
    this.record[PassSnap.SinceGreenS] = this.sinceGreenS();
    this.lineM = box.chassis.distanceM;
    this.beams.reset();
    this.shifts.reset();
    this.factory.reset();
    box.engine.start();
    box.chassis.halt();
    box.stage();
    box.held = true;
  }

  private end(phase: PassPhase): void {
    this.phase = phase;
    this.box.held = false;
    this.box.launchRpm = 0.0;
    this.onLaunch = false;
    this.onPedal = false;
  }

  private abortIfSpoilt(): void {
    const controls = this.context.controls;
    const engine = this.box.engine;
    const waited: boolean = this.phase !== PassPhase.Run && this.sinceGreenS() > LONGEST_WAIT_S;
    let cause: PassAbort = PassAbort.None;
    if (controls.presses(Control.AbortPresses) > 0 || controls.value(Control.HoldRpm) > 0.0)
      cause = PassAbort.Asked;
    else if (controls.isOn(Control.Paused)) cause = PassAbort.Paused;
    else if (!engine.isOn()) cause = engine.stalled ? PassAbort.Stalled : PassAbort.EngineStopped;
    else if (waited || this.record[PassSnap.ElapsedS] > LONGEST_PASS_S) cause = PassAbort.TimedOut;
    if (cause === PassAbort.None) return;
    this.record[PassSnap.Abort] = cause as f64;
    this.end(PassPhase.Aborted);
  }

  /** Once staged, the car goes when whatever held it is let go, or when the throttle is pressed. */
  private holdOnLine(driver: Driver): void {
    const box: Gearbox = this.box;
    const engine = box.engine;
    const askedRpm: f64 = this.context.controls.value(Control.LaunchRpm);
    const launchRpm: f64 = clamp(askedRpm, 2.0 * engine.idleRpm, engine.redlineRpm);
    const onPedal: boolean = driver.clutch > BITE_TRAVEL || driver.brake > 0.1;
    const wantsToGo: boolean = this.onLaunch || this.onPedal || driver.throttle > 0.15;
    if (this.phase !== PassPhase.Staging && !driver.launchHeld && !onPedal && wantsToGo) {
      box.held = false;
      box.launchRpm = this.onLaunch ? launchRpm : 0.0;
    } else if (driver.launchHeld && engine.phase === RunPhase.Running) {
      driver.throttle = 1.0;
      engine.inputs.launchRpm = launchRpm;
    }
    this.onLaunch = driver.launchHeld;
    this.onPedal = onPedal;
  }

  private lightTree(): void {
    const record: Float64Array = this.record;
    const sinceGreenS: f64 = this.sinceGreenS() + 1e-9;
    const fouled: boolean = record[PassSnap.Foul] > 0.0;
    const amber: f64 = Math.floor(sinceGreenS / AMBER_S) + AMBERS + 1.0;
    record[PassSnap.SinceGreenS] = this.sinceGreenS();
    record[PassSnap.StageBulbs] = Math.min(Math.floor((this.ticks * TICK_S) / BULB_S), 2.0);
    record[PassSnap.Amber] = fouled || amber > AMBERS ? 0.0 : Math.max(amber, 0.0);
    record[PassSnap.Green] = !fouled && sinceGreenS >= 0.0 ? 1.0 : 0.0;
    if (this.phase === PassPhase.Staging && record[PassSnap.StageBulbs] === 2.0) this.phase = PassPhase.Tree;
    if (this.phase === PassPhase.Tree && sinceGreenS >= 0.0) this.phase = PassPhase.Launch;
  }
}
