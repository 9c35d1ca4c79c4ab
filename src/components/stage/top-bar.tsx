import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { IconButton, Tap } from '@/ui/button';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

import { EnginePicker } from './engine-picker';

/** The engine's name and the ways off the Stage. `children` go between them. */
export function TopBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const name = t(`engines.name.${useSettings((settings) => settings.selectedEngineId)}`);
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Tap
          aria-label={t('stage.chooseEngine', { engine: name })}
          style={styles.name}
          onPress={() => setPicking(true)}
        >
          <Text variant="title" numberOfLines={1} style={styles.title}>
            {name}
          </Text>
          <ChevronDown size={18} color={color.dim} />
        </Tap>
      </View>
      {children}
      <View style={[styles.actions, children ? styles.side : undefined]}>
        <IconButton label={t('settings.title')} icon={Settings} onPress={() => router.push('/settings')} />
      </View>
      {picking && <EnginePicker onClose={() => setPicking(false)} />}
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
