import type { RecordState } from '@/state/records/recordStore';
import type { IndexEntry } from '@/state/records/recordIndex';
import { memoizeByIdentity } from '@/state/records/memoize';

import type { SyncActivity, SyncFailure } from './syncEngine';

export type SyncStatus = 'conflict' | 'rejected' | SyncFailure | 'syncing' | 'synced';

export interface RecordCounts {
  conflictCount: number;
  rejectedCount: number;
  unsyncedCount: number;
}

/** The records that wait for the user: conflicts and rejected changes. */
export const listBlockedEntries = memoizeByIdentity(
  (entries: RecordState<unknown>['entries']): IndexEntry<unknown>[] =>
    [...entries.values()].filter(
      ({ syncState }) => syncState === 'conflict' || syncState === 'rejected',
    ),
);

/** Returns the one thing that the user most needs to know. */
export function getSyncStatus(activity: SyncActivity, counts: RecordCounts): SyncStatus {
  if (counts.conflictCount > 0) return 'conflict';
  if (counts.rejectedCount > 0) return 'rejected';
  if (activity.failure) return activity.failure;
  // A routine check for changes does not count, or the status would flicker.
  const hasWork = counts.unsyncedCount > 0 || activity.progress || !activity.hasCompletedPull;
  return hasWork ? 'syncing' : 'synced';
}
