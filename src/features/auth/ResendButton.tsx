import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, type ButtonProps } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useCountdown } from './useCountdown';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'loading' | 'onPress'> {
  resendAt: number;
}

/** Shows the countdown until `resendAt`, then the button. */
export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const remainingSeconds = useCountdown(resendAt);

  if (remainingSeconds === 0) return <Button {...buttonProps} label={t('auth.code.resend')} />;
  return (
    <Stack padding="md">
      <Text role="timer" variant="bodyStrong" tone="secondary" align="center">
        {t('auth.code.resendIn', { seconds: formatNumber(remainingSeconds) })}
      </Text>
    </Stack>
  );
}
