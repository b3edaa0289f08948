import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';

export const PACK_AMOUNT_DECIMALS = 3;

/** Whole kyat with the currency name: "12,600 MMK". */
export function formatMoney(amountMmk: number, t: TFunction, { formatKyat }: Formatter): string {
  return `${formatKyat(amountMmk)} ${t('common.mmk')}`;
}
