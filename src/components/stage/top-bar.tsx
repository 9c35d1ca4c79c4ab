import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import Focus from 'lucide-react-native/icons/focus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEngine } from '@/components/run/use-machine';
import { useStrip } from '@/components/strip/use-strip';
import { IconButton, Tap } from '@/ui/button';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

/** The engine's name and the ways off the Stage. `children` go between them. */
export function TopBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const name = t(`engines.name.${useEngine().id}`);
  const racing = useStrip((strip) => strip.isOpen);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Tap
          aria-label={t('stage.chooseEngine', { engine: name })}
          style={styles.name}
          onPress={() => router.push('/garage')}
        >
          <Text variant="title" numberOfLines={1} style={styles.title}>
            {name}
          </Text>
          <ChevronDown size={18} color={color.dim} />
        </Tap>
      </View>
      {children}
      <View style={[styles.actions, children ? styles.side : undefined]}>
        <IconButton label={t('focus.title')} icon={Focus} onPress={() => router.push('/focus')} />
        <IconButton
          label={t('strip.title')}
          icon={Flag}
          tone={racing ? 'accent' : 'text'}
          onPress={() => useStrip.setState({ isChoosing: true })}
        />
        <IconButton label={t('settings.title')} icon={Settings} onPress={() => router.push('/settings')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
