/** Readings of a car's drivetrain. */
export enum DriveSnap {
  /** The gear that is engaged; 0 is neutral. */
  Gear = 352,
  /** The slot that the lever rests in: 0 after a grind. On the DCT and the automatic, 1 is drive. */
  LeverGear,
  /** The pedal, 0–1, whether a foot or the auto clutch presses it. */
  Clutch,
  SpeedKmh,
  DistanceM,
  /** The gearbox input's speed. */
  InputRpm,
  ClutchSlipRpm,
  /** The driven tyres' slip ratio. */
  WheelSlip,
  /** A running count. */
  Grinds,
  /** 1 while a paddle holds the automatic in manual. */
  ManualHold,
  /** All the heat that the clutches have made, and the energy of the moving car. */
  ClutchHeatJ,
  KineticJ,
}
