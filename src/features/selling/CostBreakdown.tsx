import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateRecipeCost } from '@/lib/cost';
import type { FullCost } from '@/lib/profit';
import type { RecipeContent } from '@/lib/recipe';
import { sumBy } from '@/lib/sumBy';
import { BarChart, type Bar } from '@/ui/BarChart';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { TableCell } from '@/ui/TableCell';
import { TableRow } from '@/ui/TableRow';
import { Text } from '@/ui/Text';

const MAX_INGREDIENT_BARS = 5;

interface CostBreakdownProps {
  recipe: RecipeContent;
  cost: FullCost;
}

export function CostBreakdown({ recipe, cost }: CostBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatPercent } = useFormatter();
  const getNames = useIngredientNames();
  const { lineCostsMmk } = calculateRecipeCost(recipe, usePrices());

  function createBar(label: string, value: number, fill?: Bar['fill']): Bar {
    return { label, value, fill, valueLabel: formatPercent((value / cost.totalMmk) * 100) };
  }

  const lineBars = recipe.lines
    .map((line, index) =>
      createBar(getNames(line).name, (lineCostsMmk[index] ?? 0) / recipe.yieldCount),
    )
    .sort((first, second) => second.value - first.value);
  const remainderMmk = sumBy(lineBars.slice(MAX_INGREDIENT_BARS), ({ value }) => value);
  const bars = [
    ...lineBars.slice(0, MAX_INGREDIENT_BARS),
    createBar(t('selling.part.otherIngredients'), remainderMmk),
    createBar(t('selling.part.packaging'), cost.packagingMmk, 'info'),
    createBar(t('selling.part.other'), cost.otherMmk, 'info'),
  ].filter(({ value }) => value > 0);

  return (
    <>
      <ListGroup title={t('selling.costTable')} testID="full-cost">
        <TableRow label={t('selling.part.ingredients')}>
          <TableCell>{formatKyat(cost.ingredientsMmk)}</TableCell>
        </TableRow>
        <TableRow label={t('selling.part.packaging')}>
          <TableCell>{formatKyat(cost.packagingMmk)}</TableCell>
        </TableRow>
        <TableRow label={t('selling.part.other')}>
          <TableCell>{formatKyat(cost.otherMmk)}</TableCell>
        </TableRow>
        <TableRow label={<Text variant="bodyStrong">{t('selling.fullCost')}</Text>}>
          <TableCell tone="info">{formatKyat(cost.totalMmk)}</TableCell>
        </TableRow>
      </ListGroup>
      {bars.length > 0 && (
        <Card gap="md" testID="cost-chart">
          <Text role="heading" variant="subheading">
            {t('selling.chartTitle')}
          </Text>
          <BarChart bars={bars} />
        </Card>
      )}
    </>
  );
}
