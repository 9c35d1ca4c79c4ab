import { Magnetos } from '../blocks/controls';
import { PistonField } from '../blocks/definition/piston';
import { RunPhase, StartFailure } from '../blocks/snapshot/common';
import { EventKind } from '../blocks/snapshot/events';
import { Context } from '../context';
import { TICK_S } from '../timing';
import { EngineInputs } from './inputs';

/** The crank turns this far before the first fuel: to find the cam's position, or to clear the lower cylinders. */
const PRIMING_DEG: f64 = 720.0;
const LONGEST_CRANK_S: f64 = 10.0;
/** Shares of idle speed. */
const STALL_BELOW: f64 = 0.6;
const RELEASE_STARTER_ABOVE: f64 = 0.65;
const RUNNING_ABOVE: f64 = 0.85;

/** Names what the engine is doing, and works the starter's relay. It moves nothing itself. */
export class RunSequence {
  phase: RunPhase = RunPhase.Stopped;
  stalled: boolean = false;
  failure: StartFailure = StartFailure.None;
  starterOn: boolean = false;
  /** Fuel and spark are allowed. */
  firing: boolean = false;
  private readonly context: Context;
  private startingS: f64 = 0.0;
  private primedDeg: f64 = 0.0;

  constructor(context: Context) {
    this.context = context;
  }

  isOn(): boolean {
    return this.phase !== RunPhase.Stopped && this.phase !== RunPhase.RunningDown;
  }

  start(): void {
    if (this.isOn()) return;
    this.phase = RunPhase.Cranking;
    this.stalled = false;
    this.failure = StartFailure.None;
    this.startingS = 0.0;
    this.primedDeg = 0.0;
  }

  stop(): void {
    if (this.isOn()) this.phase = RunPhase.RunningDown;
    this.starterOn = false;
    this.firing = false;
  }

  /** `burning` says that a cylinder released heat in the last tick. */
  tick(inputs: EngineInputs, rpm: f64, turning: boolean, burning: boolean): void {
    const speed: f64 = rpm / this.context.definition[PistonField.IdleRpm];
    if (this.phase === RunPhase.RunningDown) {
      if (!turning) this.phase = RunPhase.Stopped;
    } else if (this.phase === RunPhase.Running) {
      if (speed >= STALL_BELOW) return;
      this.stalled = true;
      this.fail(inputs, StartFailure.None, EventKind.Stall);
    } else if (this.phase !== RunPhase.Stopped) {
      this.startingS += TICK_S;
      this.primedDeg += 6.0 * rpm * TICK_S;
      this.firing = this.primedDeg > PRIMING_DEG;
      this.starterOn = speed < RELEASE_STARTER_ABOVE;
      this.followStart(inputs, speed, burning);
    }
  }

  private followStart(inputs: EngineInputs, speed: f64, burning: boolean): void {
    if (this.phase === RunPhase.Cranking && this.firing && burning) {
      this.phase = RunPhase.Catching;
      this.context.emit(EventKind.Catch, 1.0);
    } else if (this.phase === RunPhase.Catching && speed > RUNNING_ABOVE) {
      this.phase = RunPhase.Running;
    } else if (this.startingS > LONGEST_CRANK_S && speed < RELEASE_STARTER_ABOVE) {
      this.fail(inputs, StartFailure.NoLight, EventKind.StartFailed);
    }
  }

  private fail(inputs: EngineInputs, otherwise: StartFailure, event: EventKind): void {
    this.failure = otherwise;
    if (inputs.equivalenceRatio < 0.5) this.failure = StartFailure.MixtureCutOff;
    if (inputs.magnetos === Magnetos.Off) this.failure = StartFailure.MagnetosOff;
    this.context.emit(event, 1.0);
    this.stop();
  }
}
