import { requireOptionalNativeModule } from 'expo';

/** Only Android has to be asked. */
const display = requireOptionalNativeModule<{ prefer(hertz: number): void }>('RefreshRate');

export function preferRefreshRate(hertz: number): void {
  display?.prefer(Math.max(hertz, 60));
}
