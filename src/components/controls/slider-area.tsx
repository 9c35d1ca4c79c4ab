import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { adjustable } from '@/ui/adjustable';
import type { Box } from '@/ui/layout';
import { Text } from '@/ui/text';

interface SliderAreaProps {
  name: string;
  label: string;
  box: Box;
  gesture: PanGesture;
  /** What a screen reader says of its position. */
  value: string;
  onStep(direction: number): void;
  /** Leaves out the caption under it. */
  bare?: boolean;
  children?: ReactNode;
}

/** The touch area of a control that slides, over its solid. */
export function SliderArea({
  name,
  label,
  box,
  gesture,
  value,
  onStep,
  bare,
  children,
}: SliderAreaProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={name}
        collapsable={false}
        {...adjustable(label, value, onStep)}
        style={[styles.area, box]}
      >
        {children}
        {!bare && (
          <Text
            variant="overline"
            tone="dim"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.caption}
          >
            {label}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

/** A placard centred on a point of its control's box. */
export function Placard({
  x,
  y,
  dark,
  children,
}: {
  x: number;
  y: number;
  dark?: boolean;
  children: string;
}): ReactElement {
  return (
    <Text
      variant="overline"
      tone={dark ? 'onAccent' : 'text'}
      maxFontSizeMultiplier={1}
      style={[styles.placard, { left: x - 24, top: y - 7 }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'flex-end' },
  caption: { textAlign: 'center', letterSpacing: 0.2, pointerEvents: 'none' },
  placard: { position: 'absolute', width: 48, textAlign: 'center', letterSpacing: 0, pointerEvents: 'none' },
});
