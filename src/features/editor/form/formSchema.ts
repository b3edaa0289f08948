import type { TFunction } from 'i18next';
import Joi from 'joi';

import { createFieldError, type FieldSchemas } from '@/hooks/fieldSchemas';
import { parseValidNumber } from '@/lib/numberInput';
import { countCodePoints } from '@/lib/text';

import { CONTENT_LIMITS, type FieldSpec } from '../collections/types';
import type { AwBandText } from './formValues';

const { nameLength, bodyLength, listItemCount, factor } = CONTENT_LIMITS;

const MAX_AW_RULES = { max: 1 };
// Commas, semicolons and the Burmese comma.
const LIST_SEPARATOR = /[,;၊]/;

function createTextListSchema(t: TFunction): Joi.AnySchema {
  return Joi.any().custom((text: string, helpers) => {
    const items = text
      .split(LIST_SEPARATOR)
      .map((item) => item.trim())
      .filter(Boolean);
    const isTooLong =
      items.length > listItemCount || items.some((item) => countCodePoints(item) > nameLength);
    return isTooLong ? createFieldError(helpers, t('editor.validation.listTooLong')) : items;
  });
}

function createAwBandsSchema(t: TFunction, { createNumberSchema }: FieldSchemas): Joi.Schema {
  const maxAwSchema = createNumberSchema(MAX_AW_RULES).custom((maxAw: number, helpers) => {
    const bands: (AwBandText | { maxAw: number })[] = helpers.state.ancestors[1];
    const index = helpers.state.path?.at(-2) as number;
    // Joi has already converted the bound of a valid earlier band to a number.
    const previousMaxAw = parseValidNumber(String(bands[index - 1]?.maxAw ?? ''), MAX_AW_RULES);
    if (previousMaxAw !== null && maxAw <= previousMaxAw) {
      return createFieldError(helpers, t('editor.validation.bandOrder'));
    }
    if (index === bands.length - 1 && maxAw < 1) {
      return createFieldError(helpers, t('editor.validation.lastBand'));
    }
    return maxAw;
  });
  return Joi.array().items(
    Joi.object({ maxAw: maxAwSchema, factor: createNumberSchema({ max: factor }) }),
  );
}

function createFieldSchema(field: FieldSpec, t: TFunction, schemas: FieldSchemas): Joi.Schema {
  switch (field.kind) {
    case 'text':
      return schemas.createTextSchema(field);
    case 'phone':
      // The server checks the number, because the app's metadata has no landlines.
      return schemas.createTextSchema({ maxLength: nameLength });
    case 'markdown':
      return schemas.createTextSchema({ maxLength: bodyLength });
    case 'textList':
      return createTextListSchema(t);
    case 'number':
      return schemas.createNumberSchema({ ...field.rules, isOptional: field.isOptional });
    case 'choice':
      return Joi.valid(...field.options.map((option) => option.value)).messages({
        'any.only': t('editor.validation.chooseOne'),
      });
    case 'multiChoice':
      return Joi.array()
        .min(1)
        .messages({ 'array.min': t('editor.validation.chooseSome') });
    case 'awBands':
      return createAwBandsSchema(t, schemas);
  }
}

export function createFormSchema(
  fields: FieldSpec[],
  t: TFunction,
  schemas: FieldSchemas,
): Joi.ObjectSchema {
  const entries = fields.map((field) => {
    const schema = createFieldSchema(field, t, schemas);
    if (!field.shownWhen) return [field.name, schema];
    const { name, value } = field.shownWhen;
    return [field.name, Joi.when(name, { is: value, then: schema, otherwise: Joi.any().strip() })];
  });
  return Joi.object(Object.fromEntries(entries));
}
