import { getPriceKey } from './ingredientKey';
import type { PriceContent } from './price';
import type { RecipeContent } from './recipe';
import { sumBy } from './sumBy';

export type PackPrice = Pick<PriceContent, 'packG' | 'packPriceMmk'>;
export type PricesByKey = ReadonlyMap<string, PackPrice>;

/** Amounts are unrounded. */
export interface RecipeCost {
  /** One entry per line: null when the line has no price, which counts as 0 in the totals. */
  lineCostsMmk: (number | null)[];
  batchCostMmk: number;
  unitCostMmk: number;
  missingPriceCount: number;
}

export function calculateLineCost(weightG: number, price: PackPrice): number {
  return (weightG / price.packG) * price.packPriceMmk;
}

export function calculateRecipeCost(
  recipe: Pick<RecipeContent, 'lines' | 'yieldCount'>,
  pricesByKey: PricesByKey,
): RecipeCost {
  const lineCostsMmk = recipe.lines.map((line) => {
    const price = pricesByKey.get(getPriceKey(line));
    return price ? calculateLineCost(line.weightG, price) : null;
  });
  const batchCostMmk = sumBy(lineCostsMmk, (cost) => cost ?? 0);
  return {
    lineCostsMmk,
    batchCostMmk,
    unitCostMmk: batchCostMmk / recipe.yieldCount,
    missingPriceCount: lineCostsMmk.filter((cost) => cost === null).length,
  };
}
