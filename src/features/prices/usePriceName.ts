import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePrices } from '@/hooks/usePrices';
import { parseIngredientKey } from '@/lib/ingredientKey';

/** Returns the function that names a price's ingredient in the display language. */
export function usePriceName(): (ingredientKey: string) => string {
  const getNames = useIngredientNames();
  const prices = usePrices();
  return (ingredientKey) =>
    getNames(parseIngredientKey(ingredientKey, prices.get(ingredientKey)?.customName)).name;
}
