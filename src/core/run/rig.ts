import { encodeDefinition, type MachineChoice } from '@/core/catalog/definition';
import type { EngineDef } from '@/core/catalog/engines';
import { Control } from '@/core/sim/blocks/controls';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { MAX_BLOCK_FRAMES, SAMPLE_RATE_HZ } from '@/core/sim/timing';

import { initialControls, type Preferences } from './controls';
import type { KernelInstance } from './instance';

export interface RigOptions extends MachineChoice, Preferences {
  /** The frames in each call to the kernel; 480 is 10 ms. */
  blockFrames?: number;
}

/** Makes a fresh rig. Code that needs a run takes one of these, and so needs no I/O of its own. */
export type RigFactory = (options: RigOptions) => Rig;

/** Sees each block. The channels are the kernel's own memory, valid until the next block. */
export type BlockListener = (left: Float32Array, right: Float32Array) => void;

const LONGEST_START_S = 120;

export class WillNotStart extends Error {}

/** Drives a kernel with no screen, as fast as it will go. */
export class Rig {
  readonly engine: EngineDef;
  private readonly kernel: KernelInstance;
  private readonly blockFrames: number;

  constructor(kernel: KernelInstance, options: RigOptions) {
    kernel.definition.set(encodeDefinition(options));
    kernel.controls.set(initialControls(options));
    kernel.init();
    this.kernel = kernel;
    this.engine = options.engine;
    this.blockFrames = options.blockFrames ?? 480;
  }

  get snapshot(): Float64Array {
    return this.kernel.snapshot;
  }

  read(field: number): number {
    return this.kernel.snapshot[field];
  }

  set(control: Control, value: number): this {
    this.kernel.controls[control] = value;
    return this;
  }

  press(counter: Control): this {
    this.kernel.controls[counter] += 1;
    return this;
  }

  /** Moves the gear lever to a slot. */
  selectGear(gear: number): this {
    return this.set(Control.Gear, gear).press(Control.GearPresses);
  }

  advance(seconds: number, onBlock?: BlockListener): this {
    const { kernel } = this;
    for (let left = Math.round(seconds * SAMPLE_RATE_HZ); left > 0; left -= this.blockFrames) {
      const frames = Math.min(left, this.blockFrames);
      kernel.render(frames);
      onBlock?.(
        kernel.audio.subarray(0, frames),
        kernel.audio.subarray(MAX_BLOCK_FRAMES, MAX_BLOCK_FRAMES + frames),
      );
    }
    return this;
  }

  /** Advances until `done` holds, and returns the seconds that took: Infinity if it never did. */
  advanceUntil(done: () => boolean, limitS: number, onBlock?: BlockListener): number {
    const blockS = this.blockFrames / SAMPLE_RATE_HZ;
    for (let blocks = 0; blocks * blockS <= limitS; blocks++) {
      if (done()) return blocks * blockS;
      this.advance(blockS, onBlock);
    }
    return Infinity;
  }

  /** The mean of a reading over the next `seconds`. */
  mean(field: number, seconds: number): number {
    let sum = 0;
    let blocks = 0;
    this.advance(seconds, () => {
      sum += this.read(field);
      blocks++;
    });
    return sum / blocks;
  }

  /** Presses START and waits until the engine runs. */
  start(): this {
    this.press(Control.StartPresses);
    if (this.advanceUntil(() => this.read(Snap.Phase) === RunPhase.Running, LONGEST_START_S) === Infinity) {
      throw new WillNotStart(`${this.engine.id} does not reach idle as it is defined`);
    }
    return this;
  }
}
