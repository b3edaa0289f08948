import { router } from 'expo-router';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createFieldError, createFormResolver } from '@/hooks/fieldSchemas';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/i18n/useTranslation';
import { normalizePhoneNumber } from '@/lib/phoneNumber';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/FormTextField';
import { Stack } from '@/ui/Stack';

import { useSendCode } from './useSendCode';

function createPhoneSchema(message: string): Joi.ObjectSchema {
  return Joi.object({
    phone: Joi.any().custom(
      (text: string, helpers) => normalizePhoneNumber(text) ?? createFieldError(helpers, message),
    ),
  });
}

export function PhoneForm(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm<{ phone: string }>({
    defaultValues: { phone: '' },
    resolver: createFormResolver(createPhoneSchema(t('errors.invalid_phone'))),
  });

  const submitForm = handleSubmit(({ phone }) => {
    sendCode.mutate(phone, {
      onSuccess: (resendAt) => router.navigate({ pathname: '/code', params: { phone, resendAt } }),
    });
  });

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="phone"
        label={t('auth.welcome.phoneLabel')}
        hint={t('auth.welcome.phoneHint')}
        error={sendCode.error ? getErrorMessage(sendCode.error) : undefined}
        prefix="+95"
        placeholder="9 xxx xxx xxx"
        font="number"
        keyboardType="phone-pad"
        autoComplete="tel"
        onChangeText={() => sendCode.isError && sendCode.reset()}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('auth.welcome.sendCode')}
        loading={sendCode.isPending}
        onPress={() => void submitForm()}
      />
    </Stack>
  );
}
