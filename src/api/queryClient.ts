import { QueryClient } from '@tanstack/react-query';

import { describeApiError } from './apiError';

const OUTAGE_REFETCH_INTERVAL_MS = 15_000;

/** The server returns without any change in the phone's network, so only polling notices it. */
export function getOutageRefetchInterval(error: unknown): number | false {
  return describeApiError(error).code === 'service_unavailable' && OUTAGE_REFETCH_INTERVAL_MS;
}

export function createQueryClient(): QueryClient {
  // A request always starts and fails once, so that screens show "Offline" instead of waiting.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...requestOptions,
        refetchInterval: ({ state }) => getOutageRefetchInterval(state.error),
      },
      mutations: requestOptions,
    },
  });
}
