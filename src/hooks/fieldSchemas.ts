import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import Joi from 'joi';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';

import type { Formatter } from '@/lib/format';
import { type NumberRules, validateNumber } from '@/lib/numberInput';
import { roundDown } from '@/lib/rounding';
import { countCodePoints, isBlank } from '@/lib/text';

export interface NumberFieldRules extends NumberRules {
  /** Empty text is valid and becomes `undefined`. */
  isOptional?: boolean;
}

export interface TextFieldRules {
  minLength?: number;
  maxLength: number;
  /** Blank text is valid and becomes `undefined`. */
  isOptional?: boolean;
}

export interface FieldSchemas {
  /** Validates typed text and converts it to a number. */
  createNumberSchema: (rules: NumberFieldRules) => Joi.AnySchema;
  /** Trims typed text and validates its length in code points. */
  createTextSchema: (rules: TextFieldRules) => Joi.AnySchema;
  /** Returns the message of `createNumberSchema`, for a field that is checked while typing. */
  getNumberError: (text: string, rules: NumberFieldRules) => string | undefined;
}

const BOUND_DECIMALS = 2;

/** Evaluates Joi's module, which would otherwise add a third to the opening of the first form. */
export function prepareValidation(): void {
  Joi.any();
}

/**
 * Yields the schema's converted values, or the first error of each field. Metro resolves the
 * package's own `joiResolver` to CommonJS, which bundles a second copy of react-hook-form.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: Joi.ObjectSchema<Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.validate(values, { abortEarly: false });
    if (!result.error) return { values: result.value, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, type, message } of result.error.details) {
      errorsByPath[path.join('.')] ??= { type, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** Fails a Joi `custom` rule with `message`, which is not parsed as a Joi template. */
export function createFieldError(helpers: Joi.CustomHelpers, message: string): Joi.ErrorReport {
  return helpers.message({ custom: '{#message}' }, { message });
}

export function createFieldSchemas(t: TFunction, { formatNumber }: Formatter): FieldSchemas {
  function getNumberError(text: string, rules: NumberFieldRules): string | undefined {
    const { status } = validateNumber(text, rules);
    switch (status) {
      case 'ok':
        return undefined;
      case 'empty':
        return rules.isOptional ? undefined : t('validation.empty');
      case 'ambiguous':
      case 'invalid':
        return t(`validation.${status}`);
      case 'not_integer':
        return t('validation.notInteger');
      case 'not_positive':
        return t('validation.notPositive');
      case 'below_min':
        return t('validation.belowMin', { min: formatNumber(rules.min ?? 0, BOUND_DECIMALS) });
      case 'above_max':
        return t('validation.aboveMax', {
          max: formatNumber(roundDown(rules.max, BOUND_DECIMALS), BOUND_DECIMALS),
        });
    }
  }

  function getTextError(text: string, rules: TextFieldRules): string | undefined {
    if (isBlank(text)) return rules.isOptional ? undefined : t('validation.required');

    const { minLength = 1, maxLength } = rules;
    const codePointCount = countCodePoints(text);
    const length = formatNumber(codePointCount);
    if (codePointCount < minLength) {
      return t('validation.tooShort', { min: formatNumber(minLength), length });
    }
    if (codePointCount > maxLength) {
      return t('validation.tooLong', { max: formatNumber(maxLength), length });
    }
    return undefined;
  }

  function createNumberSchema(rules: NumberFieldRules): Joi.AnySchema {
    return Joi.any().custom((text: string, helpers) => {
      const message = getNumberError(text, rules);
      if (message) return createFieldError(helpers, message);
      const result = validateNumber(text, rules);
      return result.status === 'ok' ? result.value : undefined;
    });
  }

  function createTextSchema(rules: TextFieldRules): Joi.AnySchema {
    return Joi.any().custom((text: string, helpers) => {
      const trimmedText = text.trim();
      const message = getTextError(trimmedText, rules);
      if (message) return createFieldError(helpers, message);
      return isBlank(trimmedText) ? undefined : trimmedText;
    });
  }

  return { createNumberSchema, createTextSchema, getNumberError };
}
