import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePrices } from '@/hooks/usePrices';
import { useIngredients } from '@/hooks/useReferenceData';
import { parseIngredientKey, type IngredientIdentity } from '@/lib/ingredientKey';
import type { IngredientPrice } from '@/lib/price';
import { joinSearchKeys } from '@/lib/search';

export interface PriceItem {
  price: IngredientPrice;
  ingredient: IngredientIdentity;
  name: string;
  searchKey: string;
}

/** The user's prices, ordered by name. */
export function usePriceItems(): PriceItem[] {
  const prices = usePrices();
  const { byId } = useIngredients();
  const getNames = useIngredientNames();

  const items = Array.from(prices.values(), (price) => {
    const ingredient = parseIngredientKey(price.ingredientKey, price.customName);
    const { name, secondaryName = '' } = getNames(ingredient);
    const aliases = byId.get(ingredient.ingredientRefId ?? '')?.aliases ?? [];
    return {
      price,
      ingredient,
      name,
      searchKey: joinSearchKeys([name, secondaryName, ...aliases]),
    };
  });
  // A search key starts with the lower-case name, and code-point order follows both alphabets.
  return items.sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
}
