import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from './SelectField';
import type { FormBinding } from './useFormInput';

export function FormSelectField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> &
  Omit<SelectFieldProps<string | number | null>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
