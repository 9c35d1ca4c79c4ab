import { Def, DEFINITION_LENGTH, MachineKind } from '@/core/sim/blocks/definition/common';

import { encodeRadial, encodeTurbofan } from './aircraft/encode';
import { CARS, gearboxOf } from './cars/cars';
import { encodeCar } from './cars/encode';
import type { EngineDef } from './engines';
import type { GearboxType } from './ids';
import { encodePiston } from './piston/encode';

export interface MachineChoice {
  engine: EngineDef;
  /** By default, the one that the car comes with. */
  gearbox?: GearboxType;
  seed?: number;
}

/** Lays a machine out as the kernel's definition block. */
export function encodeDefinition({ engine, gearbox, seed = 1 }: MachineChoice): Float64Array {
  const block = new Float64Array(DEFINITION_LENGTH);
  block[Def.Seed] = seed;
  switch (engine.kind) {
    case 'car':
      block[Def.Kind] = MachineKind.Car;
      encodePiston(engine, block);
      encodeCar(CARS[engine.carId], gearboxOf(engine.carId, gearbox ?? engine.defaultGearboxId), block);
      break;
    case 'radial':
      block[Def.Kind] = MachineKind.Radial;
      encodePiston(engine, block);
      encodeRadial(engine, block);
      break;
    case 'turbofan':
      block[Def.Kind] = MachineKind.Turbofan;
      encodeTurbofan(engine, block);
      break;
  }
  return block;
}
