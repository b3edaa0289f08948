import { appendSuffix, countCodePoints, isBlank, toLatinDigits } from './text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('🍞ဂျုံ')).toBe(5);
});

test('appendSuffix shortens the text without splitting a surrogate pair', () => {
  expect(appendSuffix('🍞🍞🍞🍞', ' 2', 5)).toBe('🍞🍞🍞 2');
});

test('isBlank is true for zero-width spaces', () => {
  expect(isBlank(' \u200B ')).toBe(true);
});

test('toLatinDigits converts Myanmar digits and the letter U+101D', () => {
  expect(toLatinDigits('၁၉၀ဝ')).toBe('1900');
});
