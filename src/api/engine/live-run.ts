import { encodeDefinition, type MachineChoice } from '@/core/catalog/definition';
import { initialControls } from '@/core/run/controls';
import { eventsSince, type SimEvent } from '@/core/run/events';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';

import type { ControlWriter, EngineHost } from './types';

/** Snapshots are read this often while sound runs, whatever the frame rate. */
const POLL_MS = 8;
/** Long enough for the kernel to hear of a pause and finish its fade. */
const FADE_MS = 50;
/** The stream sleeps once the engine has been at rest, untouched and unchanging, for this long. */
const SLEEP_AFTER_MS = 3000;

export interface RunSignals {
  /** A new snapshot: every 8 ms while sound runs, and once after a load. */
  snapshot: (snapshot: Float64Array) => void;
  event: (event: SimEvent) => void;
  /** A new instance has replaced the old one, with every control at its initial value. */
  loaded: () => void;
  /** The kernel trapped or went non-finite; the engine is being reloaded. */
  fault: () => void;
  /** The kernel could not be loaded, or the system refused to play sound. */
  failed: (error: unknown) => void;
}

type Listeners = { [Name in keyof RunSignals]: Set<RunSignals[Name]> };

const delay = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** The app's one run. It keeps the audio stream going exactly while there is something to simulate. */
export class LiveRun {
  private readonly listeners: Listeners = {
    snapshot: new Set(),
    event: new Set(),
    loaded: new Set(),
    fault: new Set(),
    failed: new Set(),
  };
  private readonly pauseReasons = new Set<string>();
  private request: MachineChoice | undefined;
  private queue: Promise<void> = Promise.resolve();
  private loading = true;
  private poller: ReturnType<typeof setInterval> | undefined;
  private seenEvents = 0;
  private activeAtMs = 0;
  private sleptAtMs: number | undefined;
  /** Presses made while an engine loads, which go to the new one. */
  private heldPresses: Control[] = [];

  constructor(
    private readonly host: EngineHost,
    private readonly setControl: ControlWriter,
    private readonly addToControl: ControlWriter,
  ) {}

  get snapshot(): Float64Array {
    return this.host.readSnapshot();
  }

  get isStreaming(): boolean {
    return this.poller !== undefined;
  }

  /** While this holds, the snapshot may still be the previous engine's. */
  get isLoading(): boolean {
    return this.loading;
  }

  heardTimeS(): number {
    return this.host.heardTimeS();
  }

  on<Name extends keyof RunSignals>(name: Name, listener: RunSignals[Name]): () => void {
    this.listeners[name].add(listener);
    return () => void this.listeners[name].delete(listener);
  }

  /** Fades the present engine out and replaces it. Of several quick calls, only the last one loads. */
  load(choice: MachineChoice): Promise<void> {
    const request = (this.request = { ...choice });
    this.loading = true;
    return (this.queue = this.queue
      .then(async () => {
        if (this.request !== request) return;
        if (this.isStreaming) {
          this.setControl(Control.Paused, 1);
          await delay(FADE_MS);
        }
        await this.host.load(encodeDefinition(choice), initialControls({}));
        if (this.request === request) this.finishLoading();
      })
      .catch((error: unknown) => this.listeners.failed.forEach((listener) => listener(error))));
  }

  reload(): void {
    if (this.request) void this.load(this.request);
  }

  /** Moves a control. A sleeping run sees it on waking; call `wake` too if it should act at once. */
  set(control: Control, value: number): void {
    this.setControl(control, value);
  }

  press(counter: Control): void {
    this.wake();
    if (this.loading) this.heldPresses.push(counter);
    else this.addToControl(counter, 1);
  }

  /** Starts the stream if it sleeps. Every touch of a control calls this. */
  wake(): void {
    // Another app may keep the sound for good, so a touch asks for it back.
    this.setPaused('interruption', false);
    this.startStream();
  }

  /** Puts off sleep, because a reading on the screen is still changing. */
  stayAwake(): void {
    this.activeAtMs = Date.now();
  }

  /** Fades and freezes the run for as long as any reason holds. */
  setPaused(reason: 'background' | 'interruption', paused: boolean): void {
    if (paused === this.pauseReasons.has(reason)) return;
    if (paused) this.pauseReasons.add(reason);
    else this.pauseReasons.delete(reason);
    this.applyPause();
    if (paused) return this.stopAfterFade();
    // However short the interruption was, the system has stopped the stream, which must start afresh.
    if (reason === 'interruption') this.stopStream();
    if (this.snapshot[Snap.AtRest] === 0 && !this.loading) this.startStream();
  }

  private stopAfterFade(): void {
    const stop = (): void => {
      if (this.pauseReasons.size > 0) this.stopStream();
    };
    // An interruption can stop the audio clock, and the background can stop the timers.
    setTimeout(stop, FADE_MS);
    if (this.isStreaming) this.host.afterPlaying?.(FADE_MS / 1000, stop);
  }

  private applyPause(): void {
    this.setControl(Control.Paused, this.pauseReasons.size > 0 ? 1 : 0);
  }

  private finishLoading(): void {
    if (this.snapshot[Snap.Fault] === 1) throw new Error('The kernel could not build this engine');
    this.loading = false;
    this.seenEvents = 0;
    this.applyPause();
    this.listeners.loaded.forEach((listener) => listener());
    this.heldPresses.splice(0).forEach((counter) => this.press(counter));
    this.announce(this.snapshot);
  }

  private poll(): void {
    if (this.loading) return;
    const { snapshot } = this;
    if (snapshot[Snap.Fault] === 1) {
      this.listeners.fault.forEach((listener) => listener());
      this.reload();
      return;
    }
    this.announce(snapshot);
    if (snapshot[Snap.AtRest] === 0) this.stayAwake();
    else if (Date.now() - this.activeAtMs > SLEEP_AFTER_MS) this.stopStream();
  }

  private announce(snapshot: Float64Array): void {
    if (snapshot[Snap.EventCount] > this.seenEvents) {
      const events = eventsSince(snapshot, this.seenEvents);
      this.seenEvents = snapshot[Snap.EventCount];
      for (const event of events) this.listeners.event.forEach((listener) => listener(event));
    }
    this.listeners.snapshot.forEach((listener) => listener(snapshot));
  }

  private startStream(): void {
    this.stayAwake();
    if (this.isStreaming || this.pauseReasons.size > 0) return;
    if (this.sleptAtMs !== undefined) this.addToControl(Control.SleptS, (Date.now() - this.sleptAtMs) / 1000);
    this.poller = setInterval(() => this.poll(), POLL_MS);
    this.host.resume().catch((error: unknown) => {
      this.stopStream();
      this.listeners.failed.forEach((listener) => listener(error));
    });
  }

  private stopStream(): void {
    if (!this.isStreaming) return;
    clearInterval(this.poller);
    this.poller = undefined;
    this.sleptAtMs = Date.now();
    // A stream that will not suspend is silent anyway, so there is nothing to tell the user.
    this.host.suspend().catch(() => undefined);
  }
}
