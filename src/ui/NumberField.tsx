import { useState, type ReactNode } from 'react';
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
  onChangeText,
  onBlur,
  ...inputProps
}: NumberFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [hasTyped, setHasTyped] = useState(false);
  const unitText = unit ? (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
      {unit}
    </Text>
  ) : null;
  const input = (
    <InputBox
      accessibilityLabel={label}
      accessibilityHint={error || hint}
      keyboardType="decimal-pad"
      // Android also selects the text at the next layout, such as the change of font for a Myanmar
      // digit. The following keystroke would then replace the digits typed so far.
      selectTextOnFocus={!hasTyped}
      autoCorrect={false}
      {...inputProps}
      onChangeText={(text) => {
        setHasTyped(true);
        onChangeText(text);
      }}
      onBlur={(event) => {
        setHasTyped(false);
        onBlur?.(event);
      }}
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
