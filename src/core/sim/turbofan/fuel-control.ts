import { ZERO_CELSIUS_K } from '../atmosphere';
import { TurbofanField } from '../blocks/definition/turbofan';
import { clamp, lerp, smoothstep } from '../math';
import { TICK_S } from '../timing';
import { Cycle } from './cycle';

/** The core's acceleration that the governors ask for, for each share of speed that they are out by. */
const FAN_GAIN_PER_S: f64 = 1.5;
const IDLE_GAIN_PER_S: f64 = 0.8;
const FAN_LOOK_AHEAD_S: f64 = 0.2;
const STARTING_RISE_PER_S: f64 = 0.018;
const MOST_RISE_PER_S: f64 = 0.11;
const MOST_FALL_PER_S: f64 = 0.09;
/** How fast the metering valve answers an error in that acceleration, in rated flows a second. */
const VALVE_GAIN: f64 = 22.0;
/** Fuel for each pascal in the burner, over the rated figure. Any less would blow the flame out. */
const LEANEST: f64 = 0.25;
const LIGHTING: f64 = 0.34;
/** The limiter aims this far under the red line, and the start's limiter this far under its own. */
const EGT_MARGIN_K: f64 = 35.0;
const START_MARGIN_K: f64 = 140.0;
const EGT_GAIN_PER_K_S: f64 = 0.0012;

/** Governs the fan's speed and the core's idle, within schedules for acceleration, deceleration and temperature. */
export class FuelControl {
  fuelKgS: f64 = 0.0;
  /** The fan speed that the lever asks for, where 1 is 100%. */
  commandedN1: f64 = 0.0;
  /** The fan's speed at idle, which the control learns, since it is the core that idles to a figure. */
  private idleN1: f64 = 0.2;
  private readonly definition: Float64Array;
  private readonly cycle: Cycle;

  constructor(definition: Float64Array, cycle: Cycle) {
    this.definition = definition;
    this.cycle = cycle;
  }

  command(lever: f64): void {
    this.commandedN1 = lerp(this.idleN1, this.definition[TurbofanField.RatedN1], lever);
  }

  shut(): void {
    this.fuelKgS = 0.0;
  }

  /** The flow while the igniters are still to light it. */
  prime(): void {
    this.fuelKgS = LIGHTING * this.scheduleKgS();
  }

  /** The lever counts for nothing until the engine has reached idle. */
  start(): void {
    const idleError: f64 = this.definition[TurbofanField.IdleN2] - this.cycle.high.share();
    const risePerS: f64 = Math.min(STARTING_RISE_PER_S, IDLE_GAIN_PER_S * idleError);
    this.meter(risePerS, this.definition[TurbofanField.StartLimitC] - START_MARGIN_K);
  }

  govern(lever: f64): void {
    const cycle: Cycle = this.cycle;
    const idleError: f64 = this.definition[TurbofanField.IdleN2] - cycle.high.share();
    if (lever === 0.0 && Math.abs(idleError) < 0.005)
      this.idleN1 += TICK_S * (cycle.low.share() - this.idleN1);
    const fanError: f64 = this.commandedN1 - cycle.low.share() - FAN_LOOK_AHEAD_S * cycle.low.risePerS;
    // A slow fan answers the core sluggishly, so it is governed more gently.
    const gain: f64 = FAN_GAIN_PER_S * lerp(0.45, 1.0, smoothstep(0.3, 0.8, cycle.low.share()));
    const forFan: f64 = lever > 0.0 ? gain * fanError : -MOST_FALL_PER_S;
    // Near idle the compressor has little margin before it would surge.
    const mostPerS: f64 = MOST_RISE_PER_S * lerp(0.3, 1.0, smoothstep(0.58, 0.78, cycle.high.share()));
    const risePerS: f64 = clamp(Math.max(forFan, IDLE_GAIN_PER_S * idleError), -MOST_FALL_PER_S, mostPerS);
    this.meter(risePerS, this.definition[TurbofanField.EgtLimitC] - EGT_MARGIN_K);
  }

  private scheduleKgS(): f64 {
    return (this.cycle.ratedFuelKgS * this.cycle.burnerPa) / this.cycle.ratedBurnerPa;
  }

  private meter(risePerS: f64, mostEgtC: f64): void {
    const cycle: Cycle = this.cycle;
    const scheduleKgS: f64 = this.scheduleKgS();
    const forSpeed: f64 = (risePerS - cycle.high.risePerS) * cycle.ratedFuelKgS;
    const forHeat: f64 = EGT_GAIN_PER_K_S * (mostEgtC + ZERO_CELSIUS_K - cycle.egtK()) * this.fuelKgS;
    const openingKgS: f64 =
      this.fuelKgS + VALVE_GAIN * TICK_S * Math.min(forSpeed, Math.min(forHeat, 0.15 * this.fuelKgS));
    this.fuelKgS = clamp(
      openingKgS,
      LEANEST * scheduleKgS,
      this.definition[TurbofanField.AccelerationFuel] * scheduleKgS,
    );
  }
}
