import { removeBinaryError } from './rounding';
import { removeInvisibleCharacters, toLatinDigits } from './text';

export type ParsedNumber =
  { status: 'ok'; value: number } | { status: 'empty' | 'ambiguous' | 'invalid' };

export interface NumberRules {
  /** Inclusive. Without it, the value must be greater than 0. */
  min?: number;
  /** Inclusive. */
  max: number;
  isInteger?: boolean;
}

export type ValidatedNumber =
  ParsedNumber | { status: 'not_integer' | 'not_positive' | 'below_min' | 'above_max' };

const PLAIN_NUMBER = /^(\d+(\.\d*)?|\.\d+)$/;
const THOUSANDS_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const LAKH_GROUPED_NUMBER = /^[1-9]\d?(,\d{2})+,\d{3}(\.\d*)?$/;
const DIGITS_AND_SEPARATORS = /^[\d.,]+$/;

/** Parses a non-negative decimal number typed in Latin or Myanmar digits. */
export function parseNumber(text: string): ParsedNumber {
  const normalized = toLatinDigits(removeInvisibleCharacters(text)).trim();
  if (normalized === '') return { status: 'empty' };

  const isGrouped =
    THOUSANDS_GROUPED_NUMBER.test(normalized) || LAKH_GROUPED_NUMBER.test(normalized);
  if (isGrouped || PLAIN_NUMBER.test(normalized)) {
    const value = Number(normalized.replace(/,/g, ''));
    return Number.isFinite(value) ? { status: 'ok', value } : { status: 'invalid' };
  }

  const hasMisplacedComma = normalized.includes(',') && DIGITS_AND_SEPARATORS.test(normalized);
  return { status: hasMisplacedComma ? 'ambiguous' : 'invalid' };
}

export function validateNumber(text: string, rules: NumberRules): ValidatedNumber {
  const parsed = parseNumber(text);
  if (parsed.status !== 'ok') return parsed;

  if (rules.isInteger && !Number.isInteger(parsed.value)) return { status: 'not_integer' };
  if (rules.min === undefined && parsed.value === 0) return { status: 'not_positive' };
  if (rules.min !== undefined && parsed.value < rules.min) return { status: 'below_min' };
  if (parsed.value > removeBinaryError(rules.max)) return { status: 'above_max' };
  return parsed;
}

/** For figures that update while typing: null until `text` satisfies `rules`. */
export function parseValidNumber(text: string, rules: NumberRules): number | null {
  const result = validateNumber(text, rules);
  return result.status === 'ok' ? result.value : null;
}
