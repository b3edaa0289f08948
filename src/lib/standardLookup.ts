import type { Language } from './preferences';
import type { ProductType } from './recipe';
import type { Preservative, StandardEntry } from './referenceData';
import { removeBinaryError } from './rounding';

export interface StandardScope {
  /** The start of `StandardEntry.standard`. */
  namePrefix: string;
  categoryCodes: Record<ProductType, string | null>;
}

/** The standard against which doses are checked. */
export const GB_2760: StandardScope = {
  namePrefix: 'GB 2760',
  categoryCodes: {
    bread_dough: '07.01',
    sweet_dough: '07.01',
    sponge_cake: '07.02',
    butter_cake: '07.02',
    cookie: '07.03',
    other: null,
  },
};

/** Shown for comparison only. */
export const CODEX: StandardScope = {
  namePrefix: 'Codex',
  categoryCodes: {
    bread_dough: '07.1',
    sweet_dough: '07.2',
    sponge_cake: '07.2',
    butter_cake: '07.2',
    cookie: '07.2',
    other: null,
  },
};

export const ALL_BAKERY_CATEGORY_CODE = '07.0';

const PPM_PER_G_PER_KG = 1000;

/** Null unless the entry's status is `limit`. */
export function getLimitPpm(entry: StandardEntry | null): number | null {
  if (entry?.status !== 'limit' || entry.maxUseGPerKg === null) return null;
  return removeBinaryError(entry.maxUseGPerKg * PPM_PER_G_PER_KG);
}

function getAllowedPpm(entry: StandardEntry): number {
  return entry.status === 'not_permitted' ? 0 : (getLimitPpm(entry) ?? Number.MAX_VALUE);
}

/**
 * An entry for the product's own category takes precedence over one for all bakery products.
 * Of several entries for one category, the strictest applies.
 */
export function findStandardEntry(
  standards: readonly StandardEntry[],
  scope: StandardScope,
  preservative: Preservative,
  productType: ProductType,
): StandardEntry | null {
  const categoryCode = scope.categoryCodes[productType];
  if (categoryCode === null) return null;

  const entries = standards
    .filter((entry) => entry.standard.startsWith(scope.namePrefix))
    .filter((entry) => entry.insNumbers.includes(preservative.insNumber))
    .sort((first, second) => getAllowedPpm(first) - getAllowedPpm(second));
  return (
    entries.find((entry) => entry.foodCategoryCode === categoryCode) ??
    entries.find((entry) => entry.foodCategoryCode === ALL_BAKERY_CATEGORY_CODE) ??
    null
  );
}

/** The name as cited: `GB 2760-2024` if `sourceVersion` starts with a year. */
export function formatStandardName(entry: StandardEntry): string {
  const year = /^\d{4}/.exec(entry.sourceVersion)?.[0];
  return year ? `${entry.standard}-${year}` : entry.standard;
}

export function getCategoryName(entry: StandardEntry, language: Language): string {
  return language === 'my' ? entry.foodCategoryMy : entry.foodCategory;
}
