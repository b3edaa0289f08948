import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeCost } from '@/lib/cost';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { ResultCard } from '@/ui/ResultCard';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { STATUS_ICONS } from '@/ui/tones';
import { Touchable } from '@/ui/Touchable';

interface CostCardProps {
  cost: RecipeCost;
  onPressMissingPrices: () => void;
}

export function CostCard({ cost, onPressMissingPrices }: CostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatNumber } = useFormatter();
  const lineCount = formatNumber(cost.missingPriceCount);

  return (
    <ResultCard
      testID="cost-card"
      label={t('recipes.detail.unitCost')}
      value={formatKyat(cost.unitCostMmk)}
      unit={t('common.mmk')}
      aside={
        <Row testID="batch-cost" gap="xs" align="baseline">
          <Text>{t('recipes.detail.batchCost')}</Text>
          <Text variant="number">{formatKyat(cost.batchCostMmk)}</Text>
        </Row>
      }
    >
      {cost.missingPriceCount > 0 && (
        <Touchable onPress={() => onPressMissingPrices()} style={styles.missingPrices}>
          <Badge
            tone="outlined"
            icon={STATUS_ICONS.warning}
            label={t('recipes.detail.missingPrices', { lineCount })}
          />
        </Touchable>
      )}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's padding instead of adding to it.
  missingPrices: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
