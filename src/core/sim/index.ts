// The kernel's boundary. Each block is exported as a function: JavaScript gets the buffer, and wasm
// and C get its address, with its length in bytes at that address minus 4.
import { CONTROL_COUNT } from './blocks/controls';
import { DEFINITION_LENGTH } from './blocks/definition/common';
import { SNAPSHOT_LENGTH } from './blocks/snapshot/common';
import { Kernel } from './kernel';
import { MAX_BLOCK_FRAMES } from './timing';

const definition = new Float64Array(DEFINITION_LENGTH);
const controls = new Float64Array(CONTROL_COUNT);
const audio = new Float32Array(2 * MAX_BLOCK_FRAMES);
const snapshot = new Float64Array(SNAPSHOT_LENGTH);
let kernel: Kernel | null = null;

export function definitionBlock(): ArrayBuffer {
  return definition.buffer;
}

export function controlsBlock(): ArrayBuffer {
  return controls.buffer;
}

/** The left channel is its first half, and the right channel its second. */
export function audioBlock(): ArrayBuffer {
  return audio.buffer;
}

export function snapshotBlock(): ArrayBuffer {
  return snapshot.buffer;
}

/** Builds the machine in the definition block. Presses already counted in the controls are ignored. */
export function init(): void {
  kernel = new Kernel(definition, controls, audio, snapshot);
}

export function render(frames: i32): void {
  kernel!.render(frames);
}
