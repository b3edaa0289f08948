import { normalizeSignInCode } from './signInCode';

test.each([
  ['102030', '102030'],
  ['၁၀၂ဝ၃၀', '102030'],
  [' 102 030 ', '102030'],
  ['10203', null],
  ['1020304', null],
  ['10203a', null],
])('normalizeSignInCode(%p) returns %p', (text, expected) => {
  expect(normalizeSignInCode(text)).toBe(expected);
});
