import { calculateTotalWeight } from './recipe';
import { roundHalfUp } from './rounding';

interface WeighedLine {
  weightG: number;
  isFlour: boolean;
}

export function calculateFlourWeight(lines: readonly WeighedLine[]): number {
  return calculateTotalWeight(lines.filter((line) => line.isFlour));
}

export function calculateBakersPercent(weightG: number, flourG: number): number {
  return (weightG / flourG) * 100;
}

/**
 * Returns null without flour. Pass these values to `formatPercent`, which needs them unrounded to
 * show "<0.1%".
 */
export function calculateExactBakersPercents(lines: readonly WeighedLine[]): number[] | null {
  const flourG = calculateFlourWeight(lines);
  return flourG === 0 ? null : lines.map((line) => calculateBakersPercent(line.weightG, flourG));
}

/** Returns each line's percentage of the flour weight to one decimal, or null without flour. */
export function calculateBakersPercents(lines: readonly WeighedLine[]): number[] | null {
  return calculateExactBakersPercents(lines)?.map((percent) => roundHalfUp(percent, 1)) ?? null;
}
