import type { IngredientRef, IngredientRole, IngredientsById } from './ingredient';
import { calculateTotalWeight, type RecipeLine } from './recipe';

/** A recipe line with the values from which estimates are computed; null where none is held. */
export interface LineComposition {
  line: RecipeLine;
  /** Null for a custom ingredient and for an id that the reference data lacks. */
  ingredient: IngredientRef | null;
  weightG: number;
  waterPct: number | null;
  groverE: number;
  ph: number | null;
}

export function resolveComposition(
  lines: readonly RecipeLine[],
  ingredientsById: IngredientsById,
): LineComposition[] {
  return lines.map((line) => {
    const ingredient = line.ingredientRefId ? ingredientsById.get(line.ingredientRefId) : undefined;
    const values = ingredient ?? line;
    return {
      line,
      ingredient: ingredient ?? null,
      weightG: line.weightG,
      waterPct: values.waterPct ?? null,
      // Solids with no groverE bind no water, which errs towards a higher aW.
      groverE: values.groverE ?? 0,
      ph: values.ph ?? null,
    };
  });
}

export function calculateRoleWeight(
  composition: readonly LineComposition[],
  role: IngredientRole,
): number {
  return calculateTotalWeight(composition.filter(({ ingredient }) => ingredient?.role === role));
}
