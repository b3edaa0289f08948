import Joi from 'joi';
import { useForm, useWatch } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { parseValidNumber } from '@/lib/numberInput';
import { calculateDoseG, calculatePpm, MAX_DOSE_PPM } from '@/lib/preservativeDose';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import type { Preservative } from '@/lib/referenceData';
import { roundHalfUp } from '@/lib/rounding';

export type DoseUnit = 'g' | 'ppm';

interface DoseValues {
  preservativeId: string;
  /** The field that was typed last; null while the saved dose is unchanged. */
  typedUnit: DoseUnit | null;
  amountText: string;
}

export interface DoseForm {
  preservative: Preservative | undefined;
  /** Unrounded; null while the amount is empty or invalid. */
  ppm: number | null;
  /** The typed text for one unit, and its conversion for the other. */
  texts: Record<DoseUnit, string>;
  errors: Partial<Record<DoseUnit, string>>;
  isDirty: boolean;
  setPreservativeId: (id: string) => void;
  setAmount: (unit: DoseUnit, text: string) => void;
  createSubmitHandler: (onValid: () => void) => () => void;
}

export function useDoseForm(
  recipe: RecipeContent,
  preservatives: readonly Preservative[],
): DoseForm {
  const { formatNumberInput, formatWeightInput } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const totalG = calculateTotalWeight(recipe.lines);
  const rules = { g: { min: 0, max: totalG }, ppm: { min: 0, max: MAX_DOSE_PPM } };

  // Sorbate inhibits yeast, and calcium propionate reacts with baking powder.
  const isCake = recipe.productType === 'sponge_cake' || recipe.productType === 'butter_cake';
  const usualId = isCake ? 'potassium_sorbate' : 'calcium_propionate';

  const { control, formState, handleSubmit, setValue } = useForm<DoseValues>({
    defaultValues: {
      preservativeId: recipe.preservativeId ?? usualId,
      typedUnit: recipe.preservativePpm === undefined ? 'g' : null,
      amountText: '',
    },
    resolver: createFormResolver(
      Joi.object({
        preservativeId: Joi.string(),
        typedUnit: Joi.any(),
        amountText: Joi.when('typedUnit', {
          switch: [
            { is: 'g', then: createNumberSchema(rules.g) },
            { is: 'ppm', then: createNumberSchema(rules.ppm) },
          ],
        }),
      }),
    ),
  });
  const [preservativeId, typedUnit, amountText] = useWatch({
    control,
    name: ['preservativeId', 'typedUnit', 'amountText'],
  });

  function getPpm(): number | null {
    if (typedUnit === null) return recipe.preservativePpm ?? null;
    const amount = parseValidNumber(amountText, rules[typedUnit]);
    if (amount === null || typedUnit === 'ppm') return amount;
    return Math.min(calculatePpm(amount, totalG), MAX_DOSE_PPM);
  }

  const ppm = getPpm();
  const convertedTexts = {
    g: ppm === null ? '' : formatWeightInput(calculateDoseG(ppm, totalG), 'g'),
    ppm: ppm === null ? '' : formatNumberInput(roundHalfUp(ppm, 1)),
  };

  return {
    preservative: preservatives.find(({ id }) => id === preservativeId),
    ppm,
    texts: typedUnit ? { ...convertedTexts, [typedUnit]: amountText } : convertedTexts,
    errors: typedUnit ? { [typedUnit]: formState.errors.amountText?.message } : {},
    isDirty: formState.isDirty,
    setPreservativeId: (id) => setValue('preservativeId', id, { shouldDirty: true }),
    setAmount(unit, text) {
      setValue('typedUnit', unit, { shouldDirty: true });
      setValue('amountText', text, { shouldDirty: true, shouldValidate: true });
    },
    createSubmitHandler: (onValid) => handleSubmit(onValid),
  };
}
