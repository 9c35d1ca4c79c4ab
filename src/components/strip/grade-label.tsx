import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { liveRun } from '@/api/engine';
import { useReading } from '@/components/run/use-run';
import { readShift } from '@/core/drag/read-pass';
import { PASS_SHIFTS, PassPhase, PassSnap, SHIFT_STRIDE, ShiftField } from '@/core/sim/blocks/snapshot/pass';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

const SHOWN_S = 1.3;
const TONES = { early: 'data', good: 'good', late: 'caution' } as const;

/** The index of the shift that has just been made, or −1. */
function recentShift(snapshot: Float64Array): number {
  const last = snapshot[PassSnap.ShiftCount] - 1;
  const agoS = snapshot[PassSnap.ElapsedS] - snapshot[PASS_SHIFTS + last * SHIFT_STRIDE + ShiftField.TimeS];
  return snapshot[PassSnap.Phase] === PassPhase.Run && agoS < SHOWN_S ? last : -1;
}

/** A shift's grade, for a moment. It is a label, and changes nothing. */
export function GradeLabel({ optimalRpms }: { optimalRpms: number[] }): ReactElement | null {
  const { t } = useTranslation();
  const index = useReading(recentShift);
  if (index < 0) return null;
  const { gear, toGear, grade, rpm, optimalRpm } = readShift(liveRun.snapshot, index, optimalRpms);
  return (
    <View testID="grade" role="status" style={[styles.label, { borderColor: color[TONES[grade]] }]}>
      <Text variant="title" tone={TONES[grade]}>{`${t(`strip.grade.${grade}`)} ${gear}→${toGear}`}</Text>
      <Text
        variant="caption"
        tone="dim"
      >{`${rpm < optimalRpm ? '−' : '+'}${Math.abs(rpm - optimalRpm)} rpm`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    marginLeft: 'auto',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.m,
    borderWidth: 1.5,
    backgroundColor: color.glass,
  },
});
