import type { ProductType } from '@/lib/recipe';
import { createSearchKey, createSearchMatcher } from '@/lib/search';
import type { RecipeSummary } from '@/state/recipeSummaries';
import { memoizeByIdentity } from '@/state/records/memoize';

const getSearchKey = memoizeByIdentity((summary: RecipeSummary) => createSearchKey(summary.name));

/** A null `productType` matches every recipe. */
export function filterRecipes(
  summaries: readonly RecipeSummary[],
  query: string,
  productType: ProductType | null,
): readonly RecipeSummary[] {
  const summariesOfType = productType
    ? summaries.filter((summary) => summary.productType === productType)
    : summaries;
  // Search keys are built on the first search, not at start-up.
  if (query === '') return summariesOfType;

  const matchesQuery = createSearchMatcher(query);
  return summariesOfType.filter((summary) => matchesQuery(getSearchKey(summary)));
}
