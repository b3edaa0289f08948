import Joi from 'joi';
import { type DefaultValues, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { createFormResolver, type NumberFieldRules } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { validateNumber } from '@/lib/numberInput';

interface NumberFieldDefinition extends NumberFieldRules {
  defaultValue?: number;
}

interface NumberFields<Name extends string> {
  form: UseFormReturn<Record<Name, string>>;
  /** A value is null while its text is invalid, and undefined while its text is empty. */
  values: Record<Name, number | null | undefined>;
}

/** A form without a submit button: each field is validated and parsed while typing. */
export function useNumberFields<Name extends string>(
  definitions: Record<Name, NumberFieldDefinition>,
): NumberFields<Name> {
  const { formatNumberInput } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();

  function mapFields<Value>(getValue: (name: Name) => Value): Record<Name, Value> {
    const entries = (Object.keys(definitions) as Name[]).map((name) => [name, getValue(name)]);
    return Object.fromEntries(entries);
  }

  const defaultTexts = mapFields((name) => formatNumberInput(definitions[name].defaultValue));
  const form = useForm<Record<Name, string>>({
    mode: 'onChange',
    defaultValues: defaultTexts as DefaultValues<Record<Name, string>>,
    resolver: createFormResolver(
      Joi.object(mapFields((name) => createNumberSchema(definitions[name]))),
    ),
  });
  const texts = useWatch({ control: form.control }) as Record<Name, string>;

  const values = mapFields((name) => {
    const result = validateNumber(texts[name], definitions[name]);
    if (result.status === 'empty') return undefined;
    return result.status === 'ok' ? result.value : null;
  });
  return { form, values };
}
