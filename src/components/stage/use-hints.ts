import { useTranslation } from 'react-i18next';

import { liveRun } from '@/api/engine';
import { useRunSignal } from '@/components/run/use-run';
import { Snap, StartFailure } from '@/core/sim/blocks/snapshot/common';
import { EventKind } from '@/core/sim/blocks/snapshot/events';
import { showToast } from '@/ui/toast';

const FAILURES = {
  [StartFailure.None]: 'stalled',
  [StartFailure.MixtureCutOff]: 'mixture',
  [StartFailure.MagnetosOff]: 'magnetos',
  [StartFailure.NoLight]: 'noLight',
} as const;

/** Drawing a toast would hold up the event's haptic, so it waits until that has played. */
const AFTER_HAPTIC_MS = 120;
const hint = (message: string): void => void setTimeout(() => showToast(message), AFTER_HAPTIC_MS);

/** Says why the engine stalled or would not start, and why a gear ground or was refused. */
export function useHints(isCar: boolean): void {
  const { t } = useTranslation(undefined, { keyPrefix: 'hints' });
  useRunSignal('event', ({ kind }) => {
    const failure = FAILURES[liveRun.snapshot[Snap.StartFailure] as StartFailure];
    if (kind === EventKind.Grind) hint(t('grind'));
    else if (kind === EventKind.ShiftRefused) hint(t('refused'));
    else if (kind === EventKind.Stall || kind === EventKind.StartFailed)
      hint(t(failure === 'stalled' && !isCar ? 'tooLean' : failure));
  });
}
