import dayjs from 'dayjs';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { crashReporter } from '@/api/crash';
import { shareImage } from '@/api/device/share';
import { readGhost, useRuns } from '@/api/storage/runs';
import { useSettings } from '@/api/storage/settings';
import { PostButton } from '@/components/boards/post-button';
import { Drawing, type Layers } from '@/components/frames/drawing';
import { bestRun, type Run } from '@/core/drag/run';
import type { TraceSample } from '@/core/drag/trace';
import { Button, IconButton } from '@/ui/button';
import { toPng } from '@/ui/draw/pen';
import { useLayout } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { Links } from './links';
import { slipLines, spokenSlip } from './slip-lines';
import { ticket } from './ticket';

interface SlipSheetProps {
  run: Run;
  /** Without it, the stored one is read. */
  trace?: TraceSample[];
  onClose(): void;
  onAgain?(): void;
}

export function SlipSheet({ run, trace: given, onClose, onAgain }: SlipSheetProps): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const isBest = useRuns(({ runs }) => bestRun(runs, run)?.id === run.id);
  const [trace, setTrace] = useState(given);
  useEffect(() => {
    if (!given) readGhost(run.id).then(setTrace, crashReporter.recordError);
  }, [given, run.id]);
  const lines = useMemo(() => slipLines(t, run, isBest, units), [t, run, isBest, units]);
  const slip = useMemo(() => ticket(t, run, lines, trace, units), [t, run, lines, trace, units]);
  const zoom = Math.min((useLayout().width - 52) / slip.width, 1.1);
  const layers = useMemo(
    (): Layers => ({ face: (pen) => pen.at(0, 0, () => slip.draw(pen), 0, zoom) }),
    [slip, zoom],
  );
  const share = (): Promise<void> =>
    shareImage(
      `time-slip-${dayjs(run.startedAt).format('YYYYMMDD-HHmmss')}.png`,
      toPng(slip, 3, slip.draw),
    ).catch((error: unknown) => {
      crashReporter.recordError(error);
      showToast(t('slips.notShared'));
    });
  const footer = (
    <>
      <IconButton label={t('slips.share')} icon={Share} onPress={share} />
      <PostButton id={run.id} />
      {onAgain && <Button kind="primary" label={t('slips.again')} onPress={onAgain} />}
    </>
  );
  return (
    <Sheet
      title={[`${run.elapsedS.toFixed(3)} s`, ...lines.verdicts.slice(0, 1)].join(' · ')}
      onClose={onClose}
      footer={footer}
    >
      <View
        testID="slip"
        accessible
        role="img"
        aria-label={spokenSlip(lines)}
        style={{ alignSelf: 'center' }}
      >
        <Drawing size={{ width: zoom * slip.width, height: zoom * slip.height }} layers={layers} />
      </View>
      <Links engineId={run.engineId} event={run.event} onLeave={onClose} />
    </Sheet>
  );
}
