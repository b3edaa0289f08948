import { createContext, type ReactNode, use, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateBakersPercent, calculateFlourWeight } from '@/lib/bakersPercent';
import { calculateTotalWeight } from '@/lib/recipe';
import type { WeightUnit } from '@/lib/units';
import type { LineFormValues } from '@/state/recipeDraftStore';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { calculateLineWeight, readFormulaLines, readHundredPercentWeight } from './percentView';
import { readLines, type RecipeFormControl } from './recipeForm';

// Each figure subscribes to the form itself, so that a keystroke renders no other line's field.

/** The weight that 100% stands for; 0 while it is unknown. */
const FlourWeightContext = createContext(0);

interface FlourWeightProviderProps {
  control: RecipeFormControl;
  children: ReactNode;
}

export function FlourWeightProvider({ control, children }: FlourWeightProviderProps): ReactNode {
  const flourG = useWatch({
    control,
    compute: (values) =>
      values.percentBasis
        ? (readHundredPercentWeight(values) ?? 0)
        : calculateFlourWeight(readLines(values)),
  });
  // A flour keystroke changes every percentage; deferring them shows the typed digit first.
  const deferredFlourG = useDeferredValue(flourG);
  return <FlourWeightContext value={deferredFlourG}>{children}</FlourWeightContext>;
}

/** `weightG` is null while the line has no valid weight. */
export function LivePercent({ weightG }: { weightG: number | null }): ReactNode {
  const { formatPercent } = useFormatter();
  const flourG = use(FlourWeightContext);
  const hasPercent = weightG !== null && flourG > 0;

  return (
    <Text variant="numberSmall" tone={hasPercent ? 'info' : 'secondary'}>
      {hasPercent ? formatPercent(calculateBakersPercent(weightG, flourG)) : '—'}
    </Text>
  );
}

/** The weight that follows from the line's typed percentage. */
export function LiveWeight({ line, unit }: { line: LineFormValues; unit: WeightUnit }): ReactNode {
  const { formatWeight } = useFormatter();
  const { byId } = useIngredients();
  const weightG = calculateLineWeight(line, use(FlourWeightContext) || null, unit, byId);

  return (
    <Text variant="numberSmall" tone={weightG === null ? 'secondary' : 'primary'}>
      {weightG === null ? '—' : formatWeight(weightG, unit)}
    </Text>
  );
}

export function LiveTotalWeight({ control }: { control: RecipeFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { byId } = useIngredients();
  const totalG = useWatch({
    control,
    compute: (values) => calculateTotalWeight(readFormulaLines(values, byId)),
  });

  return (
    <Stack accessible gap="none" testID="editor-total">
      <Text variant="caption" tone="secondary">
        {t('recipes.total')}
      </Text>
      <Text variant="numberLarge" maxFontSizeMultiplier={1.2}>
        {formatWeight(totalG)}
      </Text>
    </Stack>
  );
}
