const MYANMAR_ZERO_CODE_POINT = 0x1040;
// Zero-width spaces and joiners, bidirectional controls and the byte order mark. Burmese keyboards
// insert the first; numbers copied from a contact list carry the second.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SURROGATE_PAIR_OR_UNSTORABLE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Appends `suffix`, and shortens `text` so that the result has at most `maxLength` code points. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  return truncateToCodePoints(text, maxLength - countCodePoints(suffix)).trimEnd() + suffix;
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Replaces NUL and unpaired surrogates, which the server refuses, with U+FFFD. */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

/** Also reads the letter U+101D as zero, from which it is indistinguishable on screen. */
export function toLatinDigits(text: string): string {
  return text
    .replace(/\u101D/g, '0')
    .replace(/[\u1040-\u1049]/g, (digit) => String(digit.charCodeAt(0) - MYANMAR_ZERO_CODE_POINT));
}

export function toMyanmarDigits(text: string): string {
  return text.replace(/\d/g, (digit) =>
    String.fromCharCode(MYANMAR_ZERO_CODE_POINT + Number(digit)),
  );
}
