/** An engine together with whatever it drives. It allocates only in its constructor. */
export abstract class Machine {
  /** Advances one tick, and adds that tick's sound to its sources. */
  abstract tick(): void;

  /** Writes its readings. This must not change the run, since hosts call it at different rates. */
  abstract publish(snapshot: Float64Array): void;

  /** Lets a machine at rest cool for the time that the audio stream was suspended. */
  abstract sleep(seconds: f64): void;

  /** Nothing turns, and nothing will until a control moves. */
  abstract isAtRest(): boolean;

  /** A start sequence is under way, which "Skip to idle" can hurry. */
  abstract isStarting(): boolean;
}
