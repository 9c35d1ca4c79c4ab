import AsyncStorage from '@react-native-async-storage/async-storage';

import { buyPro, loadEntitlement, refreshEntitlement, restorePro, useEntitlement } from './pro';
import type { Ownership, Store } from './types';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const fail = (): Promise<never> => Promise.reject(new Error('The store cannot be reached'));
const unreachable: Store = { getPrice: fail, buy: fail, restore: fail, entitlement: fail };
const selling: Store = { ...unreachable, buy: async () => 'purchased' };

/** Now, and after the next launch. */
async function expectPro(pro: boolean): Promise<void> {
  expect(useEntitlement.getState()?.pro ?? false).toBe(pro);
  await loadEntitlement();
  expect(useEntitlement.getState()?.pro ?? false).toBe(pro);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadEntitlement();
});

test.each([
  ['purchased', 'unlocked', 'purchase'],
  ['family', 'unlocked', 'family'],
  ['cancelled', 'cancelled', undefined],
  ['pending', 'pending', undefined],
] as const)('a purchase that the store calls %s is %s', async (answer, outcome, source) => {
  expect(await buyPro({ ...unreachable, buy: async () => answer })).toBe(outcome);
  expect(useEntitlement.getState()?.source).toBe(source);
  await expectPro(outcome === 'unlocked');
});

test('a store that cannot be reached neither gives Pro nor takes it away', async () => {
  expect([await buyPro(unreachable), await restorePro(unreachable)]).toEqual(['failed', 'failed']);
  await expectPro(false);
  await buyPro(selling);
  await refreshEntitlement(unreachable);
  await expectPro(true);
});

test('a purchase that was approved later gives Pro, and a refund takes it away', async () => {
  await refreshEntitlement({ ...unreachable, entitlement: async () => 'purchased' });
  await expectPro(true);
  await refreshEntitlement({ ...unreachable, entitlement: async () => 'none' });
  await expectPro(false);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const answer = Promise.withResolvers<Ownership>();
  const refreshed = refreshEntitlement({ ...unreachable, entitlement: () => answer.promise });
  await buyPro(selling);
  answer.resolve('none');
  await refreshed;
  await expectPro(true);
});

test('a purchase unlocks even when it cannot be stored', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await buyPro(selling)).toBe('unlocked');
  expect(useEntitlement.getState()?.pro).toBe(true);
});
