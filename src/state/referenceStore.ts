import { createStore } from 'zustand/vanilla';

import { describeApiError } from '@/api/apiError';
import type { ChapterSummary } from '@/api/types';
import type { GuidePage } from '@/lib/content';
import type { IngredientRef } from '@/lib/ingredient';
import type { Preservative, ShelfLifeRule, StandardEntry } from '@/lib/referenceData';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** The record type of each collection, by the collection's API path. */
export interface ReferenceRecords {
  ingredients: IngredientRef;
  standards: StandardEntry;
  preservatives: Preservative;
  'shelf-life-rules': ShelfLifeRule;
  guide: GuidePage;
  chapters: ChapterSummary;
}
export type CollectionName = keyof ReferenceRecords;

const COLLECTION_NAMES: readonly CollectionName[] = [
  'ingredients',
  'standards',
  'preservatives',
  'shelf-life-rules',
  'guide',
  'chapters',
];

export type CollectionState<Item> =
  { status: 'loading' | 'offline' | 'error' } | { status: 'ready'; items: readonly Item[] };

export type CollectionResponse =
  { status: 'not_modified' } | { status: 'modified'; items: unknown[]; etag: string | undefined };

export type FetchCollection = (
  name: CollectionName,
  etag: string | undefined,
) => Promise<CollectionResponse>;

export interface ReferenceStore {
  /** Parses the stored copy on first use. The result keeps its identity until the state changes. */
  getCollection<Name extends CollectionName>(name: Name): CollectionState<ReferenceRecords[Name]>;
  subscribe(listener: () => void): () => void;
  /** Revalidates every collection and never rejects. A failure leaves a stored copy in use. */
  refresh(): Promise<void>;
}

const LOADING = { status: 'loading' } as const;

// Changing the version in the prefix makes every device download the collections again.
const KEY_PREFIX = 'reference/v1';

function parseItems(json: string): unknown[] | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return Array.isArray(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function createReferenceStore(
  storage: KeyValueStorage,
  fetchCollection: FetchCollection,
): ReferenceStore {
  const downloads = createStore<Partial<Record<CollectionName, CollectionState<unknown>>>>(
    () => ({}),
  );
  const storedCopies = new Map<CollectionName, CollectionState<unknown>>();
  const pendingRefreshes = new Map<CollectionName, Promise<void>>();

  function readStoredCopy(name: CollectionName): CollectionState<unknown> {
    const items = parseItems(storage.getString(`${KEY_PREFIX}/${name}/items`) ?? '');
    return items ? { status: 'ready', items } : LOADING;
  }

  function getState(name: CollectionName): CollectionState<unknown> {
    const state = downloads.getState()[name] ?? storedCopies.get(name) ?? readStoredCopy(name);
    storedCopies.set(name, state);
    return state;
  }

  function writeStoredCopy(name: CollectionName, items: unknown[], etag?: string): void {
    // In this order, an interrupted write never pairs an ETag with another response's items.
    storage.remove(`${KEY_PREFIX}/${name}/etag`);
    storage.set(`${KEY_PREFIX}/${name}/items`, JSON.stringify(items));
    if (etag) storage.set(`${KEY_PREFIX}/${name}/etag`, etag);
  }

  async function downloadCollection(name: CollectionName): Promise<void> {
    const previousStatus = downloads.getState()[name]?.status;
    if (previousStatus === 'offline' || previousStatus === 'error') {
      downloads.setState({ [name]: LOADING });
    }
    try {
      let response = await fetchCollection(name, storage.getString(`${KEY_PREFIX}/${name}/etag`));
      if (response.status === 'not_modified' && getState(name).status !== 'ready') {
        // The ETag is current but the stored copy is damaged.
        response = await fetchCollection(name, undefined);
      }
      if (response.status === 'modified') {
        downloads.setState({ [name]: { status: 'ready', items: response.items } });
        writeStoredCopy(name, response.items, response.etag);
      }
    } catch (error) {
      const status = describeApiError(error).code === 'offline' ? 'offline' : 'error';
      if (getState(name).status !== 'ready') downloads.setState({ [name]: { status } });
    }
  }

  function refreshCollection(name: CollectionName): Promise<void> {
    const refresh =
      pendingRefreshes.get(name) ??
      downloadCollection(name).finally(() => pendingRefreshes.delete(name));
    pendingRefreshes.set(name, refresh);
    return refresh;
  }

  return {
    getCollection: getState as ReferenceStore['getCollection'],
    subscribe: downloads.subscribe,
    async refresh() {
      await Promise.all(COLLECTION_NAMES.map(refreshCollection));
    },
  };
}
