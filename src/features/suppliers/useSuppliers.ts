import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchSuppliers } from '@/api/suppliers';
import type { Supplier } from '@/api/types';
import { useUserRuntime } from '@/runtime/hooks';

// Without it, opening a supplier would fetch the directory again.
const STALE_TIME_MS = 5 * 60_000;

/** Fetches the whole directory, so that a filter or a search needs no further request. */
export function useSuppliers(): UseQueryResult<Supplier[]> {
  const { api } = useUserRuntime();
  return useQuery({
    queryKey: ['suppliers'],
    queryFn: () => fetchSuppliers(api),
    staleTime: STALE_TIME_MS,
  });
}
