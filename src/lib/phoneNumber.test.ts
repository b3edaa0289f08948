import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import phoneNumberCases from '@test/cases/phone_numbers.json';

import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

test.each(phoneNumberCases)('normalizePhoneNumber($input) is $expected', ({ input, expected }) => {
  expect(normalizePhoneNumber(input)).toBe(expected);
});

test('normalizePhoneNumber rejects a mobile number of another country', () => {
  expect(normalizePhoneNumber('+66812345678')).toBeNull();
});

function normalizeWithLibphonenumber(text: string) {
  const phoneNumber = parsePhoneNumberFromString(text, 'MM');
  return phoneNumber?.country === 'MM' && phoneNumber.getType() === 'MOBILE'
    ? phoneNumber.number
    : null;
}

/** The first four digits and the length determine a number's range. */
function listRangeSamples() {
  const leadingDigits = Array.from({ length: 9000 }, (_, index) => String(1000 + index));
  return [6, 7, 8, 9, 10, 11].flatMap((length) =>
    leadingDigits.map((digits) => digits.padEnd(length, '3')),
  );
}

test.each(['', '0', '95', '+95', '+950', '0095'])(
  'normalizePhoneNumber agrees with libphonenumber on every range after the prefix %j',
  (prefix) => {
    const texts = listRangeSamples().map((sample) => prefix + sample);

    const differingTexts = texts.filter(
      (text) => normalizePhoneNumber(text) !== normalizeWithLibphonenumber(text),
    );

    expect(differingTexts).toEqual([]);
  },
);

test('formatPhoneNumber groups the digits', () => {
  expect(formatPhoneNumber('+959791234567')).toBe('+95 9 791 234 567');
});
