import Joi from 'joi';

import { createFieldError, type FieldSchemas } from '@/hooks/fieldSchemas';
import { calculateBakersPercent, calculateFlourWeight } from '@/lib/bakersPercent';
import type { Formatter } from '@/lib/format';
import type { IngredientsById } from '@/lib/ingredient';
import { type NumberRules, parseValidNumber } from '@/lib/numberInput';
import {
  calculateHundredPercentWeight,
  convertPercentToWeight,
  type PercentBasis,
  sumPercents,
} from '@/lib/percentFormula';
import { RECIPE_LIMITS, type RecipeLine } from '@/lib/recipe';
import { countDecimalsForTwoDigits, roundHalfUp } from '@/lib/rounding';
import { roundLineWeight, roundWeight } from '@/lib/scaling';
import { convertFromGrams, convertToGrams, type WeightUnit } from '@/lib/units';
import type { LineFormValues, RecipeFormValues } from '@/state/recipeDraftStore';

import {
  convertLines,
  createFormSchema,
  createWeightValues,
  readLines,
  readLineWeight,
} from './recipeForm';

// In the percent view a line's `weightText` keeps the weight that it had before the view opened.
// A line whose percentage still yields that weight keeps it unrounded, so switching causes no drift.

export type BaseValues = Pick<RecipeFormValues, 'percentBasis' | 'baseText' | 'exactBase'>;
export type FormulaValues = BaseValues & Pick<RecipeFormValues, 'lines' | 'weightUnit'>;

const PERCENT_RULES = { max: 100_000 };
const PERCENT_DECIMALS = 2;
const RELATIVE_TOLERANCE = 1e-9;

function getBaseRules(unit: WeightUnit): NumberRules {
  return { max: convertFromGrams(RECIPE_LIMITS.lineWeightG * RECIPE_LIMITS.lineCount, unit) };
}

/** Null while the line's text is not a valid percentage. */
export function readLinePercent({ percentText = '', exactPercent }: LineFormValues): number | null {
  if (exactPercent?.text === percentText) return exactPercent.percent;
  return parseValidNumber(percentText, PERCENT_RULES);
}

export function readPercents(lines: readonly LineFormValues[]): number[] {
  return lines.flatMap((line) => readLinePercent(line) ?? []);
}

/** Null while the base weight is empty or invalid. */
export function readHundredPercentWeight(values: FormulaValues): number | null {
  const { percentBasis = 'flour', baseText = '', exactBase, weightUnit, lines } = values;
  const amount = parseValidNumber(baseText, getBaseRules(weightUnit));
  if (amount === null) return null;
  const baseG =
    exactBase?.text === baseText ? exactBase.weightG : convertToGrams(amount, weightUnit);
  return calculateHundredPercentWeight(percentBasis, baseG, readPercents(lines));
}

export function calculateLineWeight(
  line: LineFormValues,
  hundredPercentG: number | null,
  unit: WeightUnit,
  ingredientsById: IngredientsById,
): number | null {
  const percent = readLinePercent(line);
  if (percent === null || hundredPercentG === null) return null;

  const weightG = convertPercentToWeight(percent, hundredPercentG);
  const previousG = readLineWeight(line, unit);
  const isUnchanged = previousG !== null && Math.abs(weightG / previousG - 1) < RELATIVE_TOLERANCE;
  return isUnchanged ? previousG : roundLineWeight(line, weightG, ingredientsById);
}

/** Reads either view. A line without a valid weight counts as 0 g. */
export function readFormulaLines(values: FormulaValues, byId: IngredientsById): RecipeLine[] {
  if (!values.percentBasis) return readLines(values);
  const hundredPercentG = readHundredPercentWeight(values);
  const weightsG = values.lines.map((line) =>
    calculateLineWeight(line, hundredPercentG, values.weightUnit, byId),
  );
  return readLines(values).map((line, index) => ({ ...line, weightG: weightsG[index] ?? 0 }));
}

function createBaseValues(
  percentBasis: PercentBasis,
  weightG: number,
  unit: WeightUnit,
  formatter: Formatter,
): BaseValues {
  const text = formatter.formatWeightInput(roundWeight(weightG), unit);
  return { percentBasis, baseText: text, exactBase: { text, weightG } };
}

function createPercentValues(
  weightG: number,
  hundredPercentG: number,
  formatter: Formatter,
): Pick<LineFormValues, 'percentText' | 'exactPercent'> {
  const percent = calculateBakersPercent(weightG, hundredPercentG);
  const decimals = Math.max(PERCENT_DECIMALS, countDecimalsForTwoDigits(percent));
  const text = formatter.formatNumberInput(roundHalfUp(percent, decimals));
  return { percentText: text, exactPercent: { text, percent } };
}

/** Without a flour weight, only the first flour line gets a percentage: 100. */
export function convertToPercentView(values: FormulaValues, formatter: Formatter): FormulaValues {
  const { weightUnit } = values;
  const flourG = calculateFlourWeight(readLines(values));
  if (flourG === 0) {
    const flourLine = values.lines.find((line) => line.isFlour);
    const lines = values.lines.map((line) => ({
      ...line,
      percentText: line === flourLine ? formatter.formatNumberInput(100) : '',
    }));
    return { weightUnit, lines, percentBasis: 'flour', baseText: '' };
  }

  const lines = values.lines.map((line) => {
    const weightG = readLineWeight(line, weightUnit);
    if (weightG === null) return { ...line, percentText: '' };
    return { ...line, ...createPercentValues(weightG, flourG, formatter) };
  });
  return { weightUnit, lines, ...createBaseValues('flour', flourG, weightUnit, formatter) };
}

export function convertToWeightView(
  values: FormulaValues,
  formatter: Formatter,
  ingredientsById: IngredientsById,
): FormulaValues {
  const { weightUnit } = values;
  const hundredPercentG = readHundredPercentWeight(values);
  const lines = values.lines.map((percentLine) => {
    const { percentText: _percentText, exactPercent: _exactPercent, ...line } = percentLine;
    const weightG = calculateLineWeight(percentLine, hundredPercentG, weightUnit, ingredientsById);
    if (weightG === null) return { ...line, weightText: '' };
    if (weightG === readLineWeight(line, weightUnit)) return line;
    return { ...line, ...createWeightValues(weightG, weightUnit, formatter) };
  });
  return { weightUnit, lines };
}

/**
 * Rewrites `line`, which was removed from `remainingValues`, for the view and unit of `values`.
 * Between two views it keeps the line's ratio to the remaining lines.
 */
export function convertRemovedLine(
  line: LineFormValues,
  remainingValues: FormulaValues,
  values: FormulaValues,
  formatter: Formatter,
  ingredientsById: IngredientsById,
): LineFormValues {
  const { weightUnit } = remainingValues;
  if (Boolean(remainingValues.percentBasis) === Boolean(values.percentBasis)) {
    return convertLines({ lines: [line], weightUnit }, values.weightUnit, formatter)[0] ?? line;
  }

  const weightG = remainingValues.percentBasis
    ? calculateLineWeight(
        line,
        readHundredPercentWeight(remainingValues),
        weightUnit,
        ingredientsById,
      )
    : readLineWeight(line, weightUnit);
  if (weightG === null) return { ...line, weightText: '', percentText: '' };

  const { percentText: _percentText, exactPercent: _exactPercent, ...identity } = line;
  const weightLine = { ...identity, ...createWeightValues(weightG, values.weightUnit, formatter) };
  if (!values.percentBasis) return weightLine;
  const hundredPercentG = readHundredPercentWeight(values);
  if (hundredPercentG === null) return { ...weightLine, percentText: '' };
  return { ...weightLine, ...createPercentValues(weightG, hundredPercentG, formatter) };
}

/** A typed base weight stays as typed. A derived one is converted, so that no line changes. */
export function changeBasis(
  values: FormulaValues,
  percentBasis: PercentBasis,
  formatter: Formatter,
): BaseValues {
  const { baseText, exactBase, lines, weightUnit } = values;
  const hundredPercentG = readHundredPercentWeight(values);
  if (hundredPercentG === null || exactBase?.text !== baseText) return { percentBasis, baseText };

  const basePercent = percentBasis === 'flour' ? 100 : sumPercents(readPercents(lines));
  const baseG = convertPercentToWeight(basePercent, hundredPercentG);
  return createBaseValues(percentBasis, baseG, weightUnit, formatter);
}

/** Validates the percent view's `RecipeFormValues` and converts them to `EditedFields`. */
export function createPercentSchema(
  fieldSchemas: FieldSchemas,
  messages: { noLines: string; lineTooHeavy: string },
  ingredientsById: IngredientsById,
): Joi.ObjectSchema {
  const { getNumberError } = fieldSchemas;

  const percentText = Joi.any().custom((text: string, helpers) => {
    const [line, , values] = helpers.state.ancestors as [LineFormValues, unknown, FormulaValues];
    const message = readLinePercent(line) === null && getNumberError(text, PERCENT_RULES);
    if (message) return createFieldError(helpers, message);

    const hundredPercentG = readHundredPercentWeight(values);
    const weightG = calculateLineWeight(line, hundredPercentG, values.weightUnit, ingredientsById);
    const isTooHeavy = weightG !== null && weightG > RECIPE_LIMITS.lineWeightG;
    return isTooHeavy ? createFieldError(helpers, messages.lineTooHeavy) : text;
  });

  const baseText = Joi.any().custom((text: string, helpers) => {
    const [{ weightUnit }] = helpers.state.ancestors as [FormulaValues];
    const message = getNumberError(text, getBaseRules(weightUnit));
    return message ? createFieldError(helpers, message) : text;
  });

  return createFormSchema(fieldSchemas, messages.noLines, { percentText }, (values) =>
    readFormulaLines(values, ingredientsById),
  ).keys({ baseText });
}
