import fc from 'fast-check';

import { buildLine, buildPrices, buildRecipe } from '@test/fixtures/recipes';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceRecipe, LEAN_BREAD_G, POUND_CAKE_G } from '@test/fixtures/referenceRecipe';

import { listBatches } from './batchSplit';
import { calculateRecipeCost } from './cost';
import { calculatePlan } from './productionPlan';
import { calculateTotalWeight } from './recipe';
import { sumBy } from './sumBy';

const PRICES = buildPrices({ bread_flour: 3000, water: 0, salt: 1100, cake_flour: 4650 });

/** `orders` holds [recipe, pieceCount] pairs; a null recipe has been deleted. */
function createPlan(orders, capacityG = null) {
  const entries = orders.map(([, pieceCount], index) => ({
    recipeId: `recipe-${index}`,
    name: `Saved name ${index}`,
    pieceCount,
  }));
  const recipesById = new Map(
    orders.flatMap(([recipe], index) => (recipe ? [[`recipe-${index}`, recipe]] : [])),
  );
  return calculatePlan({ entries, capacityG }, recipesById, PRICES, REFERENCE_DATA);
}

function findItem(plan, ingredientRefId) {
  return plan.shoppingList.find(({ line }) => line.ingredientRefId === ingredientRefId);
}

test('the totals of a plan equal the sum of its batches', () => {
  const bread = createReferenceRecipe(LEAN_BREAD_G, { yieldCount: 23 });
  const cake = createReferenceRecipe(POUND_CAKE_G, { yieldCount: 7 });
  const pieceCounts = fc.integer({ min: 1, max: 3000 });
  const capacities = fc.option(fc.integer({ min: 2000, max: 80_000 }));

  fc.assert(
    fc.property(pieceCounts, pieceCounts, capacities, (breadCount, cakeCount, capacityG) => {
      const orders = [
        [bread, breadCount],
        [cake, cakeCount],
      ];
      const { recipes, shoppingList, totals } = createPlan(orders, capacityG);
      const batches = recipes.flatMap(({ groups }) => listBatches(groups));
      const lines = batches.flatMap(({ recipe }) => recipe.lines);

      expect(totals.batchCount).toBe(batches.length);
      expect(totals.pieceCount).toBe(sumBy(batches, ({ recipe }) => recipe.yieldCount));
      expect(totals.weightG).toBeCloseTo(calculateTotalWeight(lines), 4);
      expect(totals.usedCostMmk).toBeCloseTo(
        sumBy(batches, ({ recipe }) => calculateRecipeCost(recipe, PRICES).batchCostMmk),
        4,
      );
      for (const { line: total } of shoppingList) {
        const parts = lines.filter((line) => line.ingredientRefId === total.ingredientRefId);
        expect(total.weightG).toBeCloseTo(calculateTotalWeight(parts), 4);
      }
    }),
    { seed: 1 },
  );
});

test('an ingredient of two recipes is one item, in whole packs', () => {
  const plan = createPlan([
    [buildRecipe(), 20],
    [buildRecipe(), 5],
  ]);

  expect(findItem(plan, 'bread_flour')).toMatchObject({
    line: { weightG: 2500 },
    purchase: { packCount: 3, packCostMmk: 9000, usedCostMmk: 7500 },
  });
});

test('the rounding of the batches adds no pack', () => {
  const plan = createPlan([[buildRecipe({ yieldCount: 24 }), 120]], 3000);

  expect(findItem(plan, 'bread_flour')).toMatchObject({
    line: { weightG: 5000.1 },
    purchase: { packCount: 5 },
  });
});

test('a free ingredient needs no pack', () => {
  expect(findItem(createPlan([[buildRecipe(), 20]]), 'water').purchase.packCount).toBe(0);
});

test('a line is costed by its cost source', () => {
  const lines = [buildLine('rye_flour', 1000, { priceKey: 'ref:bread_flour' })];

  expect(createPlan([[buildRecipe({ lines }), 10]]).totals.usedCostMmk).toBe(3000);
});

test('an ingredient without a price is counted as missing', () => {
  const plan = createPlan([[createReferenceRecipe(LEAN_BREAD_G), 10]]);

  expect(plan.totals.missingPriceCount).toBe(1);
});

test('the preservative is the sum of the doses, each rounded down', () => {
  const recipe = buildRecipe({ preservativeId: 'calcium_propionate', preservativePpm: 999 });

  const plan = createPlan([[recipe, 30]], 1600);

  expect(findItem(plan, 'calcium_propionate').line.weightG).toBe(4.77);
});

test.each([
  [1000, false],
  [1500, true],
])('sorbic acid at %d ppm is flagged: %s', (preservativePpm, isFlagged) => {
  const plan = createPlan([[buildRecipe({ preservativeId: 'sorbic_acid', preservativePpm }), 30]]);

  expect(plan.recipes[0].violatingBatch !== undefined).toBe(isFlagged);
});

test('a piece that is heavier than the capacity is flagged', () => {
  expect(createPlan([[buildRecipe(), 2]], 100).recipes[0].exceedsCapacity).toBe(true);
});

test('a deleted recipe is reported and left out of the totals', () => {
  const plan = createPlan([
    [null, 50],
    [buildRecipe(), 20],
  ]);

  expect(plan).toMatchObject({
    deletedEntries: [{ name: 'Saved name 0' }],
    totals: { pieceCount: 20, weightG: 3200 },
  });
});
