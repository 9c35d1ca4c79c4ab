import type { EngineDef } from '../engines';

export function encodeSound(_engine: EngineDef, _block: Float64Array): void {}
