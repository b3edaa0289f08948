import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useRecipeActions } from '@/hooks/useRecipes';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS, type Recipe } from '@/lib/recipe';
import { appendSuffix } from '@/lib/text';
import { useUserRuntime } from '@/runtime/hooks';
import { listRevisionIds } from '@/state/records/storedRecord';
import { ActionSheet } from '@/ui/ActionSheet';
import { IconButton } from '@/ui/IconButton';
import { useConfirm } from '@/ui/useConfirm';
import { useToast } from '@/ui/useToast';

export function RecipeMenu({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { createRecipe, deleteRecipe } = useRecipeActions();
  const { recipes, recipeDrafts } = useUserRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const trySave = useTrySave();
  const [isOpen, setIsOpen] = useState(false);

  function duplicateRecipe(): void {
    const name = appendSuffix(
      recipe.name,
      t('recipes.detail.copySuffix'),
      RECIPE_LIMITS.nameLength,
    );
    trySave(() => {
      router.replace(`/recipes/${createRecipe({ ...recipe, name })}`);
      showToast({ message: t('recipes.detail.duplicated') });
    });
  }

  async function confirmDeletion(): Promise<void> {
    // Another phone's edit can arrive while the dialog is open.
    const seenRevisionIds = listRevisionIds(recipes.records.read(recipe.id));
    const isConfirmed = await confirm({
      title: t('recipes.detail.deleteTitle'),
      message: t('recipes.detail.deleteMessage', { name: recipe.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && trySave(() => deleteRecipe(recipe.id, seenRevisionIds))) {
      recipeDrafts.setDraft(recipe.id, undefined);
      router.dismissTo('/');
      showToast({ message: t('recipes.detail.deleted') });
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('recipes.detail.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={recipe.name}
        subtitle={t(`common.productType.${recipe.productType}`)}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('recipes.detail.duplicate'), icon: Copy, onPress: duplicateRecipe },
          { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </>
  );
}
