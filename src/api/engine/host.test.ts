import { setIsAudioActiveAsync } from 'expo-audio';
import { AudioManager } from 'react-native-audio-api';

import { addToControl, engineHost, setControl } from './host';
import { LiveRun } from './live-run';

const mockStream = { running: false, endings: [] as { atS: number; end(): void }[] };

jest.mock('engine-kernel', () => ({ setControl() {}, addToControl() {}, readSnapshot: () => true }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    disableSessionManagement() {},
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener() {},
  },
  AudioContext: class {
    currentTime = 7;
    createWorkletSourceNode = () => ({ connect() {}, start() {} });
    resume = () => void (mockStream.running = true);
    suspend = () => void (mockStream.running = false);
  },
  ConstantSourceNode: class {
    onEnded = () => {};
    connect() {}
    start() {}
    stop = (atS: number) => mockStream.endings.push({ atS, end: this.onEnded });
  },
}));

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('it leaves other apps their sound until it plays, and asks for the sound each time', async () => {
  engineHost.onInterruption(() => undefined);
  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  await Promise.all([engineHost.resume(), engineHost.suspend(), engineHost.resume()]);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledTimes(2);
  expect(mockStream.running).toBe(true);
});

test('a suspend is not overtaken by the resume before it', async () => {
  await Promise.all([engineHost.resume(), engineHost.suspend()]);
  expect(mockStream.running).toBe(false);
});

test('a refused resume does not hold up the next', async () => {
  await engineHost.suspend();
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('A call has the sound'));
  await expect(engineHost.resume()).rejects.toThrow('A call');
  await engineHost.resume();
  expect(mockStream.running).toBe(true);
});

test('in the background the stream stops after its fade, though no timer fires', async () => {
  const run = new LiveRun(engineHost, setControl, addToControl);
  run.wake();
  await jest.advanceTimersByTimeAsync(0);
  run.setPaused('background', true);
  await jest.advanceTimersByTimeAsync(0);
  const [fade] = mockStream.endings;
  expect([mockStream.running, fade.atS]).toEqual([true, 7.05]);
  fade.end();
  await jest.advanceTimersByTimeAsync(0);
  expect(mockStream.running).toBe(false);
});
