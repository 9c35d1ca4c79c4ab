import type { EngineDef } from '@/core/catalog/engines';
import type { EngineLook } from '@/core/catalog/looks';

import { floorUnder } from './floor';
import { JetModel } from './jet/jet-model';
import type { Model } from './model';
import { CarModel } from './piston/car/car-model';
import { RadialModel } from './piston/radial/radial-model';

export function buildModel(engine: EngineDef, look: EngineLook): Model {
  const model =
    engine.kind === 'car'
      ? new CarModel(engine, look)
      : engine.kind === 'radial'
        ? new RadialModel(engine, look)
        : new JetModel(engine, look);
  model.root.add(floorUnder(model.framing));
  return model;
}
