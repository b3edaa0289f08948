import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useManualSync } from './useManualSync';

/** Shows a download of several pages, or that the first download has not completed. */
export function DownloadProgress({ hasAction = true }: { hasAction?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { activity } = useUserRuntime().sync;
  const progress = useStore(activity, (state) => state.progress);
  const isInterrupted = useStore(activity, (state) => !state.hasCompletedPull && !!state.failure);
  const { onRefresh } = useManualSync();
  if (!progress && !isInterrupted) return null;

  return (
    <Stack style={{ marginBottom: spacing.md }}>
      {progress ? (
        <Card fill="info" testID="download-progress">
          <Text variant="bodyStrong">{t('sync.download.title')}</Text>
          <ProgressBar
            label={t('sync.download.title')}
            progress={progress.receivedCount / progress.totalCount}
          />
          <Text variant="note">
            {t('sync.download.count', {
              receivedCount: formatNumber(progress.receivedCount),
              totalCount: formatNumber(progress.totalCount),
            })}
          </Text>
        </Card>
      ) : (
        <Notice
          tone="warning"
          message={t('sync.download.interrupted')}
          action={hasAction ? { label: t('sync.syncNow'), onPress: onRefresh } : undefined}
        />
      )}
    </Stack>
  );
}
