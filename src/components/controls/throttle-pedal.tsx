import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { liveRun, setControl } from '@/api/engine';
import { frames } from '@/components/frames/use-frames';
import { useReading, useRunSignal } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

import { useKey } from './use-key';

const HEIGHT = 140;
/** The top of the pedal is all full throttle, so that a thumb finds it easily. */
const TRAVEL = 0.85 * HEIGHT;
const RIBS = [0, 1, 2, 3, 4, 5];
const THROTTLE = Control.Throttle;

function hold(held: boolean): void {
  frames.setTouching('throttle', held);
  if (held) liveRun.wake();
}

/** An analogue pedal: the higher the finger, the further it is pressed. */
export function ThrottlePedal(): ReactElement {
  const { t } = useTranslation();
  const travel = useSharedValue(0);
  const tenths = useReading((snapshot) => Math.round(10 * snapshot[Snap.Throttle]));
  const move = (to: number): void => {
    'worklet';
    const limited = Math.min(Math.max(to, 0), 1);
    travel.set(limited);
    setControl(THROTTLE, limited);
  };
  const pan = usePanGesture({
    minDistance: 0,
    onBegin: ({ y }) => {
      'worklet';
      move((HEIGHT - y) / TRAVEL);
      scheduleOnRN(hold, true);
    },
    onUpdate: ({ y }) => {
      'worklet';
      move((HEIGHT - y) / TRAVEL);
    },
    onFinalize: () => {
      'worklet';
      move(0);
      scheduleOnRN(hold, false);
    },
  });
  useKey('ArrowUp', (down) => {
    move(down ? 1 : 0);
    hold(down);
  });
  useRunSignal('loaded', () => move(0));
  const tilt = useAnimatedStyle(() => ({
    transform: [{ perspective: 400 }, { rotateX: `${32 * travel.get()}deg` }],
  }));
  return (
    <View style={styles.mount}>
      <GestureDetector gesture={pan}>
        <View
          testID="throttle"
          collapsable={false}
          accessible
          role="slider"
          aria-label={t('stage.throttle')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={10 * tenths}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            move(travel.get() + (nativeEvent.actionName === 'increment' ? 0.1 : -0.1))
          }
        >
          <Animated.View style={[styles.hinge, tilt]}>
            <LinearGradient colors={['#D5DAE0', '#7C848F']} style={styles.plate}>
              {RIBS.map((rib) => (
                <View key={rib} style={styles.rib} />
              ))}
            </LinearGradient>
          </Animated.View>
        </View>
      </GestureDetector>
      <Text variant="overline" tone="dim">
        {t('stage.throttle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mount: { alignItems: 'center', gap: space.s },
  hinge: { transformOrigin: 'bottom', pointerEvents: 'none' },
  plate: {
    width: 76,
    height: HEIGHT,
    padding: space.m,
    justifyContent: 'space-between',
    borderRadius: radius.l,
  },
  rib: { height: 9, borderRadius: radius.round, backgroundColor: color.panel },
});
