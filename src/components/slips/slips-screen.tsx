import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { crashReporter } from '@/api/crash';
import { deleteRun, useRuns } from '@/api/storage/runs';
import { GEARBOX_TYPES } from '@/core/catalog/ids';
import { bestRun, type Run } from '@/core/drag/run';
import { Button, IconButton, Tap } from '@/ui/button';
import { columnStyle, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { color, radius, space } from '@/ui/tokens';

import { ClassPicker, useChosenClass } from './class-picker';
import { slipDate } from './slip-lines';
import { SlipSheet } from './slip-sheet';

function Row({
  run,
  isBest,
  onOpen,
  onDelete,
}: {
  run: Run;
  isBest: boolean;
  onOpen(): void;
  onDelete(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="run" style={styles.row}>
      <Tap style={styles.summary} onPress={onOpen}>
        <Text variant="title">
          {`${run.elapsedS.toFixed(3)} s  `}
          {(run.foul || isBest) && (
            <Text variant="overline" tone={run.foul ? 'warning' : 'good'}>
              {t(run.foul ? 'slips.foul' : 'slips.best')}
            </Text>
          )}
        </Text>
        <Text variant="caption" tone="dim">
          {[
            slipDate(run),
            t(`engines.gearbox.${run.gearboxId}`),
            ...(run.posted === 'no' ? [] : [t(`boards.state.${run.posted}`)]),
          ].join(' · ')}
        </Text>
      </Tap>
      <IconButton label={t('slips.delete')} icon={Trash} tone="dim" onPress={onDelete} />
    </View>
  );
}

function Confirm({ run, onClose }: { run: Run; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const remove = (): void => {
    onClose();
    deleteRun(run.id).catch((error: unknown) => {
      crashReporter.recordError(error);
      showToast(t('slips.notDeleted'));
    });
  };
  const footer = (
    <>
      <Button label={t('common.cancel')} style={styles.half} onPress={onClose} />
      <Button kind="danger" label={t('slips.confirm')} style={styles.half} onPress={remove} />
    </>
  );
  return (
    <Sheet title={t('slips.deleteTitle')} onClose={onClose} footer={footer}>
      <Text>{t('slips.deleteBody', { time: run.elapsedS.toFixed(3) })}</Text>
    </Sheet>
  );
}

export function SlipsScreen(): ReactElement {
  const { t } = useTranslation();
  const { engineId, event } = useChosenClass();
  const all = useRuns((state) => state.runs);
  const runs = useMemo(
    () => all.filter((run) => run.engineId === engineId && run.event === event),
    [all, engineId, event],
  );
  const bests = GEARBOX_TYPES.map((gearboxId) => bestRun(runs, { engineId, event, gearboxId }));
  const [opened, setOpened] = useState<Run>();
  const [doomed, setDoomed] = useState<Run>();
  return (
    <Screen title={t('slips.title')}>
      <FlatList
        data={runs}
        extraData={bests}
        contentContainerStyle={[columnStyle, styles.list]}
        ListHeaderComponent={<ClassPicker engineId={engineId} event={event} />}
        ListEmptyComponent={<Text tone="dim">{t('slips.empty')}</Text>}
        renderItem={({ item }) => (
          <Row
            run={item}
            isBest={bests.includes(item)}
            onOpen={() => setOpened(item)}
            onDelete={() => setDoomed(item)}
          />
        )}
      />
      {opened && <SlipSheet run={opened} onClose={() => setOpened(undefined)} />}
      {doomed && <Confirm run={doomed} onClose={() => setDoomed(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: color.panel, borderRadius: radius.m },
  summary: { flex: 1, padding: space.m },
  half: { flex: 1 },
});
