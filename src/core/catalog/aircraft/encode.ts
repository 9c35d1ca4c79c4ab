import type { RadialDef, TurbofanDef } from './schema';

export function encodeTurbofan(_engine: TurbofanDef, _block: Float64Array): void {}

export function encodeRadial(_engine: RadialDef, _block: Float64Array): void {}
