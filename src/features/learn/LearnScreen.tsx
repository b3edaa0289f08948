import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import Percent from 'lucide-react-native/icons/percent';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { ReferencePlaceholder } from '@/features/reference/ReferencePlaceholder';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { AdaptiveRow } from '@/ui/AdaptiveRow';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';

import { BookDownloads } from './BookDownloads';
import { ChapterCard } from './ChapterCard';
import { ContinueReadingCard } from './ContinueReadingCard';
import { useBook } from './useBook';

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { chapters, status, retry } = useBook();
  const [isDownloadSheetOpen, setIsDownloadSheetOpen] = useState(false);
  const hasChapters = chapters.length > 0;

  return (
    <Screen
      header="tab"
      eyebrow={
        hasChapters
          ? t('learn.chapterCount', {
              count: chapters.length,
              number: formatNumber(chapters.length),
            })
          : t('common.appName')
      }
      title={t('learn.title')}
      actions={
        hasChapters && (
          <>
            <IconButton
              icon={Download}
              label={t('learn.downloads.title')}
              onPress={() => setIsDownloadSheetOpen(true)}
            />
            <IconButton
              icon={Search}
              label={t('learn.search.title')}
              onPress={() => router.push('/learn/search')}
            />
          </>
        )
      }
    >
      <ContinueReadingCard chapters={chapters} />
      <AdaptiveRow>
        <Button
          flex
          variant="secondary"
          icon={Percent}
          label={t('practice.title')}
          onPress={() => router.push('/practice')}
        />
        <Button
          flex
          variant="secondary"
          icon={ClipboardList}
          label={t('learn.standards')}
          onPress={() => router.push('/standards')}
        />
      </AdaptiveRow>
      <ReferencePlaceholder status={status} retry={retry} offlineMessage={t('learn.listOffline')} />
      {status === 'ready' && !hasChapters && (
        <EmptyState title={t('learn.emptyTitle')} message={t('learn.emptyMessage')} />
      )}
      {chapters.map((chapter) => (
        <ChapterCard key={chapter.id} chapter={chapter} />
      ))}
      <Sheet
        visible={isDownloadSheetOpen}
        title={t('learn.downloads.title')}
        onClose={() => setIsDownloadSheetOpen(false)}
      >
        <BookDownloads chapters={chapters} />
      </Sheet>
    </Screen>
  );
}
