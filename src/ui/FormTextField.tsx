import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFormInput, type FormInputProps } from './useFormInput';

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormInputProps<TextFieldProps, Values, Output>): ReactNode {
  const inputProps = useFormInput({ control, name }, onChangeText);
  return <TextField {...fieldProps} {...inputProps} error={inputProps.error ?? fieldProps.error} />;
}
