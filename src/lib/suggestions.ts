import { calculateRoleWeight, type LineComposition } from './composition';
import type { GroupCheck } from './preservativeCheck';
import { calculateTotalWeight, type RecipeContent, type RecipeLine } from './recipe';
import { roundHalfUp } from './rounding';
import { HEAT_THRESHOLD_C } from './shelfLife';
import { sumBy } from './sumBy';
import type { RangeDeviation } from './usualRanges';
import type { WaterActivityResult } from './waterActivity';

export const MIN_EFFECTIVE_PPM = 500;

export type Suggestion =
  | { kind: 'aw_green' | 'aw_amber' | 'aw_partial' | 'aw_red' | 'aw_red_bread'; aw: number }
  | { kind: 'perishable'; lines: RecipeLine[]; weightG: number }
  | { kind: 'hot_storage' | 'chilled_bread'; tempC: number }
  | { kind: 'sorbate_with_yeast' | 'propionate_with_baking_powder' | 'small_dose'; ppm: number }
  | { kind: 'acid_with_soda'; ph: number }
  | ({ kind: 'out_of_range' } & RangeDeviation);

export interface SuggestionInput {
  recipe: Pick<RecipeContent, 'productType' | 'storageType' | 'storageTempC'>;
  composition: readonly LineComposition[];
  waterActivity: WaterActivityResult;
  ph: number | null;
  preservativeGroups: readonly GroupCheck[];
  rangeDeviations: readonly RangeDeviation[];
}

function isBread({ productType }: SuggestionInput['recipe']): boolean {
  return productType === 'bread_dough' || productType === 'sweet_dough';
}

function suggestForAw({ recipe, waterActivity }: SuggestionInput): Suggestion[] {
  if (waterActivity.status !== 'ok') return [];
  const { aw, band, isPartial } = waterActivity;
  if (band === 'red') return [{ kind: isBread(recipe) ? 'aw_red_bread' : 'aw_red', aw }];
  if (isPartial) return [{ kind: 'aw_partial', aw }];
  return [{ kind: band === 'green' ? 'aw_green' : 'aw_amber', aw }];
}

function suggestForPerishables({ composition }: SuggestionInput): Suggestion[] {
  const lines = composition
    .filter(({ ingredient }) => ingredient?.role === 'perishable')
    .map(({ line }) => line);
  return lines.length > 0
    ? [{ kind: 'perishable', lines, weightG: calculateTotalWeight(lines) }]
    : [];
}

function suggestForStorage({ recipe }: SuggestionInput): Suggestion[] {
  const tempC = recipe.storageTempC;
  if (tempC === undefined) return [];
  if (tempC > HEAT_THRESHOLD_C) return [{ kind: 'hot_storage', tempC }];
  const isChilledBread = isBread(recipe) && recipe.storageType === 'chilled';
  return isChilledBread ? [{ kind: 'chilled_bread', tempC }] : [];
}

function suggestForPreservatives({
  composition,
  preservativeGroups,
}: SuggestionInput): Suggestion[] {
  const suggestions: Suggestion[] = [];
  for (const { group, preservatives, ppm } of preservativeGroups) {
    if (group === 'sorbate' && calculateRoleWeight(composition, 'yeast') > 0) {
      suggestions.push({ kind: 'sorbate_with_yeast', ppm });
    }
    const hasCalciumPropionate = preservatives.some(({ id }) => id === 'calcium_propionate');
    if (hasCalciumPropionate && calculateRoleWeight(composition, 'baking_powder') > 0) {
      suggestions.push({ kind: 'propionate_with_baking_powder', ppm });
    }
  }
  const totalPpm = sumBy(preservativeGroups, ({ ppm }) => ppm);
  if (totalPpm > 0 && roundHalfUp(totalPpm) < MIN_EFFECTIVE_PPM) {
    suggestions.push({ kind: 'small_dose', ppm: totalPpm });
  }
  return suggestions;
}

function suggestForPh({ composition, ph }: SuggestionInput): Suggestion[] {
  const isNeutralised =
    calculateRoleWeight(composition, 'acid') > 0 && calculateRoleWeight(composition, 'soda') > 0;
  return ph !== null && isNeutralised ? [{ kind: 'acid_with_soda', ph }] : [];
}

/** In display order: what affects safety comes before what affects quality. */
export function createSuggestions(input: SuggestionInput): Suggestion[] {
  return [
    ...suggestForPerishables(input),
    ...suggestForAw(input),
    ...suggestForStorage(input),
    ...suggestForPreservatives(input),
    ...suggestForPh(input),
    ...input.rangeDeviations.map((deviation) => ({ kind: 'out_of_range' as const, ...deviation })),
  ];
}
