import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { DoseCard } from '@/features/estimates/preservative/DoseCard';
import { PreservativeWarning } from '@/features/estimates/preservative/PreservativeWarning';
import { PrintRecipeButton } from '@/features/print/PrintRecipeButton';
import { openWeighing } from '@/features/weighing/openWeighing';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecipeActions } from '@/hooks/useRecipes';
import { useSaveOnce } from '@/hooks/useSaveOnce';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS, type Recipe } from '@/lib/recipe';
import { FACTOR_DECIMALS, type ScaleMode } from '@/lib/scaling';
import { appendSuffix } from '@/lib/text';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/useToast';

import { ScaledLineTable } from './ScaledLineTable';
import { ScaleResultCard } from './ScaleResultCard';
import { ScaleTargetFields } from './ScaleTargetFields';
import { useScaleForm } from './useScaleForm';

const MODE_ROWS: ScaleMode[][] = [
  ['count', 'total', 'factor'],
  ['ingredient', 'baked'],
];

interface ScaleSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function ScaleSheet({ recipe, onClose }: ScaleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatter();
  const { createRecipe } = useRecipeActions();
  const saveOnce = useSaveOnce();
  const showToast = useToast();
  const scaleForm = useScaleForm(recipe);
  const { form, mode, setMode, batch } = scaleForm;

  const boundMessage =
    batch?.exceededBound &&
    t(`scale.exceeds.${batch.exceededBound}`, {
      weight: formatWeight(RECIPE_LIMITS.lineWeightG),
      pieceCount: formatNumber(RECIPE_LIMITS.yieldCount),
    });

  function saveAsNew(): void {
    if (!batch) return;
    if (boundMessage) return showToast({ tone: 'danger', message: boundMessage });
    const suffix = ` ×${formatNumber(batch.factor, FACTOR_DECIMALS)}`;
    const name = appendSuffix(recipe.name, suffix, RECIPE_LIMITS.nameLength);
    saveOnce(() => {
      const recipeId = createRecipe({ ...batch.recipe, name });
      onClose();
      router.replace(`/recipes/${recipeId}`);
      showToast({ message: t('scale.saved') });
    });
  }

  const weighBatch = form.handleSubmit(() => {
    if (!batch) return;
    onClose();
    openWeighing({
      recipeId: recipe.id,
      factor: batch.factor,
      pieceCount: batch.recipe.yieldCount,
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
          <Button
            flex
            label={t('scale.saveAsNew')}
            onPress={() => void form.handleSubmit(saveAsNew)()}
          />
          <PrintRecipeButton recipe={batch?.recipe ?? null} scaleFactor={batch?.factor} />
        </Row>
      }
    >
      <ScaleResultCard batch={batch} />
      <Stack>
        {MODE_ROWS.map((modes, index) => (
          <ChipGroup
            key={index}
            layout="segmented"
            accessibilityLabel={t('scale.modeLabel')}
            options={modes.map((value) => ({ value, label: t(`scale.mode.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        ))}
      </Stack>
      <ScaleTargetFields recipe={recipe} scaleForm={scaleForm} />
      {boundMessage && <Notice tone="warning" message={boundMessage} />}
      <ScaledLineTable lines={recipe.lines} scaledLines={batch?.recipe.lines} />
      {batch && <DoseCard recipe={batch.recipe} />}
      {batch && <PreservativeWarning recipe={batch.recipe} />}
      <Button
        variant="secondary"
        icon={ListChecks}
        label={t('scale.weigh')}
        onPress={() => void weighBatch()}
      />
    </Sheet>
  );
}
