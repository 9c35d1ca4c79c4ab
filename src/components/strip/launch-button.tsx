import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { liveRun } from '@/api/engine';
import { shift } from '@/components/controls/gears';
import { PushButton } from '@/components/controls/push-button';
import { useControl, useReading } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';
import type { Box } from '@/ui/layout';
import { Text } from '@/ui/text';
import { color, radius } from '@/ui/tokens';

const FILLS = { stage: color.text, launch: color.caution, shift: color.data };

function jobOf(snapshot: Float64Array): keyof typeof FILLS {
  const phase = snapshot[PassSnap.Phase];
  return phase === PassPhase.Run
    ? 'shift'
    : phase > PassPhase.None && phase < PassPhase.Run
      ? 'launch'
      : 'stage';
}

/** One button under the left thumb for the whole pass: STAGE, then LAUNCH, then SHIFT. */
export function LaunchButton({
  box,
  launchRpm,
  onStage,
}: {
  box: Box;
  launchRpm: number;
  onStage(): void;
}): ReactElement {
  const { t } = useTranslation();
  const job = useReading(jobOf);
  useControl(Control.LaunchRpm, launchRpm);
  useControl(Control.LaunchHeld, 0);
  const press = { stage: onStage, launch: () => liveRun.set(Control.LaunchHeld, 1), shift: () => shift(1) }[
    job
  ];
  return (
    <PushButton
      name="launch"
      label={t(`strip.button.${job}`)}
      code="Space"
      onPress={press}
      onRelease={() => liveRun.set(Control.LaunchHeld, 0)}
      style={[box, styles.button, { backgroundColor: FILLS[job] }]}
    >
      <Text variant="strong" tone="onAccent" maxFontSizeMultiplier={1}>
        {t(`strip.button.${job}`)}
      </Text>
      <Text variant="overline" tone="onAccent" maxFontSizeMultiplier={1} style={styles.hint}>
        {t(`strip.hint.${job}`)}
      </Text>
    </PushButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.l, paddingHorizontal: 6 },
  hint: { textAlign: 'center', letterSpacing: 0 },
});
