import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

const COMPACT_WIDTH = 100;

export interface NumberFieldProps extends FieldProps, InputProps {
  unit?: string;
  /**
   * A narrow, right-aligned field for a table column. `label` only names it for screen readers,
   * and `error` only marks it: the row shows the message.
   */
  compact?: boolean;
}

/** Holds the text as typed; the form parses it. */
export function NumberField({
  label,
  hint,
  error,
  flex,
  unit,
  compact,
  ...inputProps
}: NumberFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const unitText = unit ? (
    <Text variant="caption" tone="secondary">
      {unit}
    </Text>
  ) : null;
  const input = (
    <InputBox
      accessibilityLabel={label}
      accessibilityHint={error || hint}
      keyboardType="decimal-pad"
      selectTextOnFocus
      autoCorrect={false}
      {...inputProps}
      font="number"
      compact={compact}
      hasError={Boolean(error)}
      trailing={unitText}
    />
  );

  if (compact) return <View style={{ width: COMPACT_WIDTH * fontScale }}>{input}</View>;
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      {input}
    </Field>
  );
}
