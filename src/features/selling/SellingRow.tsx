import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';

import { formatMoney } from '@/features/prices/priceTexts';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateFullCost, calculateProfit } from '@/lib/profit';
import type { Recipe } from '@/lib/recipe';
import { ListRow } from '@/ui/ListRow';

import { SellingSheet } from './SellingSheet';
import { describeMargin } from './sellingTexts';

export function SellingRow({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const priceMmk = recipe.sellingPricePerPieceMmk;
  const cost = calculateFullCost(recipe, usePrices());
  const profit = calculateProfit(cost.totalMmk, priceMmk);

  return (
    <>
      <ListRow
        testID="selling-row"
        icon={HandCoins}
        title={t('selling.title')}
        subtitle={
          profit
            ? describeMargin(profit.marginPct, cost.missingPriceCount, t, formatter)
            : t('selling.summary')
        }
        value={priceMmk ? formatMoney(priceMmk, t, formatter) : undefined}
        valueTone={profit && profit.perPieceMmk < 0 ? 'danger' : 'info'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SellingSheet recipe={recipe} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
