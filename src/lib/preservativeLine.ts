import type { IngredientsById } from './ingredient';
import type { IngredientIdentity } from './ingredientKey';
import { createSearchKey } from './search';

/** Matches a search key. Polysorbate is an emulsifier. */
const PRESERVATIVE_NAME =
  /(?<!poly)sorb(ate|ic)|propion|benzo|preservative|ဆောဘိ|ဆောဘစ်|ပရိုပီ|တာရှည်ခံ|မှိုတား/;
/** The INS numbers of sorbates, benzoates and propionates. */
const PRESERVATIVE_NUMBER = /\b(e|ins)[\s-]?2[018][0-3]\b/i;

/** A custom ingredient has no role, so its name decides. */
export function isPreservativeLine(
  { ingredientRefId, customName = '' }: IngredientIdentity,
  ingredientsById: IngredientsById,
): boolean {
  if (ingredientRefId !== undefined) {
    return ingredientsById.get(ingredientRefId)?.role === 'preservative';
  }
  return (
    PRESERVATIVE_NUMBER.test(customName) || PRESERVATIVE_NAME.test(createSearchKey(customName))
  );
}
