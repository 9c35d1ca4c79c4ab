import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented, type SegmentedProps } from './segmented';
import { Text } from './text';
import { color, radius, space } from './tokens';

/** A titled panel of fields. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text role="heading" variant="label" tone="dim">
        {title}
      </Text>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

interface FieldProps {
  label: string;
  /** A line under the input that says what the present value does. */
  hint?: string;
}

export function Field({ label, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text>{label}</Text>
      {children}
      {hint !== undefined && (
        <Text variant="caption" tone="dim">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function ChoiceField<Value extends string>({
  hint,
  ...props
}: FieldProps & SegmentedProps<Value>): ReactElement {
  return (
    <Field label={props.label} hint={hint}>
      <Segmented {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
  panel: { gap: space.l, padding: space.l, backgroundColor: color.panel, borderRadius: radius.l },
});
