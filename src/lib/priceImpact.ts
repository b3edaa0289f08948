import { calculateRecipeCost, type PricesByKey } from './cost';
import { calculateFullCost, calculateProfit } from './profit';
import type { Recipe } from './recipe';
import { roundHalfUp } from './rounding';

/** Amounts are unrounded ingredient costs. */
export interface CostChange {
  recipeId: string;
  name: string;
  previousUnitCostMmk: number;
  unitCostMmk: number;
  batchChangeMmk: number;
  /** At the current prices; null without a selling price. */
  marginPct: number | null;
  missingPriceCount: number;
}

/** Returns null when the batch cost changes by less than half a kyat. */
export function calculateCostChange(
  recipe: Recipe,
  previousPrices: PricesByKey,
  prices: PricesByKey,
): CostChange | null {
  const previousCost = calculateRecipeCost(recipe, previousPrices);
  const cost = calculateRecipeCost(recipe, prices);
  const batchChangeMmk = cost.batchCostMmk - previousCost.batchCostMmk;
  if (roundHalfUp(Math.abs(batchChangeMmk)) === 0) return null;

  const { totalMmk } = calculateFullCost(recipe, prices);
  return {
    recipeId: recipe.id,
    name: recipe.name,
    previousUnitCostMmk: previousCost.unitCostMmk,
    unitCostMmk: cost.unitCostMmk,
    batchChangeMmk,
    marginPct: calculateProfit(totalMmk, recipe.sellingPricePerPieceMmk)?.marginPct ?? null,
    missingPriceCount: cost.missingPriceCount,
  };
}

export function getUnitCostChange(change: CostChange): number {
  return change.unitCostMmk - change.previousUnitCostMmk;
}

export function compareByLargestChange(first: CostChange, second: CostChange): number {
  return Math.abs(getUnitCostChange(second)) - Math.abs(getUnitCostChange(first));
}
