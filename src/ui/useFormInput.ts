import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './Field';
import type { InputProps } from './InputBox';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundInputProps = Pick<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> &
  Pick<FieldProps, 'error'>;

/** A field's props, with the bound ones replaced by `control` and `name`. */
export type FormInputProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> &
  FormBinding<Values, Output> & {
    /** Called after the form has the text, and only for the user's own typing. */
    onChangeText?: (text: string) => void;
  };

/** Binds a text input to a form field. The form's `setFocus(name)` focuses the input. */
export function useFormInput<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
  onChangeText?: (text: string) => void,
): BoundInputProps {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value ?? '',
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
  };
}
