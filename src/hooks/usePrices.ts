import { useStore } from 'zustand';

import type { IngredientPrice } from '@/lib/price';
import { useUserRuntime } from '@/runtime/hooks';
import type { PriceActions } from '@/state/priceStore';

/** By `ingredientKey`. */
export function usePrices(): ReadonlyMap<string, IngredientPrice> {
  const { prices } = useUserRuntime();
  return useStore(prices.records.state, prices.getPrices);
}

export function usePriceActions(): PriceActions {
  return useUserRuntime().prices;
}
