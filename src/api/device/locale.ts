import { getLocales } from 'expo-localization';

import type { DeviceDefaults } from '@/core/settings/settings';

export function deviceDefaults(): DeviceDefaults {
  const [{ languageCode, measurementSystem, regionCode }] = getLocales();
  // Browsers name no measurement system, so the region stands in for it.
  const imperial = measurementSystem
    ? measurementSystem !== 'metric'
    : regionCode === 'US' || regionCode === 'GB';
  return { language: languageCode === 'ko' ? 'ko' : 'en', units: imperial ? 'imperial' : 'metric' };
}
