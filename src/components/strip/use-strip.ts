import { create } from 'zustand';

import { useSettings } from '@/api/storage/settings';
import { CARS } from '@/core/catalog/cars/cars';
import type { CarEngineDef } from '@/core/catalog/piston/schema';

/** Whether the strip lies over the Stage, and whether its set-up sheet is showing. */
export const useStrip = create(() => ({ isOpen: false, isChoosing: false }));

export function useLaunchRpm({ id, carId }: CarEngineDef): number {
  return useSettings((settings) => settings.launchRpms[id]) ?? CARS[carId].launchRpm;
}
