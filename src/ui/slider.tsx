import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { adjustable } from './adjustable';
import { useSize } from './layout';
import { Text } from './text';
import { color, radius, TOUCH_TARGET } from './tokens';

interface SliderProps {
  label: string;
  /** 0–1. */
  value: number;
  valueText: string;
  onChange(value: number): void;
}

const THUMB = 22;
const STEP = 0.05;

export function Slider({ label, value, valueText, onChange }: SliderProps): ReactElement {
  const [size, onLayout] = useSize();
  const reach = (size?.width ?? 2 * THUMB) - THUMB;
  const set = (to: number): void => onChange(Math.min(Math.max(to, 0), 1));
  const follow = ({ x }: { x: number }): void => set((x - THUMB / 2) / reach);
  const pan = usePanGesture({ runOnJS: true, minDistance: 0, onBegin: follow, onUpdate: follow });
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        {...adjustable(label, valueText, (direction) => set(value + direction * STEP))}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.legend}>
          <Text variant="caption" tone="dim">
            {label}
          </Text>
          <Text variant="label">{valueText}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.thumb, { left: value * reach }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: TOUCH_TARGET + 4, gap: 12, userSelect: 'none' },
  legend: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  track: { height: 4, borderRadius: radius.round, backgroundColor: '#39414C', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: color.accent,
  },
});
