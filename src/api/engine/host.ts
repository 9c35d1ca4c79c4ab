import EngineKernel from 'engine-kernel';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AudioContext, AudioManager, ConstantSourceNode } from 'react-native-audio-api';

import { Snap, SNAPSHOT_LENGTH } from '@/core/sim/blocks/snapshot/common';
import { SAMPLE_RATE_HZ } from '@/core/sim/timing';

import type { ControlWriter, EngineHost } from './types';

/** Phones report no output latency, so this is an estimate. */
const OUTPUT_LATENCY_S = 0.02;

// Worklets capture these functions, never the module, which would write into the main runtime.
const { render, setControl: setNative, addToControl: addNative } = EngineKernel;
const snapshot = new Float64Array(SNAPSHOT_LENGTH);
/** Snapshots come with each audio buffer. Between them the clock runs on, but no further than this. */
const LONGEST_GAP_S = 0.05;
let context: AudioContext | undefined;
let arrivedAtMs = 0;
let lastChange: Promise<unknown> = Promise.resolve();

/** Left to themselves, a resume and a suspend can overtake each other on the library's pool of threads. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const changed = lastChange.then(change);
  lastChange = changed.catch(() => undefined);
  return changed;
}

function connect(): AudioContext {
  const audio = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const node = audio.createWorkletSourceNode((channels, frames) => {
    'worklet';
    render(channels[0].buffer, channels[channels.length - 1].buffer, frames);
  });
  node.connect(audio.destination);
  node.start();
  return audio;
}

async function resume(): Promise<void> {
  // expo-audio owns the audio mode, so the stream's own management must be off.
  AudioManager.disableSessionManagement();
  // On Android this takes the audio focus: it stops other apps' music, and must be asked for again once lost.
  AudioManager.observeAudioInterruptions(true);
  await setAudioModeAsync({ playsInSilentMode: true });
  await setIsAudioActiveAsync(true);
  await (context ??= connect()).resume();
}

export const engineHost: EngineHost = {
  load: async (definition, controls) => EngineKernel.load(definition.buffer, controls.buffer),
  readSnapshot() {
    const beforeS = snapshot[Snap.TimeS];
    if (!EngineKernel.readSnapshot(snapshot.buffer)) snapshot[Snap.Fault] = 1;
    if (snapshot[Snap.TimeS] !== beforeS) arrivedAtMs = performance.now();
    return snapshot;
  },
  heardTimeS: () =>
    snapshot[Snap.TimeS] +
    Math.min((performance.now() - arrivedAtMs) / 1000, LONGEST_GAP_S) -
    OUTPUT_LATENCY_S,
  resume: () => inTurn(resume),
  suspend: () => inTurn(async () => context?.suspend()),
  afterPlaying(seconds, callback) {
    if (!context) return;
    const silence = new ConstantSourceNode(context, { offset: 0 });
    // The listener holds the node, which would announce nothing once collected.
    silence.onEnded = () => {
      silence.onEnded = null;
      callback();
    };
    silence.connect(context.destination);
    silence.start();
    silence.stop(context.currentTime + seconds);
  },
  onInterruption(listener) {
    AudioManager.addSystemEventListener('interruption', ({ type }) => listener(type === 'began'));
  },
};

export const setControl: ControlWriter = (control, value) => {
  'worklet';
  setNative(control, value);
};

export const addToControl: ControlWriter = (control, amount) => {
  'worklet';
  addNative(control, amount);
};
