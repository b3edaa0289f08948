import cases from '@test/cases/estimates.json';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import { createReferenceRecipe, LEAN_BREAD_G } from '@test/fixtures/referenceRecipe';

import { estimateRecipe } from './estimates';

const AMBIENT = { storageType: 'ambient', storageTempC: 30 };
const CHILLED = { storageType: 'chilled', storageTempC: 4 };
const DOSE = { preservativeId: 'calcium_propionate', preservativePpm: 1500 };

describe.each(cases)('$name', ({ productType, ingredientWeightsG, bakingLossPct, expected }) => {
  function estimateWith(fields = {}) {
    const recipe = createReferenceRecipe(ingredientWeightsG, {
      productType,
      bakingLossPct: bakingLossPct ?? undefined,
      ...fields,
    });
    return estimateRecipe(recipe, REFERENCE_DATA);
  }

  test('gives the expected aW, band and aW after baking', () => {
    expect(estimateWith().waterActivity).toMatchObject({
      aw: expected.aw,
      band: expected.awBand,
      awAfterBaking: expected.awAfterBaking,
    });
  });

  test('gives the expected pH', () => {
    expect(estimateWith().ph).toBe(expected.ph);
  });

  test.each([
    ['daysAmbientOpen', { ...AMBIENT, packaging: 'open' }],
    ['daysAmbientBagged', { ...AMBIENT, packaging: 'bagged' }],
    ['daysAmbientSealedWithDose', { ...AMBIENT, ...DOSE, packaging: 'sealed' }],
    ['daysChilledBagged', { ...CHILLED, packaging: 'bagged' }],
  ])('gives the expected %s', (key, fields) => {
    expect(estimateWith(fields).shelfLife).toMatchObject({ days: expected[key] });
  });
});

test('a preservative line earns the preservative factor', () => {
  const recipe = createReferenceRecipe(
    { ...LEAN_BREAD_G, calcium_propionate: 3 },
    { ...AMBIENT, packaging: 'bagged' },
  );

  expect(estimateRecipe(recipe, REFERENCE_DATA).shelfLife).toMatchObject({ days: 3 });
});

test('a recipe without lines has no estimate', () => {
  expect(estimateRecipe(createReferenceRecipe({}), REFERENCE_DATA)).toMatchObject({
    waterActivity: { status: 'no_water' },
    ph: null,
    shelfLife: { status: 'no_aw' },
    preservatives: { status: 'none' },
  });
});
