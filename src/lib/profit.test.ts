import fc from 'fast-check';

import { buildPrices, buildRecipe } from '@test/fixtures/recipes';

import { calculateFullCost, calculatePriceForMargin, calculateProfit } from './profit';
import { scaleRecipe } from './scaling';

const PRICES = buildPrices({ bread_flour: 3000, water: 0 });
const RECIPE = buildRecipe({ packagingCostPerPieceMmk: 50, otherCostsPerBatchMmk: 1500 });

test('the full cost adds packaging and a share of the other costs to the ingredients', () => {
  expect(calculateFullCost(RECIPE, PRICES)).toEqual({
    ingredientsMmk: 300,
    packagingMmk: 50,
    otherMmk: 150,
    totalMmk: 500,
    missingPriceCount: 0,
  });
});

test('scaling a recipe keeps its full cost per piece', () => {
  const { recipe } = scaleRecipe(RECIPE, { mode: 'count', value: 50 }, new Map());

  expect(calculateFullCost(recipe, PRICES).totalMmk).toBe(500);
});

test.each([
  [800, { perPieceMmk: 300, marginPct: 37.5 }],
  [400, { perPieceMmk: -100, marginPct: -25 }],
  [0, null],
  [undefined, null],
])('a cost of 500 and a price of %s give %j', (priceMmk, expectedProfit) => {
  expect(calculateProfit(500, priceMmk)).toEqual(expectedProfit);
});

test.each([
  [700, 30, 1000],
  [500, 30, 715],
  [500, 0, 500],
])('a cost of %d and a margin of %d give a price of %d', (costMmk, marginPct, expectedMmk) => {
  expect(calculatePriceForMargin(costMmk, marginPct)).toBe(expectedMmk);
});

test('the price for a margin never earns less than that margin', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e7 }), fc.nat(95), (costHundredths, marginPct) => {
      const costMmk = costHundredths / 100;
      const profit = calculateProfit(costMmk, calculatePriceForMargin(costMmk, marginPct));

      expect(profit.marginPct).toBeGreaterThan(marginPct - 1e-9);
    }),
    { seed: 1 },
  );
});
