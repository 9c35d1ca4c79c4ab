/** The drag pass's record. Times run from the first wheel movement, and are 0 until they are set. */
export enum PassSnap {
  /** A `PassPhase`. */
  Phase = 512,
  /** Counts the passes staged since the engine was loaded. */
  Number,
  /** 0–2: pre-stage, then stage. */
  StageBulbs,
  /** 0–3: which amber is lit. */
  Amber,
  Green,
  Foul,
  /** Seconds since green; negative while the tree is still to reach it. */
  SinceGreenS,
  /** First movement minus green. */
  ReactionS,
  /** The running clock, which stops at the finish. */
  ElapsedS,
  DistanceM,
  SixtyFtS,
  ThreeThirtyFtS,
  EighthS,
  EighthSpeedKmh,
  ThousandFtS,
  TrapSpeedKmh,
  /** A `PassAbort`. */
  Abort,
  ShiftCount,
  TraceCount,
}

export enum PassPhase {
  None,
  Staging,
  Tree,
  /** Green is showing and the car has not moved. */
  Launch,
  Run,
  Finished,
  Aborted,
}

export enum PassAbort {
  None,
  Asked,
  Stalled,
  EngineStopped,
  TimedOut,
  Paused,
}

export const SIXTY_FT_M: f64 = 18.288;
export const THREE_THIRTY_FT_M: f64 = 100.584;
export const EIGHTH_M: f64 = 201.168;
export const THOUSAND_FT_M: f64 = 304.8;
export const QUARTER_M: f64 = 402.34;

/** The times to 20, 40, 60 and 80 km/h. */
export const SPEED_SPLITS: i32 = 544;
export const SPEED_SPLIT_COUNT: i32 = 4;
export const SPEED_SPLIT_STEP_KMH: f64 = 20.0;

/** Upshift i starts at PASS_SHIFTS + i * SHIFT_STRIDE. */
export const PASS_SHIFTS: i32 = 552;
export const SHIFT_STRIDE: i32 = 4;
export const MAX_SHIFTS: i32 = 20;

export enum ShiftField {
  FromGear,
  ToGear,
  Rpm,
  TimeS,
}

/** Sample i, taken i / TRACE_HZ after the first movement, starts at PASS_TRACE_SECTION + i * TRACE_STRIDE. */
export const TRACE_HZ: i32 = 20;
export const TRACE_STRIDE: i32 = 3;
export const LONGEST_PASS_S: f64 = 60.0;
export const MAX_TRACE_SAMPLES: i32 = 1202;

export enum TraceField {
  DistanceM,
  SpeedKmh,
  Rpm,
}
