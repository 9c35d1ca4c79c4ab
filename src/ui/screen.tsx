import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Text } from './text';
import { color, space } from './tokens';

/** A screen opened by a link has nothing behind it, so it goes home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  title: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Every screen but the Stage: a header with a way back, inside the safe area. */
export function Screen({ title, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <IconButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </SafeAreaView>
  );
}

/** A scrolling column that stays a readable width on a tablet. */
export function Column({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={columnStyle}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.ground },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1 },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', gap: space.xl, padding: space.l },
});

export const columnStyle = styles.column;
