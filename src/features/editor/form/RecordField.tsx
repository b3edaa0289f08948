import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useTranslation } from '@/i18n/useTranslation';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { FormSelectField } from '@/ui/FormSelectField';
import { FormTextField } from '@/ui/FormTextField';

import type { FieldOption, FieldSpec } from '../collections/types';
import { AwBandsField } from './AwBandsField';
import type { BoundFieldProps, FormValues, ParsedValues } from './formValues';
import { MarkdownField } from './MarkdownField';
import { MultiChoiceField } from './MultiChoiceField';

interface RecordFieldProps {
  field: FieldSpec;
  control: Control<FormValues, unknown, ParsedValues>;
  /** Focuses the following field; absent when that field takes no typing. */
  onNext?: () => void;
}

export function RecordField({ field, control, onNext }: RecordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { name, hintKey, shownWhen } = field;
  const isShown = useWatch({
    control,
    compute: (values: FormValues) => !shownWhen || values[shownWhen.name] === shownWhen.value,
  });
  if (!isShown) return null;

  const label = t(`editor.fields.${name}`);
  const props: BoundFieldProps = { control, name, label, hint: hintKey && t(hintKey) };
  const isOptional = field.kind === 'textList' || ('isOptional' in field && field.isOptional);
  const inputProps = { ...props, placeholder: isOptional ? t('editor.form.optional') : undefined };
  const translateOptions = (options: FieldOption[]) =>
    options.map(({ labelKey, ...option }) => ({ ...option, label: t(labelKey) }));

  switch (field.kind) {
    case 'text':
      return field.isMultiline ? (
        <FormTextField {...inputProps} multiline />
      ) : (
        <FormTextField {...inputProps} onNext={onNext} />
      );
    case 'textList':
      return <FormTextField {...inputProps} autoCapitalize="none" onNext={onNext} />;
    case 'phone':
      return <FormTextField {...inputProps} font="number" inputMode="tel" onNext={onNext} />;
    case 'number':
      return <FormNumberField {...inputProps} unit={field.unit} onNext={onNext} />;
    case 'choice':
      return field.control === 'chips' ? (
        <FormChipGroup {...props} layout="wrap" options={translateOptions(field.options)} />
      ) : (
        <FormSelectField {...props} options={translateOptions(field.options)} />
      );
    case 'multiChoice':
      return <MultiChoiceField {...props} options={translateOptions(field.options)} />;
    case 'markdown':
      return <MarkdownField {...props} acceptsImages={field.acceptsImages} />;
    case 'awBands':
      return <AwBandsField {...props} />;
  }
}
