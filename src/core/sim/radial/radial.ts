import { Context } from '../context';
import { Machine } from '../machine';

export class Radial extends Machine {
  constructor(_context: Context) {
    super();
  }

  tick(): void {}

  publish(_snapshot: Float64Array): void {}

  sleep(_seconds: f64): void {}

  isAtRest(): boolean {
    return true;
  }

  isStarting(): boolean {
    return false;
  }
}
