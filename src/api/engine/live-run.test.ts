import { readFileSync } from 'node:fs';

import { ENGINES } from '@/core/catalog/engines';
import { instantiateWasm, type KernelInstance } from '@/core/run/instance';
import { Control } from '@/core/sim/blocks/controls';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';

import { LiveRun } from './live-run';

const wasm = new WebAssembly.Module(readFileSync('build/kernel.wasm'));
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A live run on the real kernel, whose audio clock is jest's. */
async function running() {
  let kernel: KernelInstance = instantiateWasm(wasm);
  let clock: ReturnType<typeof setInterval> | undefined;
  const audio = { blocks: 0, loads: 0, lastSample: 0, refused: false, trapped: false };
  const host = {
    async load(definition: Float64Array, controls: Float64Array) {
      kernel = instantiateWasm(wasm);
      kernel.definition.set(definition);
      kernel.controls.set(controls);
      kernel.init();
      audio.loads++;
      audio.trapped = false;
    },
    readSnapshot: () => (audio.trapped ? Float64Array.of(2, 1) : kernel.snapshot),
    heardTimeS: () => kernel.snapshot[Snap.TimeS],
    async resume() {
      if (audio.refused) throw new Error('Refused');
      clock = setInterval(() => {
        if (audio.loads === 0) return;
        kernel.render(192);
        audio.blocks++;
        audio.lastSample = kernel.audio[191];
      }, 4);
    },
    suspend: async () => clearInterval(clock),
    onInterruption() {},
  };
  const run = new LiveRun(
    host,
    (control, value) => void (kernel.controls[control] = value),
    (control, value) => void (kernel.controls[control] += value),
  );
  void run.load({ engine: ENGINES.inline4 });
  run.press(Control.StartPresses);
  await pass(4);
  return { run, audio, host, control: (control: Control) => kernel.controls[control] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('START pressed while the engine loads still starts it', async () => {
  const { run } = await running();
  expect(run.snapshot[Snap.Phase]).toBe(RunPhase.Running);
});

test('at rest no audio is rendered, and the next press passes on the time slept', async () => {
  const { run, audio, control } = await running();
  run.press(Control.StartPresses);
  await pass(15);
  const { blocks } = audio;
  await pass(100);
  expect(audio.blocks).toBe(blocks);
  run.press(Control.StartPresses);
  await pass(3);
  expect(control(Control.SleptS)).toBeGreaterThan(100);
  expect(control(Control.SleptS)).toBeLessThan(115);
  expect(run.snapshot[Snap.Phase]).toBe(RunPhase.Running);
});

test('it fades and freezes until every reason to pause has gone, then runs on', async () => {
  const { run, audio } = await running();
  run.setPaused('interruption', true);
  run.setPaused('background', true);
  await pass(1);
  const frozenAtS = run.snapshot[Snap.TimeS];
  expect([run.isStreaming, audio.lastSample]).toEqual([false, 0]);
  run.setPaused('interruption', false);
  await pass(60);
  expect(run.snapshot[Snap.TimeS]).toBe(frozenAtS);
  run.setPaused('background', false);
  await pass(1);
  expect(run.snapshot[Snap.TimeS]).toBeCloseTo(frozenAtS + 1, 1);
  expect(run.snapshot[Snap.Phase]).toBe(RunPhase.Running);
});

test('a touch ends an interruption whose end is never announced, but not a stay in the background', async () => {
  const { run } = await running();
  run.setPaused('interruption', true);
  await pass(1);
  const frozenAtS = run.snapshot[Snap.TimeS];
  run.wake();
  await pass(1);
  expect(run.snapshot[Snap.TimeS]).toBeCloseTo(frozenAtS + 1, 1);
  run.setPaused('background', true);
  await pass(1);
  run.wake();
  expect(run.isStreaming).toBe(false);
});

test('it runs on after an interruption that stopped the stream for less than the fade', async () => {
  const { run, host } = await running();
  const stoppedAtS = run.snapshot[Snap.TimeS];
  await host.suspend();
  run.setPaused('interruption', true);
  await pass(0.01);
  run.setPaused('interruption', false);
  await pass(1);
  expect(run.snapshot[Snap.TimeS]).toBeCloseTo(stoppedAtS + 1, 1);
});

test('of several quick engine changes only the last loads, and it inherits nothing', async () => {
  const { run, audio, control } = await running();
  run.set(Control.Throttle, 1);
  for (const engine of [ENGINES.v12, ENGINES.flat4, ENGINES.v8cross]) void run.load({ engine });
  await pass(1);
  expect(audio.loads).toBe(2);
  expect([control(Control.Throttle), control(Control.Paused), run.snapshot[Snap.EngineOn]]).toEqual([
    0, 0, 0,
  ]);
});

test('a fault is reported once, and the engine is reloaded', async () => {
  const { run, audio } = await running();
  const onFault = jest.fn();
  run.on('fault', onFault);
  audio.trapped = true;
  await pass(1);
  expect(onFault).toHaveBeenCalledTimes(1);
  run.press(Control.StartPresses);
  await pass(3);
  expect(run.snapshot[Snap.Phase]).toBe(RunPhase.Running);
});

test('when the system refuses to resume, it says so and the next touch tries again', async () => {
  const { run, audio } = await running();
  const onFailure = jest.fn();
  run.on('failed', onFailure);
  run.setPaused('background', true);
  await pass(1);
  audio.refused = true;
  run.setPaused('background', false);
  await pass(1);
  expect([onFailure.mock.calls.length, run.isStreaming]).toEqual([1, false]);
  audio.refused = false;
  run.wake();
  expect(run.isStreaming).toBe(true);
});
