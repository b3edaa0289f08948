import { INGREDIENTS, PRESERVATIVES, REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceLines } from '@test/fixtures/referenceRecipe';
import fc from 'fast-check';

import { calculateBakersPercents } from './bakersPercent';
import { estimateRecipe } from './estimates';
import { calculateMaxDoseG, checkPreservatives, roundAgainstLimit } from './preservativeCheck';
import { calculatePpm } from './preservativeDose';
import { calculateTotalWeight, PACKAGING_TYPES, PRODUCT_TYPES, STORAGE_TYPES } from './recipe';

const OPTIONS = { seed: 2760, numRuns: 500 };

function createDecimal(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

function createOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined });
}

const weightG = fc.oneof(createDecimal(0.01, 20), createDecimal(0.01, 100_000));
const referenceLine = fc.record({
  id: fc.uuid(),
  ingredientRefId: fc.constantFrom(...INGREDIENTS.map(({ id }) => id)),
  weightG,
  isFlour: fc.boolean(),
});
const customLine = fc.record({
  id: fc.uuid(),
  customName: fc.constant('Custom'),
  weightG,
  isFlour: fc.boolean(),
  waterPct: createOptional(createDecimal(0, 100)),
  groverE: createOptional(createDecimal(0, 15)),
  ph: createOptional(createDecimal(0, 14)),
});
const recipes = fc.record({
  name: fc.constant('Generated'),
  productType: fc.constantFrom(...PRODUCT_TYPES),
  yieldCount: fc.constant(10),
  lines: fc.array(fc.oneof(referenceLine, referenceLine, customLine), { minLength: 1 }),
  storageType: fc.constantFrom(...STORAGE_TYPES),
  storageTempC: createDecimal(0, 50),
  packaging: fc.constantFrom(...PACKAGING_TYPES),
  bakingLossPct: createOptional(createDecimal(0, 99.9)),
  preservativeId: fc.constantFrom(...PRESERVATIVES.map(({ id }) => id)),
  preservativePpm: createOptional(createDecimal(0, 5000)),
});

function getAw(recipe) {
  return estimateRecipe(recipe, REFERENCE_DATA).waterActivity.aw;
}

function getDays(recipe) {
  return estimateRecipe(recipe, REFERENCE_DATA).shelfLife.days ?? 0;
}

function getScaleInvariants(recipe) {
  const { waterActivity, ph, preservatives } = estimateRecipe(recipe, REFERENCE_DATA);
  return {
    percents: calculateBakersPercents(recipe.lines),
    aw: waterActivity.aw,
    ph,
    ppms: preservatives.groups.map(({ ppm, limitPpm }) => roundAgainstLimit(ppm, limitPpm)),
    preservativeStatus: preservatives.status,
  };
}

function collectNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(collectNumbers) : [];
}

test('scaling by an exact factor changes no percentage, aW, pH or ppm', () => {
  const factors = fc.constantFrom(0.01, 0.25, 0.5, 2, 3, 10, 100);
  fc.assert(
    fc.property(recipes, factors, (recipe, factor) => {
      const lines = recipe.lines.map((line) => ({ ...line, weightG: line.weightG * factor }));

      expect(getScaleInvariants({ ...recipe, lines })).toEqual(getScaleInvariants(recipe));
    }),
    OPTIONS,
  );
});

test('adding sugar never raises aW', () => {
  fc.assert(
    fc.property(recipes, weightG, (recipe, sugarG) => {
      fc.pre(getAw(recipe) !== undefined);
      const lines = [...recipe.lines, ...createReferenceLines({ white_sugar: sugarG })];

      expect(getAw({ ...recipe, lines })).toBeLessThanOrEqual(getAw(recipe));
    }),
    OPTIONS,
  );
});

test('a lower temperature never shortens shelf life', () => {
  fc.assert(
    fc.property(recipes, createDecimal(0, 1), (recipe, fraction) => {
      const colderRecipe = { ...recipe, storageTempC: recipe.storageTempC * fraction };

      expect(getDays(colderRecipe)).toBeGreaterThanOrEqual(getDays(recipe));
    }),
    OPTIONS,
  );
});

test('a colder storage type never shortens shelf life', () => {
  fc.assert(
    fc.property(recipes, (recipe) => {
      const [ambient, airConditioned, chilled] = STORAGE_TYPES.map((storageType) =>
        getDays({ ...recipe, storageType }),
      );

      expect(airConditioned).toBeGreaterThanOrEqual(ambient);
      expect(chilled).toBeGreaterThanOrEqual(airConditioned);
    }),
    OPTIONS,
  );
});

test('no valid recipe gives NaN or Infinity', () => {
  fc.assert(
    fc.property(recipes, (recipe) => {
      const numbers = collectNumbers(estimateRecipe(recipe, REFERENCE_DATA));

      expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('the offered maximum dose is within the limit', () => {
  fc.assert(
    fc.property(recipes, fc.constantFrom(...PRESERVATIVES), (recipe, preservative) => {
      const maxDoseG = calculateMaxDoseG(recipe, preservative, REFERENCE_DATA);
      fc.pre(maxDoseG > 0);
      const dosedRecipe = {
        ...recipe,
        preservativeId: preservative.id,
        preservativePpm: calculatePpm(maxDoseG, calculateTotalWeight(recipe.lines)),
      };

      expect(checkPreservatives(dosedRecipe, REFERENCE_DATA).status).toBe('within_limit');
    }),
    OPTIONS,
  );
});
