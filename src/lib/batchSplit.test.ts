import fc from 'fast-check';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';

import { listBatches, splitIntoBatches } from './batchSplit';
import { sumBy } from './sumBy';

function listPieceCounts(pieceCount, capacityG, recipe = buildRecipe()) {
  const groups = splitIntoBatches(recipe, pieceCount, capacityG, new Map());
  return listBatches(groups).map((batch) => batch.recipe.yieldCount);
}

test.each([
  [120, null, [120]],
  [120, 8000, [40, 40, 40]],
  [100, 8000, [50, 50]],
  [101, 8000, [34, 34, 33]],
  [2, 100, [1, 1]],
])('%d pieces of 160 g in a mixer of %s g make %j', (pieceCount, capacityG, expectedCounts) => {
  expect(listPieceCounts(pieceCount, capacityG)).toEqual(expectedCounts);
});

test('a batch can be more than 100 times the recipe', () => {
  const [batch] = splitIntoBatches(buildRecipe(), 5000, null, new Map());

  expect(batch.recipe.lines.map(({ weightG }) => weightG)).toEqual([500_000, 300_000]);
});

test('a batch that rounding takes over the capacity loses a piece', () => {
  const lines = [buildLine('bread_flour', 50.05), buildLine('water', 49.95)];

  expect(listPieceCounts(3, 300, buildRecipe({ lines, yieldCount: 1 }))).toEqual([2, 1]);
});

test('the batches fit the mixer and hold every piece', () => {
  const recipe = buildRecipe({ yieldCount: 23 });
  const pieceCounts = fc.integer({ min: 1, max: 100_000 });
  const capacities = fc.integer({ min: 100, max: 1_000_000 });

  fc.assert(
    fc.property(pieceCounts, capacities, (pieceCount, capacityG) => {
      const groups = splitIntoBatches(recipe, pieceCount, capacityG, new Map());

      expect(sumBy(groups, (group) => group.batchCount * group.recipe.yieldCount)).toBe(pieceCount);
      expect(Math.max(...groups.map(({ weightG }) => weightG))).toBeLessThanOrEqual(capacityG);
    }),
    { seed: 1 },
  );
});
