import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePriceName } from '@/features/prices/usePriceName';
import { useRecipe } from '@/hooks/useRecipes';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { useRejectionReason } from './useRejectionReason';
import { STATUS_STYLES, type BlockedRecord } from './useSyncStatus';

/** Names a record that waits for the user, and opens the screen on which to settle it. */
export function BlockedRecordCard({ record }: { record: BlockedRecord }): ReactNode {
  const { kind, key, syncState } = record;
  const { t } = useTranslation();
  const user = useUserRuntime();
  const getRejectionReason = useRejectionReason();
  const getPriceName = usePriceName();
  const recipe = useRecipe(kind === 'recipe' ? key : undefined);
  const priceRejectionCode = useStore(
    user.prices.records.state,
    () => user.prices.records.read(key)?.rejectionCode,
  );
  const isConflict = syncState === 'conflict';

  const title =
    kind === 'recipe'
      ? (recipe?.name ?? t('sync.conflict.deleted'))
      : t('sync.priceOf', { name: getPriceName(key) });

  function openRecord(): void {
    if (kind === 'price') router.push('/prices');
    else router.push(isConflict ? `/recipes/${key}/conflict` : `/recipes/${key}`);
  }

  return (
    <Card padding="md">
      <ListRow
        leading={<Icon {...STATUS_STYLES[syncState]} />}
        title={title}
        subtitle={
          isConflict
            ? t('sync.state.conflict')
            : getRejectionReason(recipe?.rejectionCode ?? priceRejectionCode)
        }
        onPress={openRecord}
      />
    </Card>
  );
}
