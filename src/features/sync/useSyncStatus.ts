import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';

import { useUnsyncedCount } from '@/hooks/useUnsyncedCount';
import { useUserRuntime } from '@/runtime/hooks';
import type { RecordKind } from '@/state/records/recordStore';
import type { SyncState } from '@/state/records/storedRecord';
import {
  getSyncStatus,
  listBlockedEntries,
  type RecordCounts,
  type SyncStatus,
} from '@/sync/syncStatus';
import type { IconComponent } from '@/ui/Icon';
import type { StatusTone } from '@/ui/tones';

/** How the account's status and each record's state look. */
export const STATUS_STYLES = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: CloudSync, tone: 'info' },
  local: { icon: Smartphone, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  server: { icon: CloudOff, tone: 'warning' },
  conflict: { icon: GitCompareArrows, tone: 'warning' },
  storage: { icon: CloudAlert, tone: 'danger' },
  rejected: { icon: CloudAlert, tone: 'danger' },
} satisfies Record<SyncStatus | SyncState, { icon: IconComponent; tone: StatusTone }>;

export interface BlockedRecord {
  kind: RecordKind;
  key: string;
  syncState: SyncState;
}

export function useSyncStatus(): RecordCounts & {
  status: SyncStatus;
  blockedRecords: BlockedRecord[];
} {
  const { sync, recipes, prices } = useUserRuntime();
  const recipeEntries = useStore(recipes.records.state, (state) => state.entries);
  const priceEntries = useStore(prices.records.state, (state) => state.entries);
  const unsyncedCount = useUnsyncedCount();

  const blockedRecords: BlockedRecord[] = [
    ...listBlockedEntries(recipeEntries).map((entry) => ({ ...entry, kind: 'recipe' as const })),
    ...listBlockedEntries(priceEntries).map((entry) => ({ ...entry, kind: 'price' as const })),
  ];
  const conflictCount = blockedRecords.filter(({ syncState }) => syncState === 'conflict').length;
  const rejectedCount = blockedRecords.length - conflictCount;
  const counts = { conflictCount, rejectedCount, unsyncedCount };
  const status = useStore(sync.activity, (activity) => getSyncStatus(activity, counts));
  return { ...counts, status, blockedRecords };
}
