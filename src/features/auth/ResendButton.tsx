import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { Button, type ButtonProps } from '@/ui/Button';

import { useCountdown } from './useCountdown';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'loading' | 'onPress'> {
  resendAt: number;
}

export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const remainingSeconds = useCountdown(resendAt);
  const isWaiting = remainingSeconds > 0;
  const label = isWaiting
    ? t('auth.code.resendIn', { seconds: formatNumber(remainingSeconds) })
    : t('auth.code.resend');

  return <Button {...buttonProps} label={label} disabled={isWaiting} />;
}
