import type { GearboxType } from '../ids';
import type { CarEngineDef } from '../piston/schema';

export function encodeCar(
  _engine: CarEngineDef,
  _gearbox: GearboxType | undefined,
  _block: Float64Array,
): void {}
