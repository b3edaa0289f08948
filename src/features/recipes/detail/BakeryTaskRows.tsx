import type { ReactNode } from 'react';

import { PlanRow } from '@/features/plan/PlanRow';
import { SellingRow } from '@/features/selling/SellingRow';
import { WeighingRows } from '@/features/weighing/WeighingRows';
import { useTranslation } from '@/i18n/useTranslation';
import type { SavedRecipe } from '@/state/recipeStore';
import { ListGroup } from '@/ui/ListGroup';

import { MethodRow } from '../method/MethodRow';

/** Links to the tasks that use a finished recipe. */
export function BakeryTaskRows({ recipe }: { recipe: SavedRecipe }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('recipes.detail.bakeryTasks')} testID="bakery-task-rows">
      <WeighingRows recipeId={recipe.id} />
      <MethodRow recipe={recipe} />
      <SellingRow recipe={recipe} />
      <PlanRow recipeId={recipe.id} />
    </ListGroup>
  );
}
