import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { SyncState } from '@/state/records/storedRecord';

import { StatusLabel } from './StatusLabel';

export function RecipeSyncLabel({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusLabel
      testID="recipe-sync-state"
      status={syncState}
      label={t(`sync.state.${syncState}`)}
    />
  );
}
