import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { liveRun } from '@/api/engine';
import type { RunSignals } from '@/api/engine/live-run';
import type { Control } from '@/core/sim/blocks/controls';

/** Listens to the live run for as long as the caller is mounted. */
export function useRunSignal<Name extends keyof RunSignals>(name: Name, listener: RunSignals[Name]): void {
  const hear = useEffectEvent(listener as (value: unknown) => void);
  useEffect(() => liveRun.on(name, (value?: unknown) => hear(value)), [name]);
}

const onSnapshot = (notify: () => void): (() => void) => liveRun.on('snapshot', notify);

/** A discrete reading, such as the gear or a phase. The caller renders only when it changes. */
export function useReading<Value extends number | boolean | string>(
  read: (snapshot: Float64Array) => Value,
): Value {
  return useSyncExternalStore(onSnapshot, () => read(liveRun.snapshot));
}

/** Keeps a control at a value, in each engine that loads, and at 0 once the caller has gone. */
export function useControl(control: Control, value: number): void {
  useEffect(() => {
    liveRun.set(control, value);
    return liveRun.on('loaded', () => liveRun.set(control, value));
  }, [control, value]);
  useEffect(() => () => liveRun.set(control, 0), [control]);
}
