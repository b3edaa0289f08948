import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './createStyles';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Fixed text before the value, such as a country code. */
  prefix?: string;
  /** Formatted text below the field, such as "12 / 1,000". */
  counter?: string;
  /** `number` suits digit strings that are not quantities: phone numbers and codes. */
  font?: 'text' | 'number';
}

export function TextField({
  label,
  hint,
  error,
  flex,
  prefix,
  counter,
  font = 'text',
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const leading = prefix ? (
    <>
      <Text variant={font === 'number' ? 'numberLarge' : 'body'} tone="secondary">
        {prefix}
      </Text>
      <View style={styles.prefixDivider} />
    </>
  ) : null;

  return (
    <Field label={label} hint={hint} error={error} flex={flex} counter={counter}>
      <InputBox
        accessibilityLabel={label}
        accessibilityHint={error || hint}
        {...inputProps}
        font={font}
        hasError={Boolean(error)}
        leading={leading}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prefixDivider: { width: 1, height: 24, marginHorizontal: 2, backgroundColor: colors.fieldBorder },
}));
