import { calculateFlourWeight } from './bakersPercent';
import type { IngredientRef, IngredientsById } from './ingredient';
import { calculateTotalWeight, RECIPE_LIMITS, type RecipeLine } from './recipe';
import { removeBinaryError, roundHalfUp } from './rounding';
import { roundWeight } from './scaling';

export const ADJUSTMENT_KINDS = ['sugar', 'liquid', 'salt', 'humectant'] as const;
/** A custom ingredient has no category or role, so it may be any of the other kinds. */
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number] | 'custom';

/** In baker's percent; of the total weight for a recipe without flour. */
const STEP_PCTS: Record<AdjustmentKind, number> = {
  sugar: 2,
  liquid: 2,
  salt: 0.2,
  humectant: 1,
  custom: 1,
};

/** Absorbs the binary error of subtracting two close weights. */
const STEP_COUNT_DECIMALS = 6;

/** The new weights by line id. A line without an entry keeps its weight. */
export type AdjustedWeights = Readonly<Record<string, number>>;

export function getIngredientKind({ category, role }: IngredientRef): AdjustmentKind | null {
  if (role === 'liquid' || role === 'salt' || role === 'humectant') return role;
  return category === 'sugar' ? 'sugar' : null;
}

/** Returns null for a line that cannot be adjusted. */
export function getLineKind(
  line: RecipeLine,
  ingredientsById: IngredientsById,
): AdjustmentKind | null {
  if (line.isFlour) return null;
  const ingredient = ingredientsById.get(line.ingredientRefId ?? '');
  return ingredient ? getIngredientKind(ingredient) : 'custom';
}

/** The first of `ingredients` for each kind that `lines` lack. */
export function suggestIngredients(
  lines: readonly RecipeLine[],
  ingredients: readonly IngredientRef[],
  ingredientsById: IngredientsById,
): IngredientRef[] {
  const presentKinds = lines.map((line) => getLineKind(line, ingredientsById));
  return ADJUSTMENT_KINDS.filter((kind) => !presentKinds.includes(kind)).flatMap(
    (kind) => ingredients.find((ingredient) => getIngredientKind(ingredient) === kind) ?? [],
  );
}

export function calculateStepWeight(kind: AdjustmentKind, lines: readonly RecipeLine[]): number {
  const baseG = calculateFlourWeight(lines) || calculateTotalWeight(lines);
  return roundWeight((baseG * STEP_PCTS[kind]) / 100);
}

/** Moves to the next multiple of `stepG` from `originalG`, so stepping can return to `originalG`. */
export function stepWeight(
  weightG: number,
  originalG: number,
  stepG: number,
  direction: 'up' | 'down',
): number {
  const stepCount = roundHalfUp((weightG - originalG) / stepG, STEP_COUNT_DECIMALS);
  const nextStepCount = direction === 'up' ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextWeightG = removeBinaryError(originalG + removeBinaryError(nextStepCount * stepG));
  return Math.min(Math.max(nextWeightG, 0), RECIPE_LIMITS.lineWeightG);
}

/** A line whose weight is 0 is left out. */
export function applyWeights(lines: readonly RecipeLine[], weights: AdjustedWeights): RecipeLine[] {
  return lines
    .map((line) => ({ ...line, weightG: weights[line.id] ?? line.weightG }))
    .filter((line) => line.weightG > 0);
}
