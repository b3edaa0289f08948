import { PRESERVATIVES, STANDARDS } from '@test/fixtures/referenceData';

import {
  filterStandards,
  indexStandards,
  listCategoryEntries,
  listStandardNames,
} from './filterStandards';

const INDEX = indexStandards(STANDARDS, PRESERVATIVES);

function findCodes(query, categoryCode = null, standard = 'GB 2760') {
  return filterStandards(INDEX, { standard, categoryCode, query }).map(
    (entry) => entry.foodCategoryCode,
  );
}

test.each(['potassium sorbate', 'INS 202', 'e202', 'ဆောဘိတ်'])('%p finds the sorbates', (query) => {
  expect(findCodes(query)).toEqual(['07.01', '07.02', '07.03', '07.04']);
});

test('a preservative that the app can dose is listed before other matches', () => {
  const filter = { standard: 'GB 2760', categoryCode: '07.01', query: 'sorbate' };

  expect(filterStandards(INDEX, filter).map((entry) => entry.additive)).toEqual([
    'Sorbic acid, potassium sorbate',
    'Polysorbates',
  ]);
});

test('only the chosen standard is listed', () => {
  expect(findCodes('INS 202', null, 'Codex GSFA (CXS 192-1995)')).toEqual(['07.0']);
});

test('a bakery category includes the entries for all bakery products', () => {
  expect(findCodes('acesulfame', '07.02')).toEqual(['07.0', '07.02']);
});

test('a subcategory includes the entries of its parent', () => {
  expect(findCodes('natamycin', '07.02.02')).toEqual(['07.02']);
});

test('flour does not include the entries for all bakery products', () => {
  expect(findCodes('', '06.03.01')).toEqual(['06.03.01']);
});

test('GB 2760 is the first standard', () => {
  expect(listStandardNames([...STANDARDS].reverse())[0]).toBe('GB 2760');
});

test('bakery categories are listed first, by code', () => {
  const codes = listCategoryEntries(STANDARDS, 'GB 2760').map((entry) => entry.foodCategoryCode);

  expect(codes).toEqual(['07.01', '07.02', '07.02.02', '07.03', '07.04', '07.05', '06.03.01']);
});
