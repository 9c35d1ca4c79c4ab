import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { crashReporter } from '@/api/crash';
import { liveRun } from '@/api/engine';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { color, space } from '@/ui/tokens';

/** Shown when a screen cannot be drawn, as when 3D cannot start. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    crashReporter.recordError(error);
    // There is no STOP button here, so the engine must not be left running.
    liveRun.reload();
  }, [error]);
  return (
    <View style={styles.screen}>
      <Text role="heading" variant="title">
        {t('common.errorTitle')}
      </Text>
      <Text tone="dim" style={styles.centred}>
        {t('common.errorBody')}
      </Text>
      <Text variant="caption" tone="dim" style={styles.centred}>
        {error.message}
      </Text>
      <Button kind="primary" label={t('common.retry')} onPress={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
    backgroundColor: color.ground,
  },
  centred: { textAlign: 'center' },
});
