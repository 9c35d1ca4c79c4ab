// The event ring starts at EVENTS_SECTION. Event n lies in slot n % EVENT_SLOTS.
export const EVENT_SLOTS: i32 = 32;
export const EVENT_STRIDE: i32 = 3;

export enum EventField {
  Kind,
  TimeS,
  /** 0–1. */
  Strength,
}

export enum EventKind {
  Catch,
  Stall,
  Limiter,
  Pop,
  ClutchBite,
  GearEngaged,
  Grind,
  /** A downshift that would have over-revved the engine was refused. */
  ShiftRefused,
  LightOff,
  AfterburnerLight,
  StartFailed,
}
