import { zg2uni } from 'rabbit-node';

import { removeInvisibleCharacters } from './text';

/** Unicode stacks two consonants of one row of the alphabet, or a kinzi on any consonant. */
const CONSONANT_STACK =
  /[က-င]\u1039[က-ဃ]|[စ-ည]\u1039[စ-ဈ]|[ဋ-ဏ]\u1039[ဋ-ဏ]|[တ-န]\u1039[တ-န]|[ပ-မ]\u1039[ပ-မ]|လ\u1039လ|\u103A\u1039[က-အ]/g;

/** Sequences that are common in Zawgyi and malformed in Unicode. */
const ZAWGYI_PATTERNS = [
  // U+1031 and U+103B with no letter before them: Zawgyi stores both before their consonant.
  /(^|[^\u1000-\u102A\u103A-\u1049\u1050-\u109F])[\u1031\u103B]|\u103A\u1031/g,
  // U+1039 that remains once the stacks are removed: it is Zawgyi's asat.
  /\u1039/g,
];

/** Sequences that are common in Unicode and malformed in Zawgyi. */
const UNICODE_PATTERNS = [
  // U+103A, which is Zawgyi's medial ya, after a letter that takes no medial ya.
  /[\u1004\u1009\u100A\u1014\u101A\u102B\u102C\u1037]\u103A/,
  // U+1031 that ends its syllable or precedes a vowel sign or tone mark.
  /\u1031([\u102B\u102C\u1037\u1038\u104A\u104B]|\s|$)/,
  // Burmese and Mon code points that Zawgyi does not use.
  /[\u1028\u1035\u103E\u103F\u105B-\u105F]/,
];

/** One match can be a typing error in Unicode. */
const MIN_ZAWGYI_MATCH_COUNT = 2;

function isZawgyi(text: string): boolean {
  const visibleText = removeInvisibleCharacters(text);
  if (UNICODE_PATTERNS.some((pattern) => pattern.test(visibleText))) return false;
  const unstackedText = visibleText.replace(CONSONANT_STACK, 'က');
  const matches = ZAWGYI_PATTERNS.flatMap((pattern) => unstackedText.match(pattern) ?? []);
  return matches.length >= MIN_ZAWGYI_MATCH_COUNT;
}

/** Converts `text` only if it is unambiguously Zawgyi, because conversion damages Unicode text. */
export function convertZawgyi(text: string): string {
  return isZawgyi(text) ? zg2uni(text) : text;
}
