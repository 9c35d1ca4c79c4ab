import { PistonField } from '../blocks/definition/piston';
import { Context } from '../context';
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
/** The silencer passes flow below about 1 kHz, and the straight-through core leaks a little of the rest. */
const SILENCER_SMOOTHING: f64 = 0.25;
/** Its resonator chamber takes up most of the pulsation below about 250 Hz. */
const CHAMBER_SMOOTHING: f64 = 0.065;
const CHAMBER_SHARE: f64 = 0.7;
const CORE_LEAK: f64 = 0.08;
const SILENCER_TRANSMISSION: f64 = 0.4;
/** The tailpipe's turbulence as a share of its flow, and its bandwidth of about 850 Hz. */
const TURBULENCE: f64 = 0.045;
const TURBULENCE_SMOOTHING: f64 = 0.2;

/** One collector's pipe and silencer, or one open stack. */
class Branch {
  private readonly port: ExhaustPort;
  private readonly source: Source;
  private readonly lengthM: f64;
  private readonly line: Float64Array = new Float64Array(LINE_STEPS);
  private clock: i32 = 0;
  private flowKgS: f64 = 0.0;
  private outflowKgS: f64 = 0.0;
  private chamberKgS: f64 = 0.0;
  private eddy: f64 = 0.0;
  private turbulence: f64 = 0.0;
  private readonly random: Random;

  constructor(port: ExhaustPort, source: Source, lengthM: f64, random: Random) {
    this.random = random;
    this.port = port;
    this.source = source;
    this.lengthM = lengthM;
  }

  advance(firstStep: i32): void {
    const port: ExhaustPort = this.port;
    const open: boolean = this.lengthM === 0.0;
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const inflowKgS: f64 = port.leavingPa[i] / port.impedance;
      this.flowKgS += SILENCER_SMOOTHING * (inflowKgS + SUBNORMAL_GUARD - this.flowKgS);
      this.eddy += TURBULENCE_SMOOTHING * (this.random.signed() - this.eddy);
      this.turbulence += TURBULENCE_SMOOTHING * (this.eddy - this.turbulence);
      this.chamberKgS += CHAMBER_SMOOTHING * (this.flowKgS - this.chamberKgS);
      const coreKgS: f64 = lerp(this.flowKgS, inflowKgS, CORE_LEAK);
      const passedKgS: f64 = open
        ? inflowKgS
        : SILENCER_TRANSMISSION * (coreKgS - CHAMBER_SHARE * this.chamberKgS);
      const change: f64 = passedKgS + TURBULENCE * this.turbulence * coreKgS - this.outflowKgS;
      this.outflowKgS += change;
      // A monopole radiates the rate of change of its mass flow.
      this.source.samples[firstStep + i] += change / (4.0 * PI * STEP_S);
      this.line[(this.clock + i) & (LINE_STEPS - 1)] = port.leavingPa[i];
    }
    this.clock = (this.clock + BLOCK_STEPS) & (LINE_STEPS - 1);
    if (open) return;
    const delay: f64 = clamp(
      (2.0 * this.lengthM) / (soundSpeedMS(port.gasK) * STEP_S),
      BLOCK_STEPS as f64,
      490.0,
    );
    const whole: i32 = toInt(delay);
    for (let i: i32 = 0; i < BLOCK_STEPS; i++) {
      const at: i32 = this.clock + i - whole;
      const wavePa: f64 = lerp(
        this.line[at & (LINE_STEPS - 1)],
        this.line[(at - 1) & (LINE_STEPS - 1)],
        delay - (whole as f64),
      );
      port.returningPa[i] = CAN_REFLECTION * wavePa;
    }
  }
}

/** Everything behind the collectors. The mean back pressure is the engine's own business. */
export class ExhaustSystem {
  private readonly branches: Branch[] = [];

  constructor(context: Context, ports: ExhaustPort[]) {
    const stacks: boolean = context.definition[PistonField.Collectors] === 0.0;
    const lengthM: f64 = stacks ? 0.0 : context.definition[PistonField.CollectorM];
    for (let i: i32 = 0; i < ports.length; i++) {
      const across: f64 = ((i as f64) + 0.5) / (ports.length as f64) - 0.5;
      this.branches.push(
        new Branch(ports[i], context.field.addSource(1.6 * across, 0.3, 2.0), lengthM, context.newRandom()),
      );
    }
  }

  /** Takes each port's block, and radiates it from `firstStep` of this tick. */
  advance(firstStep: i32): void {
    for (let i: i32 = 0; i < this.branches.length; i++) this.branches[i].advance(firstStep);
  }
}
