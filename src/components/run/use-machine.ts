import { useSettings } from '@/api/storage/settings';
import { ENGINES } from '@/core/catalog/engines';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import type { ListenPosition } from '@/core/choices';

/** The engine that is loaded. */
export function useEngine(): CarEngineDef {
  return ENGINES[useSettings((settings) => settings.selectedEngineId)];
}

/** The position that is being heard. */
export function useListenPosition(): ListenPosition {
  return useSettings((settings) => settings.listenPos);
}
