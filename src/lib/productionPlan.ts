import { countBatches, splitIntoBatches, type BatchGroup } from './batchSplit';
import { checkPreservatives, isViolation } from './preservativeCheck';
import type { PriceContent } from './price';
import type { RecipeContent } from './recipe';
import type { ReferenceData } from './referenceData';
import { removeBinaryError } from './rounding';
import { createShoppingList, type ShoppingItem } from './shoppingList';
import { sumBy } from './sumBy';

export const PLAN_LIMITS = {
  entryCount: 50,
  pieceCount: 100_000,
  minCapacityG: 100,
  maxCapacityG: 1_000_000,
} as const;

export interface PlanEntry {
  recipeId: string;
  /** The name when the entry was saved, which identifies a recipe that is deleted later. */
  name: string;
  pieceCount: number;
}

export interface PlanInput {
  entries: readonly PlanEntry[];
  /** Null makes one batch of each recipe. */
  capacityG: number | null;
}

export interface PlannedRecipe extends PlanEntry {
  groups: BatchGroup[];
  /** A batch whose preservatives are over the limit or not permitted. */
  violatingBatch: RecipeContent | undefined;
  exceedsCapacity: boolean;
}

export interface PlanTotals {
  pieceCount: number;
  batchCount: number;
  /** Without preservative doses, like a recipe's total weight. */
  weightG: number;
  usedCostMmk: number;
  packCostMmk: number;
  missingPriceCount: number;
}

export interface ProductionPlan {
  recipes: PlannedRecipe[];
  /** Entries whose recipe no longer exists. No total includes them. */
  deletedEntries: PlanEntry[];
  shoppingList: ShoppingItem[];
  totals: PlanTotals;
}

function planRecipe(
  entry: PlanEntry,
  recipe: RecipeContent,
  capacityG: number | null,
  data: ReferenceData,
): PlannedRecipe {
  const groups = splitIntoBatches(recipe, entry.pieceCount, capacityG, data.ingredientsById);
  return {
    ...entry,
    name: recipe.name,
    groups,
    violatingBatch: groups
      .map((group) => group.recipe)
      .find((batch) => isViolation(checkPreservatives(batch, data).status)),
    exceedsCapacity: capacityG !== null && groups.some(({ weightG }) => weightG > capacityG),
  };
}

export function calculatePlan(
  { entries, capacityG }: PlanInput,
  recipesById: ReadonlyMap<string, RecipeContent>,
  pricesByKey: ReadonlyMap<string, PriceContent>,
  data: ReferenceData,
): ProductionPlan {
  const recipes = entries.flatMap((entry) => {
    const recipe = recipesById.get(entry.recipeId);
    return recipe ? [planRecipe(entry, recipe, capacityG, data)] : [];
  });
  const groups = recipes.flatMap((recipe) => recipe.groups);
  const shoppingList = createShoppingList(groups, pricesByKey);

  return {
    recipes,
    deletedEntries: entries.filter(({ recipeId }) => !recipesById.has(recipeId)),
    shoppingList,
    totals: {
      pieceCount: sumBy(recipes, ({ pieceCount }) => pieceCount),
      batchCount: countBatches(groups),
      weightG: removeBinaryError(sumBy(groups, ({ weightG, batchCount }) => weightG * batchCount)),
      usedCostMmk: sumBy(shoppingList, ({ purchase }) => purchase?.usedCostMmk ?? 0),
      packCostMmk: sumBy(shoppingList, ({ purchase }) => purchase?.packCostMmk ?? 0),
      missingPriceCount: shoppingList.filter(({ purchase }) => purchase === null).length,
    },
  };
}
