import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { Drawing } from '@/components/frames/drawing';
import { SlipSheet } from '@/components/slips/slip-sheet';
import type { Gearbox } from '@/core/catalog/cars/schema';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { optimalShiftRpms } from '@/core/drag/grades';
import { FIGURES } from '@/core/figures';
import type { Box } from '@/ui/layout';
import { space } from '@/ui/tokens';

import { GradeLabel } from './grade-label';
import { LaunchButton } from './launch-button';
import { BOARD_HEIGHT, timingBoard } from './timing-board';
import { Tree } from './tree';
import { type FinishedPass, usePass } from './use-pass';
import { useLaunchRpm } from './use-strip';

interface StripProps {
  engine: CarEngineDef;
  gearbox: Gearbox;
  area: Box;
  button: Box;
}

/** A thumb may still be shifting as the car crosses the line, so nothing takes a tap for this long after. */
const SLIP_AFTER_MS = 800;
const WIDEST_BOARD = 560;
const TREE_WIDTH = 66;

/** The timing strip, over the live Stage. */
export function Strip({ engine, gearbox, area, button }: StripProps): ReactElement {
  const { t } = useTranslation();
  const event = useSettings((settings) => settings.dragEvent);
  const units = useSettings((settings) => settings.units);
  const runClass = useMemo(
    () => ({ engineId: engine.carId, gearboxId: gearbox.id, event }),
    [engine, gearbox, event],
  );
  const optimalRpms = useMemo(
    () => optimalShiftRpms(FIGURES[engine.id].torque, gearbox.ratios),
    [engine, gearbox],
  );
  const { opponent, finished, stage, dismiss } = usePass(runClass, optimalRpms);
  const [slip, setSlip] = useState<FinishedPass>();
  useEffect(() => {
    const timer = setTimeout(() => setSlip(finished), SLIP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [finished]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Where there is no room under the board, the tree stands beside it.
  const short = area.height < BOARD_HEIGHT + 170;
  const width = Math.min(area.width - 2 * space.s - (short ? TREE_WIDTH : 0), WIDEST_BOARD);
  const board = useMemo(
    () =>
      timingBoard({
        width,
        event,
        opponent,
        optimalRpms,
        units,
        lanes: [t('strip.lane.you'), t(`strip.lane.${opponent?.lane.kind ?? 'none'}`)],
      }),
    [width, event, opponent, optimalRpms, units, t],
  );
  return (
    <>
      <View style={[styles.over, area]}>
        <View testID="board" style={short ? styles.right : styles.centred}>
          <Drawing size={{ width, height: BOARD_HEIGHT }} layers={board} />
        </View>
        <GradeLabel optimalRpms={optimalRpms} />
        <View style={[styles.tree, { top: short ? 0 : BOARD_HEIGHT + space.s }]}>
          <Tree bulbSize={area.height > 420 ? 34 : 20} />
        </View>
      </View>
      <LaunchButton
        box={button}
        launchRpm={useLaunchRpm(engine)}
        onStage={() => (!finished || slip === finished) && stage()}
      />
      {finished && slip === finished && (
        <SlipSheet run={finished.run} trace={finished.trace} onClose={dismiss} onAgain={stage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', gap: space.s, paddingHorizontal: space.s, pointerEvents: 'none' },
  centred: { alignSelf: 'center' },
  right: { alignSelf: 'flex-end' },
  tree: { position: 'absolute', left: space.s },
});
