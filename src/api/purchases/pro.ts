import { create } from 'zustand';

import { crashReporter } from '@/api/crash';
import { readRecord, type RecordFormat, writeRecord } from '@/api/storage/records';
import { type Entitlement, entitlementSchema } from '@/core/entitlement';

import type { Ownership, Store } from './types';

export type Outcome = 'unlocked' | 'nothing' | 'cancelled' | 'pending' | 'failed';

const KEY = 'entitlement';
const FORMAT: RecordFormat<Entitlement> = { version: 1, read: (data) => entitlementSchema.parse(data) };

export const useEntitlement = create<Entitlement | null>(() => null);

export const usePro = (): boolean => useEntitlement((entitlement) => entitlement?.pro ?? false);

export async function loadEntitlement(): Promise<void> {
  useEntitlement.setState((await readRecord(KEY, FORMAT)) ?? null, true);
}

function remember(ownership: Ownership, source: Entitlement['source']): void {
  const entitlement: Entitlement = {
    pro: ownership !== 'none',
    source: ownership === 'family' ? 'family' : source,
    verifiedAt: new Date().toISOString(),
  };
  useEntitlement.setState(entitlement, true);
  // The store still knows of the purchase, so a cache that cannot be written loses nothing.
  writeRecord(KEY, FORMAT, entitlement).catch(crashReporter.recordError);
}

/** Asks the store what is owned. If it cannot be reached the cache stands; if it reports a refund, Pro goes. */
export async function refreshEntitlement(store: Store): Promise<void> {
  const before = useEntitlement.getState();
  const ownership = await store.entitlement().catch(() => undefined);
  // A purchase that finished meanwhile is newer than this answer.
  if (!ownership || useEntitlement.getState() !== before) return;
  if (ownership !== 'none' || before?.pro) remember(ownership, before?.pro ? before.source : 'restore');
}

async function attempt(ask: () => ReturnType<Store['buy']>, source: Entitlement['source']): Promise<Outcome> {
  try {
    const answer = await ask();
    if (answer === 'cancelled' || answer === 'pending') return answer;
    if (answer === 'none') return 'nothing';
    remember(answer, source);
    return 'unlocked';
  } catch (error) {
    crashReporter.recordError(error);
    return 'failed';
  }
}

export const buyPro = (store: Store): Promise<Outcome> => attempt(store.buy, 'purchase');

export const restorePro = (store: Store): Promise<Outcome> => attempt(store.restore, 'restore');
