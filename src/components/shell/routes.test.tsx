import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { liveRun } from '@/api/engine';
import { useStrip } from '@/components/strip/use-strip';
import { Snap } from '@/core/sim/blocks/snapshot/common';

async function open(initialUrl: string, settings = {}) {
  await AsyncStorage.setItem('settings', JSON.stringify({ v: 1, data: settings }));
  await renderRouter('src/app', { initialUrl });
}

test.each([
  ['/', 'START'],
  ['/garage', 'Crossplane V8'],
  ['/look', 'Cover colour'],
  ['/focus', 'Hold speed'],
  ['/settings', 'Restore purchases'],
  ['/slips', /No runs here yet/],
  ['/leaderboard', /no leaderboard server/],
  ['/signed-in', 'START'],
  ['/nowhere', 'START'],
])('%s renders', async (url, text) => {
  await open(url);
  expect(await screen.findByText(text)).toBeTruthy();
});

test.each([
  ['airliner', 'Thrust'],
  ['radial9', 'Mixture'],
])('the Stage renders the %s with its levers', async (selectedEngineId, lever) => {
  await open('/', { selectedEngineId, level: 'Lab' });
  expect(await screen.findByRole('adjustable', { name: lever })).toBeTruthy();
});

test("on the strip, START runs the engine through the phone's host", async () => {
  useStrip.setState({ isOpen: true });
  await open('/');
  await screen.findByText('STAGE');
  await fireEvent(screen.getByTestId('start'), 'accessibilityAction');
  await act(async () => {
    await jest.advanceTimersByTimeAsync(100);
    for (let block = 0; block < 400; block++) (global as unknown as { playBlock(): void }).playBlock();
    await jest.advanceTimersByTimeAsync(20);
  });
  expect(liveRun.snapshot[Snap.Rpm]).toBeCloseTo(800, -2.2);
  expect(screen.getByText('STOP')).toBeTruthy();
});
