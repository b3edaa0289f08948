import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { removeInvisibleCharacters, toLatinDigits } from './text';

const SEPARATORS = /[\s().\u2010-\u2015-]/g;
const REPEATED_COUNTRY_CODE = /^\+95(?=\+95)/;
const DIALABLE_NUMBER = /^\+?\d+$/;

/** Returns the E.164 form of a Myanmar mobile number, or null for any other text. */
export function normalizePhoneNumber(text: string): string | null {
  const compact = toLatinDigits(removeInvisibleCharacters(text))
    .replace(SEPARATORS, '')
    .replace(REPEATED_COUNTRY_CODE, '');
  if (!DIALABLE_NUMBER.test(compact)) return null;

  const phoneNumber = parsePhoneNumberFromString(compact, 'MM');
  const isMyanmarMobile = phoneNumber?.country === 'MM' && phoneNumber.getType() === 'MOBILE';
  return isMyanmarMobile ? phoneNumber.number : null;
}

/** Groups a result of `normalizePhoneNumber` for display: "+95 9 791 234 567". */
export function formatPhoneNumber(e164Number: string): string {
  return e164Number.replace(/^(\+95)(9)(\d{3})(\d+)(\d{3})$/, '$1 $2 $3 $4 $5');
}
