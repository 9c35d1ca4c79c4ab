import { decode, encode } from 'vlq';

import { TRACE_HZ } from '@/core/sim/blocks/snapshot/pass';

export interface TraceSample {
  /** Seconds since the first movement. */
  t: number;
  distM: number;
  speedKmh: number;
  rpm: number;
}

/** The steps that a stored trace is rounded to. */
const STEP_M = 0.01;
const STEP_KMH = 0.1;
const STEP_RPM = 20;

const differences = (values: number[]): number[] => values.map((value, i) => value - (values[i - 1] ?? 0));
function sums(values: number[]): number[] {
  let sum = 0;
  return values.map((value) => (sum += value));
}

/** Three runs of base-64 VLQ: distance by its second differences, then speed and rpm by their first. */
export function packTrace(samples: readonly TraceSample[]): string {
  const steps = (field: keyof TraceSample, step: number): number[] =>
    differences(samples.map((sample) => Math.round(sample[field] / step)));
  return [differences(steps('distM', STEP_M)), steps('speedKmh', STEP_KMH), steps('rpm', STEP_RPM)]
    .map((values) => encode(values))
    .join(',');
}

/** Throws if the text is not a whole trace. */
export function unpackTrace(packed: string): TraceSample[] {
  const [strides, speeds, rpms] = packed.split(',').map((text) => sums(decode(text)));
  if (strides.length < 2 || speeds?.length !== strides.length || rpms?.length !== strides.length)
    throw new Error('The trace is incomplete');
  return sums(strides).map((distance, i) => ({
    t: i / TRACE_HZ,
    distM: distance * STEP_M,
    speedKmh: speeds[i] * STEP_KMH,
    rpm: rpms[i] * STEP_RPM,
  }));
}

type Progress = 'distM' | 'speedKmh';

/** How far a trace had got at a time. Past its last sample it carries on as it was going. */
export function progressAt(samples: readonly TraceSample[], field: Progress, t: number): number {
  if (t <= 0) return 0;
  const i = Math.min(Math.floor(t * TRACE_HZ), samples.length - 2);
  return samples[i][field] + (samples[i + 1][field] - samples[i][field]) * (t * TRACE_HZ - i);
}

/** When a trace first got this far. */
export function timeAt(samples: readonly TraceSample[], field: Progress, progress: number): number {
  const reached = samples.findIndex((sample) => sample[field] >= progress);
  if (reached === 0) return 0;
  const i = reached < 0 ? samples.length - 1 : reached;
  const [a, b] = [samples[i - 1], samples[i]];
  return b[field] > a[field] ? a.t + (progress - a[field]) / (b[field] - a[field]) / TRACE_HZ : b.t;
}
