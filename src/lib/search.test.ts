import { createSearchKey, createSearchMatcher, joinSearchKeys } from './search';

test.each([
  ['case and spaces', 'Milk  Bread', 'milkbread'],
  ['zero-width spaces', 'နို့\u200Bဆီ', 'နို့ဆီ'],
  ['the order of asat and dot below', 'မုန\u103A\u1037', 'မုန\u1037\u103A'],
  ['the order of anusvara and U', 'ဂျ\u1036\u102F', 'ဂျ\u102F\u1036'],
  ['the order of U and I', 'န\u102F\u102D့', 'န\u102D\u102F့'],
  ['two spellings of JHA', '\u1005\u103Bေး', '\u1008ေး'],
  ['WA and zero', '\u1040က်', '\u101Dက်'],
])('createSearchKey ignores %s', (_difference, first, second) => {
  expect(createSearchKey(first)).toBe(createSearchKey(second));
});

test.each([
  ['a Unicode substring', 'မုန့်', 'နို့ပေါင်မုန့်'],
  ['a Zawgyi query', 'ေထာပတ္', 'ထောပတ်ကိတ်'],
  ['a Unicode word that detectors classify as Zawgyi', 'ကြက်ဥ', 'ကြက်ဥအနှစ်'],
  ['an empty query', '', 'Salt'],
])('createSearchMatcher matches %s', (_description, query, text) => {
  expect(createSearchMatcher(query)(createSearchKey(text))).toBe(true);
});

test('a query does not match across two joined texts', () => {
  expect(createSearchMatcher('salt water')(joinSearchKeys(['Salt', 'Water']))).toBe(false);
});
