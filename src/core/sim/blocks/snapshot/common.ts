/**
 * The snapshot block is doubles. Each file in this folder lays out one section of it: common from 0,
 * events 32, piston 160, drive 352, turbofan 384, radial 480 and pass 512. An enum's first member is
 * a literal, since not every compiler counts on from an imported constant.
 */
export const SNAPSHOT_LENGTH: i32 = 6144;

export const EVENTS_SECTION: i32 = 32;
/** From here on is copied only while it is in use: the Focus traces, then the drag pass's trace. */
export const FOCUS_SECTION: i32 = 640;
export const PASS_TRACE_SECTION: i32 = 2048;

/** Readings that every kind of engine has. Flags are 0 or 1. */
export enum Snap {
  /** How many doubles, from the first, are in use. Hosts copy no more. */
  Length,
  /** 1 once the state has gone non-finite. The output is then silent until a new engine loads. */
  Fault,
  /** Simulated seconds since the engine was loaded. */
  TimeS,
  /** 1 when nothing turns or sounds, so that the audio stream can be suspended. */
  AtRest,
  /** 1 while "Skip to idle" runs the physics faster than real time. */
  Skipping,
  /** How many events there have ever been; see events.ts. */
  EventCount,
  /** A `RunPhase`. */
  Phase,
  /** A `StartFailure`: why the last start, or the run, failed. */
  StartFailure,
  /** 1 from START until the engine is stopped, stalls or fails to start. */
  EngineOn,
  Stalled,
  /** The crank's mean speed; on a turbofan, the fan's. */
  Rpm,
  /** The pedal or lever, 0–1. */
  Throttle,
  FuelKgS,
  FuelUsedKg,
  EgtC,
  /** Zero for a car. */
  ThrustN,
  OilPressureKpa,
  OilC,
  /** The shake at the engine's mounts: about 0 when stopped and 1 at its roughest in normal use. */
  Vibration,
  /** At the measurement microphone, while `Control.Meter` is on. */
  SoundDbA,
}

export enum RunPhase {
  Stopped,
  /** The starter turns the engine, and nothing burns yet. */
  Cranking,
  /** It has fired and is on its way to idle. */
  Catching,
  Running,
  /** Switched off or stalled, and still turning. */
  RunningDown,
}

export enum StartFailure {
  None,
  MixtureCutOff,
  MagnetosOff,

  NoLight,
}
