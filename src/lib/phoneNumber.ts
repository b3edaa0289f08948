import { removeInvisibleCharacters, toLatinDigits } from './text';

const SEPARATORS = /[\s().\u2010-\u2015-]/g;
const REPEATED_COUNTRY_CODE = /^\+95(?=\+95)/;

/**
 * Myanmar's mobile ranges, without the trunk prefix 0. libphonenumber-js would add 0.2 MB of
 * bytecode for this one country, so it only serves the tests, which compare the two.
 */
const MOBILE_RANGES = [
  /17[01]\d{4}/,
  /92[0-4]\d{5}/,
  /92[56]\d{7}/,
  /93[0-36]\d{6}/,
  /934\d{7}/,
  /94[0245]\d{7}/,
  /94[1379]\d{6}/,
  /9488\d{5}/,
  /95[0-6]\d{5}/,
  /9[68]\d{6}/,
  /9[69]1\d{6}/,
  /96\d{8}/,
  /973\d{6}/,
  /9740\d{6}/,
  /97[5-9]\d{7}/,
  /98[89]\d{7}/,
  /99[089]\d{5}/,
  /99[4-8]\d{7}/,
];

/** The optional country code is lazy, because a national number can also start with 95. */
const MOBILE_NUMBER = new RegExp(
  `^(?:\\+95|0095|95)??0?(${MOBILE_RANGES.map((range) => range.source).join('|')})$`,
);

/** Returns the E.164 form of a Myanmar mobile number, or null for any other text. */
export function normalizePhoneNumber(text: string): string | null {
  const compact = toLatinDigits(removeInvisibleCharacters(text))
    .replace(SEPARATORS, '')
    .replace(REPEATED_COUNTRY_CODE, '');
  const nationalNumber = MOBILE_NUMBER.exec(compact)?.[1];
  return nationalNumber === undefined ? null : `+95${nationalNumber}`;
}

/** Groups a result of `normalizePhoneNumber` for display: "+95 9 791 234 567". */
export function formatPhoneNumber(e164Number: string): string {
  return e164Number.replace(/^(\+95)(9)(\d{3})(\d+)(\d{3})$/, '$1 $2 $3 $4 $5');
}
