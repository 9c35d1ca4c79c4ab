import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RunClass } from '@/core/drag/run';
import { Button } from '@/ui/button';
import { space } from '@/ui/tokens';

/** The ways from a sheet to Time Slips and to the leaderboard. */
export function Links({ engineId, event, onLeave }: Partial<RunClass> & { onLeave(): void }): ReactElement {
  const { t } = useTranslation();
  const go = (pathname: '/slips' | '/leaderboard'): void => {
    onLeave();
    router.navigate({ pathname, params: { engineId, event } });
  };
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs }}>
      <Button kind="quiet" icon={ReceiptText} label={t('slips.title')} onPress={() => go('/slips')} />
      <Button kind="quiet" icon={Trophy} label={t('boards.title')} onPress={() => go('/leaderboard')} />
    </View>
  );
}
