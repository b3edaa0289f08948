import { useRecipeActions } from '@/hooks/useRecipes';
import { useTrySave } from '@/hooks/useTrySave';
import type { RecipeContent } from '@/lib/recipe';

/** Returns a function that saves fields of a recipe, and calls `onSaved` unless that fails. */
export function useSaveFields(
  recipeId: string,
  onSaved: () => void,
): (fields: Partial<RecipeContent>) => void {
  const { updateRecipe } = useRecipeActions();
  const trySave = useTrySave();

  return (fields) => {
    if (trySave(() => updateRecipe(recipeId, fields))) onSaved();
  };
}
