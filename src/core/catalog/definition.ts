import { Def, DEFINITION_LENGTH, MachineKind } from '@/core/sim/blocks/definition/common';

import { encodeRadial } from './aircraft/encode';
import type { EngineDef } from './engines';
import { encodePiston } from './piston/encode';

export interface MachineChoice {
  engine: EngineDef;
  seed?: number;
}

/** Lays a machine out as the kernel's definition block. */
export function encodeDefinition({ engine, seed = 1 }: MachineChoice): Float64Array {
  const block = new Float64Array(DEFINITION_LENGTH);
  block[Def.Seed] = seed;
  switch (engine.kind) {
    case 'car':
      block[Def.Kind] = MachineKind.Car;
      encodePiston(engine, block);
      break;
    case 'radial':
      block[Def.Kind] = MachineKind.Radial;
      encodePiston(engine, block);
      encodeRadial(engine, block);
      break;
  }
  return block;
}
