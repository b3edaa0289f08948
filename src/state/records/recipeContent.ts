import {
  PACKAGING_TYPES,
  PRODUCT_TYPES,
  STORAGE_TYPES,
  type RecipeContent,
  type RecipeLine,
} from '@/lib/recipe';

import {
  allowUndefined,
  createArrayGuard,
  createEnumGuard,
  createObjectGuard,
  isBoolean,
  isNumber,
  isString,
  pickFields,
  type FieldGuards,
} from './guards';

const isOptionalString = allowUndefined(isString);
const isOptionalNumber = allowUndefined(isNumber);

const LINE_FIELDS: FieldGuards<RecipeLine> = {
  id: isString,
  ingredientRefId: isOptionalString,
  customName: isOptionalString,
  weightG: isNumber,
  isFlour: isBoolean,
  priceKey: isOptionalString,
  waterPct: isOptionalNumber,
  groverE: isOptionalNumber,
  ph: isOptionalNumber,
};

export const RECIPE_FIELDS: FieldGuards<RecipeContent> = {
  name: isString,
  productType: createEnumGuard(PRODUCT_TYPES),
  yieldCount: isNumber,
  lines: createArrayGuard(createObjectGuard(LINE_FIELDS)),
  storageType: allowUndefined(createEnumGuard(STORAGE_TYPES)),
  storageTempC: isOptionalNumber,
  packaging: allowUndefined(createEnumGuard(PACKAGING_TYPES)),
  bakingLossPct: isOptionalNumber,
  preservativeId: isOptionalString,
  preservativePpm: isOptionalNumber,
  method: isOptionalString,
  packagingCostPerPieceMmk: isOptionalNumber,
  otherCostsPerBatchMmk: isOptionalNumber,
  sellingPricePerPieceMmk: isOptionalNumber,
};

/** Drops the properties that are not content, such as the `id` of a recipe being duplicated. */
export function pickRecipeContent(source: RecipeContent): RecipeContent {
  const lines = source.lines.map((line) => pickFields(line, LINE_FIELDS));
  return { ...pickFields(source, RECIPE_FIELDS), lines };
}
