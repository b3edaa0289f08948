import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';

/** With missing prices the real margin is lower, so the text names it as an upper bound. */
export function describeMargin(
  marginPct: number,
  missingPriceCount: number,
  t: TFunction,
  { formatPercent }: Formatter,
): string {
  const margin = formatPercent(marginPct);
  return t(missingPriceCount > 0 ? 'selling.marginAtMost' : 'selling.margin', { margin });
}

/** The translation key that names a profit of `perPieceMmk`, which is shown without its sign. */
export function getProfitLabelKey(
  perPieceMmk: number,
): 'selling.lossPerPiece' | 'selling.profitPerPiece' {
  return perPieceMmk < 0 ? 'selling.lossPerPiece' : 'selling.profitPerPiece';
}
