import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Run } from '@/core/drag/run';

import { deleteRun, loadRuns, markPosted, readGhost, saveRun, useRuns } from './runs';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const TRACE = [
  { t: 0, distM: 0, speedKmh: 0, rpm: 4000 },
  { t: 0.05, distM: 1, speedKmh: 2, rpm: 4100 },
];
const FULL = new Error('database or disk is full');

const runOn = (day: number): Run => ({
  id: randomUUID(),
  engineId: 'inline4',
  gearboxId: 'manual6',
  event: 'quarter',
  startedAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
  reactionS: 0.2,
  sixtyFtS: 2.3,
  elapsedS: 14.6,
  trapSpeedKmh: 158,
  splits: {},
  shifts: [],
  foul: false,
  posted: 'no',
  physicsVersion: 1,
});
const [first, second, third] = [1, 2, 3].map(runOn);

/** The list on screen, and the one that the next launch will read. */
async function expectRuns(runs: Run[]): Promise<void> {
  expect(useRuns.getState().runs).toEqual(runs);
  await loadRuns();
  expect(useRuns.getState().runs).toEqual(runs);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadRuns();
  for (const run of [first, second]) await saveRun(run, TRACE);
});

test('saved runs come back newest first, with their ghosts', async () => {
  await expectRuns([second, first]);
  expect(await readGhost(first.id)).toEqual(TRACE);
});

test.each(['{"v":1,"da', 'null', '{"v":1,"data":{"elapsedS":-1}}'])(
  'the damaged record %s is set aside, and the others load',
  async (text) => {
    await AsyncStorage.setItem(`run/${first.id}`, text);
    await loadRuns();
    await expectRuns([second]);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`run/${first.id}`));
    expect(await AsyncStorage.multiGet(keys)).toEqual([[expect.stringMatching(/^damaged\//), text]]);
  },
);

test("a later release's record is left as it is", async () => {
  await AsyncStorage.setItem('run/later', '{"v":2,"data":[]}');
  await expectRuns([second, first]);
  expect(await AsyncStorage.getItem('run/later')).toBe('{"v":2,"data":[]}');
});

test('a run that cannot be written leaves no ghost behind', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce((key, text) => AsyncStorage.multiSet([[key, text]]))
    .mockRejectedValueOnce(FULL);
  await expect(saveRun(third, TRACE)).rejects.toBe(FULL);
  expect(await readGhost(third.id)).toBeUndefined();
  await expectRuns([second, first]);
});

test('a mark that cannot be written is not shown', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(FULL);
  await expect(markPosted(first.id, 'pending')).rejects.toBe(FULL);
  await expectRuns([second, first]);
});

test('a run that is deleted as its post ends stays deleted, whichever comes first', async () => {
  await Promise.all([markPosted(first.id, 'posted'), deleteRun(first.id)]);
  await Promise.all([deleteRun(second.id), markPosted(second.id, 'posted')]);
  await expectRuns([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed delete puts back its own run, and undoes nothing that happened meanwhile', async () => {
  const removal = Promise.withResolvers<void>();
  jest.mocked(AsyncStorage.multiRemove).mockReturnValueOnce(removal.promise);
  const failing = deleteRun(first.id);
  await deleteRun(second.id);
  await saveRun(third, TRACE);
  removal.reject(FULL);
  await expect(failing).rejects.toBe(FULL);
  await expectRuns([third, first]);
});
