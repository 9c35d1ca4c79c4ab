// Math.sin, exp and pow round differently in JavaScript and wasm. These use only operations that
// IEEE 754 fixes exactly, so every build gives the same bits. They are good to about 1e-11.

export const PI: f64 = 3.141592653589793;
export const TWO_PI: f64 = 6.283185307179586;
export const RAD_PER_DEG: f64 = PI / 180.0;
export const RAD_S_PER_RPM: f64 = PI / 30.0;
const LN_2: f64 = 0.6931471805599453;
const SQRT_2: f64 = 1.4142135623730951;

/** Truncates towards zero, alike in JavaScript and wasm for values that fit in 32 bits. */
export function toInt(x: f64): i32 {
  return (x as i32) | 0;
}

export function clamp(x: f64, low: f64, high: f64): f64 {
  return x < low ? low : x > high ? high : x;
}

export function lerp(from: f64, to: f64, share: f64): f64 {
  return from + (to - from) * share;
}

/** Rises from 0 at `low` to 1 at `high`, with no corner at either end. */
export function smoothstep(low: f64, high: f64, x: f64): f64 {
  const t: f64 = clamp((x - low) / (high - low), 0.0, 1.0);
  return t * t * (3.0 - 2.0 * t);
}

/** Moves `x` towards `target` by at most `maxChange`. */
export function approach(x: f64, target: f64, maxChange: f64): f64 {
  return x + clamp(target - x, -maxChange, maxChange);
}

/** Brings `x` into [0, period). */
export function wrap(x: f64, period: f64): f64 {
  const wrapped: f64 = x - period * Math.floor(x / period);
  return wrapped < period && wrapped > 0.0 ? wrapped : 0.0;
}

export function sin(angleRad: f64): f64 {
  let x: f64 = angleRad - TWO_PI * Math.floor(angleRad / TWO_PI + 0.5);
  if (x > 0.5 * PI) x = PI - x;
  else if (x < -0.5 * PI) x = -PI - x;
  const s: f64 = x * x;
  const tail: f64 =
    1.0 / 362880.0 + s * (-1.0 / 39916800.0 + s * (1.0 / 6227020800.0 - s * (1.0 / 1307674368000.0)));
  return x * (1.0 + s * (-1.0 / 6.0 + s * (1.0 / 120.0 + s * (-1.0 / 5040.0 + s * tail))));
}

export function cos(angleRad: f64): f64 {
  return sin(angleRad + 0.5 * PI);
}

export function exp(x: f64): f64 {
  if (x < -700.0) return 0.0;
  const doublings: f64 = Math.floor(Math.min(x, 700.0) / LN_2 + 0.5);
  const r: f64 = Math.min(x, 700.0) - doublings * LN_2;
  const tail: f64 =
    1.0 / 120.0 + r * (1.0 / 720.0 + r * (1.0 / 5040.0 + r * (1.0 / 40320.0 + r * (1.0 / 362880.0))));
  let result: f64 = 1.0 + r * (1.0 + r * (0.5 + r * (1.0 / 6.0 + r * (1.0 / 24.0 + r * tail))));
  let factor: f64 = doublings < 0.0 ? 0.5 : 2.0;
  for (let bits: i32 = toInt(Math.abs(doublings)); bits > 0; bits >>= 1) {
    if ((bits & 1) !== 0) result *= factor;
    factor *= factor;
  }
  return result;
}

/** The natural logarithm. Its argument is kept within 1e±300, so the result is always finite. */
export function log(x: f64): f64 {
  let mantissa: f64 = clamp(x, 1e-300, 1e300);
  let doublings: f64 = 0.0;
  while (mantissa > SQRT_2) {
    mantissa *= 0.5;
    doublings += 1.0;
  }
  while (mantissa < 0.5 * SQRT_2) {
    mantissa *= 2.0;
    doublings -= 1.0;
  }
  const z: f64 = (mantissa - 1.0) / (mantissa + 1.0);
  const s: f64 = z * z;
  const tail: f64 = 1.0 / 7.0 + s * (1.0 / 9.0 + s * (1.0 / 11.0 + s * (1.0 / 13.0)));
  return doublings * LN_2 + 2.0 * z * (1.0 + s * (1.0 / 3.0 + s * (0.2 + s * tail)));
}

/** A power of a positive base; 0 for any other base. */
export function pow(base: f64, exponent: f64): f64 {
  return base > 0.0 ? exp(exponent * log(base)) : 0.0;
}

/** The share of its error that a first-order lag closes in `stepS`. */
export function lagShare(stepS: f64, timeConstantS: f64): f64 {
  return 1.0 - exp(-stepS / timeConstantS);
}
