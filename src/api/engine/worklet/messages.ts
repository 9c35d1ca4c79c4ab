import type { Control } from '@/core/sim/blocks/controls';

export const PROCESSOR_NAME = 'engine-kernel';

export type ToWorklet =
  | { type: 'wasm'; bytes: ArrayBuffer }
  | { type: 'load'; load: number; definition: Float64Array; controls: Float64Array }
  | { type: 'set' | 'add'; control: Control; value: number };

export interface FromWorklet {
  /** The load that this snapshot belongs to. */
  load: number;
  /** The part of the snapshot that is in use. */
  snapshot: Float64Array;
  /** The audio clock at the snapshot's time. */
  contextTimeS: number;
}
