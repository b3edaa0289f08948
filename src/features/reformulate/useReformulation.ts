import { useState } from 'react';

import { useIngredients } from '@/hooks/useReferenceData';
import type { IngredientRef } from '@/lib/ingredient';
import type { RecipeContent, RecipeLine } from '@/lib/recipe';
import {
  applyWeights,
  getIngredientKind,
  getLineKind,
  suggestIngredients,
  type AdjustedWeights,
  type AdjustmentKind,
} from '@/lib/reformulation';
import { useServices } from '@/runtime/hooks';

export interface Adjustment {
  /** As in the original recipe; an added line has a `weightG` of 0. */
  line: RecipeLine;
  kind: AdjustmentKind;
  weightG: number;
}

interface Reformulation {
  adjustments: Adjustment[];
  /** The recipe that the screen estimates and that "Save as new" stores. */
  adjustedRecipe: RecipeContent;
  hasChanges: boolean;
  addableIngredients: IngredientRef[];
  addIngredient: (ingredient: IngredientRef) => void;
  setWeight: (lineId: string, weightG: number) => void;
  resetWeights: () => void;
}

/** Requires the ingredients to be downloaded before the first render. */
export function useReformulation(recipe: RecipeContent): Reformulation {
  const { createId } = useServices();
  const { list, byId } = useIngredients();

  function createEmptyLine(ingredient: IngredientRef): RecipeLine {
    return { id: createId(), ingredientRefId: ingredient.id, weightG: 0, isFlour: false };
  }

  const [weights, setWeights] = useState<AdjustedWeights>({});
  const [addedLines, setAddedLines] = useState(() =>
    suggestIngredients(recipe.lines, list, byId).map(createEmptyLine),
  );

  const lines = [...recipe.lines, ...addedLines];
  const adjustments = lines.flatMap((line) => {
    const kind = getLineKind(line, byId);
    return kind ? [{ line, kind, weightG: weights[line.id] ?? line.weightG }] : [];
  });

  return {
    adjustments,
    adjustedRecipe: { ...recipe, lines: applyWeights(lines, weights) },
    hasChanges: adjustments.some(({ line, weightG }) => weightG !== line.weightG),
    addableIngredients: list.filter(
      (ingredient) =>
        getIngredientKind(ingredient) !== null &&
        !lines.some((line) => line.ingredientRefId === ingredient.id),
    ),
    addIngredient: (ingredient) => setAddedLines([...addedLines, createEmptyLine(ingredient)]),
    setWeight: (lineId, weightG) => setWeights((previous) => ({ ...previous, [lineId]: weightG })),
    resetWeights: () => setWeights({}),
  };
}
