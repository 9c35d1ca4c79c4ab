import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { crashReporter } from '@/api/crash';
import { saveLook, useLooks } from '@/api/storage/looks';
import { Backdrop } from '@/components/engine-view/backdrop';
import { EngineView } from '@/components/engine-view/engine-view';
import { useEngine } from '@/components/run/use-machine';
import { LOOK_OPTIONS } from '@/core/catalog/looks';
import { ChoiceField } from '@/ui/field';
import { useLayout } from '@/ui/layout';
import { Column, Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';

const FIELDS = Object.keys(LOOK_OPTIONS) as (keyof typeof LOOK_OPTIONS)[];

export function LookScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const look = useLooks((looks) => looks[engine.id]);
  const { isLandscape } = useLayout();
  const change = (field: string, value: string): Promise<void> =>
    saveLook({ ...look, [field]: value }).catch((error: unknown) => {
      crashReporter.recordError(error);
      showToast(t('settings.notSaved'));
    });
  return (
    <Screen title={t('garage.lookOf', { engine: t(`engines.name.${engine.id}`) })}>
      <View style={{ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }}>
        <View testID="look-view" style={{ flex: 1 }}>
          <Backdrop />
          <EngineView engine={engine} />
        </View>
        <View style={{ flex: 1.15 }}>
          <Column>
            {FIELDS.map((field) => (
              <ChoiceField
                key={field}
                label={t(`garage.field.${field}`)}
                options={LOOK_OPTIONS[field]}
                nameOf={(option) => t(`garage.option.${option}`)}
                value={look[field]}
                onChange={(value) => change(field, value)}
              />
            ))}
          </Column>
        </View>
      </View>
    </Screen>
  );
}
