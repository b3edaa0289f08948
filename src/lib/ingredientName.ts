import type { IngredientsById } from './ingredient';
import type { IngredientIdentity } from './ingredientKey';
import type { Language } from './preferences';
import seedIngredientNames from './seedIngredientNames.json';

export interface IngredientNames {
  /** In the display language. */
  name: string;
  /** In the other language; absent for a custom ingredient and when both names are equal. */
  secondaryName?: string;
}

const SEED_NAMES_MY = new Map(Object.entries(seedIngredientNames));

/** Names an ingredient that has not been downloaded. The seed's ids are English words. */
function getFallbackName(ingredientRefId: string, language: Language): string {
  const seedName = language === 'my' ? SEED_NAMES_MY.get(ingredientRefId) : undefined;
  return seedName ?? ingredientRefId.replace(/_/g, ' ');
}

export function resolveIngredientNames(
  { ingredientRefId, customName = '' }: IngredientIdentity,
  ingredientsById: IngredientsById,
  language: Language,
): IngredientNames {
  if (ingredientRefId === undefined) return { name: customName };

  const ingredient = ingredientsById.get(ingredientRefId);
  if (!ingredient) return { name: getFallbackName(ingredientRefId, language) };

  const { nameMy, nameEn } = ingredient;
  if (nameMy === nameEn) return { name: nameEn };
  return language === 'my'
    ? { name: nameMy, secondaryName: nameEn }
    : { name: nameEn, secondaryName: nameMy };
}
