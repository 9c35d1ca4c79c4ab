import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { crashReporter } from '@/api/crash';
import { liveRun } from '@/api/engine';
import { saveRun } from '@/api/storage/runs';
import { useControl, useRunSignal } from '@/components/run/use-run';
import { DRAG_EVENTS } from '@/core/choices';
import { readRun, readTrace } from '@/core/drag/read-pass';
import type { Run, RunClass } from '@/core/drag/run';
import type { TraceSample } from '@/core/drag/trace';
import { Control } from '@/core/sim/blocks/controls';
import { PassAbort, PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';
import { showToast } from '@/ui/toast';

import { type Opponent, useOpponent } from './use-opponent';
import { useStrip } from './use-strip';

export interface FinishedPass {
  run: Run;
  trace: TraceSample[];
}

interface Pass {
  /** Who is in the other lane of the pass that was last staged. */
  opponent: Opponent | undefined;
  finished: FinishedPass | undefined;
  stage(): void;
  dismiss(): void;
}

const ABORTS = {
  [PassAbort.Stalled]: 'stalled',
  [PassAbort.EngineStopped]: 'stopped',
  [PassAbort.TimedOut]: 'timedOut',
  [PassAbort.Paused]: 'paused',
  [PassAbort.Asked]: 'asked',
} as const;

/** Stages passes, and turns each one that the kernel finishes into a saved run. `runClass` must be memoised. */
export function usePass(runClass: RunClass, optimalRpms: number[]): Pass {
  const { t } = useTranslation();
  const next = useOpponent(runClass);
  const [raced, setRaced] = useState<{ runClass: RunClass; opponent: Opponent | undefined }>();
  const [finished, setFinished] = useState<FinishedPass>();
  /** The pass that is awaited: the first one whose number is above this. */
  const awaited = useRef<{ after: number; startedAt: string } | null>(null);
  const opponent = raced?.runClass === runClass ? raced.opponent : next;
  useControl(Control.DragEvent, DRAG_EVENTS.indexOf(runClass.event) + 1);

  const isChoosing = useStrip((strip) => strip.isChoosing);
  const attended = useIsFocused() && !isChoosing;
  useEffect(() => {
    if (!attended && awaited.current) liveRun.press(Control.AbortPresses);
  }, [attended]);
  useRunSignal('loaded', () => (awaited.current = null));
  useRunSignal('snapshot', (snapshot) => {
    const pass = awaited.current;
    const phase = snapshot[PassSnap.Phase];
    if (
      !pass ||
      snapshot[PassSnap.Number] <= pass.after ||
      (phase > PassPhase.None && phase < PassPhase.Finished)
    )
      return;
    awaited.current = null;
    if (phase === PassPhase.Aborted)
      showToast(t(`strip.aborted.${ABORTS[snapshot[PassSnap.Abort] as keyof typeof ABORTS]}`));
    if (phase !== PassPhase.Finished || raced?.runClass !== runClass) return;
    const run = readRun(
      snapshot,
      { ...runClass, id: randomUUID(), startedAt: pass.startedAt, opponent: opponent?.lane },
      optimalRpms,
    );
    const trace = readTrace(snapshot);
    setFinished({ run, trace });
    saveRun(run, trace).catch((error: unknown) => {
      crashReporter.recordError(error);
      showToast(t('slips.notSaved'));
    });
  });
  return {
    opponent,
    finished,
    stage() {
      awaited.current = {
        after: liveRun.isLoading ? 0 : liveRun.snapshot[PassSnap.Number],
        startedAt: new Date().toISOString(),
      };
      setRaced({ runClass, opponent: next });
      setFinished(undefined);
      liveRun.press(Control.StagePresses);
    },
    dismiss: () => setFinished(undefined),
  };
}
