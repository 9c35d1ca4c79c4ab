import { Magnetos } from '../blocks/controls';
import { PistonField } from '../blocks/definition/piston';
import { RunPhase } from '../blocks/snapshot/common';
import { clamp, lerp, smoothstep } from '../math';
import { TICK_S } from '../timing';
import { Ignition } from './flame';
import { EngineInputs } from './inputs';

/** The limiter's speed over the redline: just outside a good shift. */
export const LIMITER_RATIO: f64 = 1.032;
const LIMITER_HYSTERESIS: f64 = 0.985;
const LAUNCH_HYSTERESIS: f64 = 0.98;
const CLOSED_PEDAL: f64 = 0.005;
/** Overrun fuel is cut above the first multiple of idle, and returns below the second. */
const CUT_ABOVE_IDLE: f64 = 2.4;
const RESUME_ABOVE_IDLE: f64 = 1.75;
/** The rise in speed that follows a start is no overrun. */
const START_FLARE_S: f64 = 1.0;
/** So late that the charge gives no work, and is still burning as the valve opens. */
const NO_TORQUE_RETARD_DEG: f64 = 68.0;

// The idle control's gains are for a speed error as a share of idle. Air is strong but lags through
// the plenum. The spark is held late, so that it has torque to give at once.
const SPARK_RESERVE_DEG: f64 = 20.0;
const SPARK_GAIN_DEG: f64 = 130.0;
const AIR_GAIN: f64 = 0.22;
const AIR_GAIN_PER_S: f64 = 0.4;
/** A start errs towards too much air, since too little would stall it. */
const STARTING_TRIM: f64 = 0.005;
const MOST_TRIM: f64 = 0.25;
/** Air that follows the speed down, so that the plenum is not empty when idle is reached. */
const DASHPOT_SHARE: f64 = 0.6;
/** The air acts on the speed that the engine is heading for, about one filling of the plenum ahead. */
const LOOK_AHEAD_S: f64 = 0.35;
const TREND_S: f64 = 0.08;

/** Sets the air, fuel and spark. Without a control unit, it passes on what the pilot's levers say. */
export class ControlUnit {
  /** The flow past the shut throttle; see `Intake.moveThrottle`. */
  idleAir: f64;
  limiting: boolean = false;
  private readonly definition: Float64Array;
  private readonly ignition: Ignition;
  private overLimit: boolean = false;
  private overLaunch: boolean = false;
  private overrun: boolean = false;
  private runningS: f64 = 0.0;
  private overrunS: f64 = 0.0;
  private trim: f64 = 0.0;
  private laggedSpeed: f64 = 0.0;

  constructor(definition: Float64Array, ignition: Ignition) {
    this.definition = definition;
    this.ignition = ignition;
    this.idleAir = definition[PistonField.IdleAir];
  }

  /** `firing` is false when switched off, and until the first turns of a start have primed it. */
  tick(inputs: EngineInputs, phase: RunPhase, firing: boolean, rpm: f64, load: f64): void {
    const ignition: Ignition = this.ignition;
    ignition.rpm = rpm;
    if (this.definition[PistonField.Managed] > 0.0) this.manage(inputs, phase, rpm, load);
    else this.followLevers(inputs, rpm);
    if (!firing) {
      ignition.equivalence = 0.0;
      ignition.livePlugs = 0;
      this.limiting = false;
    }
  }

  private followLevers(inputs: EngineInputs, rpm: f64): void {
    const ignition: Ignition = this.ignition;
    const idleRpm: f64 = this.definition[PistonField.IdleRpm];
    ignition.equivalence = clamp(inputs.equivalenceRatio, 0.0, 3.0);
    ignition.livePlugs = inputs.magnetos === Magnetos.Both ? 2 : inputs.magnetos === Magnetos.Off ? 0 : 1;
    ignition.followsBurn = false;
    // The starting spark comes at top centre, or the engine would kick back.
    ignition.retardDeg =
      -this.definition[PistonField.FixedSparkDeg] * smoothstep(0.3 * idleRpm, 0.7 * idleRpm, rpm);
  }

  private manage(inputs: EngineInputs, phase: RunPhase, rpm: f64, load: f64): void {
    const definition: Float64Array = this.definition;
    const ignition: Ignition = this.ignition;
    const closed: boolean = inputs.throttle < CLOSED_PEDAL;
    ignition.followsBurn = true;
    ignition.livePlugs = 2;
    ignition.equivalence = lerp(1.0, definition[PistonField.PowerEquivalence], smoothstep(0.7, 0.92, load));
    ignition.retardDeg = this.holdIdle(inputs.throttle, phase, rpm);
    this.runningS = phase === RunPhase.Running ? this.runningS + TICK_S : 0.0;
    this.coast(closed && this.runningS > START_FLARE_S, rpm);

    const torqueCut: f64 = clamp(inputs.torqueCut, 0.0, 1.0);
    ignition.retardDeg = Math.max(ignition.retardDeg, NO_TORQUE_RETARD_DEG * Math.sqrt(torqueCut));
    const limiterRpm: f64 = LIMITER_RATIO * definition[PistonField.RedlineRpm];
    this.overLimit = rpm > limiterRpm * (this.overLimit ? LIMITER_HYSTERESIS : 1.0);
    this.overLaunch =
      inputs.launchRpm > 0.0 && rpm > inputs.launchRpm * (this.overLaunch ? LAUNCH_HYSTERESIS : 1.0);
    this.limiting = this.overLimit || this.overLaunch;
    if (this.limiting || torqueCut >= 1.0) ignition.livePlugs = 0;
    if (this.overLimit && definition[PistonField.SparkLimiter] === 0.0) ignition.equivalence = 0.0;
  }

  /** Sets the idle air, and returns the spark's retard. */
  private holdIdle(throttle: f64, phase: RunPhase, rpm: f64): f64 {
    const usualAir: f64 = this.definition[PistonField.IdleAir];
    const speed: f64 = rpm / this.definition[PistonField.IdleRpm];
    const error: f64 = clamp(1.0 - speed, -0.3, 0.3);
    const trendPerS: f64 = (speed - this.laggedSpeed) / TREND_S;
    const errorAhead: f64 = 1.0 - speed - LOOK_AHEAD_S * trendPerS;
    this.laggedSpeed += trendPerS * TICK_S;
    if (phase !== RunPhase.Running) this.trim = STARTING_TRIM;
    else if (throttle < CLOSED_PEDAL && speed < 1.6 && trendPerS > -0.25) {
      const change: f64 = AIR_GAIN_PER_S * clamp(errorAhead, -0.08, 0.3) * TICK_S;
      this.trim = clamp(this.trim + change, -0.4 * usualAir, MOST_TRIM);
    }
    // The corrections fade out as the pedal takes over.
    const idling: f64 = 1.0 - smoothstep(0.0, 0.06, throttle);
    const correction: f64 = AIR_GAIN * clamp(errorAhead, -0.05 * idling, 0.6);
    this.idleAir = Math.max(
      usualAir + this.trim + correction,
      DASHPOT_SHARE * usualAir * Math.min(speed, 4.0),
    );
    return idling * clamp(SPARK_RESERVE_DEG - SPARK_GAIN_DEG * error, 0.0, 40.0);
  }

  /** After a lift the fuel stays on for a while with a very late spark, and is then cut. */
  private coast(closed: boolean, rpm: f64): void {
    const aboveIdle: f64 = this.overrun ? RESUME_ABOVE_IDLE : CUT_ABOVE_IDLE;
    this.overrun = closed && rpm > aboveIdle * this.definition[PistonField.IdleRpm];
    this.overrunS = this.overrun ? this.overrunS + TICK_S : 0.0;
    if (!this.overrun) return;
    this.ignition.retardDeg = lerp(30.0, 1.6 * NO_TORQUE_RETARD_DEG, smoothstep(0.0, 0.15, this.overrunS));
    if (this.overrunS > this.definition[PistonField.OverrunFuelS]) this.ignition.equivalence = 0.0;
  }
}
