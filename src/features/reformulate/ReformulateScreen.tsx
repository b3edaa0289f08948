import { router, useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { DisclaimerLine } from '@/features/estimates/DisclaimerLine';
import { EstimateNotices } from '@/features/estimates/EstimateNotices';
import { PreservativeWarning } from '@/features/estimates/preservative/PreservativeWarning';
import { StorageSheet } from '@/features/estimates/StorageSheet';
import { SuggestionList } from '@/features/estimates/SuggestionList';
import { MissingPricesNotice } from '@/features/prices/MissingPricesNotice';
import { RecipeNotFound } from '@/features/recipes/RecipeNotFound';
import { ReferencePlaceholder } from '@/features/reference/ReferencePlaceholder';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/usePrices';
import { useRecipe, useRecipeActions } from '@/hooks/useRecipes';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useSaveOnce } from '@/hooks/useSaveOnce';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateRecipeCost } from '@/lib/cost';
import { estimateRecipe } from '@/lib/estimates';
import { RECIPE_LIMITS, type Recipe, type RecipeContent } from '@/lib/recipe';
import type { ReferenceData } from '@/lib/referenceData';
import { appendSuffix } from '@/lib/text';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/useToast';

import { AddIngredientButton } from './AddIngredientButton';
import { ComparisonCard, type RecipeFigures } from './ComparisonCard';
import { useReformulation } from './useReformulation';
import { WeightStepper } from './WeightStepper';

export function ReformulateScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  const { data, status, retry } = useReferenceData();

  if (!recipe) return <RecipeNotFound />;
  if (data) return <Reformulation recipe={recipe} data={data} />;
  return (
    <Screen title={t('reformulate.title')}>
      <ReferencePlaceholder status={status} retry={retry} />
    </Screen>
  );
}

function Reformulation({ recipe, data }: { recipe: Recipe; data: ReferenceData }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const prices = usePrices();
  const { createRecipe } = useRecipeActions();
  const saveOnce = useSaveOnce();
  const showToast = useToast();
  const reformulation = useReformulation(recipe);
  const { adjustedRecipe, hasChanges } = reformulation;
  const allowLeave = useDiscardGuard(hasChanges);
  const [isStorageOpen, setIsStorageOpen] = useState(false);

  function calculateFigures(content: RecipeContent): RecipeFigures {
    return { estimates: estimateRecipe(content, data), cost: calculateRecipeCost(content, prices) };
  }

  function saveAsNew(): void {
    const lineCount = adjustedRecipe.lines.length;
    if (lineCount === 0 || lineCount > RECIPE_LIMITS.lineCount) {
      const message = t('reformulate.lineCount', { max: formatNumber(RECIPE_LIMITS.lineCount) });
      return showToast({ tone: 'danger', message });
    }
    const name = appendSuffix(recipe.name, ` ${t('reformulate.suffix')}`, RECIPE_LIMITS.nameLength);
    saveOnce(() => {
      const recipeId = createRecipe({ ...adjustedRecipe, name });
      allowLeave();
      router.replace(`/recipes/${recipeId}`);
      showToast({ message: t('scale.saved') });
    });
  }

  const adjusted = calculateFigures(adjustedRecipe);
  const { rangeDeviations, suggestions } = adjusted.estimates;
  const measures = rangeDeviations
    .map(({ measure }) => t(`reformulate.measure.${measure}`))
    .join(t('estimates.listSeparator'));

  return (
    <Screen
      eyebrow={t('reformulate.title')}
      title={recipe.name}
      actions={
        <IconButton
          icon={RotateCcw}
          label={t('reformulate.reset')}
          disabled={!hasChanges}
          onPress={reformulation.resetWeights}
        />
      }
      toolbar={<ComparisonCard original={calculateFigures(recipe)} adjusted={adjusted} />}
      footer={
        // The hint is in the footer, so that its appearance moves no stepper under the finger.
        <Stack gap="sm">
          {measures !== '' && (
            <Notice
              testID="range-hint"
              tone="warning"
              message={t('reformulate.outOfRange', { measures })}
            />
          )}
          <Button label={t('scale.saveAsNew')} disabled={!hasChanges} onPress={saveAsNew} />
        </Stack>
      }
    >
      <DisclaimerLine />
      <ListGroup>
        {reformulation.adjustments.map((adjustment) => (
          <WeightStepper
            key={adjustment.line.id}
            adjustment={adjustment}
            originalLines={recipe.lines}
            onChange={(weightG) => reformulation.setWeight(adjustment.line.id, weightG)}
          />
        ))}
      </ListGroup>
      <AddIngredientButton
        ingredients={reformulation.addableIngredients}
        onAdd={reformulation.addIngredient}
      />
      <PreservativeWarning recipe={adjustedRecipe} />
      <SuggestionList
        suggestions={suggestions.filter(
          ({ kind }) => kind === 'out_of_range' || kind === 'perishable',
        )}
      />
      <EstimateNotices
        estimates={adjusted.estimates}
        onEditRecipe={() => router.push(`/recipes/${recipe.id}/edit`)}
        onOpenStorage={() => setIsStorageOpen(true)}
      />
      <MissingPricesNotice lines={adjustedRecipe.lines} message={t('reformulate.missingPrices')} />
      {isStorageOpen && <StorageSheet recipe={recipe} onClose={() => setIsStorageOpen(false)} />}
    </Screen>
  );
}
