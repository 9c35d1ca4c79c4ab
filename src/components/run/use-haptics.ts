import { useRef } from 'react';

import { playHaptic } from '@/api/device/haptics';
import { liveRun } from '@/api/engine';
import { HapticTimer } from '@/core/controls/haptics';

import { useRunSignal } from './use-run';

/** Plays the run's haptics on the snapshots' own timer, whatever the frame rate. */
export function useHaptics(): void {
  const timer = useRef(new HapticTimer());
  useRunSignal('loaded', () => (timer.current = new HapticTimer()));
  useRunSignal('event', (event) => timer.current.add(event));
  useRunSignal('snapshot', (snapshot) => {
    const pulse = timer.current.due(liveRun.heardTimeS(), snapshot);
    if (pulse) playHaptic(pulse);
  });
}
