/** Marsaglia's 32-bit xorshift. Each part takes its own `stream`, so that none disturbs another. */
export class Random {
  private state: i32;

  constructor(seed: i32, stream: i32) {
    let mixed: i32 = (Math.imul(seed, 0x2545f491) as i32) ^ (Math.imul(stream + 1, 0x632be5ab) as i32);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) as i32;
    mixed = Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39) as i32;
    this.state = (mixed ^ (mixed >>> 15)) | 1;
  }

  /** Uniform in [-1, 1). */
  signed(): f64 {
    let x: i32 = this.state;
    x ^= x << 13;
    x ^= x >>> 17;
    x ^= x << 5;
    this.state = x;
    return (x as f64) * (1.0 / 2147483648.0);
  }

  /** Uniform in [0, 1). */
  unit(): f64 {
    return 0.5 + 0.5 * this.signed();
  }

  /** Bell-shaped, with unit variance, and never beyond ±3. */
  bell(): f64 {
    return this.signed() + this.signed() + this.signed();
  }
}
