import type { IngredientIdentity } from '@/lib/ingredientKey';
import { type IngredientNames, resolveIngredientNames } from '@/lib/ingredientName';
import { useSettings } from '@/runtime/hooks';

import { useIngredients } from './useReferenceData';

/** Returns a function that names a recipe line or any other ingredient in the display language. */
export function useIngredientNames(): (identity: IngredientIdentity) => IngredientNames {
  const { byId } = useIngredients();
  const { language } = useSettings();
  return (identity) => resolveIngredientNames(identity, byId, language);
}
