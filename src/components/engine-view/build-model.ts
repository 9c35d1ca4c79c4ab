import type { EngineDef } from '@/core/catalog/engines';
import type { EngineLook } from '@/core/catalog/looks';

import { floorUnder } from './floor';
import { JetModel } from './jet/jet-model';
import type { Model } from './model';
import { CarModel } from './piston/car/car-model';
import { RadialModel } from './piston/radial/radial-model';

export function modelOf(engine: EngineDef, look: EngineLook): Model {
  if (engine.kind === 'car') return new CarModel(engine, look);
  return engine.kind === 'radial' ? new RadialModel(engine, look) : new JetModel(engine, look);
}

/** An engine on the studio's floor. */
export function buildModel(engine: EngineDef, look: EngineLook): Model {
  const model = modelOf(engine, look);
  model.root.add(floorUnder(model.framing));
  return model;
}
