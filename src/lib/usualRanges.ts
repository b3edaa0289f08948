import { calculateBakersPercent } from './bakersPercent';
import { calculateRoleWeight, type LineComposition } from './composition';
import { calculateTotalWeight, type ProductType } from './recipe';
import { roundHalfUp } from './rounding';

const RANGE_MEASURES = ['salt', 'yeast', 'sugar', 'hydration'] as const;
export type RangeMeasure = (typeof RANGE_MEASURES)[number];

type Range = readonly [minPct: number, maxPct: number];

/** In baker's percent. A measure with no range is not checked. */
const USUAL_RANGES: Record<ProductType, Partial<Record<RangeMeasure, Range>>> = {
  bread_dough: { salt: [1.2, 2.5], yeast: [0.2, 2], sugar: [0, 16], hydration: [52, 85] },
  sweet_dough: { salt: [0.8, 2], yeast: [0.8, 3], sugar: [10, 30], hydration: [45, 75] },
  sponge_cake: { salt: [0, 2], yeast: [0, 0], sugar: [70, 150] },
  butter_cake: { salt: [0, 2.5], yeast: [0, 0], sugar: [70, 140] },
  cookie: { salt: [0, 2], yeast: [0, 0], sugar: [25, 120] },
  other: {},
};

const INSTANT_YEAST_SOLIDS_PCT = 94.92;

export interface RangeDeviation {
  measure: RangeMeasure;
  direction: 'low' | 'high';
  /** Baker's percent, to one decimal. */
  valuePct: number;
  minPct: number;
  maxPct: number;
}

/** In grams: yeast as instant, and hydration as the water in every line that is not flour. */
export function calculateMeasureWeights(
  composition: readonly LineComposition[],
): Record<RangeMeasure, number> {
  const weights = {
    salt: calculateRoleWeight(composition, 'salt'),
    yeast: 0,
    sugar: 0,
    hydration: 0,
  };
  for (const { line, ingredient, weightG, waterPct } of composition) {
    if (ingredient?.category === 'sugar') weights.sugar += weightG;
    if (ingredient?.role === 'yeast') {
      // Equal solids give the trade's conversion: fresh yeast × 0.33 = instant yeast.
      weights.yeast += (weightG * (100 - ingredient.waterPct)) / INSTANT_YEAST_SOLIDS_PCT;
    }
    if (!line.isFlour && waterPct !== null) weights.hydration += (weightG * waterPct) / 100;
  }
  return weights;
}

/** A custom line may be the salt, yeast, sugar or liquid that seems to be missing. */
function mayBeUndercounted(
  measure: RangeMeasure,
  weightG: number,
  composition: readonly LineComposition[],
): boolean {
  const customLines = composition.filter(({ line, ingredient }) => !line.isFlour && !ingredient);
  if (measure === 'hydration') return customLines.some(({ waterPct }) => waterPct === null);
  return weightG === 0 && customLines.length > 0;
}

/** The measures outside their usual range for the product type; none for a recipe without flour. */
export function findRangeDeviations(
  composition: readonly LineComposition[],
  productType: ProductType,
): RangeDeviation[] {
  const flourG = calculateTotalWeight(composition.filter(({ line }) => line.isFlour));
  if (flourG === 0) return [];

  const weights = calculateMeasureWeights(composition);
  return RANGE_MEASURES.flatMap((measure): RangeDeviation[] => {
    const range = USUAL_RANGES[productType][measure];
    if (!range) return [];

    const [minPct, maxPct] = range;
    const valuePct = roundHalfUp(calculateBakersPercent(weights[measure], flourG), 1);
    if (valuePct > maxPct) return [{ measure, direction: 'high', valuePct, minPct, maxPct }];
    if (valuePct < minPct && !mayBeUndercounted(measure, weights[measure], composition)) {
      return [{ measure, direction: 'low', valuePct, minPct, maxPct }];
    }
    return [];
  });
}
