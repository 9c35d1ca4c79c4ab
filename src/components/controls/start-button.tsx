import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { liveRun } from '@/api/engine';
import { useReading } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import type { Box } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, radius } from '@/ui/tokens';

import { PushButton } from './push-button';

export function StartButton({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const isOn = useReading((snapshot) => snapshot[Snap.EngineOn] === 1);
  const label = t(isOn ? 'stage.stop' : 'stage.start');
  return (
    <PushButton
      name="start"
      label={label}
      code="KeyS"
      onPress={() => liveRun.press(Control.StartPresses)}
      style={[box, styles.button, isOn && styles.on]}
    >
      <Text variant="strong" tone={isOn ? 'accent' : 'onAccent'} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </PushButton>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.round,
    backgroundColor: color.accent,
    borderWidth: 3,
    borderColor: color.accent,
    boxShadow: '0 0 0 3px #0B0D10, 0 0 0 5px #59616C',
  },
  on: { backgroundColor: color.panel },
});
