import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListSkeleton } from '@/ui/ListSkeleton';

import { RequestErrorState, type RequestErrorStateProps } from './RequestErrorState';

interface QueryPlaceholderProps extends RequestErrorStateProps {
  query: RequestErrorStateProps['query'] & Pick<UseQueryResult, 'isError'>;
}

/** The loading, offline and error states of a query that has no data to show yet. */
export function QueryPlaceholder(props: QueryPlaceholderProps): ReactNode {
  return props.query.isError ? <RequestErrorState {...props} /> : <ListSkeleton />;
}
