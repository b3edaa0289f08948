import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateTotalWeight } from '@/lib/recipe';
import { calculateUnitWeight, FACTOR_DECIMALS } from '@/lib/scaling';
import { Badge } from '@/ui/Badge';
import { ResultCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';

import type { ScaledBatch } from './useScaleForm';

export function ScaleResultCard({ batch }: { batch: ScaledBatch | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, formatWeightParts } = useFormatter();
  const total = batch && formatWeightParts(calculateTotalWeight(batch.recipe.lines));

  return (
    <ResultCard
      testID="scale-result"
      label={t('scale.totalWeight')}
      value={total?.value ?? '—'}
      unit={total?.unit}
      aside={
        batch && (
          <Badge tone="outlined" label={`× ${formatNumber(batch.factor, FACTOR_DECIMALS)}`} />
        )
      }
    >
      <Text variant="note">
        {batch
          ? t('scale.pieces', {
              pieceCount: formatNumber(batch.recipe.yieldCount),
              weight: formatWeight(calculateUnitWeight(batch.recipe)),
            })
          : t('scale.enterTarget')}
      </Text>
    </ResultCard>
  );
}
