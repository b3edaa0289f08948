import type { IngredientRef } from '@/lib/ingredient';
import { getIngredientKey } from '@/lib/ingredientKey';
import type { RecipeLine } from '@/lib/recipe';
import { createSearchKey, joinSearchKeys } from '@/lib/search';

/** What a recipe line takes from the ingredient that was picked for it. */
export type PickedIngredient = Omit<RecipeLine, 'id' | 'weightG' | 'priceKey'>;

export interface IngredientChoice {
  /** The `ingredientKey`. */
  key: string;
  ingredient: PickedIngredient;
  nameKeys: string[];
  /** Covers the names and the aliases. */
  searchKey: string;
}

export function createReferenceChoice(reference: IngredientRef): IngredientChoice {
  const ingredient = { ingredientRefId: reference.id, isFlour: reference.category === 'flour' };
  return {
    key: getIngredientKey(ingredient),
    ingredient,
    nameKeys: [reference.nameMy, reference.nameEn].map(createSearchKey),
    searchKey: joinSearchKeys([reference.nameMy, reference.nameEn, ...reference.aliases]),
  };
}

export function createCustomChoice({
  customName = '',
  isFlour,
  waterPct,
  groverE,
  ph,
}: PickedIngredient): IngredientChoice {
  const ingredient = { customName, isFlour, waterPct, groverE, ph };
  const searchKey = createSearchKey(customName);
  return { key: getIngredientKey(ingredient), ingredient, nameKeys: [searchKey], searchKey };
}

/**
 * Returns one choice per ingredient of `recentLines`, in their order. A custom ingredient keeps
 * the values of its first line; a reference ingredient must be among `referenceChoices`.
 */
export function listRecentChoices(
  recentLines: readonly RecipeLine[],
  referenceChoices: readonly IngredientChoice[],
): IngredientChoice[] {
  const referenceChoicesByKey = new Map(referenceChoices.map((choice) => [choice.key, choice]));
  const choicesByKey = new Map<string, IngredientChoice>();
  for (const line of recentLines) {
    const choice =
      line.customName === undefined
        ? referenceChoicesByKey.get(getIngredientKey(line))
        : createCustomChoice(line);
    if (choice && !choicesByKey.has(choice.key)) choicesByKey.set(choice.key, choice);
  }
  return [...choicesByKey.values()];
}
