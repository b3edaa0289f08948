import type { PricesByKey } from '@/lib/cost';
import { calculateCostChange, compareByLargestChange, type CostChange } from '@/lib/priceImpact';
import type { RecipeStore } from '@/state/recipeStore';

/** Recipes parsed between two yields to the event loop. */
export const SCAN_CHUNK_SIZE = 50;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Lists the recipes whose cost differs between the two price sets, largest change per piece first.
 * Resolves to null once `signal` is aborted.
 */
export async function scanCostChanges(
  recipes: Pick<RecipeStore, 'getRecipe' | 'getSummaries'>,
  previousPrices: PricesByKey,
  prices: PricesByKey,
  signal: AbortSignal,
): Promise<CostChange[] | null> {
  const changes: CostChange[] = [];
  for (const [index, { id }] of recipes.getSummaries().entries()) {
    if (index > 0 && index % SCAN_CHUNK_SIZE === 0) await yieldToEventLoop();
    if (signal.aborted) return null;
    const recipe = recipes.getRecipe(id);
    const change = recipe && calculateCostChange(recipe, previousPrices, prices);
    if (change) changes.push(change);
  }
  return changes.sort(compareByLargestChange);
}
