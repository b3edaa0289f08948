import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseCard } from '@/features/estimates/preservative/DoseCard';
import { PreservativeWarning } from '@/features/estimates/preservative/PreservativeWarning';
import { PrintRecipeButton } from '@/features/print/PrintRecipeButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecipeActions } from '@/hooks/useRecipes';
import { useTrySave } from '@/hooks/useTrySave';
import { calculateTotalWeight, RECIPE_LIMITS, type Recipe } from '@/lib/recipe';
import { appendSuffix } from '@/lib/text';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/useToast';

import { ScaledLineTable } from './ScaledLineTable';
import { FACTOR_DECIMALS, ScaleResultCard } from './ScaleResultCard';
import { useScaleForm } from './useScaleForm';

const MODES = ['count', 'total', 'factor'] as const;

interface ScaleSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function ScaleSheet({ recipe, onClose }: ScaleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, inputUnit, unitLabels } = useFormatter();
  const { createRecipe } = useRecipeActions();
  const trySave = useTrySave();
  const showToast = useToast();
  const { form, mode, setMode, batch, factorError } = useScaleForm(recipe);

  const originalWeight = formatWeight(calculateTotalWeight(recipe.lines), inputUnit);
  const fieldUnits = {
    count: t('scale.unitAndOriginal', {
      unit: t('common.unit.piece'),
      original: formatNumber(recipe.yieldCount),
    }),
    total: t('scale.unitAndOriginal', { unit: unitLabels[inputUnit], original: originalWeight }),
    factor: '×',
  };
  const boundMessage =
    batch?.exceededBound &&
    t(`scale.exceeds.${batch.exceededBound}`, {
      weight: formatWeight(RECIPE_LIMITS.lineWeightG),
      pieceCount: formatNumber(RECIPE_LIMITS.yieldCount),
    });

  const saveAsNew = form.handleSubmit(() => {
    if (!batch) return;
    if (boundMessage) return showToast({ tone: 'danger', message: boundMessage });
    const suffix = ` ×${formatNumber(batch.factor, FACTOR_DECIMALS)}`;
    const name = appendSuffix(recipe.name, suffix, RECIPE_LIMITS.nameLength);
    trySave(() => {
      const recipeId = createRecipe({ ...batch.recipe, name });
      onClose();
      router.replace(`/recipes/${recipeId}`);
      showToast({ message: t('scale.saved') });
    });
  });

  return (
    <Sheet
      visible
      height="full"
      title={t('scale.title')}
      onClose={onClose}
      footer={
        <Row>
          <Button flex label={t('scale.saveAsNew')} onPress={() => void saveAsNew()} />
          <PrintRecipeButton recipe={batch?.recipe ?? null} scaleFactor={batch?.factor} />
        </Row>
      }
    >
      <ScaleResultCard batch={batch} />
      <ChipGroup
        layout="segmented"
        accessibilityLabel={t('scale.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`scale.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <FormNumberField
        key={mode}
        control={form.control}
        name={mode}
        autoFocus
        accessibilityLabel={t(`scale.target.${mode}`)}
        unit={fieldUnits[mode]}
        error={factorError}
      />
      {boundMessage && <Notice tone="warning" message={boundMessage} />}
      <ScaledLineTable lines={recipe.lines} scaledLines={batch?.recipe.lines} />
      {batch && <DoseCard recipe={batch.recipe} />}
      {batch && <PreservativeWarning recipe={batch.recipe} />}
    </Sheet>
  );
}
