import type { TFunction } from 'i18next';

import { PACK_AMOUNT_DECIMALS } from '@/features/prices/priceTexts';
import type { Formatter } from '@/lib/format';
import type { Purchase } from '@/lib/shoppingList';

/** "3 × 1 kg", with the pack in the unit that the user entered. */
export function describePacks(
  { price, packCount }: Purchase,
  t: TFunction,
  { formatNumber }: Formatter,
): string {
  if (packCount === 0) return t('plan.free');
  const amount = formatNumber(price.packAmount, PACK_AMOUNT_DECIMALS);
  return `${formatNumber(packCount)} × ${amount} ${t(`common.unit.${price.packUnit}`)}`;
}

export function formatPieces(
  pieceCount: number,
  t: TFunction,
  { formatNumber }: Formatter,
): string {
  return t('plan.pieces', { count: pieceCount, number: formatNumber(pieceCount) });
}
