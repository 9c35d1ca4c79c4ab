import type { TFunction } from 'i18next';

import type { DragEventName } from '@/core/choices';
import type { UnitSystem } from '@/core/units';

/** In imperial units, 0–100 km/h keeps its name, with the same speed in mph under it. */
export const eventName = (t: TFunction, event: DragEventName, units: UnitSystem, separator = '\n'): string =>
  t(`strip.event.${event}`) + (event === '0-100' && units === 'imperial' ? `${separator}0–62 mph` : '');
