import { useColorScheme } from 'react-native';

import { useSettings } from '@/api/storage/settings';

/** Whether the instruments have their night lighting. Auto follows the system's appearance. */
export function useNight(): boolean {
  const lighting = useSettings((settings) => settings.lighting);
  const isDark = useColorScheme() === 'dark';
  return lighting === 'auto' ? isDark : lighting === 'night';
}
