import { useStore } from 'zustand';

import { useUserRuntime } from '@/runtime/hooks';
import { countUnsynced } from '@/state/records/countUnsynced';

/** The recipes and prices whose latest change exists only on this phone. */
export function useUnsyncedCount(): number {
  const { recipes, prices } = useUserRuntime();
  const recipeCount = useStore(recipes.records.state, countUnsynced);
  const priceCount = useStore(prices.records.state, countUnsynced);
  return recipeCount + priceCount;
}
