import FFT from 'fft.js';

import type { Rig } from '@/core/run/rig';

const SIZE = 65536;
const BIN_HZ = 48000 / SIZE;
const decibels = (power: number) => 10 * Math.log10(power + 1e-30);

/** The spectrum of a run's next 1.4 s, with both channels mixed. Levels are in dBFS. */
export function listen(run: Rig) {
  const samples: number[] = [];
  run.advance(SIZE / 48000, (left, right) =>
    left.forEach((sample, i) => samples.push((sample + right[i]) / 2)),
  );
  const bins: number[] = [];
  new FFT(SIZE).realTransform(
    bins,
    samples.map((sample, i) => sample * Math.sin((Math.PI * i) / SIZE) ** 2),
  );
  const power = Array.from(
    { length: SIZE / 2 },
    (_, i) => (bins[2 * i] ** 2 + bins[2 * i + 1] ** 2) / ((3 / 16) * SIZE ** 2),
  );
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const band = (lowHz: number, highHz: number) =>
    decibels(sum(power.slice(lowHz / BIN_HZ, highHz / BIN_HZ + 1)));
  return {
    band,
    level: band(20, 24000),
    centroidHz: sum(power.map((value, i) => value * i * BIN_HZ)) / sum(power),
    line: (hz: number) => band(hz - 3, hz + 3),
  };
}
