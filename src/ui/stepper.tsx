import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Text } from './text';
import { color, radius } from './tokens';

interface StepperProps {
  value: number;
  least: number;
  most: number;
  step: number;
  unit: string;
  onChange(value: number): void;
}

export function Stepper({ value, least, most, step, unit, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.track}>
      <IconButton
        label={t('common.less')}
        icon={Minus}
        disabled={value - step < least}
        onPress={() => onChange(value - step)}
      />
      <Text variant="strong" aria-live="polite">{`${value} ${unit}`}</Text>
      <IconButton
        label={t('common.more')}
        icon={Plus}
        disabled={value + step > most}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: color.ground,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: color.hairline,
  },
});
