import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from './button';
import { Text } from './text';
import { color, radius, space, TOUCH_TARGET } from './tokens';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_MS = 4500;

/** `outlets` are the mounted `Toasts`; only the last, which is on top, shows. */
const useToasts = create<{ toast: Toast | null; outlets: string[] }>(() => ({ toast: null, outlets: [] }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(timer);
  timer = setTimeout(() => useToasts.setState({ toast: null }), action ? 2 * SHOWN_MS : SHOWN_MS);
  useToasts.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts(): ReactElement | null {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const toast = useToasts(({ toast, outlets }) => (outlets.at(-1) === id ? toast : null));
  useEffect(() => {
    useToasts.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => useToasts.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [id]);
  if (!toast) return null;
  return (
    <View style={[styles.outlet, { top: top + TOUCH_TARGET + space.m }]}>
      <View role="alert" style={[styles.toast, { pointerEvents: toast.action ? 'auto' : 'none' }]}>
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <Button kind="quiet" {...toast.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    backgroundColor: color.raised,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  message: { flexShrink: 1, paddingHorizontal: space.l, paddingVertical: space.m },
});
