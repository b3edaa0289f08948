import { describeApiError } from '@/api/apiError';
import type { ApiSchemas } from '@/api/types';
import type { StoredRecord } from '@/state/records/storedRecord';

import {
  COLLECTION_NAMES,
  createSyncedRecord,
  type CollectionName,
  type SyncContext,
  type SyncedStore,
} from './protocol';

const BATCH_CHANGE_COUNT = 200;

interface QueuedChange {
  key: string;
  record: StoredRecord<unknown>;
}

type PushResult = ApiSchemas['PushResponse'][CollectionName][number];

/** Sends every pending record. A rejected one is sent again only with `includeRejected`. */
export async function pushChanges(context: SyncContext, includeRejected: boolean): Promise<void> {
  const { batchByteCount } = context.link.getLimits();
  for (const name of COLLECTION_NAMES) {
    const store = context.stores[name];
    for (const batch of splitIntoBatches(readQueue(store, includeRejected), batchByteCount)) {
      storeResults(store, batch, await sendBatch(context, name, batch));
    }
  }
}

/** Queues every record as one that the server has never seen. */
export function queueAsNew(store: SyncedStore): void {
  const updates = new Map<string, StoredRecord<unknown>>();
  for (const key of store.state.getState().entries.keys()) {
    const record = store.read(key);
    if (record) updates.set(key, { ...record, baseVersion: null, isPending: true });
  }
  store.write(updates);
}

function* readQueue(store: SyncedStore, includeRejected: boolean): Generator<QueuedChange> {
  for (const { key, isPending } of store.state.getState().entries.values()) {
    const record = isPending ? store.read(key) : undefined;
    if (record && (includeRejected || record.rejectionCode === undefined)) yield { key, record };
  }
}

function* splitIntoBatches(
  changes: Iterable<QueuedChange>,
  maxByteCount: number,
): Generator<QueuedChange[]> {
  let batch: QueuedChange[] = [];
  let batchByteCount = 0;
  for (const change of changes) {
    const byteCount = new TextEncoder().encode(JSON.stringify(change)).length;
    const isFull = batch.length === BATCH_CHANGE_COUNT || batchByteCount + byteCount > maxByteCount;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchByteCount = 0;
    }
    batch.push(change);
    batchByteCount += byteCount;
  }
  if (batch.length > 0) yield batch;
}

async function sendBatch(
  { api, link, signal }: SyncContext,
  name: CollectionName,
  batch: QueuedChange[],
): Promise<PushResult[]> {
  const changes = batch.map(({ key, record: { baseVersion, revisions, replacedIds } }) => ({
    key,
    baseVersion,
    revisions,
    replacedIds,
  }));
  try {
    const body = { [name]: changes };
    const { data } = await link.runRequest((timeout) =>
      api.post<ApiSchemas['PushResponse']>('/sync/push', body, { signal, timeout }),
    );
    return data[name];
  } catch (error) {
    // One oversized record must not block the rest of the queue.
    if (describeApiError(error).status !== 413 || batch.length > 1) throw error;
    return [
      { error: { code: 'payload_too_large', message: 'The change exceeds the body limit.' } },
    ];
  }
}

function storeResults(store: SyncedStore, batch: QueuedChange[], results: PushResult[]): void {
  const updates = new Map<string, StoredRecord<unknown>>();
  batch.forEach(({ key, record: sentRecord }, index) => {
    // A record that was edited while the request was in flight stays queued as it is.
    if (store.read(key) !== sentRecord) return;
    const { record, error } = results[index] ?? {};
    if (record) updates.set(key, createSyncedRecord(record));
    else if (error) updates.set(key, { ...sentRecord, rejectionCode: error.code });
  });
  store.write(updates);
}
