import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { SyncStatus } from '@/sync/syncStatus';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import type { MascotExpression } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';

import { BlockedRecordCard } from './BlockedRecordCard';
import { DownloadProgress } from './DownloadProgress';
import { useManualSync } from './useManualSync';
import { STATUS_STYLES, useSyncStatus } from './useSyncStatus';

const EXPRESSIONS: Record<SyncStatus, MascotExpression> = {
  synced: 'welcome',
  syncing: 'thinking',
  conflict: 'thinking',
  offline: 'asleep',
  server: 'worried',
  storage: 'worried',
  rejected: 'worried',
};

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, unsyncedCount, blockedRecords } = useSyncStatus();
  const { refreshing, onRefresh } = useManualSync();

  const summary = (
    <Stack gap="none">
      <EmptyState
        expression={EXPRESSIONS[status]}
        title={t(`sync.summary.${status}.title`)}
        message={t(`sync.summary.${status}.message`)}
      />
      <DownloadProgress hasAction={false} />
      {unsyncedCount > 0 && (
        <Stack style={{ marginBottom: spacing.md }}>
          <Notice
            {...STATUS_STYLES.local}
            message={t('sync.unsyncedCount', { changeCount: formatNumber(unsyncedCount) })}
          />
        </Stack>
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('sync.title')}
      body="list"
      footer={
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          loading={refreshing}
          onPress={onRefresh}
        />
      }
    >
      <List
        data={blockedRecords}
        keyExtractor={({ kind, key }) => `${kind}/${key}`}
        renderItem={({ item }) => <BlockedRecordCard record={item} />}
        ListHeaderComponent={summary}
      />
    </Screen>
  );
}
