import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Touchable } from '@/ui/Touchable';

import { StatusLabel } from './StatusLabel';
import { useSyncStatus } from './useSyncStatus';

/** The line above the recipe list's title. It opens the sync screen. */
export function SyncStatusLine({ recipeCount }: { recipeCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status: currentStatus, conflictCount, rejectedCount } = useSyncStatus();
  const status = useFocusedValue(currentStatus);
  const label =
    status === 'synced' && recipeCount === 0
      ? t('sync.state.synced')
      : t(`sync.line.${status}`, {
          recipeCount: formatNumber(recipeCount),
          conflictCount: formatNumber(conflictCount),
          rejectedCount: formatNumber(rejectedCount),
        });

  return (
    <Touchable testID="sync-status" onPress={() => router.push('/sync')} style={styles.line}>
      <StatusLabel status={status} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the surrounding space instead of adding to it.
  line: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
});
