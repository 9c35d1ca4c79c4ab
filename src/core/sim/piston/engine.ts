import { RunPhase } from '../blocks/snapshot/common';
import { Context } from '../context';
import { Load, Shaft } from '../shaft';
import { AirSupply } from './air-supply';
import { EngineInputs } from './inputs';

/** A four-stroke spark-ignition engine, from its air supply to its tailpipes. */
export class PistonEngine {
  readonly shaft: Shaft = new Shaft();
  readonly inputs: EngineInputs = new EngineInputs();
  /** Replace it while building to add a supercharger. */
  airSupply: AirSupply = new AirSupply();
  readonly idleRpm: f64 = 800.0;
  readonly redlineRpm: f64 = 7000.0;
  /** The limiter cuts above this speed. */
  readonly limiterRpm: f64 = 7100.0;
  readonly displacementM3: f64 = 0.002;
  phase: RunPhase = RunPhase.Stopped;
  /** It was dragged below 60% of idle. The next start clears this. */
  stalled: boolean = false;
  /** The speed and the flywheel torque, without their ripple from firing to firing. */
  meanRpm: f64 = 0.0;
  meanTorqueNm: f64 = 0.0;

  constructor(_context: Context) {}

  /** True from `start` until it is stopped, stalls or fails to catch. */
  isOn(): boolean {
    return this.phase !== RunPhase.Stopped && this.phase !== RunPhase.RunningDown;
  }

  /** Switches on and engages the starter, which lets go when the engine catches or after its time limit. */
  start(): void {}

  stop(): void {}

  /** Advances one tick, and couples `load` twice. While `Control.HoldRpm` is set, a dynamometer takes its place. */
  tick(_load: Load): void {}

  /** Writes every piston reading, and the common ones but for Throttle and ThrustN. */
  publish(_snapshot: Float64Array): void {}

  sleep(_seconds: f64): void {}

  isAtRest(): boolean {
    return this.phase === RunPhase.Stopped;
  }
}
