import { PRESERVATIVES, REFERENCE_DATA, STANDARDS } from '@test/fixtures/referenceData';
import { createReferenceRecipe, TWO_KG_DOUGH_G } from '@test/fixtures/referenceRecipe';

import { calculateMaxDoseG, checkPreservatives, roundAgainstLimit } from './preservativeCheck';
import { calculatePpm } from './preservativeDose';
import { calculateTotalWeight } from './recipe';

function createDosedRecipe(preservativeId, doseG, overrides = {}, weightsG = TWO_KG_DOUGH_G) {
  const recipe = createReferenceRecipe(weightsG, overrides);
  const preservativePpm = calculatePpm(doseG, calculateTotalWeight(recipe.lines));
  return { ...recipe, preservativeId, preservativePpm };
}

function checkRecipe(recipe, data = REFERENCE_DATA) {
  return checkPreservatives(recipe, data);
}

describe('checkPreservatives', () => {
  test('3 g of sorbate in 2,000 g of bread is over the limit', () => {
    expect(checkRecipe(createDosedRecipe('potassium_sorbate', 3))).toMatchObject({
      status: 'over_limit',
      groups: [{ ppm: 1500, limitPpm: 1000 }],
    });
  });

  test('a dose exactly at the limit is within it despite binary error', () => {
    const weightsG = { bread_flour: 1000, water: 550.1, salt: 17.3, instant_yeast: 12.3 };

    const { status, groups } = checkRecipe(createDosedRecipe('sorbic_acid', 1.5797, {}, weightsG));

    expect(status).toBe('within_limit');
    expect(roundAgainstLimit(groups[0].ppm, 1000)).toBe(1000);
  });

  test('a dose at the limit is over it once baking loss concentrates the acid', () => {
    const { status, groups } = checkRecipe(
      createDosedRecipe('sorbic_acid', 2, { bakingLossPct: 12 }),
    );

    expect(status).toBe('over_limit');
    expect([groups[0].ppm, roundAgainstLimit(groups[0].acidPpm, 1000)]).toEqual([1000, 1136]);
  });

  test('a dose over the limit by weight is over it although its acid is not', () => {
    expect(checkRecipe(createDosedRecipe('potassium_sorbate', 2.2)).status).toBe('over_limit');
  });

  test.each(['sorbic_acid', 'calcium_propionate'])('%s is not permitted in a cookie', (id) => {
    expect(checkRecipe(createDosedRecipe(id, 0.1, { productType: 'cookie' })).status).toBe(
      'not_permitted',
    );
  });

  test('the product type "other" has no reference value', () => {
    expect(checkRecipe(createDosedRecipe('sorbic_acid', 1, { productType: 'other' })).status).toBe(
      'no_reference',
    );
  });

  test('a dose of an unknown preservative has no reference value', () => {
    expect(checkRecipe(createDosedRecipe('unknown', 1)).status).toBe('no_reference');
  });

  test('a dose of 0 is no dose', () => {
    expect(checkRecipe(createDosedRecipe('sorbic_acid', 0)).status).toBe('none');
  });

  test('a preservative line adds to the dose of its group', () => {
    const weightsG = { bread_flour: 1250, water: 749, potassium_sorbate: 1 };

    expect(checkRecipe(createDosedRecipe('sorbic_acid', 1.5, {}, weightsG))).toMatchObject({
      status: 'over_limit',
      groups: [{ ppm: 1250 }],
    });
  });

  test.each([
    [1, 'within_limit'],
    [1.01, 'over_limit'],
  ])('half the propionate limit with %p g of sorbate is %s', (sorbateG, expected) => {
    const weightsG = { bread_flour: 1250, water: 747.5, calcium_propionate: 2.5 };

    expect(checkRecipe(createDosedRecipe('potassium_sorbate', sorbateG, {}, weightsG)).status).toBe(
      expected,
    );
  });

  test('the strictest of two entries for one category applies', () => {
    const standards = [...STANDARDS, { ...STANDARDS[0], id: 'stricter', maxUseGPerKg: 0.4 }];

    const { groups } = checkRecipe(createDosedRecipe('sorbic_acid', 1), {
      ...REFERENCE_DATA,
      standards,
    });

    expect(groups[0].limitPpm).toBe(400);
  });
});

describe('calculateMaxDoseG', () => {
  function calculateFor(preservativeId, overrides = {}, weightsG = TWO_KG_DOUGH_G) {
    const preservative = PRESERVATIVES.find(({ id }) => id === preservativeId);
    const recipe = createReferenceRecipe(weightsG, overrides);
    return calculateMaxDoseG(recipe, preservative, REFERENCE_DATA);
  }

  test('is bound by weight for a salt with a low acid factor', () => {
    expect(calculateFor('potassium_sorbate')).toBe(2);
  });

  test('assumes 15% baking loss if none is saved', () => {
    expect(calculateFor('sorbic_acid')).toBe(1.7);
  });

  test('uses the saved baking loss and rounds down', () => {
    expect(calculateFor('sorbic_acid', { bakingLossPct: 12.2 })).toBe(1.75);
  });

  test('leaves room for the preservative lines', () => {
    const weightsG = { bread_flour: 1250, water: 747.5, calcium_propionate: 2.5 };

    expect(calculateFor('potassium_sorbate', {}, weightsG)).toBe(1);
  });

  test('is 0 if the lines already exceed the limit', () => {
    expect(calculateFor('sorbic_acid', {}, { ...TWO_KG_DOUGH_G, potassium_sorbate: 5 })).toBe(0);
  });

  test('is null for a preservative that is not permitted', () => {
    expect(calculateFor('sorbic_acid', { productType: 'cookie' })).toBeNull();
  });
});

describe('with a preservative typed as a custom line', () => {
  const line = { id: 'custom', customName: 'Sorbate', weightG: 5, isFlour: false };

  function createRecipe(doseG) {
    const recipe = createDosedRecipe('potassium_sorbate', doseG);
    return { ...recipe, lines: [...recipe.lines, line] };
  }

  test('a dose below the limit is not reported as within it', () => {
    expect(checkRecipe(createRecipe(1))).toMatchObject({
      status: 'incomplete',
      uncheckedLines: [line],
    });
  });

  test('a dose above the limit is still over it', () => {
    expect(checkRecipe(createRecipe(3)).status).toBe('over_limit');
  });

  test('no maximum dose is offered', () => {
    expect(calculateMaxDoseG(createRecipe(0), PRESERVATIVES[0], REFERENCE_DATA)).toBeNull();
  });
});

test('a sorbic acid line is checked against the limit', () => {
  expect(checkRecipe(createReferenceRecipe({ ...TWO_KG_DOUGH_G, sorbic_acid: 3 })).status).toBe(
    'over_limit',
  );
});

test('roundAgainstLimit never shows an over-limit dose as equal to the limit', () => {
  expect(roundAgainstLimit(1000.2, 1000)).toBe(1001);
});
