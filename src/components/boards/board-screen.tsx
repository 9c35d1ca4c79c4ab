import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { crashReporter } from '@/api/crash';
import { useOnline } from '@/api/device/online';
import type { LeaderboardClient } from '@/api/leaderboard/client';
import type { Board, BoardQuery, Entry } from '@/api/leaderboard/contract';
import { leaderboard, signOut, useSession } from '@/api/leaderboard/session';
import { useRuns } from '@/api/storage/runs';
import { useSettings } from '@/api/storage/settings';
import { ClassPicker, useChosenClass } from '@/components/slips/class-picker';
import { formatQuantity } from '@/core/units';
import { Button } from '@/ui/button';
import { Column, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

import { askToSignIn } from './posting';

function Row({ entry, isOwn }: { entry: Entry; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const details = [
    t(`engines.gearbox.${entry.gearboxId}`),
    ...(entry.trapSpeedKmh === null ? [] : [formatQuantity('speedKmh', entry.trapSpeedKmh, units)]),
  ];
  return (
    <View testID="entry" accessible style={[styles.row, isOwn && styles.own]}>
      <Text variant="strong" tone="dim" style={styles.rank}>
        {entry.rank}
      </Text>
      <View style={styles.who}>
        <Text variant="strong">{isOwn ? t('boards.you', { alias: entry.alias }) : entry.alias}</Text>
        <Text variant="caption" tone="dim">
          {details.join(' · ')}
        </Text>
      </View>
      <Text variant="title">{entry.elapsedS.toFixed(3)}</Text>
    </View>
  );
}

function Entries({
  client,
  engineId,
  event,
  onRetry,
}: BoardQuery & { client: LeaderboardClient; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const [board, setBoard] = useState<Board | 'failed'>();
  useEffect(
    () => void client.board({ engineId, event }).then(setBoard, () => setBoard('failed')),
    [client, engineId, event],
  );
  if (!board) return <ActivityIndicator aria-label={t('boards.loading')} color={color.accent} />;
  if (board === 'failed')
    return (
      <>
        <Text tone="dim">{t('boards.unreachable')}</Text>
        <Button label={t('common.retry')} onPress={onRetry} />
      </>
    );
  const { entries, own } = board;
  if (entries.length === 0) return <Text tone="dim">{t('boards.empty')}</Text>;
  return (
    <View style={styles.list}>
      {[...entries, ...(own && own.rank > entries.length ? [own] : [])].map((entry) => (
        <Row key={entry.rank} entry={entry} isOwn={entry.rank === own?.rank} />
      ))}
    </View>
  );
}

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = useChosenClass();
  const session = useSession();
  const online = useOnline();
  const posted = useRuns(({ runs }) => runs.filter((run) => run.posted === 'posted').length);
  const [tries, setTries] = useState(0);
  const account = session ? (
    <Button
      kind="quiet"
      label={t('boards.signOut')}
      onPress={() => signOut().catch(crashReporter.recordError)}
    />
  ) : (
    <Button kind="quiet" label={t('boards.signIn')} onPress={askToSignIn} />
  );
  return (
    <Screen title={t('boards.title')} actions={leaderboard && account}>
      <Column>
        <ClassPicker {...choice} />
        {leaderboard && online ? (
          <Entries
            key={[choice.engineId, choice.event, session?.alias, posted, tries].join()}
            client={leaderboard}
            {...choice}
            onRetry={() => setTries(tries + 1)}
          />
        ) : (
          <Text tone="dim">{t(leaderboard ? 'boards.offline' : 'boards.noServer')}</Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    backgroundColor: color.panel,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: color.panel,
  },
  own: { borderColor: color.accent },
  rank: { minWidth: 24, textAlign: 'center' },
  who: { flex: 1 },
});
