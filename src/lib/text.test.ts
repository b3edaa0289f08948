import {
  appendSuffix,
  countCodePoints,
  isBlank,
  replaceUnstorableCharacters,
  toLatinDigits,
} from './text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('🍞ဂျုံ')).toBe(5);
});

test('appendSuffix shortens the text without splitting a surrogate pair', () => {
  expect(appendSuffix('🍞🍞🍞🍞', ' 2', 5)).toBe('🍞🍞🍞 2');
});

test('isBlank is true for zero-width spaces', () => {
  expect(isBlank(' \u200B ')).toBe(true);
});

test.each([
  ['NUL', 'a\0b', 'a\uFFFDb'],
  ['an unpaired surrogate', 'a\uD83Cb', 'a\uFFFDb'],
  ['a surrogate pair', 'a🍞b', 'a🍞b'],
])('replaceUnstorableCharacters makes %s storable', (_description, text, expected) => {
  expect(replaceUnstorableCharacters(text)).toBe(expected);
});

test('toLatinDigits converts Myanmar digits and the letter U+101D', () => {
  expect(toLatinDigits('၁၉၀ဝ')).toBe('1900');
});
