import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { crashReporter } from '@/api/crash';
import { engineHost, liveRun } from '@/api/engine';
import { useSettings } from '@/api/storage/settings';
import { initialControls } from '@/core/run/controls';
import { Control } from '@/core/sim/blocks/controls';
import { showToast } from '@/ui/toast';

import { useEngine, useListenPosition } from './use-machine';
import { useRunSignal } from './use-run';

const PREFERENCE_CONTROLS = [Control.ClutchMode, Control.DriveMode, Control.Listen];

/** Keeps the live run in step with the settings and with the app's life. It draws nothing. */
export function RunKeeper(): null {
  const { t } = useTranslation();
  const engine = useEngine();
  const listenPos = useListenPosition();
  const clutchMode = useSettings((settings) => settings.clutchMode);
  const driveMode = useSettings((settings) => settings.driveMode);

  useEffect(() => {
    crashReporter.log(`Loading ${engine.id}`);
    // A new seed for each load, so that no two trees or idles are the same.
    void liveRun.load({ engine, seed: Date.now() % 2 ** 31 });
  }, [engine]);

  useEffect(() => {
    const apply = (): void => {
      const controls = initialControls({ clutchMode, driveMode, listenPos });
      for (const control of PREFERENCE_CONTROLS) liveRun.set(control, controls[control]);
    };
    apply();
    return liveRun.on('loaded', apply);
  }, [clutchMode, driveMode, listenPos]);

  useEffect(() => {
    engineHost.onInterruption((interrupted) => liveRun.setPaused('interruption', interrupted));
    const subscription = AppState.addEventListener('change', (state) => {
      liveRun.setPaused('background', state === 'background');
      // Neither system promises to announce the end of an interruption.
      if (state === 'active') liveRun.setPaused('interruption', false);
    });
    return () => subscription.remove();
  }, []);

  useRunSignal('fault', () => {
    crashReporter.recordError(new Error(`The kernel faulted while running ${engine.id}`));
    showToast(t('stage.fault'));
  });
  useRunSignal('failed', (error) => {
    crashReporter.recordError(error);
    showToast(t('stage.noSound'), { label: t('common.retry'), onPress: () => liveRun.reload() });
  });
  return null;
}
