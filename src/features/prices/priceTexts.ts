import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import type { IngredientPrice } from '@/lib/price';

export const PACK_AMOUNT_DECIMALS = 3;

/** Whole kyat with the currency name: "12,600 MMK". */
export function formatMoney(amountMmk: number, t: TFunction, { formatKyat }: Formatter): string {
  return `${formatKyat(amountMmk)} ${t('common.mmk')}`;
}

/** The pack in the unit in which it was entered: "4,200 MMK for 1 kg". */
export function describePack(price: IngredientPrice, t: TFunction, formatter: Formatter): string {
  return t('prices.pack', {
    amount: formatter.formatNumber(price.packAmount, PACK_AMOUNT_DECIMALS),
    unit: t(`common.unit.${price.packUnit}`),
    price: formatter.formatKyat(price.packPriceMmk),
  });
}
