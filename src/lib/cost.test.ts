import { buildLine, buildRecipe } from '@test/fixtures/recipes';

import { calculateLineCost, calculateRecipeCost } from './cost';
import { convertToGrams } from './units';

const flourPrice = ['ref:bread_flour', { packG: 1000, packPriceMmk: 3000 }];

test('a line without a price counts as 0 and is reported', () => {
  expect(calculateRecipeCost(buildRecipe(), new Map([flourPrice]))).toEqual({
    lineCostsMmk: [3000, null],
    batchCostMmk: 3000,
    unitCostMmk: 300,
    missingPriceCount: 1,
  });
});

test('a price of 0 is not missing', () => {
  const prices = new Map([flourPrice, ['ref:water', { packG: 1000, packPriceMmk: 0 }]]);

  expect(calculateRecipeCost(buildRecipe(), prices).missingPriceCount).toBe(0);
});

test('priceKey selects the price of another ingredient', () => {
  const lines = [buildLine('cake_flour', 500, { priceKey: 'ref:bread_flour' })];

  expect(calculateRecipeCost(buildRecipe({ lines }), new Map([flourPrice])).batchCostMmk).toBe(
    1500,
  );
});

test('a custom line finds its price whatever the case and spacing of its name', () => {
  const lines = [{ id: 'line', customName: 'Pandan  Paste', weightG: 10, isFlour: false }];
  const prices = new Map([['custom:pandanpaste', { packG: 100, packPriceMmk: 2000 }]]);

  expect(calculateRecipeCost(buildRecipe({ lines }), prices).batchCostMmk).toBe(200);
});

test('1200 g of eggs cost 4000 at 2000 for 12 eggs of 50 g', () => {
  expect(calculateLineCost(1200, { packG: 12 * 50, packPriceMmk: 2000 })).toBe(4000);
});

test('500 g of flour cost 1592 at 5200 per viss', () => {
  const price = { packG: convertToGrams(1, 'viss'), packPriceMmk: 5200 };

  expect(calculateLineCost(500, price)).toBeCloseTo(1592, 0);
});
