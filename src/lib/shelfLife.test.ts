import { SHELF_LIFE_RULES } from '@test/fixtures/referenceData';

import { estimateShelfLife, selectStorageType } from './shelfLife';

const CAKE = {
  productType: 'butter_cake',
  storageType: 'ambient',
  storageTempC: 30,
  packaging: 'bagged',
  aw: 0.8,
  ph: 6.3,
  isAwPartial: false,
  hasPreservative: false,
};

function estimateWith(overrides) {
  return estimateShelfLife({ ...CAKE, ...overrides }, SHELF_LIFE_RULES);
}

test('reports the base days and each factor', () => {
  expect(estimateWith({ packaging: 'sealed', hasPreservative: true })).toEqual({
    status: 'ok',
    days: 12,
    baseDays: 3,
    factors: { aw: 3, ph: 1, preservative: 1.2, packaging: 1.2, heat: 1 },
    appliedStorageType: 'ambient',
  });
});

test.each([
  [0.8, 9],
  [0.81, 5],
])('aW %p takes the first band that covers it and gives %p days', (aw, expectedDays) => {
  expect(estimateWith({ aw }).days).toBe(expectedDays);
});

test('a partial aW takes the lowest factor of the rule', () => {
  expect(estimateWith({ isAwPartial: true }).factors.aw).toBe(0.7);
});

test.each([
  [4.9, 1.2],
  [5, 1],
  [null, 1],
])('pH %p gives bread a factor of %p', (ph, expectedFactor) => {
  expect(estimateWith({ productType: 'bread_dough', ph }).factors.ph).toBe(expectedFactor);
});

test.each([
  [35, 9],
  [35.1, 4],
])('%p °C gives %p days', (storageTempC, expectedDays) => {
  expect(estimateWith({ storageTempC }).days).toBe(expectedDays);
});

test('the result is at least one day', () => {
  expect(estimateWith({ aw: 0.99, packaging: 'open', storageTempC: 45 }).days).toBe(1);
});

test.each([
  ['chilled', 8, 'chilled'],
  ['chilled', 8.1, 'air_conditioned'],
  ['air_conditioned', 26, 'air_conditioned'],
  ['air_conditioned', 26.1, 'ambient'],
  ['air_conditioned', 4, 'air_conditioned'],
  ['ambient', 4, 'ambient'],
])('%s storage at %p °C takes the %s rule', (storageType, tempC, expected) => {
  expect(selectStorageType(storageType, tempC)).toBe(expected);
});

test('chilled storage at 30 °C gives the days of the ambient rule', () => {
  expect(estimateWith({ storageType: 'chilled' })).toMatchObject({
    days: 9,
    appliedStorageType: 'ambient',
  });
});

test('is unavailable without aW', () => {
  expect(estimateWith({ aw: null })).toEqual({ status: 'no_aw' });
});

test.each(['storageType', 'storageTempC', 'packaging'])('is unavailable without %s', (field) => {
  expect(estimateWith({ [field]: undefined })).toEqual({ status: 'no_storage' });
});

test('is unavailable without a rule', () => {
  expect(estimateShelfLife(CAKE, [])).toEqual({ status: 'no_rule' });
});
