import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePro } from '@/api/purchases/pro';
import { useLooks } from '@/api/storage/looks';
import { useSettings } from '@/api/storage/settings';
import { openOrOffer } from '@/components/pro/pro-offer';
import { useEngine } from '@/components/run/use-machine';
import { changeSettings } from '@/components/settings/change-settings';
import { ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS, type EngineId } from '@/core/catalog/ids';
import { isLocked } from '@/core/entitlement';
import { Button, Tap } from '@/ui/button';
import { useLayout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

import { EnginePicture } from './engine-picture';
import { specLines } from './specs';

const NARROWEST_CARD = 190;

function Card({ id }: { id: EngineId }): ReactElement {
  const { t } = useTranslation();
  const locked = isLocked(id, usePro());
  const loaded = useEngine().id === id;
  const look = useLooks((looks) => looks[id]);
  const units = useSettings((settings) => settings.units);
  const choose = (): void => {
    changeSettings({ selectedEngineId: id });
    router.dismissTo('/');
  };
  return (
    <Tap
      testID={`engine-${id}`}
      aria-selected={loaded}
      style={[styles.card, loaded && styles.loaded]}
      onPress={() => openOrOffer(id, choose)}
    >
      <EnginePicture look={look} />
      <Text variant="strong">{t(`engines.name.${id}`)}</Text>
      {specLines(t, ENGINES[id], units).map((line, i) => (
        <Text key={i} variant="caption" tone={i === 0 ? 'text' : 'dim'}>
          {line}
        </Text>
      ))}
      {locked && (
        <View testID="lock" aria-label={t('common.locked')} style={styles.badge}>
          <Lock size={12} color={color.caution} />
          <Text variant="overline" tone="caution">
            PRO
          </Text>
        </View>
      )}
    </Tap>
  );
}

export function GarageScreen(): ReactElement {
  const { t } = useTranslation();
  const columns = Math.max(Math.floor(useLayout().width / NARROWEST_CARD), 2);
  return (
    <Screen
      title={t('garage.title')}
      actions={
        <Button
          kind="quiet"
          icon={Paintbrush}
          label={t('garage.look')}
          onPress={() => router.push('/look')}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.grid}>
        {ENGINE_IDS.map((id) => (
          <View key={id} style={{ width: `${100 / columns}%`, padding: space.xs }}>
            <Card id={id} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.s },
  card: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: space.m,
    backgroundColor: color.panel,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: color.hairline,
  },
  loaded: { borderColor: color.accent },
  badge: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: color.ground,
  },
});
