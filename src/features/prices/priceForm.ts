import Joi from 'joi';

import type { FieldSchemas } from '@/hooks/fieldSchemas';
import type { Formatter } from '@/lib/format';
import { parseValidNumber } from '@/lib/numberInput';
import { calculatePackWeight, type Pack } from '@/lib/pack';
import type { PackUnit, PriceContent } from '@/lib/price';
import { RECIPE_LIMITS } from '@/lib/recipe';

export interface PriceFormText {
  packPriceMmk: string;
  packAmount: string;
  packUnit: PackUnit;
  gramsPerPiece: string;
}

export type PackWithPrice = Pack & Pick<PriceContent, 'packG' | 'packPriceMmk'>;

const PRICE_RULES = { min: 0, max: RECIPE_LIMITS.amountMmk };
// The two maxima keep `packG` within the server's bound of 1e9 g.
const AMOUNT_RULES = { max: 100_000 };
const PIECE_WEIGHT_RULES = { max: 10_000 };

export function createPriceSchema({ createNumberSchema }: FieldSchemas): Joi.ObjectSchema {
  return Joi.object({
    packPriceMmk: createNumberSchema(PRICE_RULES),
    packAmount: createNumberSchema(AMOUNT_RULES),
    packUnit: Joi.string(),
    gramsPerPiece: Joi.when('packUnit', {
      is: 'piece',
      then: createNumberSchema(PIECE_WEIGHT_RULES),
      otherwise: Joi.any(),
    }),
  });
}

export function createPriceFormText(
  price: PriceContent | undefined,
  defaultUnit: PackUnit,
  { formatNumberInput }: Formatter,
): PriceFormText {
  return {
    packPriceMmk: formatNumberInput(price?.packPriceMmk),
    packAmount: formatNumberInput(price?.packAmount ?? 1),
    packUnit: price?.packUnit ?? defaultUnit,
    gramsPerPiece: formatNumberInput(price?.gramsPerPiece),
  };
}

/** Returns null until every field that the unit needs is valid. */
export function parsePriceForm(text: Partial<PriceFormText>): PackWithPrice | null {
  const { packUnit } = text;
  const packPriceMmk = parseValidNumber(text.packPriceMmk ?? '', PRICE_RULES);
  const packAmount = parseValidNumber(text.packAmount ?? '', AMOUNT_RULES);
  const gramsPerPiece =
    packUnit === 'piece'
      ? parseValidNumber(text.gramsPerPiece ?? '', PIECE_WEIGHT_RULES)
      : undefined;
  if (!packUnit || packPriceMmk === null || packAmount === null || gramsPerPiece === null)
    return null;

  const pack = { packAmount, packUnit, gramsPerPiece };
  return { ...pack, packG: calculatePackWeight(pack), packPriceMmk };
}
