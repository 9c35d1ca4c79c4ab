/**
 * The controls block: one double a control. `…Presses` are counters that only rise, so that no
 * tap is lost between audio blocks.
 */
export enum Control {
  StartPresses,
  ShiftUpPresses,
  ShiftDownPresses,
  /** Rises after each write of `Gear`: a move of the lever is a request, which the box may refuse. */
  GearPresses,
  /** Hurries the start sequence that is under way. */
  SkipPresses,
  /** Begins a drag pass. */
  StagePresses,
  /** Abandons the drag pass. */
  AbortPresses,
  /** 0–1, the pedal or lever. The fighter's 1 is the afterburner gate. */
  Throttle,
  /** 0–1. */
  Brake,
  /** 0–1, the pedal: 1 is pressed. */
  Clutch,
  /** The lever's slot: 0 is neutral. On the DCT and the automatic, 1 is drive. */
  Gear,
  DriveMode,
  ClutchMode,
  Listen,
  /** 1 fades the sound and freezes the run. */
  Paused,
  /** The mean speed that a dynamometer holds, in rpm; 0 releases it. */
  HoldRpm,
  /** 0–1, travel past the gate. */
  Afterburner,
  /** 0–1: 1 is fine pitch. */
  Prop,
  /** 0–1: 1 is rich and 0 is idle cut-off. */
  Mixture,
  Magnetos,
  /** 1 asks for the Focus traces in the snapshot. */
  Traces,
  /** 1 asks for the measurement microphone's level. */
  Meter,
  /** The running total of seconds for which the audio stream was suspended, for cooling. */
  SleptS,
  /** The `DragEvent` to run; `None` off the strip. */
  DragEvent,
  /** 1 while LAUNCH is held. */
  LaunchHeld,
  /** The speed that launch control holds, in rpm. */
  LaunchRpm,
  /** 1 hands the pass to the factory driver. */
  FactoryDriver,
  FactoryReactionS,
  /** The factory driver's shift speeds in rpm, out of first gear and up: eight slots. */
  FactoryShiftRpm,
}

export const CONTROL_COUNT: i32 = 48;

export enum DriveMode {
  Comfort,
  Eco,
  Sport,
}

export enum ClutchMode {
  Off,
  Launch,
  Shift,
  Guard,
}

export enum Listen {
  Driver,
  Bay,
  Front,
  Exhaust,
  Mic,
}

/** One bit a magneto. */
export enum Magnetos {
  Off,
  Left,
  Right,
  Both,
}

export enum DragEvent {
  None,
  Quarter,
  ZeroToHundred,
}
