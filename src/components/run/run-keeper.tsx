import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { crashReporter } from '@/api/crash';
import { engineHost, liveRun } from '@/api/engine';
import { useSettings } from '@/api/storage/settings';
import { CLUTCH_MODES, DRIVE_MODES, LISTEN_POSITIONS } from '@/core/choices';
import { Control } from '@/core/sim/blocks/controls';
import { showToast } from '@/ui/toast';

import { useHaptics } from './use-haptics';
import { useEngine, useGearbox, useListenPosition } from './use-machine';
import { useControl, useRunSignal } from './use-run';

/** Keeps the live run in step with the settings and with the app's life. It draws nothing. */
export function RunKeeper(): null {
  const { t } = useTranslation();
  const engine = useEngine();
  const gearbox = useGearbox()?.type;
  useControl(Control.Listen, LISTEN_POSITIONS.indexOf(useListenPosition()));
  useControl(
    Control.ClutchMode,
    useSettings(({ clutchMode }) => CLUTCH_MODES.indexOf(clutchMode)),
  );
  useControl(
    Control.DriveMode,
    useSettings(({ driveMode }) => DRIVE_MODES.indexOf(driveMode)),
  );
  useControl(
    Control.Meter,
    useSettings(({ level }) => Number(level === 'Lab')),
  );
  useHaptics();

  useEffect(() => {
    crashReporter.log(`Loading ${engine.id}`);
    // A new seed for each load, so that no two trees or idles are the same.
    void liveRun.load({ engine, gearbox, seed: Date.now() % 2 ** 31 });
  }, [engine, gearbox]);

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
  return null;
}
