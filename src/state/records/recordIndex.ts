import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createArrayGuard, isBoolean, isString, parseGuarded, type Guard } from './guards';
import { SYNC_STATES, type SyncState } from './storedRecord';

/** Changing the bucket count or the row format requires a new INDEX_VERSION, which rebuilds. */
const INDEX_VERSION = '1';
const BUCKET_COUNT = 1024;

/** What lists and the sync queue need from a record, without parsing it. */
export interface IndexEntry<Summary> {
  key: string;
  updatedAt: string;
  syncState: SyncState;
  isPending: boolean;
  /** Null for a deleted record. */
  summary: Summary | null;
}

/** A tuple keeps field names out of the bytes that each save writes. */
type Row<Summary> = [string, string, SyncState, boolean, Summary | null];

interface RecordIndexOptions<Summary> {
  storage: KeyValueStorage;
  keyPrefix: string;
  isSummary: Guard;
  listRecordKeys(): string[];
  /** Builds the entry from the stored record; undefined when the record is absent or damaged. */
  readEntry(key: string): IndexEntry<Summary> | undefined;
}

export interface RecordIndex<Summary> {
  load(): Map<string, IndexEntry<Summary>>;
  /** Must precede a write to the records of `keys`, so that `load` can repair after a crash. */
  markStale(keys: readonly string[]): void;
  /** Re-reads the stale keys into `entries` and stores their buckets. */
  refresh(entries: Map<string, IndexEntry<Summary>>): void;
}

function getBucketNumber(key: string): number {
  let hash = 0x811c9dc5; // FNV-1a
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) % BUCKET_COUNT;
}

function encodeRow<Summary>(entry: IndexEntry<Summary>): Row<Summary> {
  return [entry.key, entry.updatedAt, entry.syncState, entry.isPending, entry.summary];
}

/** A rebuildable index, split into hash buckets so that a save rewrites only a few entries. */
export function createRecordIndex<Summary>(
  options: RecordIndexOptions<Summary>,
): RecordIndex<Summary> {
  const { storage, keyPrefix, isSummary, listRecordKeys, readEntry } = options;
  const versionKey = `${keyPrefix}version`;
  const journalKey = `${keyPrefix}stale`;
  const keysByBucket = new Map<number, Set<string>>();
  const staleKeys = new Set<string>();

  const isBucket = createArrayGuard(
    (row) =>
      Array.isArray(row) &&
      isString(row[0]) &&
      isString(row[1]) &&
      SYNC_STATES.includes(row[2]) &&
      isBoolean(row[3]) &&
      (row[4] === null || isSummary(row[4])),
  );

  /** Returns false when any part of the stored index is missing or damaged. */
  function readIndex(entries: Map<string, IndexEntry<Summary>>): boolean {
    if (storage.getString(versionKey) !== INDEX_VERSION) return false;
    for (let bucketNumber = 0; bucketNumber < BUCKET_COUNT; bucketNumber++) {
      const json = storage.getString(keyPrefix + bucketNumber);
      if (json === undefined) continue;
      const rows = parseGuarded<Row<Summary>[]>(json, isBucket);
      if (!rows) return false;
      for (const [key, updatedAt, syncState, isPending, summary] of rows) {
        entries.set(key, { key, updatedAt, syncState, isPending, summary });
      }
      keysByBucket.set(bucketNumber, new Set(rows.map((row) => row[0])));
    }
    const journal = storage.getString(journalKey) ?? '[]';
    const journalKeys = parseGuarded<string[]>(journal, createArrayGuard(isString));
    journalKeys?.forEach((key) => staleKeys.add(key));
    return journalKeys !== undefined;
  }

  function discardIndex(): void {
    // The version goes first, so that an interrupted rebuild starts again.
    storage.remove(versionKey);
    const indexKeys = storage.getAllKeys().filter((key) => key.startsWith(keyPrefix));
    indexKeys.forEach((key) => storage.remove(key));
    keysByBucket.clear();
  }

  function writeBuckets(numbers: Set<number>, entries: Map<string, IndexEntry<Summary>>): void {
    for (const bucketNumber of numbers) {
      const keys = [...(keysByBucket.get(bucketNumber) ?? [])];
      const rows = keys.flatMap((key) => entries.get(key) ?? []).map(encodeRow);
      storage.set(keyPrefix + bucketNumber, JSON.stringify(rows));
    }
  }

  function refresh(entries: Map<string, IndexEntry<Summary>>): void {
    const bucketNumbers = new Set<number>();
    for (const key of staleKeys) {
      const entry = readEntry(key);
      if (entry) entries.set(key, entry);
      else entries.delete(key);
      const bucketNumber = getBucketNumber(key);
      keysByBucket.set(
        bucketNumber,
        (keysByBucket.get(bucketNumber) ?? new Set<string>()).add(key),
      );
      bucketNumbers.add(bucketNumber);
    }
    try {
      writeBuckets(bucketNumbers, entries);
      if (storage.getString(versionKey) !== INDEX_VERSION) storage.set(versionKey, INDEX_VERSION);
      storage.remove(journalKey);
      staleKeys.clear();
    } catch {
      // The disk is full. The records are intact and their keys stay stale for the next refresh.
    }
  }

  return {
    load() {
      const entries = new Map<string, IndexEntry<Summary>>();
      if (!readIndex(entries)) {
        entries.clear();
        discardIndex();
        listRecordKeys().forEach((key) => staleKeys.add(key));
      }
      if (staleKeys.size > 0) refresh(entries);
      return entries;
    },
    markStale(keys) {
      keys.forEach((key) => staleKeys.add(key));
      storage.set(journalKey, JSON.stringify([...staleKeys]));
    },
    refresh,
  };
}
