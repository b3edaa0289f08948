import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import type { FormBinding } from './useFormInput';

export function FormChipGroup<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> &
  Omit<ChipGroupProps<string | number | null>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
