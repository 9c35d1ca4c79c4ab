// Runs on the browser's audio thread.
import { instantiateWasm, type KernelInstance } from '@/core/run/instance';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { MAX_BLOCK_FRAMES } from '@/core/sim/timing';

import { type FromWorklet, PROCESSOR_NAME, type ToWorklet } from './messages';

declare const currentTime: number;
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new () => AudioWorkletProcessor): void;

/** Three blocks of 128 frames are 8 ms, one frame at 120 Hz. */
const BLOCKS_PER_SNAPSHOT = 3;

class KernelProcessor extends AudioWorkletProcessor {
  private module!: WebAssembly.Module;
  private kernel: KernelInstance | null = null;
  private load = 0;
  private blocks = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data }: MessageEvent<ToWorklet>) => this.receive(data);
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    const { kernel } = this;
    if (!kernel) return true;
    const eventsBefore = kernel.snapshot[Snap.EventCount];
    try {
      kernel.render(left.length);
    } catch {
      this.reportTrap();
      return true;
    }
    const { audio } = kernel;
    for (let i = 0; i < left.length; i++) {
      left[i] = audio[i];
      right[i] = audio[MAX_BLOCK_FRAMES + i];
    }
    // An event goes at once, so that its haptic can meet its sound.
    if (++this.blocks % BLOCKS_PER_SNAPSHOT === 0 || kernel.snapshot[Snap.EventCount] > eventsBefore)
      this.post(kernel.snapshot, currentTime + left.length / sampleRate);
    return true;
  }

  private receive(message: ToWorklet): void {
    if (message.type === 'wasm') this.module = new WebAssembly.Module(message.bytes);
    else if (message.type === 'load') this.replaceKernel(message);
    else if (!this.kernel) return;
    else if (message.type === 'set') this.kernel.controls[message.control] = message.value;
    else this.kernel.controls[message.control] += message.value;
  }

  private replaceKernel({ load, definition, controls }: Extract<ToWorklet, { type: 'load' }>): void {
    const kernel = instantiateWasm(this.module);
    kernel.definition.set(definition);
    kernel.controls.set(controls);
    this.load = load;
    this.kernel = kernel;
    try {
      kernel.init();
      this.post(kernel.snapshot, currentTime);
    } catch {
      this.reportTrap();
    }
  }

  private reportTrap(): void {
    this.kernel = null;
    const snapshot = new Float64Array(Snap.Fault + 1);
    snapshot[Snap.Length] = snapshot.length;
    snapshot[Snap.Fault] = 1;
    this.post(snapshot, currentTime);
  }

  private post(snapshot: Float64Array, contextTimeS: number): void {
    const message: FromWorklet = {
      load: this.load,
      snapshot: snapshot.slice(0, snapshot[Snap.Length]),
      contextTimeS,
    };
    this.port.postMessage(message, [message.snapshot.buffer]);
  }
}

registerProcessor(PROCESSOR_NAME, KernelProcessor);
