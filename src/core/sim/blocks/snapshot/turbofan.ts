/** Readings of a turbofan. They are true values: the instruments add their own lags. */
export enum TurbofanSnap {
  N1Pct = 384,
  N2Pct,
  /** The fan speed that the lever's position settles at. */
  N1CommandPct,
  /** The fan speed of rated thrust. */
  N1RatedPct,
  FanAngleRad,
  FanRadS,
  CoreAngleRad,
  CoreRadS,
  /** 1 while the starter drives the core. */
  StarterOn,
  /** 1 while the fuel valve is open: the start lever is at IDLE. */
  FuelOn,
  Lit,
  OverallPressureRatio,
  /** Turbine exit pressure over inlet pressure. */
  EnginePressureRatio,
  /** The core nozzle's, or the mixed nozzle's. */
  NozzlePR,
  /** The separate fan nozzle's; 0 on a mixed-flow engine. */
  FanNozzlePR,
  /** 0 closed to 1 open. */
  NozzleOpen,
  NozzleDiameterM,
  JetVelocityMS,
  /** Total temperature at the nozzle. */
  JetTemperatureK,
  FanJetVelocityMS,
  /** The Prandtl-Pack spacing; 0 unless the nozzle is underexpanded. */
  ShockCellM,
  /** The lever's travel past the gate, 0–1. */
  AfterburnerLever,
  AbLit,
  /** How many segments burn, and how many there are. */
  AbSegments,
  AbSegmentCount,
  /** The afterburner's heat release, 0–1 of its maximum. */
  AbHeat,
  OilQuantityPct,
  /** The pressure drop across the oil filter, which rises when the oil is cold. */
  OilFilterKpa,
  FuelC,
  /** In the cockpit's units, 0–5. */
  VibrationUnits,
}

/** Total pressure (kPa) and then temperature (K) of station s lie at STATION_READINGS + 2 * s. */
export const STATION_READINGS: i32 = 456;

export enum Station {
  Inlet,
  FanExit,
  CompressorInlet,
  CompressorExit,
  BurnerExit,
  HighTurbineExit,
  LowTurbineExit,
  Nozzle,
}
