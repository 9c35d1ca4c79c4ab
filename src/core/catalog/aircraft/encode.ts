import { RadialField } from '@/core/sim/blocks/definition/radial';

import type { RadialDef } from './schema';

export function encodeRadial(engine: RadialDef, block: Float64Array): void {
  block[RadialField.PropellerDiameterM] = engine.propellerDiameterM;
  block[RadialField.ImpellerArmM] = 0.5 * engine.impellerDiameterM * engine.superchargerRatio;
}
