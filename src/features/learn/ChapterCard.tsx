import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { ChapterDownloadButton } from './ChapterDownloadButton';
import { ChapterTile } from './ChapterTile';
import type { BookChapter } from './useBook';

export function ChapterCard({ chapter }: { chapter: BookChapter }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { id, chapterNumber } = chapter;
  const position = useStore(useUserRuntime().reading.state, (state) => state.positionsById[id]);

  function describeProgress(): string {
    if (position?.hasReachedEnd) return t('learn.finished');
    if (position?.progress)
      return t('learn.percentRead', { percent: formatNumber(position.progress * 100, 0) });
    return t('learn.readingTime', { minutes: formatNumber(chapter.readingMinutes) });
  }

  return (
    <Card gap="none" padding="none" style={styles.card} testID={`chapter-${id}`}>
      <Touchable onPress={() => router.push(`/learn/${id}`)} style={styles.summary}>
        <ChapterTile icon={chapter.icon} chapterNumber={chapterNumber} />
        <Stack flex gap="none">
          <Text variant="caption" tone="secondary">
            {`${t('learn.chapter', { number: formatNumber(chapterNumber) })} · ${describeProgress()}`}
          </Text>
          <Text variant="bodyStrong">{chapter.title}</Text>
        </Stack>
      </Touchable>
      <ChapterDownloadButton chapter={chapter} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingLeft: spacing.md,
  },
});
