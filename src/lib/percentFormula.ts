import { sumBy } from './sumBy';

export const PERCENT_BASES = ['flour', 'dough'] as const;
export type PercentBasis = (typeof PERCENT_BASES)[number];

export function sumPercents(percents: readonly number[]): number {
  return sumBy(percents, (percent) => percent);
}

/**
 * Returns the weight that 100% stands for, unrounded. `baseG` is that weight itself, or the weight
 * of the whole dough, according to `basis`. Returns null for a dough without `percents`.
 */
export function calculateHundredPercentWeight(
  basis: PercentBasis,
  baseG: number,
  percents: readonly number[],
): number | null {
  if (basis === 'flour') return baseG;
  return percents.length === 0 ? null : (baseG * 100) / sumPercents(percents);
}

export function convertPercentToWeight(percent: number, hundredPercentG: number): number {
  return (percent * hundredPercentG) / 100;
}
