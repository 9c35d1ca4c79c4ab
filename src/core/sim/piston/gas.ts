import { AIR_GAS_CONSTANT_J_KG_K } from '../atmosphere';

// One ideal gas stands for the charge and its products. Its specific heat rises in a straight line,
// so that γ is 1.37 at 300 K, 1.28 at 1,200 K and 1.20 at 2,800 K, where products dissociate.
export const GAS_R: f64 = AIR_GAS_CONSTANT_J_KG_K;
const CV_AT_ZERO: f64 = 690.0;
const CV_PER_K: f64 = 0.27;

/** Petrol's lower heating value, and the fuel that burns all the oxygen in a kilogram of air. */
export const FUEL_J_KG: f64 = 44.0e6;
export const STOICHIOMETRIC_FUEL_AIR: f64 = 1.0 / 14.6;

export function energyJKg(temperatureK: f64): f64 {
  return temperatureK * (CV_AT_ZERO + 0.5 * CV_PER_K * temperatureK);
}

export function enthalpyJKg(temperatureK: f64): f64 {
  return energyJKg(temperatureK) + GAS_R * temperatureK;
}

export function temperatureOf(specificEnergyJKg: f64): f64 {
  return (
    (Math.sqrt(CV_AT_ZERO * CV_AT_ZERO + 2.0 * CV_PER_K * specificEnergyJKg) - CV_AT_ZERO) * (1.0 / CV_PER_K)
  );
}

/** γ − 1, as a straight line through its true values, to save a division. */
export function gammaLessOne(temperatureK: f64): f64 {
  return 0.372 - 6.5e-5 * temperatureK;
}

/** The same as `temperatureOf`, by one Newton step from a temperature nearby. It saves a root. */
export function temperatureNear(nearK: f64, specificEnergyJKg: f64): f64 {
  return nearK + (specificEnergyJKg - energyJKg(nearK)) * (gammaLessOne(nearK) * (1.0 / GAS_R));
}

export function soundSpeedMS(temperatureK: f64): f64 {
  return Math.sqrt((1.0 + gammaLessOne(temperatureK)) * GAS_R * temperatureK);
}
