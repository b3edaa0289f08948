import type { PricesByKey } from '@/lib/cost';
import { getPriceKey, parseIngredientKey, type IngredientIdentity } from '@/lib/ingredientKey';
import type { PriceContent } from '@/lib/price';
import type { RecipeLine } from '@/lib/recipe';

/** The ingredient whose price costs `line`: its own, or the cost source that the user picked. */
export function getPricedIngredient(
  line: RecipeLine,
  prices: ReadonlyMap<string, PriceContent>,
): IngredientIdentity {
  const priceKey = getPriceKey(line);
  const customName = line.priceKey ? prices.get(priceKey)?.customName : line.customName;
  return parseIngredientKey(priceKey, customName);
}

/** The first line of each missing price, in recipe order. */
export function findUnpricedLines(lines: readonly RecipeLine[], prices: PricesByKey): RecipeLine[] {
  const priceKeys = lines.map(getPriceKey);
  return lines.filter((line, index) => {
    const priceKey = getPriceKey(line);
    return !prices.has(priceKey) && priceKeys.indexOf(priceKey) === index;
  });
}
