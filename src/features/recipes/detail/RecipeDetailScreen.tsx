import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateSection } from '@/features/estimates/EstimateSection';
import { DoseCard } from '@/features/estimates/preservative/DoseCard';
import { PreservativeReview } from '@/features/estimates/preservative/PreservativeReview';
import { PrintRecipeButton } from '@/features/print/PrintRecipeButton';
import { RecipeSyncLabel } from '@/features/sync/RecipeSyncLabel';
import { RecipeSyncNotice } from '@/features/sync/RecipeSyncNotice';
import { usePrices } from '@/hooks/usePrices';
import { useRecipe } from '@/hooks/useRecipes';
import { calculateRecipeCost } from '@/lib/cost';
import type { SavedRecipe } from '@/state/recipeStore';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { RecipeNotFound } from '../RecipeNotFound';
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
  const cost = calculateRecipeCost(recipe, usePrices());

  return (
    <Screen
      eyebrow={<RecipeSyncLabel syncState={recipe.syncState} />}
      title={recipe.name}
      footer={
        <Row justify="flex-end">
          <PrintRecipeButton recipe={recipe} />
        </Row>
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
      <CostCard cost={cost} onPressMissingPrices={() => router.push('/prices')} />
      <RecipeTiles recipe={recipe} />
      <LineTable lines={recipe.lines} cost={cost} onPressCost={() => router.push('/prices')} />
      <DoseCard recipe={recipe} />
      <EstimateSection recipe={recipe} />
    </Screen>
  );
}
