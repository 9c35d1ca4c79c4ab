import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { crashReporter } from '@/api/crash';

/** How one kind of record is stored. `read` throws when the data is not valid. */
export interface RecordFormat<Value> {
  version: number;
  read(data: unknown): Value;
}

const envelope = z.object({ v: z.int(), data: z.unknown() });

const DAMAGED_PREFIX = 'damaged/';

/** Moves a damaged record to a key of its own. If that fails, the record stays where it is. */
async function setAside(key: string, text: string): Promise<void> {
  await AsyncStorage.setItem(`${DAMAGED_PREFIX}${key}/${Date.now()}`, text);
  await AsyncStorage.removeItem(key);
}

/**
 * Reads the records that are present and valid. A damaged one is set aside, never wiped, and one that a
 * later release wrote is left alone.
 */
export async function readRecords<Value>(
  keys: readonly string[],
  format: RecordFormat<Value>,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    if (text === null) continue;
    try {
      const { v, data } = envelope.parse(JSON.parse(text));
      if (v <= format.version) values.push(format.read(data));
    } catch {
      crashReporter.recordError(new Error(`A stored ${key.split('/')[0]} record was damaged`));
      await setAside(key, text).catch(crashReporter.recordError);
    }
  }
  return values;
}

export async function readRecord<Value>(
  key: string,
  format: RecordFormat<Value>,
): Promise<Value | undefined> {
  return (await readRecords([key], format))[0];
}

export function writeRecord(key: string, format: RecordFormat<unknown>, data: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ v: format.version, data }));
}
