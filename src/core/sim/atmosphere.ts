// The standard atmosphere at sea level (ISO 2533). Every engine runs in it.
export const AMBIENT_PA: f64 = 101325.0;
export const AMBIENT_K: f64 = 288.15;
export const AIR_DENSITY_KG_M3: f64 = 1.225;
export const SOUND_SPEED_M_S: f64 = 340.3;
export const AIR_GAS_CONSTANT_J_KG_K: f64 = 287.05;
export const GRAVITY_M_S2: f64 = 9.80665;
export const ZERO_CELSIUS_K: f64 = 273.15;
