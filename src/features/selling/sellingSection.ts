import { formatMoney } from '@/features/prices/priceTexts';
import type { DocumentContext, PrintFact, PrintSection } from '@/features/print/printDocument';
import type { PricesByKey } from '@/lib/cost';
import { calculateFullCost, calculateProfit } from '@/lib/profit';
import type { RecipeContent } from '@/lib/recipe';

import { describeMargin, getProfitLabelKey } from './sellingTexts';

/** The printout's selling section; none when the recipe has no selling field. */
export function createSellingSections(
  recipe: RecipeContent,
  pricesByKey: PricesByKey,
  { t, formatter }: DocumentContext,
): PrintSection[] {
  function createFacts(label: string, amountMmk: number | undefined): PrintFact[] {
    if (amountMmk === undefined) return [];
    return [{ label, value: formatMoney(amountMmk, t, formatter) }];
  }

  const cost = calculateFullCost(recipe, pricesByKey);
  const profit = calculateProfit(cost.totalMmk, recipe.sellingPricePerPieceMmk);
  const extraCostFacts = [
    ...createFacts(t('selling.packagingCost'), recipe.packagingCostPerPieceMmk),
    ...createFacts(t('selling.otherCosts'), recipe.otherCostsPerBatchMmk),
  ];
  if (extraCostFacts.length === 0 && !profit) return [];

  const facts = [
    ...extraCostFacts,
    ...createFacts(t('selling.fullCost'), cost.totalMmk),
    ...createFacts(t('selling.price'), recipe.sellingPricePerPieceMmk),
  ];
  if (!profit) return [{ heading: t('selling.title'), facts }];

  const profitLabel = t(getProfitLabelKey(profit.perPieceMmk));
  return [
    {
      heading: t('selling.title'),
      facts: [...facts, ...createFacts(profitLabel, Math.abs(profit.perPieceMmk))],
      text: describeMargin(profit.marginPct, cost.missingPriceCount, t, formatter),
    },
  ];
}
