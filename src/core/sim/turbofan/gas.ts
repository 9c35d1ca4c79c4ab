import { AIR_GAS_CONSTANT_J_KG_K } from '../atmosphere';
import { pow } from '../math';

export const KEROSENE_J_KG: f64 = 43.0e6;
/** Mean specific heats, over the range that each gas goes through. */
export const AIR_J_KG_K: f64 = 1020.0;
export const GAS_J_KG_K: f64 = 1210.0;

/** The share by which a loss-free change of pressure changes a gas's temperature. */
export function isentropic(pressureRatio: f64, heatJKgK: f64): f64 {
  return pow(pressureRatio, AIR_GAS_CONSTANT_J_KG_K / heatJKgK) - 1.0;
}

/** The inverse of `isentropic`. */
export function pressureRatioFor(warming: f64, heatJKgK: f64): f64 {
  return pow(1.0 + warming, heatJKgK / AIR_GAS_CONSTANT_J_KG_K);
}
