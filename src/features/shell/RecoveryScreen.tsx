import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { UiProvider } from '@/ui/UiProvider';

/** Replaces the root layout after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <UiProvider>
      <Screen header="none">
        <Stack flex justify="center">
          <EmptyState
            expression="worried"
            title={t('shell.crash.title')}
            message={t('shell.crash.body')}
            action={{ label: t('shell.crash.action'), onPress: () => void retry() }}
          />
        </Stack>
      </Screen>
    </UiProvider>
  );
}
