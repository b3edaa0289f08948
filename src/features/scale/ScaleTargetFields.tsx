import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import { getIngredientKey } from '@/lib/ingredientKey';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import type { ScaleForm } from './useScaleForm';

interface FieldsProps {
  recipe: RecipeContent;
  scaleForm: ScaleForm;
}

export function ScaleTargetFields({ recipe, scaleForm }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, inputUnit, unitLabels } = useFormatter();
  const { form, mode, factorError } = scaleForm;
  if (mode === 'ingredient') return <IngredientFields recipe={recipe} scaleForm={scaleForm} />;
  if (mode === 'baked') return <BakedWeightFields recipe={recipe} scaleForm={scaleForm} />;

  const originalWeight = formatWeight(calculateTotalWeight(recipe.lines), inputUnit);
  const fieldUnits = {
    count: t('scale.unitAndOriginal', {
      unit: t('common.unit.piece'),
      original: formatNumber(recipe.yieldCount),
    }),
    total: t('scale.unitAndOriginal', { unit: unitLabels[inputUnit], original: originalWeight }),
    factor: '×',
  };
  return (
    <FormNumberField
      key={mode}
      control={form.control}
      name={mode}
      autoFocus
      accessibilityLabel={t(`scale.target.${mode}`)}
      unit={fieldUnits[mode]}
      error={factorError}
    />
  );
}

function IngredientFields({ recipe, scaleForm: { form, factorError } }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { inputUnit, unitLabels } = useFormatter();
  const getNames = useIngredientNames();
  const namesByKey = new Map(
    recipe.lines.map((line) => [getIngredientKey(line), getNames(line).name]),
  );

  return (
    <>
      <FormChipGroup
        control={form.control}
        name="ingredientKey"
        label={t('scale.whichIngredient')}
        options={[...namesByKey].map(([value, label]) => ({ value, label }))}
      />
      <FormNumberField
        control={form.control}
        name="ingredient"
        label={t('scale.target.ingredient')}
        unit={unitLabels[inputUnit]}
        error={factorError}
      />
    </>
  );
}

function BakedWeightFields({ recipe, scaleForm: { form, factorError } }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, inputUnit, unitLabels } = useFormatter();
  const { bakingLossPct } = recipe;

  return (
    <>
      <Row align="flex-start">
        <FormNumberField
          flex
          control={form.control}
          name="count"
          label={t('recipes.yieldCount')}
          accessibilityLabel={t('scale.target.count')}
          keyboardType="number-pad"
          onNext={() => form.setFocus('baked')}
        />
        <FormNumberField
          flex={1.6}
          control={form.control}
          name="baked"
          label={t('scale.target.baked')}
          unit={unitLabels[inputUnit]}
          error={factorError}
          onNext={bakingLossPct === undefined ? () => form.setFocus('lossPct') : undefined}
        />
      </Row>
      {bakingLossPct === undefined ? (
        <FormNumberField
          control={form.control}
          name="lossPct"
          label={t('estimates.bakingLoss.title')}
          hint={t('scale.noSavedLoss')}
          unit="%"
        />
      ) : (
        <Text variant="note" tone="secondary">
          {t('scale.savedLoss', { loss: formatPercent(bakingLossPct) })}
        </Text>
      )}
    </>
  );
}
