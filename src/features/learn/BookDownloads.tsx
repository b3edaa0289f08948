import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { sumBy } from '@/lib/sumBy';
import { useUserRuntime } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { BookChapter } from './useBook';
import { useDownloadActions } from './useDownloadActions';
import { useFormatBytes } from './useFormatBytes';

function sumBytes(chapters: BookChapter[]): number {
  return sumBy(chapters, (chapter) => chapter.downloadBytes);
}

function getIds(chapters: BookChapter[]): string[] {
  return chapters.map(({ id }) => id);
}

/** The download state of the whole book, with the actions on all its chapters. */
export function BookDownloads({ chapters }: { chapters: BookChapter[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatBytes = useFormatBytes();
  const actions = useDownloadActions();
  const progressById = useStore(
    useUserRuntime().chapterDownloads.state,
    (state) => state.progressById,
  );
  const activeIds = Object.keys(progressById);
  const stored = chapters.filter(({ downloadStatus }) => downloadStatus !== 'missing');
  const pending = chapters.filter(({ downloadStatus }) => downloadStatus !== 'current');
  const pendingBytes = sumBy(
    pending,
    ({ id, downloadBytes }) => downloadBytes * (1 - (progressById[id] ?? 0)),
  );
  const downloadLabel = stored.length === chapters.length ? 'updateAll' : 'downloadAll';

  return (
    <Stack>
      <Text tone="secondary" aria-live="polite">
        {stored.length === 0
          ? t('learn.downloads.none')
          : t('learn.downloads.summary', {
              storedCount: formatNumber(stored.length),
              chapterCount: formatNumber(chapters.length),
              size: formatBytes(sumBytes(stored)),
            })}
      </Text>
      {(stored.length > 0 || activeIds.length > 0) && (
        <ProgressBar
          progress={1 - pendingBytes / sumBytes(chapters)}
          label={t('learn.downloads.progress')}
        />
      )}
      {pending.some(({ id }) => !activeIds.includes(id)) && (
        <Button
          icon={Download}
          label={t(`learn.downloads.${downloadLabel}`, { size: formatBytes(sumBytes(pending)) })}
          onPress={() => actions.downloadChapters(getIds(pending))}
        />
      )}
      {activeIds.length > 0 && (
        <Button
          variant="secondary"
          label={t('learn.downloads.stop')}
          onPress={() => actions.cancelDownloads(activeIds)}
        />
      )}
      {activeIds.length === 0 && stored.length > 0 && (
        <Button
          variant="ghost"
          label={t('learn.downloads.removeAll')}
          onPress={() =>
            actions.removeChapters(getIds(stored), t('learn.downloads.removeAllTitle'))
          }
        />
      )}
    </Stack>
  );
}
