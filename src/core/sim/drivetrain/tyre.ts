/** A road tyre grips best at this slip ratio. */
export const PEAK_SLIP: f64 = 0.12;
/** What is left of its grip when it spins freely. */
const SLIDING_SHARE: f64 = 0.84;

/** The share of its peak grip that a tyre gives, divided by the slip ratio that it takes to give it. */
export function gripPerSlip(slip: f64): f64 {
  const x: f64 = Math.abs(slip) / PEAK_SLIP;
  if (x < 1.0) return (2.0 - x) / PEAK_SLIP;
  const past: f64 = x - 1.0;
  return (SLIDING_SHARE + (1.0 - SLIDING_SHARE) / (1.0 + 0.08 * past * past)) / (x * PEAK_SLIP);
}
