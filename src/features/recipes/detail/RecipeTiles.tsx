import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import { calculateUnitWeight } from '@/lib/scaling';
import { Row } from '@/ui/Row';
import { StatTile } from '@/ui/StatTile';

export function RecipeTiles({ recipe }: { recipe: RecipeContent }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeightParts } = useFormatter();

  return (
    <Row>
      <StatTile
        testID="total-weight"
        label={t('recipes.total')}
        {...formatWeightParts(calculateTotalWeight(recipe.lines))}
      />
      <StatTile
        testID="yield-count"
        label={t('recipes.yieldCount')}
        value={formatNumber(recipe.yieldCount)}
      />
      <StatTile
        testID="unit-weight"
        label={t('recipes.detail.unitWeight')}
        {...formatWeightParts(calculateUnitWeight(recipe))}
      />
    </Row>
  );
}
