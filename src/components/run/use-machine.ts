import { usePro } from '@/api/purchases/pro';
import { useSettings } from '@/api/storage/settings';
import { gearboxOf } from '@/core/catalog/cars/cars';
import type { Gearbox } from '@/core/catalog/cars/schema';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import type { ListenPosition } from '@/core/choices';
import { isLocked } from '@/core/entitlement';

/** The engine that is loaded. A stored choice that is locked is kept, but not obeyed. */
export function useEngine(): EngineDef {
  const id = useSettings((settings) => settings.selectedEngineId);
  return ENGINES[isLocked(id, usePro()) ? 'inline4' : id];
}

/** Undefined for an aircraft. */
export function useGearbox(): Gearbox | undefined {
  const engine = useEngine();
  const type = useSettings((settings) => settings.gearboxes[engine.id]);
  return engine.kind === 'car' ? gearboxOf(engine.carId, type) : undefined;
}

/** The position that is being heard. */
export function useListenPosition(): ListenPosition {
  const position = useSettings((settings) => settings.listenPos);
  return isLocked(position, usePro()) ? 'exhaust' : position;
}
