import type { BatchGroup } from './batchSplit';
import { calculateLineCost } from './cost';
import { getIngredientKey, getPriceKey } from './ingredientKey';
import { calculateDoseG } from './preservativeDose';
import type { PriceContent } from './price';
import { calculateTotalWeight, type RecipeContent, type RecipeLine } from './recipe';
import { removeBinaryError, roundHalfUp } from './rounding';

const PACK_COUNT_DECIMALS = 3;

export interface Purchase {
  price: PriceContent;
  /** Whole packs; 0 for a free ingredient such as tap water. */
  packCount: number;
  packCostMmk: number;
  /** The unrounded cost of the weight that the plan uses. */
  usedCostMmk: number;
}

export interface ShoppingItem {
  key: string;
  /** The first line with this ingredient and cost source; its `weightG` is the plan's total. */
  line: RecipeLine;
  /** Null when the price is missing. */
  purchase: Purchase | null;
}

function listLinesWithDose({
  lines,
  preservativeId,
  preservativePpm,
}: RecipeContent): RecipeLine[] {
  if (!preservativeId || !preservativePpm) return lines;
  const weightG = calculateDoseG(preservativePpm, calculateTotalWeight(lines));
  return [...lines, { id: 'dose', ingredientRefId: preservativeId, weightG, isFlour: false }];
}

/** Rounding the batches can add a trace: 3 × 1,666.7 g must not need a sixth 1 kg pack. */
function countPacks(weightG: number, packG: number): number {
  return Math.max(1, Math.ceil(roundHalfUp(weightG / packG, PACK_COUNT_DECIMALS)));
}

function calculatePurchase(weightG: number, price: PriceContent): Purchase {
  const packCount = price.packPriceMmk === 0 ? 0 : countPacks(weightG, price.packG);
  return {
    price,
    packCount,
    packCostMmk: packCount * price.packPriceMmk,
    usedCostMmk: calculateLineCost(weightG, price),
  };
}

/** Sums the rounded weights of every batch, preservative doses included. Heaviest first. */
export function createShoppingList(
  groups: readonly BatchGroup[],
  pricesByKey: ReadonlyMap<string, PriceContent>,
): ShoppingItem[] {
  const totalLines = new Map<string, RecipeLine>();
  for (const { recipe, batchCount } of groups) {
    for (const line of listLinesWithDose(recipe)) {
      const key = `${getIngredientKey(line)} ${getPriceKey(line)}`;
      const totalLine = totalLines.get(key) ?? { ...line, weightG: 0 };
      const weightG = removeBinaryError(totalLine.weightG + line.weightG * batchCount);
      totalLines.set(key, { ...totalLine, weightG });
    }
  }

  const items = Array.from(totalLines, ([key, line]) => {
    const price = pricesByKey.get(getPriceKey(line));
    return { key, line, purchase: price ? calculatePurchase(line.weightG, price) : null };
  });
  return items.sort((first, second) => second.line.weightG - first.line.weightG);
}
