import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { ProductionPlan } from '@/lib/productionPlan';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ResultCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';

import { CapacityRow } from './CapacityRow';
import { PlannedRecipeCard } from './PlannedRecipeCard';

interface BatchesTabProps {
  plan: ProductionPlan;
  onAddRecipe: () => void;
  onEditRecipe: (recipeId: string) => void;
}

export function BatchesTab({ plan, onAddRecipe, onEditRecipe }: BatchesTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatter();
  const { pieceCount, batchCount, weightG } = plan.totals;

  return (
    <>
      <ResultCard
        testID="plan-totals"
        label={t('plan.toMake')}
        value={formatNumber(pieceCount)}
        unit={t('common.unit.piece')}
        aside={
          <Badge
            tone="outlined"
            label={t('plan.batchCount', { batchCount: formatNumber(batchCount) })}
          />
        }
      >
        <Text variant="note">{t('plan.totalWeight', { weight: formatWeight(weightG) })}</Text>
      </ResultCard>
      <ListGroup>
        <CapacityRow />
      </ListGroup>
      {plan.recipes.map((plannedRecipe) => (
        <PlannedRecipeCard
          key={plannedRecipe.recipeId}
          plannedRecipe={plannedRecipe}
          onEdit={() => onEditRecipe(plannedRecipe.recipeId)}
        />
      ))}
      <Button variant="dashed" icon={Plus} label={t('plan.addRecipe')} onPress={onAddRecipe} />
    </>
  );
}
