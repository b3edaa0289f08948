import Joi from 'joi';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/usePrices';
import { parseValidNumber } from '@/lib/numberInput';
import {
  calculateFullCost,
  calculatePriceForMargin,
  MAX_TARGET_MARGIN_PCT,
  type SellingFields,
} from '@/lib/profit';
import { RECIPE_LIMITS, type RecipeContent } from '@/lib/recipe';

export const SELLING_MODES = ['price', 'margin'] as const;
export type SellingMode = (typeof SELLING_MODES)[number];

interface SellingFormText {
  mode: SellingMode;
  price: string;
  margin: string;
  packagingCost: string;
  otherCosts: string;
}

interface SellingForm {
  form: UseFormReturn<SellingFormText>;
  mode: SellingMode;
  /** What Save stores; a field is undefined while its text is empty or invalid. */
  fields: SellingFields;
  /** A cost field holds text that is not a valid amount, so no result can be shown. */
  hasInvalidCost: boolean;
}

const DEFAULT_TARGET_MARGIN_PCT = 30;
const COST_RULES = { min: 0, max: RECIPE_LIMITS.amountMmk, isOptional: true };
const PRICE_RULES = { max: RECIPE_LIMITS.amountMmk, isOptional: true };
const MARGIN_RULES = { min: 0, max: MAX_TARGET_MARGIN_PCT };

export function useSellingForm(recipe: RecipeContent): SellingForm {
  const { formatNumberInput } = useFormatter();
  const { createNumberSchema, getNumberError } = useFieldSchemas();
  const prices = usePrices();

  const form = useForm<SellingFormText>({
    mode: 'onChange',
    defaultValues: {
      mode: 'price',
      price: formatNumberInput(recipe.sellingPricePerPieceMmk),
      margin: formatNumberInput(DEFAULT_TARGET_MARGIN_PCT),
      packagingCost: formatNumberInput(recipe.packagingCostPerPieceMmk),
      otherCosts: formatNumberInput(recipe.otherCostsPerBatchMmk),
    },
    resolver: createFormResolver(
      Joi.object({
        mode: Joi.string(),
        price: Joi.when('mode', { is: 'price', then: createNumberSchema(PRICE_RULES) }),
        margin: Joi.when('mode', { is: 'margin', then: createNumberSchema(MARGIN_RULES) }),
        packagingCost: createNumberSchema(COST_RULES),
        otherCosts: createNumberSchema(COST_RULES),
      }),
    ),
  });
  const [mode, price, margin, packagingCost, otherCosts] = useWatch({
    control: form.control,
    name: ['mode', 'price', 'margin', 'packagingCost', 'otherCosts'],
  });

  const costFields = {
    packagingCostPerPieceMmk: parseValidNumber(packagingCost, COST_RULES) ?? undefined,
    otherCostsPerBatchMmk: parseValidNumber(otherCosts, COST_RULES) ?? undefined,
  };

  function getSellingPrice(): number | undefined {
    if (mode === 'price') return parseValidNumber(price, PRICE_RULES) ?? undefined;
    const marginPct = parseValidNumber(margin, MARGIN_RULES);
    if (marginPct === null) return undefined;
    const { totalMmk } = calculateFullCost({ ...recipe, ...costFields }, prices);
    const priceMmk = calculatePriceForMargin(totalMmk, marginPct);
    return priceMmk > 0 && priceMmk <= PRICE_RULES.max ? priceMmk : undefined;
  }

  return {
    form,
    mode,
    fields: { ...costFields, sellingPricePerPieceMmk: getSellingPrice() },
    hasInvalidCost: [packagingCost, otherCosts].some((text) => getNumberError(text, COST_RULES)),
  };
}
