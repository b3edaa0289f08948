import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { usePrices } from '@/hooks/usePrices';
import { calculatePlan, type ProductionPlan } from '@/lib/productionPlan';
import type { ReferenceData } from '@/lib/referenceData';
import { useUserRuntime } from '@/runtime/hooks';
import type { PlanState } from '@/state/planStore';

export function usePlanState(): PlanState {
  return useStore(useUserRuntime().plan.state);
}

/** Follows every change to the plan's recipes and to the prices. Null without `referenceData`. */
export function usePlan(referenceData: ReferenceData | null): ProductionPlan | null {
  const { recipes } = useUserRuntime();
  const planState = usePlanState();
  const prices = usePrices();
  const plannedRecipes = useStore(
    recipes.records.state,
    useShallow(() =>
      planState.entries.flatMap(({ recipeId }) => recipes.getRecipe(recipeId) ?? []),
    ),
  );
  const recipesById = new Map(plannedRecipes.map((recipe) => [recipe.id, recipe]));
  return referenceData && calculatePlan(planState, recipesById, prices, referenceData);
}
