import Joi from 'joi';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { MAX_REASON_LENGTH } from '@/api/questions';
import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

const COMMON_REASONS = ['needsDetail', 'offTopic', 'needsExpert'] as const;

interface RejectSheetProps {
  visible: boolean;
  isSending: boolean;
  errorMessage?: string;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** The typed reason stays while the sheet is closed, so closing it needs no confirmation. */
export function RejectSheet(props: RejectSheetProps): ReactNode {
  const { visible, isSending, errorMessage, onReject, onClose } = props;
  const { t } = useTranslation();
  const { createTextSchema } = useFieldSchemas();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { reason: '' },
    resolver: createFormResolver<{ reason: string }, { reason: string }>(
      Joi.object({ reason: createTextSchema({ maxLength: MAX_REASON_LENGTH }) }),
    ),
  });
  const typedReason = useWatch({ control, name: 'reason' });

  return (
    <Sheet
      visible={visible}
      height="full"
      title={t('review.reject.title')}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant="danger"
            label={t('review.reject.send')}
            loading={isSending}
            onPress={handleSubmit(({ reason }) => onReject(reason))}
          />
        </>
      }
    >
      <Row wrap>
        {COMMON_REASONS.map((name) => {
          const reason = t(`review.reject.reasons.${name}.text`);
          return (
            <Chip
              key={name}
              label={t(`review.reject.reasons.${name}.label`)}
              selected={typedReason === reason}
              onPress={() => setValue('reason', reason, { shouldValidate: true })}
            />
          );
        })}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        multiline
        label={t('review.reject.reason')}
        hint={t('review.reject.hint')}
      />
    </Sheet>
  );
}
