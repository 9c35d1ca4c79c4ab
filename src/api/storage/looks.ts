import { create } from 'zustand';

import { ENGINE_IDS, type EngineId } from '@/core/catalog/ids';
import { defaultLook, type EngineLook, lookSchema } from '@/core/catalog/looks';

import { readRecords, type RecordFormat, writeRecord } from './records';

const FORMAT: RecordFormat<EngineLook> = { version: 1, read: (data) => lookSchema.parse(data) };
const keyOf = (id: EngineId): string => `look/${id}`;

export const useLooks = create(
  () => Object.fromEntries(ENGINE_IDS.map((id) => [id, defaultLook(id)])) as Record<EngineId, EngineLook>,
);

export async function loadLooks(): Promise<void> {
  for (const look of await readRecords(ENGINE_IDS.map(keyOf), FORMAT))
    useLooks.setState({ [look.engineId]: look });
}

/** Applies a look at once. The promise rejects if it could not also be saved. */
export function saveLook(look: EngineLook): Promise<void> {
  useLooks.setState({ [look.engineId]: look });
  return writeRecord(keyOf(look.engineId), FORMAT, look);
}
