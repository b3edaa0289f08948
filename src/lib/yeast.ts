import { roundWeight } from './scaling';

export const YEAST_TYPES = ['instant', 'active_dry', 'fresh'] as const;
export type YeastType = (typeof YEAST_TYPES)[number];

/** The weight of each type that replaces 1 g of fresh yeast. */
const FRESH_YEAST_EQUIVALENTS_G: Record<YeastType, number> = {
  instant: 0.33,
  active_dry: 0.4,
  fresh: 1,
};

export function convertYeast(weightG: number, fromType: YeastType, toType: YeastType): number {
  const freshG = weightG / FRESH_YEAST_EQUIVALENTS_G[fromType];
  return roundWeight(freshG * FRESH_YEAST_EQUIVALENTS_G[toType]);
}
