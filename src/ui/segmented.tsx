import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from './button';
import { Text } from './text';
import { color, radius, space } from './tokens';

export interface SegmentedProps<Value extends string> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

/** A choice of one among a few, all in view. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="label" tone={option === value ? 'accent' : 'dim'} style={styles.name}>
            {nameOf(option)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: color.ground,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  segment: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.m - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: color.raised, borderColor: color.accent },
  name: { textAlign: 'center' },
});
