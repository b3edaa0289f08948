import type { RecipeContent } from '@/lib/recipe';

import type { RecordStore } from './records/recordStore';
import { findVisibleRevision, listRevisionIds, type Revision } from './records/storedRecord';

export type RecipeVersion = Revision<RecipeContent>;

/** The versions that the user was shown. One that arrives later stays in conflict. */
export interface RecipeConflict {
  id: string;
  versions: readonly RecipeVersion[];
}

type RecipeRecords = Pick<RecordStore<RecipeContent, unknown>, 'read' | 'save'>;

/** Keeping a tombstone deletes the recipe. Throws SaveError. */
export function keepVersion(
  records: RecipeRecords,
  { id, versions }: RecipeConflict,
  content: RecipeContent | null,
): void {
  const versionIds = versions.map((version) => version.id);
  records.save(id, content, versionIds);
}

/**
 * Keeps the first edit under the recipe's id, and saves each other edit as a new recipe with the
 * name that `nameCopy` returns. Throws SaveError, and can then be repeated.
 */
export function keepAllVersions(
  records: RecipeRecords,
  conflict: RecipeConflict,
  nameCopy: (name: string, versionNumber: number) => string,
): void {
  const [first, ...others] = conflict.versions.filter((version) => version.content !== null);
  others.forEach(({ id, content }, index) => {
    // A copy takes its revision's id, so a repeat, here or on another device, adds no second copy.
    const copy = records.read(id);
    if (!content || findVisibleRevision(copy)) return;
    const name = nameCopy(content.name, index + 2);
    records.save(id, { ...content, name }, listRevisionIds(copy));
  });
  keepVersion(records, conflict, first?.content ?? null);
}
