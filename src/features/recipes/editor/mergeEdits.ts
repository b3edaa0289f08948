import type { RecipeContent } from '@/lib/recipe';
import { pickRecipeContent } from '@/state/records/recipeContent';
import type { SavedRecipe } from '@/state/recipeStore';

import { EDITED_FIELD_NAMES, type EditedFields } from './recipeForm';

export interface MergedEdits {
  /** The revision that `content` replaces. An outdated one makes the store keep both. */
  replacedRecipe: SavedRecipe;
  content: RecipeContent;
}

function listChangedFields(before: EditedFields, after: EditedFields): (keyof EditedFields)[] {
  // pickRecipeContent gives the properties of each line a fixed order.
  const [first, second] = [pickRecipeContent(before), pickRecipeContent(after)];
  return EDITED_FIELD_NAMES.filter(
    (name) => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
  );
}

/**
 * Three-way merge of the editor's fields into a recipe that may have changed, or been deleted,
 * since the editor opened `baseRecipe`. A field changed on both sides becomes a conflict.
 */
export function mergeEdits(
  baseRecipe: SavedRecipe,
  currentRecipe: SavedRecipe | undefined,
  editedFields: EditedFields,
): MergedEdits {
  if (!currentRecipe) {
    return { replacedRecipe: baseRecipe, content: { ...baseRecipe, ...editedFields } };
  }

  const changedInEditor = listChangedFields(baseRecipe, editedFields);
  const changedElsewhere = listChangedFields(baseRecipe, currentRecipe);
  const hasConflict = listChangedFields(currentRecipe, editedFields).some(
    (name) => changedInEditor.includes(name) && changedElsewhere.includes(name),
  );
  const changes = Object.fromEntries(changedInEditor.map((name) => [name, editedFields[name]]));
  return {
    replacedRecipe: hasConflict ? baseRecipe : currentRecipe,
    content: { ...currentRecipe, ...changes },
  };
}
