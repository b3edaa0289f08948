import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { SaveError } from './errors';
import { parseGuarded, type Guard } from './guards';
import { createRecordIndex, type IndexEntry } from './recordIndex';
import {
  addRevision,
  createRecordGuard,
  findVisibleRevision,
  getSyncState,
  type StoredRecord,
} from './storedRecord';

export type RecordKind = 'recipe' | 'price';

export interface RecordStoreDependencies {
  storage: KeyValueStorage;
  /** Milliseconds since the Unix epoch. */
  now(): number;
  createId(): string;
}

interface RecordType<Content, Summary> {
  kind: RecordKind;
  /** The most records that may exist at once, tombstones excluded. */
  limit: number;
  isContent: Guard;
  isSummary: Guard;
  summarize(content: Content): Summary;
}

export interface RecordState<Summary> {
  /** An entry keeps its identity until its record changes. */
  entries: ReadonlyMap<string, IndexEntry<Summary>>;
  /** The keys of the write that produced `entries`. */
  changedKeys: readonly string[];
  /** Damaged values that were moved aside, in this run or an earlier one. */
  quarantineCount: number;
  /** Saves made on this device since the store was opened. */
  saveCount: number;
}

export interface RecordStore<Content, Summary> {
  kind: RecordKind;
  state: StoreApi<RecordState<Summary>>;
  /** Returns the same object until the record changes; undefined when absent or damaged. */
  read(key: string): StoredRecord<Content> | undefined;
  /** Queues a new revision. Throws SaveError, and then has changed nothing. */
  save(key: string, content: Content | null, supersededIds: readonly string[]): void;
  /** Stores `records` as given, for the sync engine. Each one is written atomically. */
  write(records: ReadonlyMap<string, StoredRecord<Content>>): void;
}

export function createRecordStore<Content, Summary>(
  type: RecordType<Content, Summary>,
  { storage, now, createId }: RecordStoreDependencies,
): RecordStore<Content, Summary> {
  const recordPrefix = `${type.kind}/`;
  const quarantinePrefix = `${type.kind}-quarantine/`;
  const isRecord = createRecordGuard(type.isContent);
  const cache = new Map<string, StoredRecord<Content>>();
  const damagedKeys = new Set<string>();

  function loadRecord(key: string): StoredRecord<Content> | undefined {
    if (cache.has(key)) return cache.get(key);
    const json = storage.getString(recordPrefix + key);
    if (json === undefined) return undefined;
    const record = parseGuarded<StoredRecord<Content>>(json, isRecord);
    if (record) cache.set(key, record);
    else scheduleQuarantine(key);
    return record;
  }

  function readEntry(key: string): IndexEntry<Summary> | undefined {
    const record = loadRecord(key);
    const visible = findVisibleRevision(record);
    const shown = visible ?? record?.revisions[0];
    if (!record || !shown) return undefined;
    return {
      key,
      updatedAt: shown.updatedAt,
      syncState: getSyncState(record),
      isPending: record.isPending,
      summary: visible ? type.summarize(visible.content) : null,
    };
  }

  function countQuarantined(): number {
    let count = 0;
    while (storage.getString(quarantinePrefix + count) !== undefined) count++;
    return count;
  }

  /** `loadRecord` runs during rendering, where a store must not notify its subscribers. */
  function scheduleQuarantine(key: string): void {
    if (damagedKeys.has(key)) return;
    damagedKeys.add(key);
    Promise.resolve()
      .then(() => updateRecords([key], () => quarantineRecord(key)))
      // On a full disk the value stays under its key, and `write` moves it before replacing it.
      .catch(() => undefined);
  }

  function quarantineRecord(key: string): void {
    if (!damagedKeys.has(key)) return;
    const value = storage.getString(recordPrefix + key);
    storage.set(quarantinePrefix + countQuarantined(), JSON.stringify({ key, value }));
    storage.remove(recordPrefix + key);
    damagedKeys.delete(key);
  }

  function updateRecords(keys: readonly string[], writeRecords: () => void): void {
    try {
      index.markStale(keys);
      writeRecords();
    } catch (cause) {
      throw new SaveError('storage_full', `Storage refused a ${type.kind} write.`, { cause });
    } finally {
      const entries = new Map(state.getState().entries);
      index.refresh(entries);
      state.setState({ entries, changedKeys: keys, quarantineCount: countQuarantined() });
    }
  }

  function write(records: ReadonlyMap<string, StoredRecord<Content>>): void {
    if (records.size === 0) return;
    updateRecords([...records.keys()], () => {
      for (const [key, record] of records) {
        loadRecord(key);
        quarantineRecord(key);
        storage.set(recordPrefix + key, JSON.stringify(record));
        cache.set(key, record);
      }
    });
  }

  function assertBelowLimit(): void {
    const { entries } = state.getState();
    if (entries.size < type.limit) return;
    const liveCount = [...entries.values()].filter((entry) => entry.summary !== null).length;
    if (liveCount >= type.limit) {
      throw new SaveError(`${type.kind}_limit`, `The limit is ${type.limit} ${type.kind} records.`);
    }
  }

  function save(key: string, content: Content | null, supersededIds: readonly string[]): void {
    if (content !== null && !type.isContent(content)) {
      throw new TypeError(`content is not a valid ${type.kind}: ${JSON.stringify(content)}`);
    }
    const record = loadRecord(key);
    if (content !== null && !findVisibleRevision(record)) assertBelowLimit();
    const revision = { id: createId(), updatedAt: new Date(now()).toISOString(), content };
    write(new Map([[key, addRevision(record, revision, supersededIds)]]));
    state.setState(({ saveCount }) => ({ saveCount: saveCount + 1 }));
  }

  const index = createRecordIndex({
    storage,
    keyPrefix: `${type.kind}-index/`,
    isSummary: type.isSummary,
    readEntry,
    listRecordKeys: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(recordPrefix))
        .map((key) => key.slice(recordPrefix.length)),
  });
  const state = createStore<RecordState<Summary>>(() => ({
    entries: index.load(),
    changedKeys: [],
    quarantineCount: countQuarantined(),
    saveCount: 0,
  }));

  return { kind: type.kind, state, read: loadRecord, save, write };
}
