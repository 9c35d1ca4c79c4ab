import { pow } from '../math';
import { GAS_R } from './gas';

// Hohenberg (SAE 790825): h = 130 · V^−0.06 · p^0.8 · T^−0.4 · (Sp + 1.4)^0.8, with p in bar. Since
// p = mRT/V, it splits into a factor of the angle (see geometry.ts), and these of speed, mass and
// temperature. Only the last changes quickly, and it is a parabola here.
const COEFFICIENT: f64 = 130.0;

export function speedFactor(pistonMS: f64): f64 {
  return COEFFICIENT * pow(GAS_R * 1e-5 * (pistonMS + 1.4), 0.8);
}

/** m^0.8, within 3% from a tenth to three times `usualKg`, whose own such power is given. */
export function massFactor(massKg: f64, usualKg: f64, usualFactor: f64): f64 {
  const share: f64 = massKg / usualKg;
  return usualFactor * (0.4 * Math.sqrt(share) + 0.6 * share);
}

/** T^0.4, within 5% from 300 to 3,000 K. */
export function temperatureFactor(temperatureK: f64): f64 {
  return 7.75 + temperatureK * (0.0089 - 1.15e-6 * temperatureK);
}
