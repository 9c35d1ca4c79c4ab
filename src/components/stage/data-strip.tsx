import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** What the Engineer and Lab levels add. */
export function DataStrip({ engine }: { engine: EngineDef }): ReactElement | null {
  const { t } = useTranslation();
  const level = useSettings((settings) => settings.level);
  const units = useSettings((settings) => settings.units);
  if (level === 'Driver') return null;
  const readings = dataReadings(engine.kind, level, units);
  if (level === 'Lab') readings.push({ name: 'frameRate', read: () => `${frames.measuredHz} Hz` });
  return (
    <View testID="data" style={styles.strip}>
      {readings.map(({ name, read }) => (
        <View key={name} style={{ width: engine.kind === 'car' ? 76 : 92 }}>
          <Text variant="overline" tone="dim" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
            {t(`data.${name}`)}
          </Text>
          <Readout
            testID={name}
            variant="overline"
            tone="data"
            style={styles.figure}
            read={throttled(read)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    rowGap: 2,
    padding: space.xs,
    borderRadius: radius.m,
    backgroundColor: color.glass,
    pointerEvents: 'none',
  },

  name: { textAlign: 'center', letterSpacing: 0, fontSize: 10 },
  figure: { textAlign: 'center', letterSpacing: 0 },
});
