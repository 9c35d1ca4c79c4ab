import { rig } from '@test/rig';

import { ENGINES } from '@/core/catalog/engines';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import { LISTEN_POSITIONS } from '@/core/choices';
import { Rig } from '@/core/run/rig';

import * as source from '.';
import { Control } from './blocks/controls';

function record(run: Rig, seconds: number) {
  const samples: number[] = [];
  run.advance(seconds, (left, right) => left.forEach((sample, i) => samples.push(sample, right[i])));
  return samples;
}

const peak = (samples: number[]) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const steepest = (samples: number[]) => peak(samples.slice(2).map((sample, i) => sample - samples[i]));

test.each(['vtwin45', 'v8cross', 'v10', 'v12', 'v16', 'airliner', 'fighter', 'radial9'] as const)(
  '%s gives the same bits in JavaScript and wasm, at any block size',
  (id) => {
    const javascript = {
      definition: new Float64Array(source.definitionBlock()),
      controls: new Float64Array(source.controlsBlock()),
      audio: new Float32Array(source.audioBlock()),
      snapshot: new Float64Array(source.snapshotBlock()),
      init: source.init,
      render: source.render,
    };
    const [first, ...others] = [
      new Rig(javascript, { engine: ENGINES[id] }),
      ...[37, 128, 4096].map((blockFrames) => rig(id, { blockFrames })),
    ].map((run) => {
      run
        .press(Control.StartPresses)
        .advance(0.1)
        .press(Control.SkipPresses)
        .advance(run.engine.kind === 'car' ? 1.5 : 3);
      return record(run.selectGear(1).set(Control.Throttle, 1), 1);
    });
    expect(peak(first)).toBeGreaterThan(0.01);
    for (const other of others) expect(other.findIndex((sample, i) => sample !== first[i])).toBe(-1);
  },
);

test.each(CAR_ENGINE_IDS)('%s never clips at the limiter or on lifting off, at any position', (id) => {
  for (const listenPos of LISTEN_POSITIONS) {
    const run = rig(id, { listenPos }).start();
    expect(peak(record(run.set(Control.Throttle, 1), 2))).toBeLessThan(0.99);
    expect(peak(record(run.set(Control.Throttle, 0), 1.5))).toBeLessThan(0.99);
  }
});

test.each(['airliner', 'fighter', 'radial9'] as const)(
  '%s never clips from idle to full power, at any position',
  (id) => {
    for (const listenPos of LISTEN_POSITIONS) {
      const run = rig(id, { listenPos }).start().set(Control.Throttle, 1).set(Control.Afterburner, 1);
      expect(peak(record(run, 9))).toBeLessThan(0.74);
    }
  },
);

test('pausing fades to silence without a click', () => {
  const run = rig('v8cross').start().advance(3);
  const running = steepest(record(run, 1));
  expect(steepest(record(run.set(Control.Paused, 1), 0.05))).toBeLessThanOrEqual(running);
  expect(peak(record(run, 0.1))).toBe(0);
});

test('the largest engine fits in 8 MB, and running it takes no more', () => {
  const run = rig('v16');
  const bytes = run.snapshot.buffer.byteLength;
  run.start().set(Control.Throttle, 1).set(Control.Traces, 1).advance(30);
  expect(bytes).toBeLessThan(8e6);
  expect(run.snapshot.buffer.byteLength).toBe(bytes);
});

test.each(['airliner', 'fighter', 'radial9'] as const)(
  "the %s's starter is heard within four seconds",
  (id) => {
    const samples = record(rig(id).press(Control.StartPresses).advance(3), 1);
    const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    expect(10 * Math.log10(power)).toBeGreaterThan(-40);
  },
);
