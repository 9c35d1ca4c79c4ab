import { useMemo, useState } from 'react';

import { liveRun } from '@/api/engine';
import { useRunSignal } from '@/components/run/use-run';

/** Instruments that follow every snapshot, whatever the frame rate, and start afresh with each engine. */
export function useInstruments<Panel extends { update(snapshot: Float64Array): void }>(
  make: () => Panel,
): Panel {
  const [loads, setLoads] = useState(0);
  const { instruments } = useMemo(() => {
    const fresh = make();
    if (!liveRun.isLoading) fresh.update(liveRun.snapshot);
    return { loads, instruments: fresh };
  }, [make, loads]);
  useRunSignal('loaded', () => setLoads(loads + 1));
  useRunSignal('snapshot', (snapshot) => instruments.update(snapshot));
  return instruments;
}
