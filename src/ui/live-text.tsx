import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';

import type { LiveTextProps } from './live-text-props';
import { textStyle } from './text';

// Only a text input takes its text as a property, which Reanimated can set without React.
const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** One line of text that changes many times a second. */
export function LiveText({ ref, style, testID, ...look }: LiveTextProps): ReactElement {
  const text = useSharedValue('');
  const shown = useRef('');
  useImperativeHandle(ref, () => ({
    show(next) {
      if (next === shown.current) return false;
      text.set((shown.current = next));
      return true;
    },
  }));
  const animatedProps = useAnimatedProps(() => ({ text: text.get() }) as TextInputProps);
  return (
    <AnimatedInput
      editable={false}
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      testID={testID}
      animatedProps={animatedProps}
      style={[textStyle(look), { padding: 0, pointerEvents: 'none' }, style]}
    />
  );
}
