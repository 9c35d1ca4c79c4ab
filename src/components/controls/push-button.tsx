import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useKey } from './use-key';
import { holding, useTouch } from './use-touch';

interface PushButtonProps {
  name: string;
  label: string;
  /** The key that works it in a browser. */
  code: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
  onRelease?(): void;
  children?: ReactNode;
}

/** A button that acts as the finger lands, and works while other fingers hold other controls. */
export function PushButton({
  name,
  label,
  code,
  style,
  onPress,
  onRelease,
  children,
}: PushButtonProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const push = (down: boolean): void => {
    setPressed(down);
    if (down) onPress();
    else onRelease?.();
  };
  const touch = useTouch(
    name,
    (_x, _y, landed) => landed && push(true),
    () => push(false),
  );
  useKey(code, (down) => {
    holding(code, down);
    push(down);
  });
  return (
    <GestureDetector gesture={touch}>
      <View
        testID={name}
        collapsable={false}
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => [true, false].forEach(push)}
        style={[styles.button, style, pressed && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
