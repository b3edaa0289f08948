import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { spacing } from '@/theme';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';

import { useDamageReport } from './useDamageReport';

/** Reports damaged records, and leads back to each draft that an interrupted editor left. */
export function RecipeListNotices(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { recipeDrafts } = useUserRuntime();
  const { damagedCount, dismissReport } = useDamageReport();
  const draftsByKey = useFocusedValue(useStore(recipeDrafts.state, (state) => state.drafts));
  const drafts = Object.values(draftsByKey).filter((draft) => draft !== undefined);
  if (damagedCount === 0 && drafts.length === 0) return null;

  return (
    <Stack style={{ marginBottom: spacing.md }}>
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          message={t('recipes.list.damaged', { recipeCount: formatNumber(damagedCount) })}
          action={{ label: t('common.close'), onPress: dismissReport }}
        />
      )}
      {drafts.map(({ baseRecipe, values }) => (
        <Notice
          key={baseRecipe?.id ?? ''}
          message={t('recipes.list.draft', { name: values.name || t('recipes.editor.newTitle') })}
          action={{
            label: t('recipes.list.continueDraft'),
            onPress: () =>
              router.push(baseRecipe ? `/recipes/${baseRecipe.id}/edit` : '/recipes/new'),
          }}
        />
      ))}
    </Stack>
  );
}
