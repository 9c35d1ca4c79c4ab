import { Snap, SNAPSHOT_LENGTH } from '@/core/sim/blocks/snapshot/common';
import { SAMPLE_RATE_HZ } from '@/core/sim/timing';

import type { ControlWriter, EngineHost } from './types';
import { type FromWorklet, PROCESSOR_NAME, type ToWorklet } from './worklet/messages';

/** How far the heard time may stray from the newest snapshot's, should the main thread fall behind. */
const LARGEST_OFFSET_S = 0.5;

const snapshot = new Float64Array(SNAPSHOT_LENGTH);
const awaitedLoads = new Map<number, () => void>();
let context: AudioContext | undefined;
let connection: Promise<void> | undefined;
let port: MessagePort | undefined;
let loads = 0;
let snapshotContextTimeS = 0;

function audioContext(): AudioContext {
  if (context) return context;
  context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'interactive' });
  // Where autoplay is allowed, it would otherwise run before anything had asked for it.
  void context.suspend();
  return context;
}

function send(message: ToWorklet): void {
  port?.postMessage(message);
}

function receive({ data }: MessageEvent<FromWorklet>): void {
  snapshot.set(data.snapshot);
  snapshotContextTimeS = data.contextTimeS;
  awaitedLoads.get(data.load)?.();
  awaitedLoads.delete(data.load);
}

async function connect(): Promise<void> {
  const audio = audioContext();
  const [response] = await Promise.all([
    fetch('/kernel.wasm'),
    audio.audioWorklet.addModule('/engine-worklet.js'),
  ]);
  if (!response.ok) throw new Error(`kernel.wasm could not be fetched (${response.status})`);
  const bytes = await response.arrayBuffer();
  const node = new AudioWorkletNode(audio, PROCESSOR_NAME, { numberOfInputs: 0, outputChannelCount: [2] });
  node.connect(audio.destination);
  port = node.port;
  port.onmessage = receive;
  send({ type: 'wasm', bytes });
}

/** Fetches the kernel and starts its worklet, once. After a failure, the next call tries again. */
export const connected = (): Promise<void> =>
  (connection ??= connect().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));

export const engineHost: EngineHost = {
  async load(definition, controls) {
    await connected();
    const load = ++loads;
    await new Promise<void>((resolve) => {
      awaitedLoads.set(load, resolve);
      send({ type: 'load', load, definition, controls });
    });
  },
  readSnapshot: () => snapshot,
  heardTimeS() {
    if (context?.state !== 'running') return snapshot[Snap.TimeS];
    const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
    const offsetS = contextTime + (performance.now() - performanceTime) / 1000 - snapshotContextTimeS;
    return snapshot[Snap.TimeS] + (Math.abs(offsetS) < LARGEST_OFFSET_S ? offsetS : 0);
  },
  resume: async () => audioContext().resume(),
  suspend: async () => context?.suspend(),
  onInterruption(listener) {
    const audio = audioContext();
    let interrupted = false;
    audio.addEventListener('statechange', () => {
      if (interrupted !== (audio.state === 'interrupted')) listener((interrupted = !interrupted));
    });
  },
};

export const setControl: ControlWriter = (control, value) => send({ type: 'set', control, value });

export const addToControl: ControlWriter = (control, value) => send({ type: 'add', control, value });
