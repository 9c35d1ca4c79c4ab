import { EVENTS_SECTION, Snap } from '@/core/sim/blocks/snapshot/common';
import { EVENT_SLOTS, EVENT_STRIDE, EventField, type EventKind } from '@/core/sim/blocks/snapshot/events';

export interface SimEvent {
  kind: EventKind;
  timeS: number;
  strength: number;
}

/** The events after the first `seen`, as far back as the ring still holds them. */
export function eventsSince(snapshot: Float64Array, seen: number): SimEvent[] {
  const count = snapshot[Snap.EventCount];
  const events: SimEvent[] = [];
  for (let n = Math.max(seen, count - EVENT_SLOTS); n < count; n++) {
    const slot = EVENTS_SECTION + (n % EVENT_SLOTS) * EVENT_STRIDE;
    events.push({
      kind: snapshot[slot + EventField.Kind],
      timeS: snapshot[slot + EventField.TimeS],
      strength: snapshot[slot + EventField.Strength],
    });
  }
  return events;
}
