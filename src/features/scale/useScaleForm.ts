import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { getIngredientKey } from '@/lib/ingredientKey';
import { parseValidNumber, type NumberRules } from '@/lib/numberInput';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import {
  SCALE_FACTOR_LIMITS,
  scaleRecipe,
  type ScaleMode,
  type ScaleResult,
  type ScaleTarget,
} from '@/lib/scaling';
import { convertToGrams } from '@/lib/units';

type FieldName = ScaleMode | 'lossPct';
export type ScaleFormText = Record<FieldName | 'ingredientKey', string>;
export type ScaledBatch = Extract<ScaleResult, { status: 'ok' }>;

export interface ScaleForm {
  form: UseFormReturn<ScaleFormText>;
  mode: ScaleMode;
  setMode: (mode: ScaleMode) => void;
  /** Null while the target is empty or invalid. */
  batch: ScaledBatch | null;
  /** Set when the target is a valid number whose factor is out of range. */
  factorError: string | undefined;
}

// The factor's range bounds each target, with a message that says so.
const RULES: Record<FieldName, NumberRules> = {
  count: { max: Infinity, isInteger: true },
  total: { max: Infinity },
  factor: { max: Infinity },
  ingredient: { max: Infinity },
  baked: { max: Infinity },
  lossPct: { min: 0, max: 99 },
};

function listFieldNames(mode: ScaleMode, { bakingLossPct }: RecipeContent): FieldName[] {
  if (mode !== 'baked') return [mode];
  return bakingLossPct === undefined ? ['count', 'baked', 'lossPct'] : ['count', 'baked'];
}

/** Each mode keeps its own text, so switching modes loses nothing typed. */
export function useScaleForm(recipe: RecipeContent): ScaleForm {
  const { t } = useTranslation();
  const { formatNumber, formatNumberInput, formatWeightInput, inputUnit } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const { byId } = useIngredients();
  const [mode, setMode] = useState<ScaleMode>('count');

  const fieldSchemas = listFieldNames(mode, recipe).map((name) => [
    name,
    createNumberSchema(RULES[name]),
  ]);
  const form = useForm<ScaleFormText>({
    mode: 'onChange',
    defaultValues: {
      count: formatNumberInput(recipe.yieldCount),
      total: formatWeightInput(calculateTotalWeight(recipe.lines)),
      factor: formatNumberInput(1),
      ingredientKey: getIngredientKey(recipe.lines[0] ?? {}),
      ingredient: '',
      baked: '',
      lossPct: '',
    },
    resolver: createFormResolver(Joi.object(Object.fromEntries(fieldSchemas)).unknown()),
  });
  const texts = useWatch({ control: form.control });

  function readNumber(name: FieldName): number | null {
    return parseValidNumber(texts[name] ?? '', RULES[name]);
  }

  function readTarget(): ScaleTarget | null {
    const value = readNumber(mode);
    if (value === null) return null;
    if (mode === 'count' || mode === 'factor') return { mode, value };

    const weightG = convertToGrams(value, inputUnit);
    if (mode === 'total') return { mode, value: weightG };
    if (mode === 'ingredient') {
      return { mode, ingredientKey: texts.ingredientKey ?? '', weightG };
    }

    const pieceCount = readNumber('count');
    const lossPct = recipe.bakingLossPct ?? readNumber('lossPct');
    if (pieceCount === null || lossPct === null) return null;
    return { mode, pieceCount, bakedPieceG: weightG, lossPct };
  }

  const target = readTarget();
  const result = target && scaleRecipe(recipe, target, byId);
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
