import { PistonField } from '../blocks/definition/piston';
import { Context } from '../context';
import { cos, sin, TWO_PI } from '../math';
import { TAILPIPE_Y, TAILPIPE_Z, tailpipeX } from '../sound/positions';
import { Source } from '../sound/source';
import { Branch } from './branch';
import { ExhaustPort } from './port';

const STACK_RING_M: f64 = 0.5;

/** Everything behind the collectors. The mean back pressure is the engine's own business. */
export class ExhaustSystem {
  private readonly branches: Branch[] = [];
  private readonly ports: ExhaustPort[];

  constructor(context: Context, ports: ExhaustPort[]) {
    this.ports = ports;
    const stacks: boolean = context.definition[PistonField.Collectors] === 0.0;
    for (let i: i32 = 0; i < ports.length; i++) {
      const roundRad: f64 = (TWO_PI * (i as f64)) / (ports.length as f64);
      const source: Source = stacks
        ? context.field.addSource(STACK_RING_M * sin(roundRad), 1.6 + STACK_RING_M * cos(roundRad), 0.3, 0.2)
        : context.field.addSource(tailpipeX(i, ports.length), TAILPIPE_Y, TAILPIPE_Z, 0.25);
      this.branches.push(new Branch(context.definition, ports[i], source, context.newRandom()));
    }
  }

  /** Takes each port's block, and radiates it from `firstStep` of this tick. */
  advance(firstStep: i32): void {
    const count: i32 = this.branches.length;
    for (let i: i32 = 0; i < count; i++) this.branches[i].advance(firstStep, this.ports[count - 1 - i]);
  }
}
