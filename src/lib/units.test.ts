import { convertFromGrams, convertToGrams } from './units';

test.each([
  [0.125, 'kg', 125],
  [1, 'lb', 453.59237],
  [16, 'oz', 453.59237],
  [1, 'viss', 1632.932532],
  [100, 'kyattha', 1632.932532],
])('%p %s is %p g', (amount, unit, expectedG) => {
  expect(convertToGrams(amount, unit)).toBe(expectedG);
});

test('convertFromGrams removes binary error', () => {
  expect(convertFromGrams(convertToGrams(0.3, 'viss'), 'viss')).toBe(0.3);
});
