import type { ProductType } from '@/lib/recipe';
import { createSearchKey, createSearchMatcher } from '@/lib/search';
import type { RecipeSummary } from '@/state/recipeSummaries';
import { memoizeByIdentity } from '@/state/records/memoize';

const getSearchKey = memoizeByIdentity((summary: RecipeSummary) => createSearchKey(summary.name));

/** Builds what the first search needs, so that its first keystroke is as fast as the later ones. */
export function prepareSearch(summaries: readonly RecipeSummary[]): void {
  filterRecipes(summaries, 'က', null);
}

/** A null `productType` matches every recipe. */
export function filterRecipes(
  summaries: readonly RecipeSummary[],
  query: string,
  productType: ProductType | null,
): readonly RecipeSummary[] {
  const summariesOfType = productType
    ? summaries.filter((summary) => summary.productType === productType)
    : summaries;
  // Search keys are built for the first search, not at start-up.
  if (query === '') return summariesOfType;

  const matchesQuery = createSearchMatcher(query);
  return summariesOfType.filter((summary) => matchesQuery(getSearchKey(summary)));
}
