import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings } from '@/api/storage/settings';
import { specLines } from '@/components/garage/specs';
import { useEngine, useGearbox } from '@/components/run/use-machine';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

/** The Garage's figures under the engine's name, where a tablet has room for them. */
export function SpecPlate(): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const gearbox = useGearbox();
  const lines = [
    ...specLines(t, useEngine(), units),
    ...(gearbox ? [t(`engines.gearbox.${gearbox.type}`)] : []),
  ];
  return (
    <View style={{ paddingLeft: space.l, pointerEvents: 'none' }}>
      {lines.map((line) => (
        <Text key={line} variant="caption" tone="dim">
          {line}
        </Text>
      ))}
    </View>
  );
}
