import type { PlannedRecipe } from '@/lib/productionPlan';
import type { RecipeContent } from '@/lib/recipe';

/** The batch whose preservative check stands for the recipe. Only a violation depends on size. */
export function getCheckedBatch({
  violatingBatch,
  groups,
}: PlannedRecipe): RecipeContent | undefined {
  return violatingBatch ?? groups[0]?.recipe;
}
