import fc from 'fast-check';

import numberCases from '@test/cases/numbers.json';

import { parseNumber, parseValidNumber, validateNumber } from './numberInput';

test.each(numberCases)('parseNumber($input) returns $expected', ({ input, expected }) => {
  expect(parseNumber(input)).toEqual(expected);
});

test('parseNumber rejects digits that overflow to Infinity', () => {
  expect(parseNumber('9'.repeat(400))).toEqual({ status: 'invalid' });
});

test('parseNumber never returns a negative or non-finite value', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...'0159၀၅ဝ.,- e') });

  fc.assert(
    fc.property(typedText, (text) => {
      const result = parseNumber(text);
      return result.status !== 'ok' || (Number.isFinite(result.value) && result.value >= 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['0', { max: 10 }, 'not_positive'],
  ['0', { min: 0, max: 10 }, 'ok'],
  ['0.5', { min: 1, max: 10 }, 'below_min'],
  ['10', { max: 10 }, 'ok'],
  ['10.01', { max: 10 }, 'above_max'],
  ['2.5', { max: 10, isInteger: true }, 'not_integer'],
  ['1,5', { max: 10 }, 'ambiguous'],
])('validateNumber(%p, %p) has status %p', (text, rules, expectedStatus) => {
  expect(validateNumber(text, rules).status).toBe(expectedStatus);
});

test('parseValidNumber returns null for a number outside the rules', () => {
  expect(parseValidNumber('11', { max: 10 })).toBeNull();
});
