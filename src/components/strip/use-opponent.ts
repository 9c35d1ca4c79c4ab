import { useEffect, useMemo, useState } from 'react';

import { crashReporter } from '@/api/crash';
import { readGhost, useRuns } from '@/api/storage/runs';
import { useSettings } from '@/api/storage/settings';
import { bestRun, type Run, type RunClass, timesOf } from '@/core/drag/run';
import { type TraceSample, unpackTrace } from '@/core/drag/trace';
import { factoryPassOf } from '@/core/figures';

export interface Opponent {
  lane: NonNullable<Run['opponent']>;
  trace: TraceSample[];
}

/** Who would be in the other lane if the car were staged now. `runClass` must be memoised. */
export function useOpponent(runClass: RunClass): Opponent | undefined {
  const kind = useSettings((settings) => settings.opponent);
  const best = useRuns(({ runs }) => bestRun(runs, runClass));
  const [ghost, setGhost] = useState<{ id: string; trace?: TraceSample[] }>();
  const bestId = best?.id;
  useEffect(() => {
    if (bestId) readGhost(bestId).then((trace) => setGhost({ id: bestId, trace }), crashReporter.recordError);
  }, [bestId]);
  return useMemo(() => {
    const factory = factoryPassOf(runClass);
    if (kind === 'factory' && factory)
      return { lane: { ...factory.times, kind }, trace: unpackTrace(factory.trace) };
    if (kind === 'ghost' && best && ghost?.id === best.id && ghost.trace)
      return { lane: { ...timesOf(best), kind }, trace: ghost.trace };
    return undefined;
  }, [kind, best, ghost, runClass]);
}
