import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useEntitlement } from '@/api/purchases/pro';
import { store } from '@/api/purchases/store';

import { useStartup } from './use-startup';

jest.mock('@/api/purchases/store', () => ({
  store: { entitlement: jest.fn(async () => 'none'), onChange: jest.fn(() => ({ remove() {} })) },
}));

test('a purchase that is approved while the app is open unlocks Pro', async () => {
  const { result } = await renderHook(useStartup);
  await waitFor(() => expect(result.current).toBe(true));
  expect(useEntitlement.getState()).toBeNull();
  jest.mocked(store!.entitlement).mockResolvedValue('purchased');
  const [[announce]] = jest.mocked(store!.onChange!).mock.calls;
  await act(async () => announce());
  expect(useEntitlement.getState()?.pro).toBe(true);
});
