import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { SavedRecipe } from '@/state/recipeStore';
import { Notice } from '@/ui/Notice';

import { useManualSync } from './useManualSync';
import { useRejectionReason } from './useRejectionReason';
import { STATUS_STYLES } from './useSyncStatus';

/** Says what to do about a conflict or a rejection, and is empty otherwise. */
export function RecipeSyncNotice({ recipe }: { recipe: SavedRecipe }): ReactNode {
  const { t } = useTranslation();
  const getRejectionReason = useRejectionReason();
  const { onRefresh } = useManualSync();

  if (recipe.syncState === 'conflict') {
    return (
      <Notice
        {...STATUS_STYLES.conflict}
        message={t('sync.conflict.notice')}
        action={{
          label: t('sync.conflict.compare'),
          onPress: () => router.push(`/recipes/${recipe.id}/conflict`),
        }}
      />
    );
  }
  if (recipe.syncState === 'rejected') {
    return (
      <Notice
        {...STATUS_STYLES.rejected}
        title={t('sync.rejectedTitle')}
        message={getRejectionReason(recipe.rejectionCode)}
        action={{ label: t('common.retry'), onPress: onRefresh }}
      />
    );
  }
  return null;
}
