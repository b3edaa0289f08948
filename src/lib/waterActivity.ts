import type { LineComposition } from './composition';
import { calculateTotalWeight, type RecipeLine } from './recipe';
import { removeBinaryError, roundHalfUp } from './rounding';

export const MIN_AW = 0.6;
export const MAX_AW = 1;
/** The amber band includes both of its bounds. */
export const AMBER_MIN_AW = 0.85;
export const AMBER_MAX_AW = 0.94;

const MAX_EXCLUDED_PCT = 5;
const VERTEX_EX = 0.1 / (2 * 0.0045);

export type AwBand = 'green' | 'amber' | 'red';

export interface WaterActivityComponent {
  weightG: number;
  waterPct: number;
  groverE: number;
}

function calculateSucroseEquivalentG(component: WaterActivityComponent): number {
  return component.groverE * component.weightG * (1 - component.waterPct / 100);
}

/**
 * Grover's equation, unrounded. `bakingLossPct` of the components' weight is taken from their
 * water. Returns null if the components hold no water.
 */
export function estimateWaterActivity(
  components: readonly WaterActivityComponent[],
  bakingLossPct = 0,
): number | null {
  let waterG = 0;
  let sucroseEquivalentG = 0;
  for (const component of components) {
    waterG += (component.weightG * component.waterPct) / 100;
    sucroseEquivalentG += calculateSucroseEquivalentG(component);
  }
  if (waterG === 0) return null;

  const remainingWaterG = waterG - (calculateTotalWeight(components) * bakingLossPct) / 100;
  if (remainingWaterG <= 0) return MIN_AW;

  // The parabola rises again above its vertex (Ex = 11.1), so Ex is clamped first.
  const ex = Math.min(sucroseEquivalentG / remainingWaterG, VERTEX_EX);
  const aw = 1.04 - 0.1 * ex + 0.0045 * ex ** 2;
  return Math.min(Math.max(aw, MIN_AW), MAX_AW);
}

/** `aw` is the displayed value, rounded to two decimals. */
export function getAwBand(aw: number): AwBand {
  if (aw < AMBER_MIN_AW) return 'green';
  return aw <= AMBER_MAX_AW ? 'amber' : 'red';
}

export interface AvailableWaterActivity {
  status: 'ok';
  /** Of the unbaked mix, to two decimals. */
  aw: number;
  band: AwBand;
  /** Null until a baking loss is saved. */
  awAfterBaking: number | null;
  /** More than 5% of the batch is excluded. */
  isPartial: boolean;
  excludedLines: RecipeLine[];
}

export type WaterActivityResult =
  AvailableWaterActivity | { status: 'no_water' | 'no_values'; excludedLines: RecipeLine[] };

function hasWaterPct(item: LineComposition): item is LineComposition & WaterActivityComponent {
  return item.waterPct !== null;
}

/** A recipe's aW as displayed. A line with no `waterPct` is excluded. */
export function assessWaterActivity(
  composition: readonly LineComposition[],
  bakingLossPct?: number,
): WaterActivityResult {
  const components = composition.filter(hasWaterPct);
  const excludedLines = composition.filter((item) => !hasWaterPct(item)).map(({ line }) => line);

  const exactAw = estimateWaterActivity(components);
  if (exactAw === null) {
    return { status: excludedLines.length > 0 ? 'no_values' : 'no_water', excludedLines };
  }

  const aw = roundHalfUp(exactAw, 2);
  const band = getAwBand(aw);
  const excludedPct =
    (calculateTotalWeight(excludedLines) / calculateTotalWeight(composition)) * 100;
  const isPartial = removeBinaryError(excludedPct) > MAX_EXCLUDED_PCT;
  const exactAwAfterBaking =
    bakingLossPct === undefined ? null : estimateWaterActivity(components, bakingLossPct);
  return {
    status: 'ok',
    aw,
    band: isPartial && band === 'green' ? 'amber' : band,
    awAfterBaking: exactAwAfterBaking === null ? null : roundHalfUp(exactAwAfterBaking, 2),
    isPartial,
    excludedLines,
  };
}

export interface AwContribution {
  line: RecipeLine;
  /** The line's share of the sum in Grover's Ex. */
  sharePct: number;
}

/** The lines that lower aW, largest effect first. */
export function rankAwContributions(composition: readonly LineComposition[]): AwContribution[] {
  const equivalents = composition
    .filter(hasWaterPct)
    .map((item) => ({ line: item.line, weightG: calculateSucroseEquivalentG(item) }))
    .filter(({ weightG }) => weightG > 0);
  const totalG = calculateTotalWeight(equivalents);
  return equivalents
    .map(({ line, weightG }) => ({ line, sharePct: (weightG / totalG) * 100 }))
    .sort((first, second) => second.sharePct - first.sharePct);
}
