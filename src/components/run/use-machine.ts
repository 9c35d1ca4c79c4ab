import { useSettings } from '@/api/storage/settings';
import { gearboxTypesOf } from '@/core/catalog/cars/gearboxes';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import type { GearboxType } from '@/core/catalog/ids';
import type { ListenPosition } from '@/core/choices';

/** The engine that is loaded. */
export function useEngine(): EngineDef {
  return ENGINES[useSettings((settings) => settings.selectedEngineId)];
}

/** The loaded car's gearbox; undefined for an aircraft. */
export function useGearbox(): GearboxType | undefined {
  const engine = useEngine();
  const chosen = useSettings((settings) => settings.gearboxes[engine.id]);
  return chosen && gearboxTypesOf(engine).includes(chosen) ? chosen : (engine.defaultGearboxId ?? undefined);
}

/** The position that is being heard. */
export function useListenPosition(): ListenPosition {
  return useSettings((settings) => settings.listenPos);
}
