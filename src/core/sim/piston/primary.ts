import { AMBIENT_K, AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { lerp, PI, toInt } from '../math';
import { TICK_S } from '../timing';
import { enthalpyJKg, GAS_R, soundSpeedMS } from './gas';
import { Interval } from './interval';

/** Room for a round trip along the longest cold pipe, at 24 kHz. */
const LINE_STEPS: i32 = 512;
const HOT_SOUND_M_S: f64 = 620.0;
// These two go with a wave's strength, p / (p₀ + |p|), which is about γ times the Mach number of its gas.
/** A crest outruns still gas by nearly (γ + 1)/2γ of its strength. */
const STEEPENING: f64 = 0.75;
/** The jet into the collector loses its dynamic pressure, which is this share of the wave for each unit of strength. */
const JET_LOSS: f64 = 0.45;
/** Turbulent friction takes this share of a wave in each pipe diameter that it travels. */
const LOSS_PER_DIAMETER: f64 = 0.0035;
/** The boundary layer takes the highest frequencies too: the time constant for each metre. */
const SMOOTHING_S_PER_M: f64 = 2.5e-5;

const PORT_WALL_K: f64 = 380.0;
const STEEL_J_M2_K: f64 = 7900.0 * 500.0 * 0.0012;
const RADIATION_W_M2_K4: f64 = 0.7 * 5.67e-8;
const OUTSIDE_W_M2_K: f64 = 25.0;
const GAS_CP_J_KG_K: f64 = 1200.0;

/** The pipe from one exhaust valve to its collector: a delay line each way, and a wall that heats. */
export class Primary {
  /** Gauge pressure waves, stored as they leave the valve and as they leave the collector. */
  readonly outward: Float64Array;
  readonly inward: Float64Array;
  readonly mask: i32;
  /** Fixed, and never less than an interval. The outward delay makes up the true round trip. */
  readonly inwardSteps: i32;
  /** Pressure over mass flow in a travelling wave. */
  impedance: f64 = 1.0;
  /** The pressure that the waves ride on. */
  meanPa: f64 = AMBIENT_PA;
  gasK: f64;
  gasRT: f64 = 1.0;
  gasJKg: f64 = 0.0;
  wallK: f64;
  private readonly lengthM: f64;
  private readonly areaM2: f64;
  private readonly wallM2: f64;
  private readonly stepS: f64;
  private readonly gain: f64;
  private readonly smoothing: f64;
  /** The outward delay glides to its new value, since a jump in each tick would buzz. */
  private outwardSteps: f64 = 1.0;
  private wantedSteps: f64 = 1.0;
  private arrivingPa: f64 = 0.0;

  constructor(definition: Float64Array, interval: Interval, lengthM: f64, wallK: f64) {
    const size: i32 = LINE_STEPS * interval.substeps;
    const diameterM: f64 = Math.sqrt((4.0 / PI) * definition[PistonField.PrimaryM2]);
    const hotSteps: i32 = toInt(lengthM / (HOT_SOUND_M_S * interval.stepS));
    this.outward = new Float64Array(size);
    this.inward = new Float64Array(size);
    this.mask = size - 1;
    this.inwardSteps = hotSteps > interval.steps ? hotSteps : interval.steps;
    this.gasK = wallK;
    this.wallK = wallK;
    this.lengthM = lengthM;
    this.areaM2 = definition[PistonField.PrimaryM2];
    this.wallM2 = PI * diameterM * lengthM;
    this.stepS = interval.stepS;
    this.gain = 1.0 / (1.0 + (2.0 * LOSS_PER_DIAMETER * lengthM) / diameterM);
    this.smoothing = interval.stepS / (interval.stepS + SMOOTHING_S_PER_M * lengthM);
    this.warm(0.0, wallK);
    this.outwardSteps = this.wantedSteps;
  }

  /** Once a tick: the gas from the valve heats the wall, and its temperature sets the speed of the waves. */
  warm(flowKgS: f64, valveK: f64): void {
    const flux: f64 = flowKgS / this.areaM2;
    // The cooled port takes a share of the heat first, and a larger one from a slow stream.
    const portK: f64 = lerp(valveK, PORT_WALL_K, 0.11 + 0.25 / (1.0 + 0.2 * flux));
    // Pulsing flow in a pipe, as the three-quarter power of its mass flux.
    const root: f64 = Math.sqrt(flux);
    const insideWK: f64 = this.wallM2 * (10.0 + 26.0 * root * Math.sqrt(root));
    const streamWK: f64 = 2.0 * GAS_CP_J_KG_K * flowKgS;
    const settledK: f64 = lerp(this.wallK, portK, streamWK / (streamWK + insideWK));
    this.gasK += (settledK - this.gasK) * TICK_S * Math.min(2.0 + flux, 12.0);
    this.wallK += (insideWK * (this.gasK - this.wallK) * TICK_S) / (STEEL_J_M2_K * this.wallM2);
    this.cool(TICK_S);

    const speedMS: f64 = soundSpeedMS(this.gasK);
    const roundTrip: f64 = (2.0 * this.lengthM) / (speedMS * this.stepS);
    this.wantedSteps = Math.max(roundTrip - (this.inwardSteps as f64), 1.0);
    this.impedance = speedMS / this.areaM2;
    this.gasRT = GAS_R * this.gasK;
    this.gasJKg = enthalpyJKg(this.gasK);
  }

  /** Radiation and convection from the wall. It is stable for any length of time. */
  cool(seconds: f64): void {
    const wallK: f64 = this.wallK;
    const lossWM2K: f64 =
      OUTSIDE_W_M2_K + RADIATION_W_M2_K4 * (wallK * wallK + AMBIENT_K * AMBIENT_K) * (wallK + AMBIENT_K);
    this.wallK = AMBIENT_K + (wallK - AMBIENT_K) / (1.0 + lossWM2K * seconds * (1.0 / STEEL_J_M2_K));
  }

  /** Adds the wave that reaches the collector to `sumPa`. Crests come early, so a pulse's front steepens. */
  arrive(interval: Interval, sumPa: Float64Array): void {
    const outward: Float64Array = this.outward;
    const inward: Float64Array = this.inward;
    const mask: i32 = this.mask;
    let delay: f64 = this.outwardSteps;
    const glide: f64 = (0.25 * (this.wantedSteps - delay)) / (interval.steps as f64);
    const whole: i32 = toInt(delay);
    const part: f64 = delay - (whole as f64);
    const mostLead: f64 = Math.min(0.5 * (delay + (this.inwardSteps as f64)), delay) * STEEPENING;
    const keep: f64 = 1.0 - this.smoothing;
    const take: f64 = this.smoothing * this.gain;
    const clock: i32 = interval.clock;
    const steps: i32 = interval.steps;
    let arrivingPa: f64 = this.arrivingPa;
    let earlierPa: f64 = outward[(clock - whole - 1) & mask];
    for (let i: i32 = 0; i < steps; i++) {
      const now: i32 = clock + i;
      delay += glide;
      const duePa: f64 = outward[(now - whole) & mask];
      const crestPa: f64 = lerp(duePa, earlierPa, part);
      const strength: f64 = crestPa / (AMBIENT_PA + Math.abs(crestPa));
      const lag: f64 = delay - mostLead * strength;
      const back: i32 = toInt(lag);
      const wavePa: f64 = lerp(
        outward[(now - back) & mask],
        outward[(now - back - 1) & mask],
        lag - (back as f64),
      );
      earlierPa = duePa;
      arrivingPa = keep * arrivingPa + take * wavePa * (1.0 - JET_LOSS * Math.abs(strength));
      inward[now & mask] = arrivingPa;
      sumPa[i] += arrivingPa;
    }
    this.outwardSteps = delay;
    // A dying echo would sink into subnormal numbers, which are slow.
    this.arrivingPa = Math.abs(arrivingPa) < 1e-12 ? 0.0 : arrivingPa;
  }

  /** Sends back whatever makes this pipe's end agree with the collector's pressure. */
  reflect(interval: Interval, junctionPa: Float64Array): void {
    const inward: Float64Array = this.inward;
    const mask: i32 = this.mask;
    const clock: i32 = interval.clock;
    const steps: i32 = interval.steps;
    for (let i: i32 = 0; i < steps; i++) {
      const at: i32 = (clock + i) & mask;
      inward[at] = junctionPa[i] - inward[at];
    }
  }

  /** The gauge pressure at a step just past, `share` of the way from the valve. */
  gaugePa(clock: i32, share: f64): f64 {
    const outwardPa: f64 = this.outward[(clock - toInt(share * this.outwardSteps)) & this.mask];
    const inwardPa: f64 = this.inward[(clock - toInt((1.0 - share) * (this.inwardSteps as f64))) & this.mask];
    return this.meanPa - AMBIENT_PA + outwardPa + inwardPa;
  }
}
