import type { EngineDef } from '../engines';
import { GEARBOX_TYPES, type GearboxType } from '../ids';

/** The gearboxes that an engine's car offers; none for an aircraft. */
export function gearboxTypesOf(engine: EngineDef): readonly GearboxType[] {
  if (engine.defaultGearboxId === null) return [];
  return engine.tier === 'free' ? GEARBOX_TYPES : [engine.defaultGearboxId];
}
