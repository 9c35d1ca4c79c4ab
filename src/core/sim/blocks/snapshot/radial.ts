/** What the radial adds to a piston engine's readings. The propeller turns with the crank. */
export enum RadialSnap {
  /** At three quarters of the radius. */
  BladeAngleDeg = 480,
  FuelPressureKpa,
  /** The mixture as it leaves the carburettor, and its pressure. */
  CarburettorC,
  CarburettorKpa,
  SuperchargerPressureRatio,
}
