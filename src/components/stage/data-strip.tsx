import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { Readout } from '@/components/frames/readout';
import { frames } from '@/components/frames/use-frames';
import type { EngineDef } from '@/core/catalog/engines';
import { dataReadings } from '@/core/instruments/data';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { Text } from '@/ui/text';
import { color, radius, space } from '@/ui/tokens';

const REFRESH_HZ = 8;

/** A figure that changes no faster than it can be read. */
function throttled(read: (snapshot: Float64Array) => string): (frame: { snapshot: Float64Array }) => string {
  let [tick, text] = [NaN, ''];
  return ({ snapshot }) => {
    const now = Math.floor(snapshot[Snap.TimeS] * REFRESH_HZ);
    if (now !== tick) [tick, text] = [now, read(snapshot)];
    return text;
  };
}

/** What the Engineer and Lab levels add. With `oneRow` it scrolls sideways, to leave the engine in view. */
export function DataStrip({ engine, oneRow }: { engine: EngineDef; oneRow: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const level = useSettings((settings) => settings.level);
  const units = useSettings((settings) => settings.units);
  if (level === 'Driver') return null;
  const readings = dataReadings(engine.kind, level, units);
  if (level === 'Lab') readings.push({ name: 'frameRate', read: () => `${frames.measuredHz} Hz` });
  const isCar = engine.kind === 'car';
  const cells = readings.map(({ name, read }) => (
    <View key={name} style={{ width: isCar ? 76 : 94 }}>
      <Text
        variant="overline"
        tone="dim"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.line, styles.small]}
      >
        {t(`data.${name}`)}
      </Text>
      <Readout
        testID={name}
        variant="overline"
        tone="data"
        style={[styles.line, !isCar && styles.small]}
        read={throttled(read)}
      />
    </View>
  ));
  return oneRow ? (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.row}>
      {cells}
    </ScrollView>
  ) : (
    <View style={[styles.strip, styles.row, styles.wrapped]}>{cells}</View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.m,
    backgroundColor: color.glass,
  },
  row: { flexDirection: 'row', padding: space.xs },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 2, pointerEvents: 'none' },
  line: { textAlign: 'center', letterSpacing: 0 },
  small: { fontSize: 10 },
});
