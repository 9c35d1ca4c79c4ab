import { readFileSync } from 'node:fs';

import { instantiateWasm } from '@/core/run/instance';
import { Rig, type RigFactory } from '@/core/run/rig';

/** Compiles the kernel once. Each rig then gets an instance of its own. */
export function loadRigFactory(wasmPath: string | URL): RigFactory {
  const module = new WebAssembly.Module(readFileSync(wasmPath));
  return (options) => new Rig(instantiateWasm(module), options);
}
