import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { useFormInput, type FormInputProps } from './useFormInput';

export function FormNumberField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormInputProps<NumberFieldProps, Values, Output>): ReactNode {
  const inputProps = useFormInput({ control, name }, onChangeText);
  return (
    <NumberField {...fieldProps} {...inputProps} error={inputProps.error ?? fieldProps.error} />
  );
}
