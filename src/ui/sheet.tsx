import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { useLayout } from './layout';
import { Text } from './text';
import { Toasts } from './toast';
import { color, radius, space } from './tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel: at the bottom of an upright phone, and centred elsewhere. Mount it to open it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const margins = { paddingTop: insets.top + space.s, paddingBottom: insets.bottom + space.s };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[styles.scrim, margins, { justifyContent: isLandscape || isTablet ? 'center' : 'flex-end' }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.panel}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('common.close')} icon={X} tone="dim" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
      {/* A modal is a window of its own, which would hide the app's toasts. */}
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: space.s, backgroundColor: color.scrim },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    backgroundColor: color.panel,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, padding: space.xs },
  title: { flex: 1 },
  body: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  footer: {
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
    borderTopWidth: 1,
    borderColor: color.hairline,
  },
});
