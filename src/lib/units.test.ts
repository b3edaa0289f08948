import { convertFromGrams, convertToGrams, splitWeight } from './units';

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

test('2 kg splits into 1 viss and 22.48 kyattha', () => {
  const { wholeCount, remainderG } = splitWeight(2000, 'viss', 'kyattha');

  expect([wholeCount, convertFromGrams(remainderG, 'kyattha')]).toEqual([1, expect.closeTo(22.48)]);
});

test('a remainder that rounds to 100 kyattha carries into the viss', () => {
  expect(splitWeight(1632.9, 'viss', 'kyattha')).toEqual({ wholeCount: 1, remainderG: 0 });
});
