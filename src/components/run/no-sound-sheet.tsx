import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { crashReporter } from '@/api/crash';
import { liveRun } from '@/api/engine';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useRunSignal } from './use-run';

/** Nothing runs without the sound's clock, so this stays until the user tries again. */
export function NoSoundSheet(): ReactElement | false {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  useRunSignal('failed', (error) => {
    crashReporter.recordError(error);
    setFailed(true);
  });
  const retry = (): void => {
    setFailed(false);
    liveRun.reload();
  };
  return (
    failed && (
      <Sheet
        title={t('stage.noSound')}
        onClose={retry}
        footer={<Button kind="primary" label={t('common.retry')} style={{ flex: 1 }} onPress={retry} />}
      >
        <Text>{t('stage.noSoundHelp')}</Text>
      </Sheet>
    )
  );
}
