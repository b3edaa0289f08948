import fc from 'fast-check';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';

import { roundPreservativeWeight, scaleRecipe, scaleWeight } from './scaling';

const ingredientsById = new Map([['potassium_sorbate', { role: 'preservative' }]]);

function scaleBy(mode, value, overrides = {}) {
  return scaleRecipe(buildRecipe(overrides), { mode, value }, ingredientsById);
}

function getWeights(result) {
  return result.recipe.lines.map((line) => line.weightG);
}

test('a factor of 0.5 halves every line', () => {
  expect(getWeights(scaleBy('factor', 0.5))).toEqual([500, 300]);
});

test('a total weight target divides by the original total', () => {
  expect(getWeights(scaleBy('total', 4000))).toEqual([2500, 1500]);
});

test('a count target uses the unrounded factor', () => {
  const { recipe } = scaleBy('count', 23, { yieldCount: 24 });

  expect([recipe.yieldCount, recipe.lines[0].weightG]).toEqual([23, 958.3]);
});

test('the scaled yield is at least 1', () => {
  expect(scaleBy('factor', 0.01).recipe.yieldCount).toBe(1);
});

test('a weight that would round to 0 keeps two significant digits', () => {
  expect(scaleWeight(0.12, 0.25)).toBe(0.03);
});

test('a preservative line rounds down to 0.01 g', () => {
  const lines = [buildLine('potassium_sorbate', 0.5)];

  expect(getWeights(scaleBy('factor', 0.5, { lines }))).toEqual([0.25]);
});

test('the heaviest line rounds up when rounding down would raise a preservative’s ppm', () => {
  const lines = [
    buildLine('bread_flour', 2000),
    buildLine('water', 997),
    buildLine('potassium_sorbate', 3),
  ];

  expect(getWeights(scaleBy('factor', 0.02, { lines }))).toEqual([40.1, 19.9, 0.06]);
});

test.each([
  [0.0099, 'factor_too_small'],
  [0.01, 'ok'],
  [100, 'ok'],
  [100.1, 'factor_too_large'],
])('factor %p has status %p', (factor, expectedStatus) => {
  expect(scaleBy('factor', factor).status).toBe(expectedStatus);
});

test.each([
  [{}, null],
  [{ lines: [buildLine('bread_flour', 1001)] }, 'line_weight'],
  [{ yieldCount: 101 }, 'yield_count'],
])('factor 100 on %j exceeds bound %p', (overrides, expectedBound) => {
  expect(scaleBy('factor', 100, overrides).exceededBound).toBe(expectedBound);
});

describe('for any weight and factor', () => {
  const weightsG = fc.double({ min: 0.001, max: 100_000, noNaN: true });
  const factors = fc.double({ min: 0.01, max: 100, noNaN: true });

  test('a scaled weight is positive and within 0.05 g of the exact product', () => {
    fc.assert(
      fc.property(weightsG, factors, (weightG, factor) => {
        const scaledG = scaleWeight(weightG, factor);
        return scaledG > 0 && Math.abs(scaledG - weightG * factor) <= 0.0501;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('a preservative weight stays positive and never rounds up', () => {
    fc.assert(
      fc.property(weightsG, (weightG) => {
        const roundedG = roundPreservativeWeight(weightG);
        return roundedG > 0 && roundedG <= weightG * (1 + 1e-11);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
