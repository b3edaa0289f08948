import { PRESERVATIVES, STANDARDS } from '@test/fixtures/referenceData';

import {
  CODEX,
  findStandardEntry,
  formatStandardName,
  GB_2760,
  getLimitPpm,
} from './standardLookup';

function findEntry(scope, preservativeId, productType) {
  const preservative = PRESERVATIVES.find(({ id }) => id === preservativeId);
  return findStandardEntry(STANDARDS, scope, preservative, productType);
}

test.each([
  ['bread_dough', '07.01'],
  ['sweet_dough', '07.01'],
  ['sponge_cake', '07.02'],
  ['butter_cake', '07.02'],
  ['cookie', '07.03'],
])('%s is category %s of GB 2760', (productType, expectedCode) => {
  expect(findEntry(GB_2760, 'sorbic_acid', productType).foodCategoryCode).toBe(expectedCode);
});

test('a limit in g/kg converts to ppm', () => {
  expect(getLimitPpm(findEntry(GB_2760, 'calcium_propionate', 'bread_dough'))).toBe(2500);
});

test('an entry for all bakery products applies if the category has none', () => {
  expect(getLimitPpm(findEntry(CODEX, 'potassium_sorbate', 'bread_dough'))).toBe(1000);
});

test('an additive that a standard does not list has no entry', () => {
  expect(findEntry(CODEX, 'calcium_propionate', 'bread_dough')).toBeNull();
});

test('the standard is named with the year of its edition', () => {
  expect(formatStandardName(findEntry(GB_2760, 'sorbic_acid', 'cookie'))).toBe('GB 2760-2024');
});
