import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WaterActivityBadge } from '@/features/estimates/WaterActivityBadge';
import { RecipeSyncLabel } from '@/features/sync/RecipeSyncLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateRecipeCost, type PricesByKey } from '@/lib/cost';
import { calculateTotalWeight, type ProductType } from '@/lib/recipe';
import { useUserRuntime } from '@/runtime/hooks';
import type { RecipeSummary } from '@/state/recipeSummaries';
import { spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

const STRIPE_COLORS = {
  bread_dough: 'info',
  sweet_dough: 'success',
  sponge_cake: 'primary',
  butter_cake: 'primary',
  cookie: 'accent',
  other: 'fieldBorder',
} as const satisfies Record<ProductType, string>;

interface RecipeCardProps {
  summary: RecipeSummary;
  prices: PricesByKey;
}

/** Reads its own recipe, so that the list parses only the recipes of mounted rows. */
export function RecipeCard({ summary, prices }: RecipeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatNumber, formatWeightParts } = useFormatter();
  const recipe = useUserRuntime().recipes.getSummarizedRecipe(summary);
  if (!recipe) return null;

  const { unitCostMmk, missingPriceCount } = calculateRecipeCost(recipe, prices);
  const hasCost = missingPriceCount < recipe.lines.length;
  // With unpriced lines the figure is a lower bound.
  const costSuffix = missingPriceCount > 0 ? '+' : '';

  return (
    <Card
      testID="recipe-card"
      stripe={STRIPE_COLORS[recipe.productType]}
      gap="xs"
      onPress={() => router.push(`/recipes/${recipe.id}`)}
    >
      <Text variant="subheading" numberOfLines={2}>
        {recipe.name}
      </Text>
      <Row wrap gap="none" align="baseline" style={styles.figures}>
        <Figure {...formatWeightParts(calculateTotalWeight(recipe.lines))} />
        <Figure value={formatNumber(recipe.yieldCount)} unit={t('common.unit.piece')} />
        {hasCost && (
          <Figure
            value={formatKyat(unitCostMmk) + costSuffix}
            unit={t('recipes.list.costPerPiece')}
          />
        )}
      </Row>
      <Row wrap justify="space-between">
        <Badge label={t(`common.productType.${recipe.productType}`)} />
        <WaterActivityBadge lines={recipe.lines} />
      </Row>
      {recipe.syncState !== 'synced' && <RecipeSyncLabel syncState={recipe.syncState} />}
    </Card>
  );
}

function Figure({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <Text variant="note" tone="secondary">
      <Text variant="number">{value}</Text> {unit}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: spacing.lg, marginBottom: spacing.xs },
});
