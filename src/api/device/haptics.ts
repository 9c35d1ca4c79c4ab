import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useSettings } from '@/api/storage/settings';
import type { Pulse } from '@/core/controls/haptics';

const STYLES = {
  hum: ImpactFeedbackStyle.Soft,
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

/** Does nothing when haptics are off, or the device has none. */
export function playHaptic(pulse: Pulse): void {
  if (!useSettings.getState().hapticsOn) return;
  (pulse === 'rasp' ? notificationAsync(NotificationFeedbackType.Error) : impactAsync(STYLES[pulse])).catch(
    () => undefined,
  );
}
