import type { IngredientsById } from './ingredient';
import type { IngredientIdentity } from './ingredientKey';
import type { Language } from './preferences';

export interface IngredientNames {
  /** In the display language. */
  name: string;
  /** In the other language; absent for a custom ingredient and when both names are equal. */
  secondaryName?: string;
}

/** An `ingredientRefId` that is missing from `ingredientsById` is named after the id. */
export function resolveIngredientNames(
  { ingredientRefId, customName = '' }: IngredientIdentity,
  ingredientsById: IngredientsById,
  language: Language,
): IngredientNames {
  if (ingredientRefId === undefined) return { name: customName };

  const ingredient = ingredientsById.get(ingredientRefId);
  if (!ingredient) return { name: ingredientRefId.replace(/_/g, ' ') };

  const { nameMy, nameEn } = ingredient;
  if (nameMy === nameEn) return { name: nameEn };
  return language === 'my'
    ? { name: nameMy, secondaryName: nameEn }
    : { name: nameEn, secondaryName: nameMy };
}
