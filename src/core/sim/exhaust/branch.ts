import { PistonField } from '../blocks/definition/piston';
import { clamp, lerp, PI, toInt } from '../math';
import { soundSpeedMS } from '../piston/gas';
import { BLOCK_STEPS } from '../piston/interval';
import { Random } from '../random';
import { SUBNORMAL_GUARD } from '../sound/resonator';
import { Source } from '../sound/source';
import { STEP_S } from '../timing';
import { ExhaustPort } from './port';

const LINE_STEPS: i32 = 512;
/** The collector's pipe ends in the catalyst's wider can, which sends back part of each wave inverted. */
const CAN_REFLECTION: f64 = -0.5;
/** The silencer passes flow below about 1 kHz, and its straight-through core leaks some of the rest. */
const SILENCER_SMOOTHING: f64 = 0.25;
/** Its resonator chamber takes up most of the pulsation below about 250 Hz. */
const CHAMBER_SMOOTHING: f64 = 0.065;
const CHAMBER_SHARE: f64 = 0.7;
const SILENCER_TRANSMISSION: f64 = 0.4;
/** What is left of a wave after going to the tailpipe's open end and back to the silencer. */
const TAILPIPE_ECHO: f64 = 0.35;
/** The gas has cooled to about this share of its temperature by the tailpipe. */
const TAILPIPE_COOLING: f64 = 0.65;
/** The tailpipe's turbulence as a share of its flow, and its bandwidth of about 850 Hz. */
const TURBULENCE: f64 = 0.045;
const TURBULENCE_SMOOTHING: f64 = 0.2;

function roundTripSteps(lengthM: f64, gasK: f64): f64 {
  return clamp((2.0 * lengthM) / (soundSpeedMS(gasK) * STEP_S), BLOCK_STEPS as f64, 490.0);
}

function delayed(line: Float64Array, at: i32, steps: f64): f64 {
  const whole: i32 = toInt(steps);
  return lerp(
    line[(at - whole) & (LINE_STEPS - 1)],
    line[(at - whole - 1) & (LINE_STEPS - 1)],
    steps - (whole as f64),
  );
}

/** One collector's pipe, silencer and tailpipe, or one open stack. */
export class Branch {
  private readonly definition: Float64Array;
  private readonly port: ExhaustPort;
  private readonly source: Source;
  private readonly random: Random;
  private readonly pipe: Float64Array = new Float64Array(LINE_STEPS);
  private readonly tailpipe: Float64Array = new Float64Array(LINE_STEPS);
  private clock: i32 = 0;
  private flowKgS: f64 = 0.0;
  private outflowKgS: f64 = 0.0;
  private chamberKgS: f64 = 0.0;
  private echoKgS: f64 = 0.0;
  private eddy: f64 = 0.0;
  private turbulence: f64 = 0.0;

  constructor(definition: Float64Array, port: ExhaustPort, source: Source, random: Random) {
    this.definition = definition;
    this.port = port;
    this.source = source;
    this.random = random;
  }

  /** `other` is the port that a balance pipe behind the catalysts joins this one to. */
  advance(firstStep: i32, other: ExhaustPort): void {
    if (this.definition[PistonField.Collectors] === 0.0) {
      const perPa: f64 = 1.0 / this.port.impedance;
      for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
        const flowKgS: f64 = this.port.leavingPa[i] * perPa;
        this.radiate(firstStep + i, flowKgS * (1.0 + 3.0 * this.stir()));
      }
    } else {
      this.silence(firstStep, other);
      this.reflect();
    }
  }

  private silence(firstStep: i32, other: ExhaustPort): void {
    const definition: Float64Array = this.definition;
    const port: ExhaustPort = this.port;
    const own: f64 = (1.0 - definition[PistonField.Crossover]) / port.impedance;
    const crossed: f64 = definition[PistonField.Crossover] / other.impedance;
    const leak: f64 = definition[PistonField.SilencerLeak];
    const echoSteps: f64 = roundTripSteps(definition[PistonField.TailpipeM], TAILPIPE_COOLING * port.gasK);
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const inflowKgS: f64 = own * port.leavingPa[i] + crossed * other.leavingPa[i];
      this.flowKgS += SILENCER_SMOOTHING * (inflowKgS + SUBNORMAL_GUARD - this.flowKgS);
      this.chamberKgS += CHAMBER_SMOOTHING * (this.flowKgS - this.chamberKgS);
      const coreKgS: f64 = lerp(this.flowKgS, inflowKgS, leak);
      // The open end lets the higher notes out, so only the lower ones come back.
      this.echoKgS += 0.4 * (delayed(this.tailpipe, this.clock + i, echoSteps) - this.echoKgS);
      const passedKgS: f64 =
        SILENCER_TRANSMISSION * (coreKgS - CHAMBER_SHARE * this.chamberKgS) +
        this.stir() * coreKgS -
        TAILPIPE_ECHO * this.echoKgS;
      this.tailpipe[(this.clock + i) & (LINE_STEPS - 1)] = passedKgS;
      this.pipe[(this.clock + i) & (LINE_STEPS - 1)] = port.leavingPa[i];
      this.radiate(firstStep + i, passedKgS);
    }
    this.clock = (this.clock + BLOCK_STEPS) & (LINE_STEPS - 1);
  }

  private reflect(): void {
    const steps: f64 = roundTripSteps(this.definition[PistonField.CollectorM], this.port.gasK);
    for (let i: i32 = 0; i < BLOCK_STEPS; i++)
      this.port.returningPa[i] = CAN_REFLECTION * delayed(this.pipe, this.clock + i, steps);
  }

  private stir(): f64 {
    this.eddy += TURBULENCE_SMOOTHING * (this.random.signed() - this.eddy);
    this.turbulence += TURBULENCE_SMOOTHING * (this.eddy - this.turbulence);
    return TURBULENCE * this.turbulence;
  }

  /** A monopole radiates the rate of change of its mass flow. */
  private radiate(step: i32, outflowKgS: f64): void {
    this.source.samples[step] += (outflowKgS - this.outflowKgS) * (1.0 / (4.0 * PI * STEP_S));
    this.outflowKgS = outflowKgS;
  }
}
