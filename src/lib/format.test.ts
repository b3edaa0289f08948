import fc from 'fast-check';

import { createFormatter } from './format';
import { parseNumber } from './numberInput';

const unitLabels = { g: 'g', kg: 'kg', lb: 'lb', oz: 'oz', viss: 'viss', kyattha: 'kyattha' };

function buildFormatter(overrides = {}) {
  return createFormatter({ digits: 'latin', unitSystem: 'metric', unitLabels, ...overrides });
}

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [1000, 2, '1,000'],
  [100, 0, '100'],
  [0, 2, '0'],
  [-1500, 0, '-1,500'],
  [-0.2, 0, '0'],
  [0.12345, 5, '0.12345'],
])('formatNumber(%p, %p) is %p', (value, maxDecimals, expected) => {
  expect(buildFormatter().formatNumber(value, maxDecimals)).toBe(expected);
});

test('formatKyat rounds half up to whole kyat', () => {
  expect(buildFormatter().formatKyat(1592.5)).toBe('1,593');
});

test.each([
  [60, '60.0%'],
  [1.45, '1.5%'],
  [0.04, '<0.1%'],
  [0, '0.0%'],
])('formatPercent(%p) is %p', (percent, expected) => {
  expect(buildFormatter().formatPercent(percent)).toBe(expected);
});

test.each([
  ['metric', 9740, '9,740 g'],
  ['metric', 12500, '12.5 kg'],
  ['metric', 0.25, '0.25 g'],
  ['metric', 0.0012, '0.0012 g'],
  ['imperial', 100, '3.53 oz'],
  ['imperial', 1000, '2.205 lb'],
  ['myanmar', 816.466266, '50 kyattha'],
  ['myanmar', 1632.932532, '1 viss'],
  ['myanmar', 0.03, '0.0018 kyattha'],
])('formatWeight in %s units shows %p g as %p', (unitSystem, weightG, expected) => {
  expect(buildFormatter({ unitSystem }).formatWeight(weightG)).toBe(expected);
});

test('the Myanmar digit setting converts the value and keeps the separators', () => {
  expect(buildFormatter({ digits: 'myanmar' }).formatWeightParts(1948.5)).toEqual({
    value: '၁,၉၄၈.၅',
    unit: 'g',
  });
});

test('parseNumber reads back the text of formatWeightInput', () => {
  const weightsG = fc.integer({ min: 1, max: 10_000_000 }).map((centigrams) => centigrams / 100);

  fc.assert(
    fc.property(weightsG, fc.constantFrom('latin', 'myanmar'), (weightG, digits) => {
      const text = buildFormatter({ digits }).formatWeightInput(weightG);
      expect(parseNumber(text)).toEqual({ status: 'ok', value: weightG });
    }),
    { seed: 1 },
  );
});
