import { calculateRecipeCost, type PricesByKey } from './cost';
import type { RecipeContent } from './recipe';
import { roundUp } from './rounding';

export const MAX_TARGET_MARGIN_PCT = 95;

export type SellingFields = Pick<
  RecipeContent,
  'packagingCostPerPieceMmk' | 'otherCostsPerBatchMmk' | 'sellingPricePerPieceMmk'
>;

/** Amounts are per piece and unrounded. */
export interface FullCost {
  ingredientsMmk: number;
  packagingMmk: number;
  otherMmk: number;
  totalMmk: number;
  /** Above 0, `totalMmk` is a lower bound and a profit computed from it is an upper bound. */
  missingPriceCount: number;
}

export interface Profit {
  /** Negative for a loss. */
  perPieceMmk: number;
  /** The profit as a percentage of the selling price. */
  marginPct: number;
}

export function calculateFullCost(recipe: RecipeContent, pricesByKey: PricesByKey): FullCost {
  const { unitCostMmk, missingPriceCount } = calculateRecipeCost(recipe, pricesByKey);
  const packagingMmk = recipe.packagingCostPerPieceMmk ?? 0;
  const otherMmk = (recipe.otherCostsPerBatchMmk ?? 0) / recipe.yieldCount;
  return {
    ingredientsMmk: unitCostMmk,
    packagingMmk,
    otherMmk,
    totalMmk: unitCostMmk + packagingMmk + otherMmk,
    missingPriceCount,
  };
}

/** Returns null unless `priceMmk` is above 0. */
export function calculateProfit(costMmk: number, priceMmk: number | undefined): Profit | null {
  if (!priceMmk) return null;
  const perPieceMmk = priceMmk - costMmk;
  return { perPieceMmk, marginPct: (perPieceMmk / priceMmk) * 100 };
}

/** The lowest price in whole kyat whose margin is at least `marginPct`. */
export function calculatePriceForMargin(costMmk: number, marginPct: number): number {
  return roundUp(costMmk / (1 - marginPct / 100));
}
