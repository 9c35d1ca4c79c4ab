import { create } from 'zustand';

import { deviceDefaults } from '@/api/device/locale';
import { parseSettings, type Settings } from '@/core/settings/settings';

import { readRecord, type RecordFormat, writeRecord } from './records';

const KEY = 'settings';
const FORMAT: RecordFormat<Settings> = { version: 1, read: (data) => parseSettings(data, deviceDefaults()) };

export const useSettings = create<Settings>(() => FORMAT.read({}));

export async function loadSettings(): Promise<void> {
  const stored = await readRecord(KEY, FORMAT);
  if (stored) useSettings.setState(stored);
}

/** Applies a change at once. The promise rejects if it could not also be saved. */
export function saveSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(change);
  return writeRecord(KEY, FORMAT, useSettings.getState());
}
