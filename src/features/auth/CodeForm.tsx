import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { describeApiError } from '@/api/apiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { formatPhoneNumber } from '@/lib/phoneNumber';
import { normalizeSignInCode } from '@/lib/signInCode';
import { useAppRuntime } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/useToast';

import { ResendButton } from './ResendButton';
import { useHasMascotSpace } from './useHasMascotSpace';
import { useSendCode } from './useSendCode';

interface CodeFormProps {
  phone: string;
  firstResendAt: number;
}

export function CodeForm({ phone, firstResendAt }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { publicApi, settings, localAccounts, signIn } = useAppRuntime();
  const { formatNumber } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const sendCode = useSendCode();
  const hasMascotSpace = useHasMascotSpace();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const [resendAt, setResendAt] = useState(firstResendAt);

  const verifyCode = useMutation({
    async mutationFn(code: string) {
      const { language } = settings.getState();
      const body = { phone, code, language, previousUserId: localAccounts.getUserId(phone) };
      const { data } = await publicApi.post('/auth/verify', body);
      await signIn(data);
    },
  });
  const failure = verifyCode.error && describeApiError(verifyCode.error);
  const isLocked = failure?.code === 'code_locked';

  function submitCode(): void {
    const code = normalizeSignInCode(text);
    setIsMalformed(code === null);
    if (code && !verifyCode.isPending) verifyCode.mutate(code);
  }

  function changeText(changedText: string): void {
    setText(changedText);
    setIsMalformed(false);
    if (verifyCode.isPending) return;
    const code = normalizeSignInCode(changedText);
    // An unchanged code is not sent again, because each request uses up an attempt.
    if (code && code !== normalizeSignInCode(text)) verifyCode.mutate(code);
  }

  function resendCode(): void {
    sendCode.mutate(phone, {
      onSuccess(nextResendAt) {
        setResendAt(nextResendAt);
        setText('');
        verifyCode.reset();
        showToast({ message: t('auth.code.resent') });
      },
    });
  }

  function getFieldError(): string | undefined {
    if (isMalformed) return t('auth.code.format');
    if (!failure) return undefined;
    if (failure.code !== 'code_incorrect') return getErrorMessage(verifyCode.error);
    const attemptsLeft = formatNumber(Number(failure.details?.attemptsLeft));
    return t('auth.code.incorrect', { attemptsLeft });
  }

  const resendButton = (
    <ResendButton
      key={resendAt}
      resendAt={resendAt}
      variant={isLocked ? 'primary' : 'ghost'}
      loading={sendCode.isPending}
      onPress={resendCode}
    />
  );
  const resendError = sendCode.error && (
    <Notice tone="danger" message={getErrorMessage(sendCode.error)} />
  );

  if (isLocked) {
    return (
      <Screen title={t('auth.code.title')} footer={resendButton}>
        <EmptyState
          expression="worried"
          title={t('auth.code.lockedTitle')}
          message={t('errors.code_locked')}
        />
        {resendError}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.code.title')}
      footer={
        <Button label={t('auth.code.verify')} loading={verifyCode.isPending} onPress={submitCode} />
      }
    >
      <Card fill="accent" padding="lg">
        <Row gap="md">
          <Stack flex gap="xxs">
            <Text variant="note">{t('auth.code.sentTo')}</Text>
            <Text variant="numberLarge">{formatPhoneNumber(phone)}</Text>
          </Stack>
          {hasMascotSpace && <Mascot size={60} />}
        </Row>
      </Card>
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.hint')}
        error={getFieldError()}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        placeholder="– – – – – –"
        font="number"
        keyboardType="number-pad"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        autoFocus
      />
      {resendButton}
      {resendError}
    </Screen>
  );
}
