import type { ReactNode } from 'react';

import { MissingPricesNotice } from '@/features/prices/MissingPricesNotice';
import { formatMoney } from '@/features/prices/priceTexts';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { parseIngredientKey } from '@/lib/ingredientKey';
import { isPreservativeLine } from '@/lib/preservativeLine';
import type { ProductionPlan } from '@/lib/productionPlan';
import type { ShoppingItem } from '@/lib/shoppingList';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ResultCard } from '@/ui/ResultCard';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { describePacks } from './planTexts';

export function ShoppingTab({ plan }: { plan: ProductionPlan }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { shoppingList, totals } = plan;

  return (
    <>
      <ResultCard
        testID="plan-cost"
        label={t('plan.usedCost')}
        value={formatter.formatKyat(totals.usedCostMmk)}
        unit={t('common.mmk')}
      >
        <Text variant="note">
          {`${t('plan.packCost')}: ${formatMoney(totals.packCostMmk, t, formatter)}`}
        </Text>
      </ResultCard>
      <MissingPricesNotice
        lines={shoppingList.map(({ line }) => line)}
        message={t('plan.missingPrices')}
      />
      <ListGroup>
        {shoppingList.map((item) => (
          <ShoppingRow key={item.key} item={item} />
        ))}
      </ListGroup>
    </>
  );
}

function ShoppingRow({ item: { line, purchase } }: { item: ShoppingItem }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getNames = useIngredientNames();
  const unit = isPreservativeLine(line, useIngredients().byId) ? 'g' : undefined;

  function describePurchase(): string {
    if (!purchase) return t('recipes.detail.priceMissing');
    const packs = describePacks(purchase, t, formatter);
    if (purchase.packCount === 0) return packs;
    const text = t('plan.buy', { packs, amount: formatter.formatKyat(purchase.packCostMmk) });
    if (line.priceKey === undefined) return text;
    const source = getNames(parseIngredientKey(line.priceKey, purchase.price.customName));
    return `${text} (${source.name})`;
  }

  return (
    <ListRow
      testID="shopping-item"
      title={getNames(line).name}
      subtitle={describePurchase()}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="number" tone="primary">
            {formatter.formatWeight(line.weightG, unit)}
          </Text>
          {purchase && (
            <Text variant="caption" tone="secondary">
              {formatMoney(purchase.usedCostMmk, t, formatter)}
            </Text>
          )}
        </Stack>
      }
    />
  );
}
