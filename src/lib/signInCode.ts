import { removeInvisibleCharacters, toLatinDigits } from './text';

/** Returns the six ASCII digits of a typed or pasted code, or null for any other text. */
export function normalizeSignInCode(text: string): string | null {
  const digits = toLatinDigits(removeInvisibleCharacters(text)).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}
