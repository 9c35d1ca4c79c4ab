import path from 'node:path';

import { loadRigFactory } from '@/api/engine/node';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import type { EngineId } from '@/core/catalog/ids';
import type { RigOptions } from '@/core/run/rig';

export const createRig = loadRigFactory(path.join(__dirname, '../build/kernel.wasm'));

/** A newly loaded engine on the compiled kernel. */
export function rig(engine: EngineId | EngineDef, options: Omit<RigOptions, 'engine'> = {}) {
  return createRig({ engine: typeof engine === 'string' ? ENGINES[engine] : engine, ...options });
}
