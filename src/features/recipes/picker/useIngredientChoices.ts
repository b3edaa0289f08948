import { useRecipeSummaries } from '@/hooks/useRecipes';
import { type ReferenceDownload, useIngredients } from '@/hooks/useReferenceData';
import { useUserRuntime } from '@/runtime/hooks';

import {
  createReferenceChoice,
  type IngredientChoice,
  listRecentChoices,
} from './ingredientChoices';

const RECENT_RECIPE_COUNT = 20;

interface IngredientChoices extends ReferenceDownload {
  /** The ingredients of the latest recipes, custom ones included. */
  recentChoices: IngredientChoice[];
  referenceChoices: IngredientChoice[];
}

export function useIngredientChoices(): IngredientChoices {
  const { status, retry, list } = useIngredients();
  const { recipes } = useUserRuntime();
  const recentLines = useRecipeSummaries()
    .slice(0, RECENT_RECIPE_COUNT)
    .flatMap((summary) => recipes.getRecipe(summary.id)?.lines ?? []);
  const referenceChoices = list.map(createReferenceChoice);
  const recentChoices = listRecentChoices(recentLines, referenceChoices);
  return { status, retry, recentChoices, referenceChoices };
}
