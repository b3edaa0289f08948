import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '@/api/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { RecordStore } from '@/state/records/recordStore';
import { RECORD_SCHEMA_VERSION, type StoredRecord } from '@/state/records/storedRecord';

import type { LinkMonitor } from './linkMonitor';

/** The properties of a push or pull body that hold records. */
export const COLLECTION_NAMES = ['recipes', 'prices'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export type ServerRecord = ApiSchemas['RecipeRecord'] | ApiSchemas['PriceRecord'];

/** The engine moves content without looking into it. */
export type SyncedStore = RecordStore<unknown, unknown>;

export interface SyncContext {
  api: AxiosInstance;
  storage: KeyValueStorage;
  stores: Record<CollectionName, SyncedStore>;
  link: LinkMonitor;
  /** Aborted at sign-out. axios then rejects, so no response is written to wiped storage. */
  signal: AbortSignal;
}

export function createSyncedRecord(record: ServerRecord): StoredRecord<unknown> {
  return {
    schemaVersion: RECORD_SCHEMA_VERSION,
    revisions: record.revisions,
    replacedIds: record.replacedIds,
    baseVersion: record.version,
    isPending: false,
  };
}

/** Cursors and versions have the form `<epoch>.<counter>`. */
export function getEpoch(version: string | null): string | undefined {
  return version?.split('.')[0];
}
