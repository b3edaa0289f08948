import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { parseValidNumber, type NumberRules } from '@/lib/numberInput';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import { SCALE_FACTOR_LIMITS, scaleRecipe, type ScaleMode, type ScaleResult } from '@/lib/scaling';
import { convertToGrams } from '@/lib/units';

export type ScaleFormText = Record<ScaleMode, string>;
export type ScaledBatch = Extract<ScaleResult, { status: 'ok' }>;

interface ScaleForm {
  form: UseFormReturn<ScaleFormText>;
  mode: ScaleMode;
  setMode: (mode: ScaleMode) => void;
  /** Null while the target is empty or invalid. */
  batch: ScaledBatch | null;
  /** Set when the target is a valid number whose factor is out of range. */
  factorError: string | undefined;
}

// The factor's range bounds each target, with a message that says so.
const RULES: Record<ScaleMode, NumberRules> = {
  count: { max: Infinity, isInteger: true },
  total: { max: Infinity },
  factor: { max: Infinity },
};

/** Each mode keeps its own text, so switching modes loses nothing typed. */
export function useScaleForm(recipe: RecipeContent): ScaleForm {
  const { t } = useTranslation();
  const { formatNumber, formatNumberInput, formatWeightInput, inputUnit } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { byId } = useIngredients();
  const [mode, setMode] = useState<ScaleMode>('count');

  const form = useForm<ScaleFormText>({
    mode: 'onChange',
    defaultValues: {
      count: formatNumberInput(recipe.yieldCount),
      total: formatWeightInput(calculateTotalWeight(recipe.lines)),
      factor: formatNumberInput(1),
    },
    resolver: createFormResolver(Joi.object({ [mode]: createNumberSchema(RULES[mode]) }).unknown()),
  });
  const text = useWatch({ control: form.control })[mode] ?? '';

  const typedValue = parseValidNumber(text, RULES[mode]);
  const value =
    typedValue && (mode === 'total' ? convertToGrams(typedValue, inputUnit) : typedValue);
  const result = value ? scaleRecipe(recipe, { mode, value }, byId) : null;
  const batch = result?.status === 'ok' ? result : null;
  const factorRangeMessage = t('scale.factorRange', {
    min: formatNumber(SCALE_FACTOR_LIMITS.min, 2),
    max: formatNumber(SCALE_FACTOR_LIMITS.max),
  });

  return {
    form,
    mode,
    setMode,
    batch,
    factorError: result && !batch ? factorRangeMessage : undefined,
  };
}
