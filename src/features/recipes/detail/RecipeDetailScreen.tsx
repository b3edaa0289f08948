import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect, useState } from 'react';

import { EstimateSection } from '@/features/estimates/EstimateSection';
import { DoseCard } from '@/features/estimates/preservative/DoseCard';
import { PreservativeReview } from '@/features/estimates/preservative/PreservativeReview';
import { CostChangeBar } from '@/features/prices/CostChangeBar';
import { findUnpricedLines, getPricedIngredient } from '@/features/prices/pricedIngredients';
import { PriceSheet } from '@/features/prices/PriceSheet';
import { useCostChanges } from '@/features/prices/useCostChanges';
import { PrintRecipeButton } from '@/features/print/PrintRecipeButton';
import { RecipeSyncLabel } from '@/features/sync/RecipeSyncLabel';
import { RecipeSyncNotice } from '@/features/sync/RecipeSyncNotice';
import { ScaleButton } from '@/features/scale/ScaleButton';
import { prepareValidation } from '@/hooks/fieldSchemas';
import { usePrices } from '@/hooks/usePrices';
import { useRecipe } from '@/hooks/useRecipes';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateRecipeCost } from '@/lib/cost';
import type { RecipeLine } from '@/lib/recipe';
import type { SavedRecipe } from '@/state/recipeStore';
import { DeferredContent } from '@/ui/DeferredContent';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { scheduleIdleTask } from '@/ui/scheduleIdleTask';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';

import { RecipeNotFound } from '../RecipeNotFound';
import { BakeryTaskRows } from './BakeryTaskRows';
import { CostCard } from './CostCard';
import { LineTable } from './LineTable';
import { RecipeMenu } from './RecipeMenu';
import { RecipeTiles } from './RecipeTiles';

export function RecipeDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecipe(id);
  return recipe ? <RecipeDetail recipe={recipe} /> : <RecipeNotFound />;
}

function RecipeDetail({ recipe }: { recipe: SavedRecipe }): ReactNode {
  const { t } = useTranslation();
  const prices = usePrices();
  const { lines, yieldCount } = recipe;
  const cost = calculateRecipeCost({ lines, yieldCount }, prices);
  const { changes, comparePrices, dismissChanges } = useCostChanges();
  const [linesToPrice, setLinesToPrice] = useState<RecipeLine[]>([]);

  // Edit, Scale and the prices all open a form. The closure delays the import until the task runs.
  useEffect(() => scheduleIdleTask(() => prepareValidation()), []);

  return (
    <Screen
      eyebrow={<RecipeSyncLabel syncState={recipe.syncState} />}
      title={recipe.name}
      footer={
        <Stack gap="xs">
          {changes.length > 0 && (
            <CostChangeBar
              changes={changes}
              onPressRecipe={(recipeId) => router.push(`/recipes/${recipeId}`)}
              onDismiss={dismissChanges}
            />
          )}
          <Row>
            <ScaleButton recipe={recipe} />
            <PrintRecipeButton recipe={recipe} />
          </Row>
        </Stack>
      }
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.push(`/recipes/${recipe.id}/edit`)}
          />
          <RecipeMenu recipe={recipe} />
        </>
      }
    >
      <RecipeSyncNotice recipe={recipe} />
      <PreservativeReview recipe={recipe} />
      <CostCard
        cost={cost}
        onPressMissingPrices={() => setLinesToPrice(findUnpricedLines(lines, prices))}
      />
      <RecipeTiles recipe={recipe} />
      <LineTable lines={lines} cost={cost} onPressCost={(line) => setLinesToPrice([line])} />
      <DeferredContent>
        <DoseCard recipe={recipe} />
        <EstimateSection recipe={recipe} />
        <BakeryTaskRows recipe={recipe} />
      </DeferredContent>
      {linesToPrice.length > 0 && (
        <PriceSheet
          ingredients={linesToPrice.map((line) => getPricedIngredient(line, prices))}
          onSaved={comparePrices}
          onClose={() => setLinesToPrice([])}
        />
      )}
    </Screen>
  );
}
