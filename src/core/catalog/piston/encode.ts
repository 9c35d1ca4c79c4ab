import type { PistonDef } from './schema';

export function encodePiston(_engine: PistonDef, _block: Float64Array): void {}
