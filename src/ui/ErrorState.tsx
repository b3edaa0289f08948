import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  variant?: 'error' | 'offline';
  title?: string;
  message?: string;
  onRetry?: () => void;
  isRetrying?: boolean;
  testID?: string;
}

export function ErrorState({
  variant = 'error',
  title,
  message,
  onRetry,
  isRetrying,
  testID,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      expression={variant === 'offline' ? 'asleep' : 'worried'}
      title={title ?? t(`ui.${variant}Title`)}
      message={message ?? t(`ui.${variant}Message`)}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: RotateCw,
          loading: isRetrying,
          onPress: onRetry,
        }
      }
      testID={testID}
    />
  );
}
