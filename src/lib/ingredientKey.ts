import type { RecipeLine } from './recipe';
import { createSearchKey } from './search';

/** A reference ingredient or a custom one. Every `RecipeLine` is an `IngredientIdentity`. */
export type IngredientIdentity = Pick<RecipeLine, 'ingredientRefId' | 'customName'>;

const REF_PREFIX = 'ref:';
const CUSTOM_PREFIX = 'custom:';

export function getIngredientKey({ ingredientRefId, customName = '' }: IngredientIdentity): string {
  return ingredientRefId === undefined
    ? CUSTOM_PREFIX + createSearchKey(customName)
    : REF_PREFIX + ingredientRefId;
}

/** Returns the `ingredientKey` of the price that costs `line`. */
export function getPriceKey(line: IngredientIdentity & Pick<RecipeLine, 'priceKey'>): string {
  return line.priceKey ?? getIngredientKey(line);
}

/** A `custom:` key holds only a search key, so pass the `customName` as typed when it is known. */
export function parseIngredientKey(ingredientKey: string, customName?: string): IngredientIdentity {
  return ingredientKey.startsWith(REF_PREFIX)
    ? { ingredientRefId: ingredientKey.slice(REF_PREFIX.length) }
    : { customName: customName ?? ingredientKey.slice(CUSTOM_PREFIX.length) };
}
