import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RequestErrorState } from '@/features/reference/RequestErrorState';
import { ListSkeleton } from '@/ui/ListSkeleton';

/** The loading, offline and error states of a query that has no data yet. */
export function RecordsPlaceholder({ query }: { query: UseQueryResult<unknown> }): ReactNode {
  return query.isError ? <RequestErrorState query={query} /> : <ListSkeleton />;
}
