import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateProfit, type FullCost } from '@/lib/profit';
import { Badge } from '@/ui/Badge';
import { ResultCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';
import { STATUS_ICONS } from '@/ui/tones';

import { describeMargin, getProfitLabelKey } from './sellingTexts';
import type { SellingMode } from './useSellingForm';

interface ProfitCardProps {
  mode: SellingMode;
  cost: FullCost;
  priceMmk: number | undefined;
  yieldCount: number;
}

/** Answers with the profit for a typed price, and with the price for a typed margin. */
export function ProfitCard({ mode, cost, priceMmk, yieldCount }: ProfitCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatKyat, formatNumber } = formatter;
  const profit = calculateProfit(cost.totalMmk, priceMmk);
  const label = t(
    mode === 'margin' ? 'selling.sellAt' : getProfitLabelKey(profit?.perPieceMmk ?? 0),
  );

  if (!profit || priceMmk === undefined) {
    return (
      <ResultCard testID="profit-card" label={label} value="—">
        <Text variant="note">{t(`selling.prompt.${mode}`)}</Text>
      </ResultCard>
    );
  }

  const isLoss = profit.perPieceMmk < 0;
  const amountMmk = Math.abs(profit.perPieceMmk);
  return (
    <ResultCard
      testID="profit-card"
      fill={isLoss ? 'danger' : 'accent'}
      icon={isLoss ? STATUS_ICONS.danger : undefined}
      label={label}
      value={formatKyat(mode === 'margin' ? priceMmk : amountMmk)}
      unit={t('common.mmk')}
      aside={
        <Badge
          tone="outlined"
          label={describeMargin(profit.marginPct, cost.missingPriceCount, t, formatter)}
        />
      }
    >
      <Text variant="note">
        {t(isLoss ? 'selling.batchLoss' : 'selling.batchProfit', {
          amount: formatKyat(amountMmk * yieldCount),
          pieceCount: formatNumber(yieldCount),
        })}
      </Text>
    </ResultCard>
  );
}
