import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePro } from '@/api/purchases/pro';
import { openOrOffer } from '@/components/pro/pro-offer';
import { useListenPosition } from '@/components/run/use-machine';
import { changeSettings } from '@/components/settings/change-settings';
import { LISTEN_POSITIONS } from '@/core/choices';
import { isLocked } from '@/core/entitlement';
import { Tap } from '@/ui/button';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

export function ListeningChips(): ReactElement {
  const { t } = useTranslation();
  const heard = useListenPosition();
  const pro = usePro();
  return (
    <View role="radiogroup" aria-label={t('stage.listening')} style={styles.row}>
      {LISTEN_POSITIONS.map((position) => (
        <Tap
          key={position}
          role="radio"
          aria-checked={position === heard}
          onPress={() => openOrOffer(position, () => changeSettings({ listenPos: position }))}
        >
          <View style={[styles.chip, position === heard && styles.heard]}>
            <Text variant="label" tone={position === heard ? 'accent' : 'dim'} maxFontSizeMultiplier={1.1}>
              {t(`stage.position.${position}`)}
            </Text>
            {isLocked(position, pro) && <Lock size={12} color={color.dim} aria-label={t('common.locked')} />}
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xs, pointerEvents: 'box-none' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    height: 28,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.glass,
  },
  heard: { borderColor: color.accent },
});
