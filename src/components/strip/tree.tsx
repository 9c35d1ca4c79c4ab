import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { useReading } from '@/components/run/use-run';
import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';
import { color, radius, space } from '@/ui/tokens';

/** The tree goes once the car is this far into its run. */
const SHOWN_S = 1.5;
const STAGE_WHITE = '#FFF4D6';

function Bulbs({ lit, ink, size }: { lit: boolean; ink: string; size: number }): ReactElement {
  const bulb = {
    width: size,
    height: size,
    borderRadius: size,
    backgroundColor: lit ? ink : `${ink}24`,
    boxShadow: lit ? `0 0 ${size}px ${ink}` : undefined,
  };
  return (
    <View style={styles.pair}>
      <View style={bulb} />
      <View style={bulb} />
    </View>
  );
}

/** The Christmas tree. Its bulbs are the kernel's, and show as soon as a snapshot has them, whatever the frame rate. */
export function Tree({ bulbSize }: { bulbSize: number }): ReactElement | false {
  const { t } = useTranslation();
  const shown = useReading(
    (snapshot) =>
      snapshot[PassSnap.Phase] > PassPhase.None &&
      snapshot[PassSnap.Phase] <= PassPhase.Run &&
      snapshot[PassSnap.ElapsedS] < SHOWN_S,
  );
  const staged = useReading((snapshot) => snapshot[PassSnap.StageBulbs]);
  const amber = useReading((snapshot) => snapshot[PassSnap.Amber]);
  const light = useReading((snapshot) =>
    snapshot[PassSnap.Foul] === 1
      ? 'red'
      : snapshot[PassSnap.Green] === 1
        ? 'green'
        : amber > 0
          ? 'amber'
          : 'staging',
  );
  const spoken = t(`strip.tree.${light}`);
  useEffect(() => {
    // iOS has no live regions.
    if (shown && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [shown, spoken]);
  return (
    shown && (
      <View
        testID="tree"
        accessible
        role="status"
        aria-live="assertive"
        aria-label={spoken}
        style={styles.tree}
      >
        {[1, 2].map((bulb) => (
          <Bulbs key={bulb} lit={staged >= bulb} ink={STAGE_WHITE} size={0.42 * bulbSize} />
        ))}
        {[1, 2, 3].map((bulb) => (
          <Bulbs key={bulb} lit={amber === bulb} ink={color.caution} size={bulbSize} />
        ))}
        <Bulbs lit={light === 'green'} ink={color.good} size={bulbSize} />
        <Bulbs lit={light === 'red'} ink={color.warning} size={bulbSize} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tree: {
    alignSelf: 'flex-start',
    gap: 3,
    padding: 6,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: '#07080AE6',
  },
  pair: { flexDirection: 'row', justifyContent: 'space-around', gap: space.s },
});
