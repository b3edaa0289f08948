import { createI18n } from '@/i18n/createI18n';
import { buildFormatter } from '@test/fixtures/formatter';

import { createFieldSchemas } from './fieldSchemas';

const { createNumberSchema, createTextSchema } = createFieldSchemas(
  createI18n('en').t,
  buildFormatter(),
);

test('a number schema converts typed text to a number', () => {
  expect(createNumberSchema({ max: 10_000 }).validate('၁,၅ဝဝ')).toEqual({ value: 1500 });
});

test.each([
  ['', 'Enter a number'],
  ['1,5', 'The comma is unclear. Write 1.5 for a decimal, or 1,500 for thousands'],
  ['5k', 'Use only digits and a decimal point'],
  ['2.5', 'Enter a whole number'],
  ['0', 'Enter more than 0'],
  ['10001', 'Enter at most 10,000'],
])('a number schema rejects %p with %p', (text, expectedMessage) => {
  const schema = createNumberSchema({ max: 10_000, isInteger: true });

  expect(schema.validate(text).error.message).toBe(expectedMessage);
});

test('an optional number schema converts empty text to undefined', () => {
  expect(createNumberSchema({ max: 14, isOptional: true }).validate(' ')).toEqual({
    value: undefined,
  });
});

test('a text schema trims the text and counts code points', () => {
  expect(createTextSchema({ maxLength: 2 }).validate(' 🍞🍞 ')).toEqual({ value: '🍞🍞' });
});

test.each([
  ['\u200B', 'Fill this in'],
  ['a', 'Write at least 2 characters (now 1)'],
  ['abcd', 'Use at most 3 characters (now 4)'],
])('a text schema rejects %p with %p', (text, expectedMessage) => {
  const schema = createTextSchema({ minLength: 2, maxLength: 3 });

  expect(schema.validate(text).error.message).toBe(expectedMessage);
});
