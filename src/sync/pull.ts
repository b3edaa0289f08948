import type { ApiSchemas } from '@/api/types';
import { sumBy } from '@/lib/sumBy';
import { listRevisionIds, type StoredRecord } from '@/state/records/storedRecord';

import { readCheckpoint, writeCheckpoint, type Checkpoint } from './checkpoint';
import {
  COLLECTION_NAMES,
  createSyncedRecord,
  getEpoch,
  type ServerRecord,
  type SyncContext,
  type SyncedStore,
} from './protocol';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

/**
 * Stores every change after the checkpoint, and calls `onProgress` after each page but the last.
 * Returns the number of records that it queued because the server has lost them.
 */
export async function pullChanges(
  context: SyncContext,
  onProgress: (progress: PullProgress) => void,
): Promise<number> {
  const { api, storage, stores, link, signal } = context;
  let checkpoint = getStartCheckpoint(context);
  let receivedCount = 0;

  for (;;) {
    const params = { since: checkpoint.cursor };
    const { data: page } = await link.runRequest((timeout) =>
      api.get<ApiSchemas['PullResponse']>('/sync/pull', { params, signal, timeout }),
    );
    for (const name of COLLECTION_NAMES) {
      storeRecords(stores[name], page[name]);
      receivedCount += page[name].length;
    }
    checkpoint = { ...checkpoint, cursor: page.cursor };
    if (page.remainingCount === 0) return completePull(context, checkpoint);
    writeCheckpoint(storage, checkpoint);
    onProgress({ receivedCount, totalCount: receivedCount + page.remainingCount });
  }
}

/** After a record was quarantined, only a pull from the start brings its server copy back. */
function getStartCheckpoint({ storage, stores }: SyncContext): Checkpoint {
  const checkpoint = readCheckpoint(storage);
  const quarantineCount = sumBy(
    COLLECTION_NAMES,
    (name) => stores[name].state.getState().quarantineCount,
  );
  if (quarantineCount === checkpoint.quarantineCount) return checkpoint;
  return { ...checkpoint, cursor: undefined, quarantineCount };
}

function storeRecords(store: SyncedStore, records: ServerRecord[]): void {
  const updates = records
    .filter((record) => shouldReplace(store.read(record.key), record))
    .map((record) => [record.key, createSyncedRecord(record)] as const);
  store.write(new Map(updates));
}

function shouldReplace(local: StoredRecord<unknown> | undefined, remote: ServerRecord): boolean {
  if (!local) return true;
  // The push of a pending record returns the merge of both sides.
  if (local.isPending) return false;
  if (getEpoch(local.baseVersion) === getEpoch(remote.version)) {
    return local.baseVersion !== remote.version;
  }
  // The server was restored, so a copy that differs may be the older one.
  return listRevisionIds(local).join() === listRevisionIds(remote).join();
}

function completePull({ storage, stores }: SyncContext, checkpoint: Checkpoint): number {
  const epoch = getEpoch(checkpoint.cursor ?? null);
  let queuedCount = 0;
  if (epoch !== checkpoint.completedEpoch) {
    for (const name of COLLECTION_NAMES) queuedCount += queueOtherEpochs(stores[name], epoch);
  }
  writeCheckpoint(storage, { ...checkpoint, completedEpoch: epoch });
  return queuedCount;
}

/** Queues the records that a full pull of `epoch` did not confirm, and returns their number. */
function queueOtherEpochs(store: SyncedStore, epoch: string | undefined): number {
  const updates = new Map<string, StoredRecord<unknown>>();
  for (const key of store.state.getState().entries.keys()) {
    const record = store.read(key);
    if (record && !record.isPending && getEpoch(record.baseVersion) !== epoch) {
      updates.set(key, { ...record, isPending: true });
    }
  }
  store.write(updates);
  return updates.size;
}
