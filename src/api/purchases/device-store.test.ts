import { requireOptionalNativeModule } from 'expo';

import { deviceStore } from './device-store';

jest.mock('expo', () => {
  const billing = { sync: jest.fn(), ownership: jest.fn() };
  return { requireOptionalNativeModule: () => billing };
});

const billing = requireOptionalNativeModule('StoreBilling');

test.each([
  [true, 'purchased', 'purchased'],
  [true, 'family', 'family'],
  [true, 'none', 'none'],
  [false, 'none', 'cancelled'],
])('Restore, when signed in is %s and the store says %s, gives %s', async (synced, owned, answer) => {
  billing.sync.mockResolvedValue(synced);
  billing.ownership.mockResolvedValue(owned);
  expect(await deviceStore!.restore()).toBe(answer);
});
