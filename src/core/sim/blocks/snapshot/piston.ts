export const MAX_CYLINDERS: i32 = 16;

/** Readings of a piston engine: the cars and the radial. */
export enum PistonSnap {
  /** Within the 720° cycle. Cylinder i+1 is at its firing top centre at `crankAngles[i]`. */
  CrankAngleRad = 160,
  CrankRadS,
  /** At the flywheel, averaged over the last cycle. */
  TorqueNm,
  PowerKw,
  ManifoldKpa,
  ManifoldC,
  /** 0–1, the plate itself. */
  ThrottlePlate,
  AirKgS,
  AirFuelRatio,
  /** The mean over the cylinders of each one's last peak. */
  PeakPressureBar,
  PeakTemperatureK,
  ExhaustKpa,
  /** The coolant, or the cylinder heads of an air-cooled engine. */
  CoolantC,
  /** 1 while the high-speed cam lobes are in use. */
  HighCam,
  /** Running totals since the engine was loaded, for checking that mass and energy balance. */
  AirInKg,
  /** Through the exhaust valves and past the rings, with any fuel that did not burn. */
  GasOutKg,
  HeatReleasedJ,
  PistonWorkJ,
  WallLossJ,
  /** The enthalpy that left the cylinders, less what entered them. */
  GasLossJ,
  /** What is now between the throttle and the exhaust valves, and the energy of the gas in the cylinders. */
  HeldKg,
  HeldJ,
}

/** Cylinder i+1's readings start at CYLINDER_READINGS + i * CYLINDER_STRIDE. */
export const CYLINDER_READINGS: i32 = 224;
export const CYLINDER_STRIDE: i32 = 8;

export enum CylinderSnap {
  /** The present rate of heat release; about 1 at its peak under full load. */
  BurnRate,
  /** The heat released in the last cycle; about 1 under full load and 0 on a misfire. */
  CycleHeat,
  /** 0–1 of full lift. */
  IntakeLift,
  ExhaustLift,
  HeaderWallC,
}

/** The Focus traces follow cylinder 1 through its last cycle, from its firing top centre. */
export const CYCLE_BINS: i32 = 180;
export const HEADER_BINS: i32 = 60;
export const HEADER_POINTS: i32 = 12;

export enum PistonTrace {
  PressureBar = 640,
  BurntFraction = 820,
  /** Gauge pressure along the primary pipe from the valve: HEADER_POINTS for each of HEADER_BINS. */
  HeaderKpa = 1000,
  End = 1720,
}
