import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function RecipeNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('recipes.detail.title')}>
      <EmptyState
        expression="worried"
        title={t('recipes.detail.notFoundTitle')}
        message={t('recipes.detail.notFoundMessage')}
        action={{ label: t('recipes.detail.backToList'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
