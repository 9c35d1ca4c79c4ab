import { PistonField } from '../blocks/definition/piston';
import { Context } from '../context';
import { cos, sin, TWO_PI } from '../math';
import { Mouth } from '../sound/mouth';
import { STACKS_Z, TAILPIPE_Y, TAILPIPE_Z, tailpipeX } from '../sound/positions';
import { Source } from '../sound/source';
import { Branch } from './branch';
import { ExhaustPort } from './port';

const STACK_RING_M: f64 = 0.5;
/** A stack lets out the valve's own jet. A silencer has calmed it. */
const STACK_TURBULENCE: f64 = 0.135;
const TAILPIPE_TURBULENCE: f64 = 0.04;

/** Everything behind the collectors. The mean back pressure is the engine's own business. */
export class ExhaustSystem {
  private readonly branches: Branch[] = [];
  private readonly stacks: Mouth[] = [];
  private readonly ports: ExhaustPort[];

  constructor(context: Context, ports: ExhaustPort[]) {
    this.ports = ports;
    for (let i: i32 = 0; i < ports.length; i++) {
      if (context.definition[PistonField.Collectors] === 0.0) this.addStack(context, i);
      else this.addBranch(context, i);
    }
  }

  /** Takes each port's block, and radiates it from `firstStep` of this tick. */
  advance(firstStep: i32): void {
    const ports: ExhaustPort[] = this.ports;
    for (let i: i32 = 0; i < this.branches.length; i++)
      this.branches[i].advance(firstStep, ports[ports.length - 1 - i]);
    for (let i: i32 = 0; i < this.stacks.length; i++)
      this.stacks[i].radiate(firstStep, ports[i].leavingPa, 1.0 / ports[i].impedance, 0.0);
  }

  private addStack(context: Context, index: i32): void {
    const roundRad: f64 = (TWO_PI * (index as f64)) / (this.ports.length as f64);
    const x: f64 = STACK_RING_M * sin(roundRad);
    const source: Source = context.field.addSource(x, 1.6 + STACK_RING_M * cos(roundRad), STACKS_Z, 0.2);
    const areaM2: f64 = context.definition[PistonField.PrimaryM2];
    this.stacks.push(new Mouth(source, context.newRandom(), areaM2, STACK_TURBULENCE));
  }

  private addBranch(context: Context, index: i32): void {
    const port: ExhaustPort = this.ports[index];
    const x: f64 = tailpipeX(index, this.ports.length);
    const source: Source = context.field.addSource(x, TAILPIPE_Y, TAILPIPE_Z, 0.25);
    const mouth = new Mouth(source, context.newRandom(), port.areaM2, TAILPIPE_TURBULENCE);
    this.branches.push(new Branch(context.definition, port, mouth));
  }
}
