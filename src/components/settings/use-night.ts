import { useColorScheme } from 'react-native';

import { useSettings } from '@/api/storage/settings';

/** Whether instruments are lit for night. Auto follows the system's appearance. */
export function useNight(): boolean {
  const lighting = useSettings((settings) => settings.lighting);
  const scheme = useColorScheme();
  return lighting === 'auto' ? scheme === 'dark' : lighting === 'night';
}
