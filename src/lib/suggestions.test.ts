import { REFERENCE_DATA } from '@test/fixtures/referenceData';
import {
  createReferenceRecipe,
  LEAN_BREAD_G,
  POUND_CAKE_G,
  SHORTBREAD_G,
} from '@test/fixtures/referenceRecipe';

import { getBookSection } from './bookSections';
import { estimateRecipe } from './estimates';

const CAKE = { productType: 'butter_cake' };

function getSuggestions(weightsG, overrides = {}) {
  return estimateRecipe(createReferenceRecipe(weightsG, overrides), REFERENCE_DATA).suggestions;
}

function createDose(preservativeId, preservativePpm) {
  return { preservativeId, preservativePpm };
}

test.each([
  ['aw_red_bread', 0.99, LEAN_BREAD_G, 'bread_dough'],
  ['aw_red', 0.99, LEAN_BREAD_G, 'other'],
  ['aw_amber', 0.91, POUND_CAKE_G, 'butter_cake'],
  ['aw_green', 0.8, SHORTBREAD_G, 'cookie'],
])('an ordinary recipe gets only %s, naming aW %p', (kind, aw, weightsG, productType) => {
  expect(getSuggestions(weightsG, { productType })).toEqual([{ kind, aw }]);
});

test.each([
  [
    { kind: 'hot_storage', tempC: 38 },
    { storageType: 'ambient', storageTempC: 38 },
  ],
  [
    { kind: 'chilled_bread', tempC: 4 },
    { storageType: 'chilled', storageTempC: 4 },
  ],
  [{ kind: 'sorbate_with_yeast', ppm: 800 }, createDose('potassium_sorbate', 800)],
  [{ kind: 'small_dose', ppm: 499 }, createDose('calcium_propionate', 499)],
])('bread gets %p', (expected, overrides) => {
  expect(getSuggestions(LEAN_BREAD_G, overrides)).toContainEqual(expected);
});

test('a dose of 500 ppm is not too small', () => {
  expect(getSuggestions(LEAN_BREAD_G, createDose('calcium_propionate', 500))).toHaveLength(1);
});

test('calcium propionate with baking powder gets a suggestion', () => {
  expect(
    getSuggestions(POUND_CAKE_G, { ...CAKE, ...createDose('calcium_propionate', 1500) }),
  ).toContainEqual({ kind: 'propionate_with_baking_powder', ppm: 1500 });
});

test('sodium propionate with baking powder gets none', () => {
  expect(
    getSuggestions(POUND_CAKE_G, { ...CAKE, ...createDose('sodium_propionate', 1500) }),
  ).toHaveLength(1);
});

test('an acid with soda gets a suggestion', () => {
  const weightsG = { ...POUND_CAKE_G, vinegar: 20, baking_soda: 5 };

  expect(getSuggestions(weightsG, CAKE)).toContainEqual({ kind: 'acid_with_soda', ph: 4.8 });
});

test('a perishable ingredient comes first', () => {
  expect(getSuggestions({ ...POUND_CAKE_G, whipping_cream: 200 }, CAKE)[0]).toMatchObject({
    kind: 'perishable',
    weightG: 200,
  });
});

test('a range suggestion links to the section on its measure', () => {
  const [, suggestion] = getSuggestions({ ...LEAN_BREAD_G, instant_yeast: 40 });

  expect(getBookSection(suggestion)).toEqual({ chapterId: 'yeast', section: 'yeast-amount' });
});
