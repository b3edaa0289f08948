import phoneNumberCases from '@test/cases/phone_numbers.json';

import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

test.each(phoneNumberCases)('normalizePhoneNumber($input) is $expected', ({ input, expected }) => {
  expect(normalizePhoneNumber(input)).toBe(expected);
});

test('normalizePhoneNumber rejects a mobile number of another country', () => {
  expect(normalizePhoneNumber('+66812345678')).toBeNull();
});

test('formatPhoneNumber groups the digits', () => {
  expect(formatPhoneNumber('+959791234567')).toBe('+95 9 791 234 567');
});
