import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { PERCENT_BASES, type PercentBasis, sumPercents } from '@/lib/percentFormula';
import { roundHalfUp } from '@/lib/rounding';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Notice } from '@/ui/Notice';

import { readPercents } from './percentView';
import type { RecipeForm, RecipeFormControl } from './recipeForm';

interface PercentBaseFieldsProps {
  form: RecipeForm;
  onChangeBasis: (basis: PercentBasis) => void;
}

/** The weight that turns the percentages into grams. */
export function PercentBaseFields({ form, onChangeBasis }: PercentBaseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { unitLabels } = useFormatter();
  const { control, setFocus } = form;
  const [basis = 'flour', weightUnit] = useWatch({ control, name: ['percentBasis', 'weightUnit'] });

  return (
    <>
      <ChipGroup
        layout="segmented"
        accessibilityLabel={t('recipes.percent.basisLabel')}
        options={PERCENT_BASES.map((value) => ({
          value,
          label: t(`recipes.percent.basis.${value}`),
        }))}
        value={basis}
        onChange={onChangeBasis}
      />
      <FormNumberField
        control={control}
        name="baseText"
        accessibilityLabel={t(`recipes.percent.baseField.${basis}`)}
        placeholder={t(`recipes.percent.basis.${basis}`)}
        unit={unitLabels[weightUnit]}
        onNext={() => setFocus('lines.0.percentText')}
      />
    </>
  );
}

/** Shown while the flour lines' percentages do not add up to 100. */
export function FlourPercentNotice({ control }: { control: RecipeFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const flourPercent = useWatch({
    control,
    compute: ({ lines }) => sumPercents(readPercents(lines.filter((line) => line.isFlour))),
  });
  if (flourPercent === 0 || roundHalfUp(flourPercent, 1) === 100) return null;

  const message = t('recipes.percent.flourSum', { percent: formatPercent(flourPercent) });
  return <Notice tone="warning" message={message} />;
}
