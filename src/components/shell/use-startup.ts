import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { crashReporter } from '@/api/crash';
import { loadSession } from '@/api/leaderboard/session';
import { loadEntitlement, refreshEntitlement } from '@/api/purchases/pro';
import { store } from '@/api/purchases/store';
import { loadLooks } from '@/api/storage/looks';
import { loadRuns } from '@/api/storage/runs';
import { loadSettings, useSettings } from '@/api/storage/settings';
import { startPosting } from '@/components/boards/posting';
import { frames } from '@/components/frames/use-frames';
import { loadTypefaces } from '@/ui/draw/typefaces';
import { i18n } from '@/ui/i18n';

function applySettings(): void {
  const { language, frameRate } = useSettings.getState();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  frames.configure({ setting: frameRate });
}

/** Whether what the user stored has been read. Whatever cannot be read opens with its defaults. */
export function useStartup(): boolean {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    loadTypefaces().catch(crashReporter.recordError);
    void Promise.all(
      [loadSettings, loadEntitlement, loadLooks, loadRuns, loadSession].map((load) =>
        load().catch(crashReporter.recordError),
      ),
    )
      .then(applySettings)
      .then(() => setRead(true));
    return useSettings.subscribe(applySettings);
  }, []);
  useEffect(() => (isRead ? startPosting() : undefined), [isRead]);
  useEffect(() => {
    if (!isRead) return;
    const refresh = (): void => void (store && refreshEntitlement(store));
    refresh();
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && refresh()),
      store?.onChange?.(refresh),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }, [isRead]);
  return isRead;
}
