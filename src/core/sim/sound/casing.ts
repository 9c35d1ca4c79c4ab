import { Resonator } from './resonator';

/** A casting that rings in its first three modes, which are spaced as a free plate's are. */
export class Casing {
  private readonly first: Resonator;
  private readonly second: Resonator;
  private readonly third: Resonator;

  constructor(lowestHz: f64, quality: f64) {
    this.first = new Resonator(lowestHz, quality);
    this.second = new Resonator(2.33 * lowestHz, quality);
    this.third = new Resonator(4.11 * lowestHz, quality);
  }

  ring(force: f64): f64 {
    return this.first.ring(force) + this.second.ring(0.8 * force) + this.third.ring(0.5 * force);
  }
}
