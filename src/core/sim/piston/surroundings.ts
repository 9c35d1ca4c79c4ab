import { AMBIENT_K } from '../atmosphere';
import { Random } from '../random';
import { Ignition, tabulateWiebe } from './flame';
import { Intake } from './intake';
import { Interval } from './interval';
import { Ledger } from './ledger';
import { Valvetrain } from './valvetrain';

/** What every cylinder of an engine has round it. */
export class Surroundings {
  readonly definition: Float64Array;
  readonly interval: Interval;
  readonly intake: Intake;
  readonly valvetrain: Valvetrain;
  readonly ignition: Ignition = new Ignition();
  readonly ledger: Ledger = new Ledger();
  readonly wiebe: Float64Array = tabulateWiebe();
  /** The luck of the foundry. It is the same in every run, since it is the same engine. */
  readonly making: Random = new Random(0, 0);
  /** The chambers' surface. */
  wallK: f64 = AMBIENT_K;
  /** The part of Hohenberg's heat loss in one step that depends on the piston's speed. */
  wallFactor: f64 = 0.0;

  constructor(definition: Float64Array) {
    const interval = new Interval(definition);
    this.definition = definition;
    this.interval = interval;
    this.intake = new Intake(definition, interval.steps);
    this.valvetrain = new Valvetrain(definition);
  }
}
