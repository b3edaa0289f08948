import { useRef } from 'react';
import { type UseFieldArrayReplace, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateFlourWeight } from '@/lib/bakersPercent';
import type { PercentBasis } from '@/lib/percentFormula';
import { isBlank } from '@/lib/text';
import type { WeightUnit } from '@/lib/units';
import type { RecipeFormValues } from '@/state/recipeDraftStore';
import { useToast } from '@/ui/useToast';

import {
  type BaseValues,
  changeBasis,
  convertToPercentView,
  convertToWeightView,
  type FormulaValues,
  readFormulaLines,
  readLinePercent,
} from './percentView';
import { convertLines, readLines, type RecipeForm } from './recipeForm';

export type EntryUnit = WeightUnit | 'percent';

interface EntryUnitControls {
  entryUnit: EntryUnit;
  /** Stays in the current view, with a message, if the other one would drop typed text. */
  setEntryUnit: (unit: EntryUnit) => void;
  setBasis: (basis: PercentBasis) => void;
}

export function useEntryUnit(
  { control, getValues, setValue, trigger, clearErrors }: RecipeForm,
  replaceLines: UseFieldArrayReplace<RecipeFormValues, 'lines'>,
): EntryUnitControls {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { byId } = useIngredients();
  const showToast = useToast();
  const [weightUnit, percentBasis] = useWatch({ control, name: ['weightUnit', 'percentBasis'] });
  // Weights are rounded, so the percentages as typed cannot be derived from them again.
  const lastPercentView = useRef<FormulaValues>(undefined);

  function setBaseValues(values: BaseValues): void {
    setValue('exactBase', values.exactBase);
    setValue('baseText', values.baseText);
    setValue('percentBasis', values.percentBasis);
  }

  function setFormula(values: FormulaValues): void {
    clearErrors(['lines', 'baseText']);
    setValue('weightUnit', values.weightUnit);
    replaceLines(values.lines);
    setBaseValues(values);
  }

  /** Whether a line has typed text from which no weight follows. */
  function hasUnreadableText(values: FormulaValues): boolean {
    const lines = readFormulaLines(values, byId);
    return values.lines.some((line, index) => {
      if (lines[index]?.weightG !== 0) return false;
      if (!values.percentBasis) return !isBlank(line.weightText);
      const isPrefilled = line.isFlour && line.weightText === '' && readLinePercent(line) === 100;
      return !isPrefilled && !isBlank(line.percentText ?? '');
    });
  }

  function openPercentView(values: FormulaValues): void {
    const lines = readLines(values);
    if (calculateFlourWeight(lines) === 0 && lines.some((line) => line.weightG > 0)) {
      return showToast({ tone: 'info', message: t('recipes.percent.needsFlourWeight') });
    }
    const lastView = lastPercentView.current;
    const isLastViewCurrent =
      lastView?.weightUnit === values.weightUnit &&
      JSON.stringify(readFormulaLines(lastView, byId)) === JSON.stringify(lines);
    setFormula(isLastViewCurrent ? lastView : convertToPercentView(values, formatter));
  }

  function openWeightView(values: FormulaValues, unit: WeightUnit): void {
    if (values.percentBasis) lastPercentView.current = values;
    const weights = values.percentBasis ? convertToWeightView(values, formatter, byId) : values;
    const lines =
      unit === values.weightUnit ? weights.lines : convertLines(weights, unit, formatter);
    setFormula({ weightUnit: unit, lines });
  }

  const entryUnit = percentBasis ? 'percent' : weightUnit;

  function setEntryUnit(unit: EntryUnit): void {
    if (unit === entryUnit) return;
    const values = getValues();
    const changesView = unit === 'percent' || entryUnit === 'percent';
    if (changesView && hasUnreadableText(values)) {
      void trigger(['baseText', 'lines'], { shouldFocus: true });
    } else if (unit === 'percent') {
      openPercentView(values);
    } else {
      openWeightView(values, unit);
    }
  }

  return {
    entryUnit,
    setEntryUnit,
    setBasis: (basis) => setBaseValues(changeBasis(getValues(), basis, formatter)),
  };
}
