import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceLines, LEAN_BREAD_G, POUND_CAKE_G } from '@test/fixtures/referenceRecipe';

import { resolveComposition } from './composition';
import { findRangeDeviations } from './usualRanges';

function findDeviations(weightsG, productType = 'bread_dough', customLines = []) {
  const lines = [...createReferenceLines(weightsG), ...customLines];
  return findRangeDeviations(
    resolveComposition(lines, REFERENCE_DATA.ingredientsById),
    productType,
  );
}

test('a lean bread is within every range', () => {
  expect(findDeviations(LEAN_BREAD_G)).toEqual([]);
});

test('reports the value and the range of a measure that is too high', () => {
  expect(findDeviations({ ...LEAN_BREAD_G, salt: 30 })).toEqual([
    { measure: 'salt', direction: 'high', valuePct: 3, minPct: 1.2, maxPct: 2.5 },
  ]);
});

test('a value that is displayed as the bound is within the range', () => {
  expect(findDeviations({ ...LEAN_BREAD_G, salt: 25.4 })).toEqual([]);
});

test('fresh yeast counts as a third of its weight', () => {
  const weightsG = { bread_flour: 1000, water: 620, salt: 20, fresh_yeast: 90 };

  expect(findDeviations(weightsG)).toMatchObject([{ measure: 'yeast', valuePct: 2.9 }]);
});

test('hydration counts the water in every ingredient but flour', () => {
  const weightsG = { bread_flour: 1000, whole_milk: 500, salt: 20, instant_yeast: 10 };

  expect(findDeviations(weightsG)).toMatchObject([{ measure: 'hydration', valuePct: 44.1 }]);
});

test('yeast in a cake is outside its range', () => {
  expect(findDeviations({ ...POUND_CAKE_G, instant_yeast: 5 }, 'butter_cake')).toMatchObject([
    { measure: 'yeast', direction: 'high' },
  ]);
});

test('salt is not reported as missing beside a custom ingredient', () => {
  const weightsG = { bread_flour: 1000, water: 620, instant_yeast: 10 };
  const customLine = { id: 'custom', customName: 'Sea salt', weightG: 20, isFlour: false };

  expect(findDeviations(weightsG, 'bread_dough', [customLine])).toEqual([]);
});

test('a recipe without flour is not checked', () => {
  expect(findDeviations({ water: 620, salt: 200 })).toEqual([]);
});
