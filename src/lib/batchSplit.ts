import type { IngredientsById } from './ingredient';
import { calculateTotalWeight, type RecipeContent } from './recipe';
import { removeBinaryError, roundDown } from './rounding';
import { scaleLines } from './scaling';
import { sumBy } from './sumBy';

/** `batchCount` identical batches. */
export interface BatchGroup {
  batchCount: number;
  factor: number;
  /** One batch; its `yieldCount` is the batch's piece count. */
  recipe: RecipeContent;
  /** Of one batch, without the preservative dose. */
  weightG: number;
}

function createBatchGroup(
  recipe: RecipeContent,
  pieceCount: number,
  batchCount: number,
  ingredientsById: IngredientsById,
): BatchGroup {
  const factor = pieceCount / recipe.yieldCount;
  const lines = factor === 1 ? recipe.lines : scaleLines(recipe.lines, factor, ingredientsById);
  return {
    batchCount,
    factor,
    recipe: { ...recipe, lines, yieldCount: pieceCount },
    weightG: removeBinaryError(calculateTotalWeight(lines)),
  };
}

/** At least 1, even when one piece exceeds `capacityG`. */
function calculateMaxPieceCount(
  recipe: RecipeContent,
  capacityG: number,
  ingredientsById: IngredientsById,
): number {
  const pieceWeightG = calculateTotalWeight(recipe.lines) / recipe.yieldCount;
  const pieceCount = roundDown(capacityG / pieceWeightG);
  // Rounding the lines to 0.1 g can take a full batch over `capacityG`.
  const { weightG } = createBatchGroup(recipe, pieceCount, 1, ingredientsById);
  return Math.max(1, weightG > capacityG ? pieceCount - 1 : pieceCount);
}

/**
 * Splits `pieceCount` into the fewest batches of whole pieces that fit `capacityG`. Batch sizes
 * differ by at most one piece, so there are one or two groups, the larger size first. The factor
 * has no bound, because a batch is never saved as a recipe.
 */
export function splitIntoBatches(
  recipe: RecipeContent,
  pieceCount: number,
  capacityG: number | null,
  ingredientsById: IngredientsById,
): BatchGroup[] {
  const maxPieceCount =
    capacityG === null ? pieceCount : calculateMaxPieceCount(recipe, capacityG, ingredientsById);
  const batchCount = Math.ceil(pieceCount / maxPieceCount);
  const smallPieceCount = Math.floor(pieceCount / batchCount);
  const largeBatchCount = pieceCount % batchCount;
  return [
    createBatchGroup(recipe, smallPieceCount + 1, largeBatchCount, ingredientsById),
    createBatchGroup(recipe, smallPieceCount, batchCount - largeBatchCount, ingredientsById),
  ].filter((group) => group.batchCount > 0);
}

export function countBatches(groups: readonly BatchGroup[]): number {
  return sumBy(groups, (group) => group.batchCount);
}

/** One entry per batch, in order, for at most the first `limit` batches. */
export function listBatches(groups: readonly BatchGroup[], limit = Infinity): BatchGroup[] {
  return groups
    .flatMap((group) => new Array<BatchGroup>(Math.min(group.batchCount, limit)).fill(group))
    .slice(0, limit);
}
