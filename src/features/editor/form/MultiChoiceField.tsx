import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/ui/Chip';
import type { ChipOption } from '@/ui/ChipGroup';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';

import type { BoundFieldProps } from './formValues';

export function MultiChoiceField({
  control,
  name,
  options,
  ...fieldProps
}: BoundFieldProps & { options: ChipOption<string | null>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValues = field.value as (string | null)[];

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Row wrap>
        {options.map(({ value, label }) => {
          const isSelected = selectedValues.includes(value);
          const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              icon={isSelected ? Check : undefined}
              selected={isSelected}
              onPress={() => field.onChange(isSelected ? otherValues : [...otherValues, value])}
            />
          );
        })}
      </Row>
    </Field>
  );
}
