import type { Control } from '@/core/sim/blocks/controls';

/**
 * Runs the kernel on the audio clock. A host moves bytes and knows no physics: host.ts is the phone's
 * and host.web.ts the browser's, and each exports `engineHost`, `setControl` and `addToControl`.
 */
export interface EngineHost {
  /**
   * Replaces the running instance, and all its controls, with a new one. Once it resolves,
   * `readSnapshot` gives that instance's readings, even while the stream is suspended.
   */
  load(definition: Float64Array, controls: Float64Array): Promise<void>;
  /** The newest snapshot, at its full length, valid until the next call. A trap sets `Snap.Fault`. */
  readSnapshot(): Float64Array;
  /** The simulation time whose sound is leaving the speaker now. It advances evenly between snapshots. */
  heardTimeS(): number;
  /** Starts the audio stream. It rejects when the system refuses. */
  resume(): Promise<void>;
  suspend(): Promise<void>;
  /** Calls back once the stream has played this much more. Android needs it: its timers stop in the background. */
  afterPlaying?(seconds: number, callback: () => void): void;
  /** Tells when a call or another app takes the audio, and when it is given back. */
  onInterruption(listener: (interrupted: boolean) => void): void;
}

/** Writes or adds to one control. It is a worklet, so a gesture can call it from the UI thread. */
export type ControlWriter = (control: Control, value: number) => void;
