import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeApiError } from '@/api/apiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ErrorState } from '@/ui/ErrorState';
import { ListSkeleton } from '@/ui/ListSkeleton';

/** The loading, offline and error states of a query that has no data yet. */
export function RecordsPlaceholder({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return <ListSkeleton />;

  const isOffline = describeApiError(query.error).code === 'offline';
  return (
    <ErrorState
      variant={isOffline ? 'offline' : 'error'}
      message={isOffline ? undefined : getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
