import { useStore } from 'zustand';

import { useUserRuntime } from '@/runtime/hooks';
import type { RecipeActions, SavedRecipe } from '@/state/recipeStore';
import type { RecipeSummary } from '@/state/recipeSummaries';

/** Every recipe, latest change first. */
export function useRecipeSummaries(): readonly RecipeSummary[] {
  const { recipes } = useUserRuntime();
  return useStore(recipes.records.state, recipes.getSummaries);
}

/** Undefined when the recipe is absent, deleted or damaged. */
export function useRecipe(id: string | undefined): SavedRecipe | undefined {
  const { recipes } = useUserRuntime();
  return useStore(recipes.records.state, () => (id ? recipes.getRecipe(id) : undefined));
}

export function useRecipeActions(): RecipeActions {
  return useUserRuntime().recipes;
}
