/** One instance of the kernel, however it was built. Read the blocks afresh after `init`. */
export interface KernelInstance {
  readonly definition: Float64Array;
  readonly controls: Float64Array;
  /** The left channel is the first half, and the right channel the second. */
  readonly audio: Float32Array;
  readonly snapshot: Float64Array;
  init(): void;
  render(frames: number): void;
}

type BlockName = 'definitionBlock' | 'controlsBlock' | 'audioBlock' | 'snapshotBlock';

interface KernelExports extends Record<BlockName, () => number> {
  memory: WebAssembly.Memory;
  init(): void;
  render(frames: number): void;
}

type Blocks = Omit<KernelInstance, 'init' | 'render'>;

function viewBlocks(kernel: KernelExports): Blocks {
  const { buffer } = kernel.memory;
  const bytesAt = (address: number): number => new DataView(buffer).getUint32(address - 4, true);
  const doubles = (address: number): Float64Array => new Float64Array(buffer, address, bytesAt(address) / 8);
  return {
    definition: doubles(kernel.definitionBlock()),
    controls: doubles(kernel.controlsBlock()),
    audio: new Float32Array(buffer, kernel.audioBlock(), bytesAt(kernel.audioBlock()) / 4),
    snapshot: doubles(kernel.snapshotBlock()),
  };
}

export function instantiateWasm(module: WebAssembly.Module): KernelInstance {
  const kernel = new WebAssembly.Instance(module).exports as unknown as KernelExports;
  const instance: KernelInstance = {
    ...viewBlocks(kernel),
    init(): void {
      kernel.init();
      // Building a machine can grow the memory, which detaches the earlier views.
      Object.assign(instance, viewBlocks(kernel));
    },
    render: kernel.render,
  };
  return instance;
}
