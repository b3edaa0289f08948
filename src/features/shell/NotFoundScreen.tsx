import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        title={t('shell.notFound.title')}
        message={t('shell.notFound.body')}
        action={{ label: t('shell.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
