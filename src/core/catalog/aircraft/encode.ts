import { RadialField } from '@/core/sim/blocks/definition/radial';

import type { RadialDef, TurbofanDef } from './schema';

export function encodeTurbofan(_engine: TurbofanDef, _block: Float64Array): void {}

export function encodeRadial(engine: RadialDef, block: Float64Array): void {
  block[RadialField.PropellerDiameterM] = engine.propellerDiameterM;
  block[RadialField.ImpellerArmM] = 0.5 * engine.impellerDiameterM * engine.superchargerRatio;
}
