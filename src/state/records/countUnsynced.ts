import type { RecordState } from './recordStore';

/** Counts the records whose latest change exists only on this device, rejected ones included. */
export function countUnsynced({ entries }: Pick<RecordState<unknown>, 'entries'>): number {
  let count = 0;
  for (const entry of entries.values()) if (entry.isPending) count++;
  return count;
}
