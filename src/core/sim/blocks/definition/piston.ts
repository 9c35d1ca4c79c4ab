/** A piston engine, in SI units unless a name says otherwise. catalog/piston/schema.ts explains each. */
export enum PistonField {
  Cylinders = 16,
  /** 0 when each cylinder has an open stack of its own. */
  Collectors,
  /** How many steps the gas path takes in each 24 kHz step. */
  Substeps,
  BoreM,
  StrokeM,
  RodM,
  /** The link pins' distance from the crankpin; 0 when every rod runs on the crank. */
  LinkPinM,
  CompressionRatio,
  DisplacementM3,
  IdleRpm,
  RedlineRpm,
  RotatingKgM2,
  ReciprocatingKg,
  FrictionPa,
  FrictionPaPerMS,
  AccessoryW,
  StarterStallNm,
  StarterFreeRpm,

  IntakeValveM2,
  LiftRatio,
  IntakeDurationDeg,
  IntakeCentreDeg,
  IntakePhaserDeg,
  ExhaustValveM2,
  ExhaustDurationDeg,
  ExhaustCentreDeg,
  ExhaustPhaserDeg,
  /** Each phaser holds its full travel up to this speed. */
  PhaserRpm,
  /** 0 with one cam profile. */
  CamSwitchRpm,
  LowCamShare,

  ThrottleM2,
  IdleAir,
  PlenumM3,
  RunnerM2,
  RunnerM,
  ShortRunnerM,
  /** 0 with one runner length. */
  RunnerSwitchRpm,
  PortHeating,

  PrimaryM2,
  CollectorM2,
  CollectorM,
  /** The effective area of the catalyst and silencer behind each collector. */
  SilencerM2,
  Crossover,
  MidPipeM,
  ResonatorHz,
  SilencerM,
  SilencerAreaRatio,
  SilencerPacking,
  TailpipeM,

  BurnDeg,
  SparkPlugs,
  /** 1 with a control unit; 0 with a carburettor and magnetos. */
  Managed,
  FixedSparkDeg,
  PowerEquivalence,
  /** 1 when the limiter cuts the spark, 0 when it cuts the fuel. */
  SparkLimiter,
  OverrunFuelS,
  /** 0 for liquid cooling. */
  FinWK,
  ColdStart,
}

/** Cylinder i+1's fields start at CYLINDER_FIELDS + i * CYLINDER_FIELD_STRIDE. */
export const CYLINDER_FIELDS: i32 = 128;
export const CYLINDER_FIELD_STRIDE: i32 = 4;

export enum CylinderField {
  FiringDeg,
  /** The index of its collector, or of its stack. */
  Outlet,
  PrimaryM,
}
