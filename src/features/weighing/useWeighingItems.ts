import { useEstimateTexts } from '@/features/estimates/useEstimateTexts';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useIngredients, useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import type { WeightParts } from '@/lib/format';
import { getIngredientKey } from '@/lib/ingredientKey';
import { calculateDoseG } from '@/lib/preservativeDose';
import { isPreservativeLine } from '@/lib/preservativeLine';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';

export interface WeighingItem {
  /** Includes the ingredient and the weight, so that an edit to either unchecks the item. */
  key: string;
  name: string;
  note?: string;
  weight: WeightParts;
}

/** The lines of `recipe`, then its preservative dose. Preservatives are always in grams. */
export function useWeighingItems(recipe: RecipeContent): WeighingItem[] {
  const { t } = useTranslation();
  const { formatWeightParts } = useFormatter();
  const { byId } = useIngredients();
  const getNames = useIngredientNames();
  const dose = useEstimateTexts().describeDose(recipe, useReferenceData().data);

  const lineItems = recipe.lines.map((line) => {
    const { name, secondaryName } = getNames(line);
    return {
      key: `${line.id}:${getIngredientKey(line)}:${line.weightG}`,
      name,
      note: secondaryName,
      weight: formatWeightParts(line.weightG, isPreservativeLine(line, byId) ? 'g' : undefined),
    };
  });
  if (!dose) return lineItems;

  const doseG = calculateDoseG(recipe.preservativePpm ?? 0, calculateTotalWeight(recipe.lines));
  const doseItem = {
    key: `dose:${recipe.preservativeId}:${doseG}`,
    name: dose.name,
    note: `${t('estimates.preservative.title')} · ${dose.ppm}`,
    weight: formatWeightParts(doseG, 'g'),
  };
  return [...lineItems, doseItem];
}
