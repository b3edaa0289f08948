import Joi from 'joi';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { createFormResolver, type NumberFieldRules } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { FormNumberField } from '@/ui/FormNumberField';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface NumberSheetProps {
  title: string;
  label: string;
  unit: string;
  hint?: string;
  initialText: string;
  rules: Omit<NumberFieldRules, 'isOptional'>;
  /** A second footer button. */
  footerAction?: ReactNode;
  /** Must unmount the sheet once `value` is accepted. */
  onSubmit: (value: number) => void;
  onClose: () => void;
}

/** Asks for one number. It is open for as long as it is mounted. */
export function NumberSheet({
  title,
  initialText,
  rules,
  footerAction,
  onSubmit,
  onClose,
  ...fieldProps
}: NumberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createNumberSchema } = useFieldSchemas();
  const { control, handleSubmit } = useForm<{ value: string }, unknown, { value: number }>({
    defaultValues: { value: initialText },
    resolver: createFormResolver(Joi.object({ value: createNumberSchema(rules) })),
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit(({ value }) => onSubmit(value));

  return (
    <Sheet
      visible
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Row>
          <Button flex label={t('common.done')} onPress={() => void submitForm()} />
          {footerAction}
        </Row>
      }
    >
      <FormNumberField
        {...fieldProps}
        control={control}
        name="value"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
