import { resolveComposition } from './composition';
import { estimatePh } from './ph';
import { checkPreservatives, type PreservativeCheck } from './preservativeCheck';
import type { RecipeContent } from './recipe';
import type { ReferenceData } from './referenceData';
import { estimateShelfLife, type ShelfLifeResult } from './shelfLife';
import { createSuggestions, type Suggestion } from './suggestions';
import { findRangeDeviations, type RangeDeviation } from './usualRanges';
import {
  assessWaterActivity,
  rankAwContributions,
  type AwContribution,
  type WaterActivityResult,
} from './waterActivity';

export interface RecipeEstimates {
  waterActivity: WaterActivityResult;
  awContributions: AwContribution[];
  /** To one decimal; null if no line has a pH. */
  ph: number | null;
  shelfLife: ShelfLifeResult;
  preservatives: PreservativeCheck;
  rangeDeviations: RangeDeviation[];
  suggestions: Suggestion[];
}

/** Estimates are never stored, so they follow every change to the recipe or the reference data. */
export function estimateRecipe(recipe: RecipeContent, data: ReferenceData): RecipeEstimates {
  const composition = resolveComposition(recipe.lines, data.ingredientsById);
  const waterActivity = assessWaterActivity(composition, recipe.bakingLossPct);
  const ph = estimatePh(composition);
  const preservatives = checkPreservatives(recipe, data);
  const rangeDeviations = findRangeDeviations(composition, recipe.productType);

  const shelfLife = estimateShelfLife(
    {
      productType: recipe.productType,
      storageType: recipe.storageType,
      storageTempC: recipe.storageTempC,
      packaging: recipe.packaging,
      aw: waterActivity.status === 'ok' ? waterActivity.aw : null,
      isAwPartial: waterActivity.status === 'ok' && waterActivity.isPartial,
      ph,
      hasPreservative: preservatives.groups.length > 0,
    },
    data.shelfLifeRules,
  );
  const suggestions = createSuggestions({
    recipe,
    composition,
    waterActivity,
    ph,
    preservativeGroups: preservatives.groups,
    rangeDeviations,
  });

  return {
    waterActivity,
    awContributions: rankAwContributions(composition),
    ph,
    shelfLife,
    preservatives,
    rangeDeviations,
    suggestions,
  };
}
