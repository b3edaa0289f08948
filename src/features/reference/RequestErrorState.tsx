import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeApiError } from '@/api/apiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/i18n/useTranslation';
import { ErrorState } from '@/ui/ErrorState';

export interface RequestErrorStateProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  /** Says why this screen needs a connection. */
  offlineMessage?: string;
}

/** Stands in for content whose request failed, and offers to repeat the request. */
export function RequestErrorState({ query, offlineMessage }: RequestErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retryProps = { isRetrying: query.isFetching, onRetry: () => void query.refetch() };

  if (describeApiError(query.error).code === 'offline') {
    return (
      <ErrorState
        variant="offline"
        title={t('common.offline')}
        message={offlineMessage}
        {...retryProps}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} {...retryProps} />;
}
