import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { useEngine } from '@/components/run/use-machine';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import { DRAG_EVENTS } from '@/core/choices';
import type { RunClass } from '@/core/drag/run';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/tokens';

import { eventName } from './names';

type Choice = Pick<RunClass, 'engineId' | 'event'>;

/** The engine and event in the screen's address, or else the ones in use. */
export function useChosenClass(): Choice {
  const params = useLocalSearchParams();
  const { carId } = useEngine();
  const dragEvent = useSettings((settings) => settings.dragEvent);
  return {
    engineId: CAR_ENGINE_IDS.find((id) => id === params.engineId) ?? carId ?? 'inline4',
    event: DRAG_EVENTS.find((event) => event === params.event) ?? dragEvent,
  };
}

export function ClassPicker({ engineId, event }: Choice): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const [picking, setPicking] = useState(false);
  const choose = (id: string): void => {
    setPicking(false);
    router.setParams({ engineId: id });
  };
  return (
    <View style={{ gap: space.s }}>
      <Button icon={ChevronDown} label={t(`engines.name.${engineId}`)} onPress={() => setPicking(true)} />
      <Segmented
        label={t('strip.eventLabel')}
        options={DRAG_EVENTS}
        nameOf={(option) => eventName(t, option, units)}
        value={event}
        onChange={(next) => router.setParams({ event: next })}
      />
      {picking && (
        <Sheet title={t('slips.engine')} onClose={() => setPicking(false)}>
          {CAR_ENGINE_IDS.map((id) => (
            <Button
              key={id}
              label={t(`engines.name.${id}`)}
              kind={id === engineId ? 'primary' : 'secondary'}
              onPress={() => choose(id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
