import { Def } from './blocks/definition/common';
import { EVENTS_SECTION, Snap } from './blocks/snapshot/common';
import { EVENT_SLOTS, EVENT_STRIDE, EventField, EventKind } from './blocks/snapshot/events';
import { Controls } from './controls';
import { toInt } from './math';
import { Random } from './random';
import { SoundField } from './sound/field';

/** What the kernel lends to every part of a machine. */
export class Context {
  readonly definition: Float64Array;
  readonly snapshot: Float64Array;
  readonly controls: Controls = new Controls();
  readonly field: SoundField;
  /** The time at which this tick began. */
  timeS: f64 = 0.0;
  private streams: i32 = 0;

  constructor(definition: Float64Array, snapshot: Float64Array) {
    this.definition = definition;
    this.snapshot = snapshot;
    this.field = new SoundField(definition);
  }

  /** A new stream of random numbers from the run's seed. Call it while building, not while running. */
  newRandom(): Random {
    return new Random(toInt(this.definition[Def.Seed]), this.streams++);
  }

  /** Stamps an event with the present time. */
  emit(kind: EventKind, strength: f64): void {
    const snapshot: Float64Array = this.snapshot;
    const slot: i32 = EVENTS_SECTION + (toInt(snapshot[Snap.EventCount]) % EVENT_SLOTS) * EVENT_STRIDE;
    snapshot[slot + EventField.Kind] = kind as f64;
    snapshot[slot + EventField.TimeS] = this.timeS;
    snapshot[slot + EventField.Strength] = strength;
    snapshot[Snap.EventCount] += 1.0;
  }

  /** Marks the snapshot as in use up to `end`, beyond its fixed sections. Call it while publishing. */
  useSnapshotUpTo(end: i32): void {
    this.snapshot[Snap.Length] = Math.max(this.snapshot[Snap.Length], end as f64);
  }
}
