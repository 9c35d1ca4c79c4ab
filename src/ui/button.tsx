import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from './text';
import { color, radius, space, type Tone, TOUCH_TARGET } from './tokens';

interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it is large enough for a thumb and dims while pressed. */
export function Tap({ style, disabled, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const KINDS = {
  primary: { backgroundColor: color.accent, tone: 'onAccent' },
  secondary: { backgroundColor: color.raised, tone: 'text' },
  quiet: { backgroundColor: 'transparent', tone: 'accent' },
  danger: { backgroundColor: color.raised, tone: 'warning' },
} satisfies Record<string, { backgroundColor: string; tone: Tone }>;

interface ButtonProps extends TapProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
}

export function Button({
  label,
  kind = 'secondary',
  icon: Icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { backgroundColor, tone } = KINDS[kind];
  return (
    <Tap {...props} style={[styles.button, { backgroundColor }, style]}>
      {Icon && <Icon size={18} color={color[tone]} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({
  label,
  icon: Icon,
  tone = 'text',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} {...props} style={[styles.icon, style]}>
      <Icon size={22} strokeWidth={1.75} color={color[tone]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.m,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center' },
});
