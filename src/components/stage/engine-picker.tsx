import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEngine } from '@/components/run/use-machine';
import { changeSettings } from '@/components/settings/change-settings';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

export function EnginePicker({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  return (
    <Sheet title={t('stage.engines')} onClose={onClose}>
      {CAR_ENGINE_IDS.map((id) => (
        <Button
          key={id}
          label={t(`engines.name.${id}`)}
          kind={id === engine.id ? 'primary' : 'secondary'}
          onPress={() => {
            changeSettings({ selectedEngineId: id });
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
