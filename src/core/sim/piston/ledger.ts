import { AMBIENT_K, AMBIENT_PA } from '../atmosphere';

/** Running totals over all the cylinders. Each is counted where it happens, so that they check each other. */
export class Ledger {
  fuelKg: f64 = 0.0;
  gasOutKg: f64 = 0.0;
  heatReleasedJ: f64 = 0.0;
  pistonWorkJ: f64 = 0.0;
  wallLossJ: f64 = 0.0;
  gasLossJ: f64 = 0.0;
}

/** What one cylinder did in its last whole cycle. */
export class CycleRecord {
  workJ: f64 = 0.0;
  heatJ: f64 = 0.0;
  fuelKg: f64 = 0.0;
  airKg: f64 = 0.0;
  residual: f64 = 0.0;
  peakPa: f64 = AMBIENT_PA;
  peakK: f64 = AMBIENT_K;
  exhaustKg: f64 = 0.0;
  exhaustK: f64 = AMBIENT_K;
}
