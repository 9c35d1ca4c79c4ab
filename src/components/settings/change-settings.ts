import { crashReporter } from '@/api/crash';
import { saveSettings } from '@/api/storage/settings';
import type { Settings } from '@/core/settings/settings';
import { i18n } from '@/ui/i18n';
import { showToast } from '@/ui/toast';

/** Applies a change at once and saves it, saying so if the save fails. */
export function changeSettings(change: Partial<Settings>): void {
  saveSettings(change).catch((error: unknown) => {
    crashReporter.recordError(error);
    showToast(i18n.t('settings.notSaved'));
  });
}
