import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // A request always starts and fails once, so that screens show "Offline" instead of waiting.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
}
