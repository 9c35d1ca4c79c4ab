import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { Readout } from '@/components/frames/readout';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { formatQuantity } from '@/core/units';
import { useSize } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Tachometer } from './tachometer';

const SIDES = [
  [
    ['torque', 'torqueNm', PistonSnap.TorqueNm],
    ['power', 'powerKw', PistonSnap.PowerKw],
  ],
  [
    ['manifold', 'pressureKpa', PistonSnap.ManifoldKpa],
    ['fuel', 'flowKgS', Snap.FuelKgS],
  ],
] as const;

/** The tachometer, between two columns of readings. */
export function Cluster({ engine }: { engine: CarEngineDef }): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const [area, onLayout] = useSize();
  const [left, right] = SIDES.map((readings, side) => (
    <View key={side} style={styles.column}>
      {readings.map(([name, quantity, field]) => (
        <View key={name}>
          <Text variant="overline" tone="dim" style={styles.centred}>
            {t(`stage.${name}`)}
          </Text>
          <Readout
            variant="label"
            style={styles.centred}
            read={({ snapshot }) => formatQuantity(quantity, snapshot[field], units)}
          />
        </View>
      ))}
    </View>
  ));
  return (
    <View style={styles.cluster} onLayout={onLayout}>
      {left}
      <View accessible role="img" aria-label={t('stage.tachometer')}>
        {area && <Tachometer redlineRpm={engine.redlineRpm} size={area.height - space.s} />}
        <Readout
          testID="rpm"
          variant="label"
          style={styles.digits}
          read={({ snapshot }) => `${10 * Math.round(snapshot[Snap.Rpm] / 10)} rpm`}
        />
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 160, gap: space.l },
  centred: { textAlign: 'center' },
  digits: { position: 'absolute', left: 0, right: 0, bottom: '9%', textAlign: 'center' },
});
