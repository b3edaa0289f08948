import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchRecords,
  saveRecord,
  saveRecordOrder,
  setRecordArchived,
  type EditorCollection,
  type EditorRecord,
} from '@/api/editor';
import { useUserRuntime } from '@/runtime/hooks';

export function useRecords(collection: EditorCollection): UseQueryResult<EditorRecord[]> {
  const { api } = useUserRuntime();
  return useQuery({
    queryKey: ['editor', collection],
    queryFn: () => fetchRecords(api, collection),
  });
}

/** Returns the function that shows a change in the editor's list and on this phone's screens. */
function useApplyChange(collection: EditorCollection): (changedRecords: EditorRecord[]) => void {
  const { queryClient, reference } = useUserRuntime();
  return (changedRecords) => {
    queryClient.setQueryData<EditorRecord[]>(['editor', collection], (records = []) => {
      const recordsById = new Map([...records, ...changedRecords].map((row) => [row.id, row]));
      return [...recordsById.values()].sort((first, second) => first.order - second.order);
    });
    void queryClient.invalidateQueries();
    void reference.refresh();
  };
}

export function useSaveRecord(
  collection: EditorCollection,
  recordId: string,
  baseVersion: number | undefined,
): UseMutationResult<EditorRecord, Error, Record<string, unknown>> {
  const { api } = useUserRuntime();
  const applyChange = useApplyChange(collection);
  return useMutation({
    mutationFn: (values) => saveRecord(api, collection, recordId, baseVersion, values),
    onSuccess: (record) => applyChange([record]),
  });
}

export function useSetArchived(
  collection: EditorCollection,
  recordId: string,
): UseMutationResult<EditorRecord, Error, boolean> {
  const { api } = useUserRuntime();
  const applyChange = useApplyChange(collection);
  return useMutation({
    mutationFn: (isArchived) => setRecordArchived(api, collection, recordId, isArchived),
    onSuccess: (record) => applyChange([record]),
  });
}

export function useSaveOrder(
  collection: EditorCollection,
): UseMutationResult<EditorRecord[], Error, string[]> {
  const { api, queryClient } = useUserRuntime();
  const applyChange = useApplyChange(collection);
  return useMutation({
    mutationFn: (ids) => saveRecordOrder(api, collection, ids),
    onSuccess: applyChange,
    // After `stale_order`, the list must show what a colleague added or archived.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['editor', collection] }),
  });
}
