import type { Preservative, StandardEntry } from '@/lib/referenceData';
import { createSearchMatcher, joinSearchKeys } from '@/lib/search';
import { ALL_BAKERY_CATEGORY_CODE, GB_2760 } from '@/lib/standardLookup';

const BAKERY_CODE_PREFIX = '07.';

export interface SearchableEntry {
  entry: StandardEntry;
  searchKey: string;
}

export interface StandardsFilter {
  /** Null selects every standard. */
  standard: string | null;
  /** In the numbering of `standard`; null selects every category. */
  categoryCode: string | null;
  query: string;
}

function findPreservatives(
  entry: StandardEntry,
  preservatives: readonly Preservative[],
): Preservative[] {
  return preservatives.filter(({ insNumber }) => entry.insNumbers.includes(insNumber));
}

/** An entry is also found by the Burmese names of the preservatives that it covers. */
function createEntryKey(entry: StandardEntry, preservatives: readonly Preservative[]): string {
  return joinSearchKeys([
    entry.additive,
    entry.foodCategory,
    entry.foodCategoryMy,
    entry.functionalClass ?? '',
    ...entry.insNumbers.flatMap((insNumber) => [`INS ${insNumber}`, `E${insNumber}`]),
    ...findPreservatives(entry, preservatives).flatMap(({ nameEn, nameMy }) => [nameEn, nameMy]),
  ]);
}

/** The preservatives that the app can dose come first; the rest follow by additive and category. */
export function indexStandards(
  entries: readonly StandardEntry[],
  preservatives: readonly Preservative[],
): SearchableEntry[] {
  function getRank(entry: StandardEntry): number {
    return findPreservatives(entry, preservatives).length > 0 ? 0 : 1;
  }

  return [...entries]
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        first.additive.localeCompare(second.additive) ||
        first.foodCategoryCode.localeCompare(second.foodCategoryCode),
    )
    .map((entry) => ({ entry, searchKey: createEntryKey(entry, preservatives) }));
}

/** The standard against which doses are checked comes first. */
export function listStandardNames(entries: readonly StandardEntry[]): string[] {
  const names = [...new Set(entries.map(({ standard }) => standard))];
  const primaryNames = names.filter((name) => name.startsWith(GB_2760.namePrefix));
  return [...new Set([...primaryNames, ...names])];
}

/** One entry for each food category of `standard`, with bakery categories first, by code. */
export function listCategoryEntries(
  entries: readonly StandardEntry[],
  standard: string | null,
): StandardEntry[] {
  const entriesByCode = new Map(
    entries
      .filter((entry) => entry.standard === standard)
      .map((entry) => [entry.foodCategoryCode, entry]),
  );
  // The entries for all bakery products are listed under each bakery category instead.
  entriesByCode.delete(ALL_BAKERY_CATEGORY_CODE);
  return [...entriesByCode.values()].sort(
    ({ foodCategoryCode: first }, { foodCategoryCode: second }) =>
      Number(isBakeryCode(second)) - Number(isBakeryCode(first)) || first.localeCompare(second),
  );
}

function isBakeryCode(code: string): boolean {
  return code.startsWith(BAKERY_CODE_PREFIX);
}

/** An entry concerns its own category, that category's parents and its subcategories. */
function concernsCategory(entryCode: string, categoryCode: string): boolean {
  if (entryCode === ALL_BAKERY_CATEGORY_CODE) return isBakeryCode(categoryCode);
  return (
    entryCode === categoryCode ||
    entryCode.startsWith(`${categoryCode}.`) ||
    categoryCode.startsWith(`${entryCode}.`)
  );
}

export function filterStandards(
  index: readonly SearchableEntry[],
  { standard, categoryCode, query }: StandardsFilter,
): StandardEntry[] {
  const matchesQuery = createSearchMatcher(query);
  return index
    .filter(({ searchKey }) => matchesQuery(searchKey))
    .map(({ entry }) => entry)
    .filter((entry) => standard === null || entry.standard === standard)
    .filter((entry) => !categoryCode || concernsCategory(entry.foodCategoryCode, categoryCode));
}
