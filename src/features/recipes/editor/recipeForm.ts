import Joi from 'joi';
import type { Control, UseFormReturn } from 'react-hook-form';

import { createFieldError, type FieldSchemas } from '@/hooks/fieldSchemas';
import type { Formatter } from '@/lib/format';
import { type NumberRules, parseValidNumber } from '@/lib/numberInput';
import { RECIPE_LIMITS, type RecipeContent, type RecipeLine } from '@/lib/recipe';
import { convertFromGrams, convertToGrams, type WeightUnit } from '@/lib/units';
import type { LineFormValues, RecipeFormValues } from '@/state/recipeDraftStore';

/** The recipe fields that the editor owns. A save leaves every other field as it is. */
export const EDITED_FIELD_NAMES = ['name', 'productType', 'yieldCount', 'lines', 'method'] as const;
export type EditedFields = Pick<RecipeContent, (typeof EDITED_FIELD_NAMES)[number]>;

export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, EditedFields>;
export type RecipeFormControl = Control<RecipeFormValues, unknown, EditedFields>;

function getWeightRules(unit: WeightUnit): NumberRules {
  return { max: convertFromGrams(RECIPE_LIMITS.lineWeightG, unit) };
}

/** Returns the line's weight in grams, or null while its text is not a valid weight. */
export function readLineWeight(line: LineFormValues, unit: WeightUnit): number | null {
  if (line.exactWeight?.text === line.weightText) return line.exactWeight.weightG;
  const amount = parseValidNumber(line.weightText, getWeightRules(unit));
  return amount === null ? null : convertToGrams(amount, unit);
}

/** For live totals and percentages: a line without a valid weight counts as 0 g. */
export function readLines({
  lines,
  weightUnit,
}: Pick<RecipeFormValues, 'lines' | 'weightUnit'>): RecipeLine[] {
  return lines.map((formLine) => {
    const {
      weightText: _weightText,
      exactWeight: _exactWeight,
      percentText: _percentText,
      exactPercent: _exactPercent,
      ...line
    } = formLine;
    return { ...line, weightG: readLineWeight(formLine, weightUnit) ?? 0 };
  });
}

export function createWeightValues(
  weightG: number,
  unit: WeightUnit,
  formatter: Formatter,
): Pick<LineFormValues, 'weightText' | 'exactWeight'> {
  const text = formatter.formatWeightInput(weightG, unit);
  return { weightText: text, exactWeight: { text, weightG } };
}

export function createFormValues(
  recipe: EditedFields | undefined,
  formatter: Formatter,
): RecipeFormValues {
  const weightUnit = formatter.inputUnit;
  return {
    name: recipe?.name ?? '',
    productType: recipe?.productType ?? 'bread_dough',
    yieldCount: formatter.formatNumberInput(recipe?.yieldCount ?? 1),
    weightUnit,
    lines: (recipe?.lines ?? []).map(({ weightG, ...line }) => ({
      ...line,
      ...createWeightValues(weightG, weightUnit, formatter),
    })),
    method: recipe?.method ?? '',
  };
}

/** Rewrites each valid weight in `unit` without changing it. Invalid text stays as typed. */
export function convertLines(
  { lines, weightUnit }: Pick<RecipeFormValues, 'lines' | 'weightUnit'>,
  unit: WeightUnit,
  formatter: Formatter,
): LineFormValues[] {
  return lines.map((line) => {
    const weightG = readLineWeight(line, weightUnit);
    return weightG === null ? line : { ...line, ...createWeightValues(weightG, unit, formatter) };
  });
}

/** The schema that both views share. Each supplies the schemas of a line's fields. */
export function createFormSchema(
  { createNumberSchema, createTextSchema }: FieldSchemas,
  noLinesMessage: string,
  lineSchemas: Joi.SchemaMap,
  readViewLines: (values: RecipeFormValues) => RecipeLine[],
): Joi.ObjectSchema {
  return Joi.object({
    name: createTextSchema({ maxLength: RECIPE_LIMITS.nameLength }),
    yieldCount: createNumberSchema({ min: 1, max: RECIPE_LIMITS.yieldCount, isInteger: true }),
    lines: Joi.array().items(Joi.object(lineSchemas).unknown()).min(1).message(noLinesMessage),
    method: createTextSchema({ maxLength: RECIPE_LIMITS.methodLength, isOptional: true }),
  })
    .unknown()
    .custom((values) => {
      const { name, productType, yieldCount, method } = values;
      return { name, productType, yieldCount, method, lines: readViewLines(values) };
    });
}

/** Validates the weight view's `RecipeFormValues` and converts them to `EditedFields`. */
export function createRecipeSchema(
  fieldSchemas: FieldSchemas,
  noLinesMessage: string,
): Joi.ObjectSchema {
  const weightTextSchema = Joi.any().custom((text: string, helpers) => {
    const [line, , { weightUnit }] = helpers.state.ancestors as [
      LineFormValues,
      LineFormValues[],
      RecipeFormValues,
    ];
    if (line.exactWeight?.text === text) return text;
    const message = fieldSchemas.getNumberError(text, getWeightRules(weightUnit));
    return message ? createFieldError(helpers, message) : text;
  });

  return createFormSchema(
    fieldSchemas,
    noLinesMessage,
    { weightText: weightTextSchema },
    readLines,
  );
}
