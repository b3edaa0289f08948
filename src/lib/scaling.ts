import type { IngredientsById } from './ingredient';
import { getIngredientKey, type IngredientIdentity } from './ingredientKey';
import { isPreservativeLine } from './preservativeLine';
import { calculateTotalWeight, RECIPE_LIMITS, type RecipeContent, type RecipeLine } from './recipe';
import {
  countDecimalsForTwoDigits,
  removeBinaryError,
  roundDown,
  roundHalfUp,
  roundUp,
} from './rounding';

export const SCALE_FACTOR_LIMITS = { min: 0.01, max: 100 } as const;
/** For display only: a factor is never rounded in a calculation. */
export const FACTOR_DECIMALS = 3;

export type ScaleTarget =
  /** `value` is a piece count, a total weight in grams or a factor, according to `mode`. */
  | { mode: 'count' | 'total' | 'factor'; value: number }
  /** `weightG` is shared among all the lines of the ingredient. */
  | { mode: 'ingredient'; ingredientKey: string; weightG: number }
  | { mode: 'baked'; pieceCount: number; bakedPieceG: number; lossPct: number };

export type ScaleMode = ScaleTarget['mode'];

export type RecipeBound = 'line_weight' | 'yield_count';

export type ScaleResult =
  | {
      status: 'ok';
      factor: number;
      recipe: RecipeContent;
      /** A recipe that exceeds a bound can be shown and printed, but not saved. */
      exceededBound: RecipeBound | null;
    }
  | { status: 'factor_too_small' | 'factor_too_large' };

/** Rounds to 0.1 g. A weight that would become 0 keeps two significant digits. */
export function roundWeight(weightG: number): number {
  const roundedG = roundHalfUp(weightG, 1);
  if (roundedG > 0 || weightG === 0) return roundedG;
  return roundHalfUp(weightG, countDecimalsForTwoDigits(weightG));
}

/** Rounds down to 0.01 g, so that rounding never takes a dose over its limit. Never becomes 0. */
export function roundPreservativeWeight(weightG: number): number {
  const roundedG = roundDown(weightG, 2);
  if (roundedG > 0 || weightG === 0) return roundedG;
  return roundDown(weightG, countDecimalsForTwoDigits(weightG));
}

export function scaleWeight(weightG: number, factor: number): number {
  return roundWeight(weightG * factor);
}

export function scaleYieldCount(yieldCount: number, factor: number): number {
  return Math.max(1, roundHalfUp(yieldCount * factor));
}

export function calculateUnitWeight(recipe: Pick<RecipeContent, 'lines' | 'yieldCount'>): number {
  return roundWeight(calculateTotalWeight(recipe.lines) / recipe.yieldCount);
}

export function calculateScaleFactor(
  recipe: { yieldCount: number; lines: readonly (IngredientIdentity & { weightG: number })[] },
  target: ScaleTarget,
): number {
  switch (target.mode) {
    case 'count':
      return target.value / recipe.yieldCount;
    case 'total':
      return target.value / calculateTotalWeight(recipe.lines);
    case 'factor':
      return target.value;
    case 'ingredient': {
      const lines = recipe.lines.filter((line) => getIngredientKey(line) === target.ingredientKey);
      return target.weightG / calculateTotalWeight(lines);
    }
    case 'baked': {
      const doughPieceG = target.bakedPieceG / (1 - target.lossPct / 100);
      return (target.pieceCount * doughPieceG) / calculateTotalWeight(recipe.lines);
    }
  }
}

export function roundLineWeight(
  line: IngredientIdentity,
  weightG: number,
  ingredientsById: IngredientsById,
): number {
  const round = isPreservativeLine(line, ingredientsById) ? roundPreservativeWeight : roundWeight;
  return round(weightG);
}

/** Adds what `lines` lack of `minTotalG`, in steps of 0.1 g, to the heaviest non-preservative. */
function raiseTotalWeight(
  lines: RecipeLine[],
  minTotalG: number,
  ingredientsById: IngredientsById,
): RecipeLine[] {
  const shortfallG = removeBinaryError(minTotalG) - removeBinaryError(calculateTotalWeight(lines));
  if (shortfallG <= 0) return lines;
  const [heaviestLine] = lines
    .filter((line) => !isPreservativeLine(line, ingredientsById))
    .sort((first, second) => second.weightG - first.weightG);
  return lines.map((line) =>
    line === heaviestLine ? { ...line, weightG: roundUp(line.weightG + shortfallG, 1) } : line,
  );
}

export function scaleLines(
  lines: readonly RecipeLine[],
  factor: number,
  ingredientsById: IngredientsById,
): RecipeLine[] {
  const scaledLines = lines.map((line) => ({
    ...line,
    weightG: roundLineWeight(line, line.weightG * factor, ingredientsById),
  }));

  // Rounding the other lines down would raise a preservative's ppm, possibly over its limit.
  const preservativeFactors = lines
    .filter((line) => isPreservativeLine(line, ingredientsById))
    .map(({ weightG }) => roundPreservativeWeight(weightG * factor) / weightG);
  const minTotalG = Math.max(0, ...preservativeFactors) * calculateTotalWeight(lines);
  return raiseTotalWeight(scaledLines, minTotalG, ingredientsById);
}

function findExceededBound(recipe: RecipeContent): RecipeBound | null {
  if (recipe.lines.some((line) => line.weightG > RECIPE_LIMITS.lineWeightG)) return 'line_weight';
  return recipe.yieldCount > RECIPE_LIMITS.yieldCount ? 'yield_count' : null;
}

/** Keeps the cost per piece, so that a scaled recipe shows the same margin. */
function scaleOtherCosts(recipe: RecipeContent, yieldCount: number): number | undefined {
  if (recipe.otherCostsPerBatchMmk === undefined) return undefined;
  const amountMmk = (recipe.otherCostsPerBatchMmk / recipe.yieldCount) * yieldCount;
  return Math.min(roundHalfUp(amountMmk, 2), RECIPE_LIMITS.amountMmk);
}

/**
 * Scales the lines, the yield and `otherCostsPerBatchMmk`. Every other field, `preservativePpm`
 * included, is copied.
 */
export function scaleRecipe(
  recipe: RecipeContent,
  target: ScaleTarget,
  ingredientsById: IngredientsById,
): ScaleResult {
  const factor = calculateScaleFactor(recipe, target);
  if (removeBinaryError(factor) < SCALE_FACTOR_LIMITS.min) return { status: 'factor_too_small' };
  if (removeBinaryError(factor) > SCALE_FACTOR_LIMITS.max) return { status: 'factor_too_large' };

  const yieldCount =
    target.mode === 'baked' ? target.pieceCount : scaleYieldCount(recipe.yieldCount, factor);
  const scaledRecipe = {
    ...recipe,
    yieldCount,
    otherCostsPerBatchMmk: scaleOtherCosts(recipe, yieldCount),
    lines: scaleLines(recipe.lines, factor, ingredientsById),
  };
  return {
    status: 'ok',
    factor,
    recipe: scaledRecipe,
    exceededBound: findExceededBound(scaledRecipe),
  };
}
