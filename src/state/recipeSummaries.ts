import type { StoreApi } from 'zustand/vanilla';

import type { RecipeContent } from '@/lib/recipe';

import type { IndexEntry } from './records/recordIndex';
import type { RecordState } from './records/recordStore';
import type { SyncState } from './records/storedRecord';

export type IndexedFields = Pick<RecipeContent, 'name' | 'productType'>;

export interface RecipeSummary extends IndexedFields {
  id: string;
  updatedAt: string;
  syncState: SyncState;
}

function compareByLatestChange(first: RecipeSummary, second: RecipeSummary): number {
  if (first.updatedAt === second.updatedAt) return first.id < second.id ? -1 : 1;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

function buildSortedSummaries(
  entries: Iterable<IndexEntry<IndexedFields> | undefined>,
): RecipeSummary[] {
  const summaries: RecipeSummary[] = [];
  for (const entry of entries) {
    if (!entry?.summary) continue;
    const { key: id, updatedAt, syncState, summary } = entry;
    summaries.push({
      id,
      name: summary.name,
      productType: summary.productType,
      updatedAt,
      syncState,
    });
  }
  return summaries.sort(compareByLatestChange);
}

/** Merges the changed recipes into `summaries` in one pass, so that a save sorts no other recipe. */
function mergeChanges(
  summaries: readonly RecipeSummary[],
  { entries, changedKeys }: RecordState<IndexedFields>,
): RecipeSummary[] {
  const changedIds = new Set(changedKeys);
  const changed = buildSortedSummaries([...changedIds].map((id) => entries.get(id))).values();
  const merged: RecipeSummary[] = [];
  let next = changed.next().value;
  for (const summary of summaries) {
    while (next && compareByLatestChange(next, summary) < 0) {
      merged.push(next);
      next = changed.next().value;
    }
    if (!changedIds.has(summary.id)) merged.push(summary);
  }
  if (next) merged.push(next, ...changed);
  return merged;
}

/** Returns a getter of the sorted summaries. Call it before anything else subscribes to `state`. */
export function trackSummaries(
  state: StoreApi<RecordState<IndexedFields>>,
): () => readonly RecipeSummary[] {
  let summaries = buildSortedSummaries(state.getState().entries.values());
  state.subscribe((current, previous) => {
    if (current.entries !== previous.entries) summaries = mergeChanges(summaries, current);
  });
  return () => summaries;
}
