import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { liveRun } from '@/api/engine';
import { useReading } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { Tap } from '@/ui/button';
import { Text } from '@/ui/text';
import { color, radius } from '@/ui/tokens';

import { useKey } from './use-key';

const press = (): void => liveRun.press(Control.StartPresses);

export function StartButton(): ReactElement {
  const { t } = useTranslation();
  const isOn = useReading((snapshot) => snapshot[Snap.EngineOn] === 1);
  useKey('KeyS', (down) => down && press());
  return (
    <Tap testID="start" onPress={press} style={[styles.button, isOn && styles.on]}>
      <Text variant="strong" tone={isOn ? 'accent' : 'onAccent'}>
        {t(isOn ? 'stage.stop' : 'stage.start')}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 96,
    height: 96,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: color.accent,
    borderWidth: 3,
    borderColor: color.accent,
  },
  on: { backgroundColor: color.panel },
});
