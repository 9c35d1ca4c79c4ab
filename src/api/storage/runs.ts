import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { type Run, runSchema } from '@/core/drag/run';
import { packTrace, type TraceSample, unpackTrace } from '@/core/drag/trace';

import { readRecord, readRecords, type RecordFormat, writeRecord } from './records';

const RUN: RecordFormat<Run> = { version: 1, read: (data) => runSchema.parse(data) };
const GHOST: RecordFormat<TraceSample[]> = {
  version: 1,
  read: (data) => unpackTrace(z.string().parse(data)),
};
const runKey = (id: string): string => `run/${id}`;
const ghostKey = (id: string): string => `ghost/${id}`;

/** Every saved run, newest first. */
export const useRuns = create<{ runs: Run[] }>(() => ({ runs: [] }));

const change = (next: (runs: Run[]) => Run[]): void => useRuns.setState(({ runs }) => ({ runs: next(runs) }));

const findRun = (id: string): Run | undefined => useRuns.getState().runs.find((run) => run.id === id);

const newestFirst = (a: Run, b: Run): number => (a.startedAt < b.startedAt ? 1 : -1);

export async function loadRuns(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(runKey('')));
  const runs = await readRecords(keys, RUN);
  change(() => runs.sort(newestFirst));
}

/** The ghost is written first, so that a saved run always has one. */
export async function saveRun(run: Run, trace: TraceSample[]): Promise<void> {
  await writeRecord(ghostKey(run.id), GHOST, packTrace(trace));
  try {
    await writeRecord(runKey(run.id), RUN, run);
  } catch (error) {
    await AsyncStorage.removeItem(ghostKey(run.id));
    throw error;
  }
  change((runs) => [run, ...runs]);
}

/** Does nothing to a run that has been deleted. */
export async function markPosted(id: string, posted: Run['posted']): Promise<void> {
  const run = findRun(id);
  if (!run) return;
  await writeRecord(runKey(id), RUN, { ...run, posted });
  change((runs) => runs.map((other) => (other.id === id ? { ...other, posted } : other)));
}

export async function deleteRun(id: string): Promise<void> {
  const doomed = findRun(id);
  change((runs) => runs.filter((run) => run.id !== id));
  try {
    await AsyncStorage.multiRemove([runKey(id), ghostKey(id)]);
  } catch (error) {
    if (doomed) change((runs) => [...runs, doomed].sort(newestFirst));
    throw error;
  }
}

export const readGhost = (runId: string): Promise<TraceSample[] | undefined> =>
  readRecord(ghostKey(runId), GHOST);
