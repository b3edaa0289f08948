import type { IngredientIdentity } from '@/lib/ingredientKey';
import { isPreservativeLine } from '@/lib/preservativeLine';
import type { WeightUnit } from '@/lib/units';

import { useFormatter } from './useFormatter';
import { useIngredients } from './useReferenceData';

/**
 * Returns a function that selects a line's unit in a table. A preservative is always in grams:
 * the other units are so coarse that rounding could take it over its limit.
 */
export function useLineUnit(): (line: IngredientIdentity) => WeightUnit {
  const { inputUnit } = useFormatter();
  const { byId } = useIngredients();
  return (line) => (isPreservativeLine(line, byId) ? 'g' : inputUnit);
}
