import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { Card } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ReadingProgressBar } from './ReadingProgressBar';
import type { BookChapter } from './useBook';

/** Offers the chapter read last, or the following one if the reader left it at its end. */
export function ContinueReadingCard({ chapters }: { chapters: BookChapter[] }): ReactNode {
  const { t } = useTranslation();
  const { state } = useUserRuntime().reading;
  const lastChapterId = useStore(state, (reading) => reading.lastChapterId);
  const isAtEnd = useStore(
    state,
    (reading) => reading.positionsById[lastChapterId ?? '']?.progress === 1,
  );
  const lastIndex = chapters.findIndex(({ id }) => id === lastChapterId);
  const nextChapter = isAtEnd ? chapters[lastIndex + 1] : undefined;
  const chapter = nextChapter ?? chapters[Math.max(0, lastIndex)];
  if (!chapter) return null;

  const resumeLabel = nextChapter ? t('learn.nextChapter') : t('learn.continueReading');
  return (
    <Card fill="info" testID="continue-reading" onPress={() => router.push(`/learn/${chapter.id}`)}>
      <Row gap="md">
        <Stack flex gap="sm">
          <Stack gap="none">
            <Text variant="label">{lastIndex === -1 ? t('learn.startReading') : resumeLabel}</Text>
            <Text variant="subheading">{chapter.title}</Text>
          </Stack>
          <ReadingProgressBar chapterId={chapter.id} />
        </Stack>
        <Mascot size={78} />
      </Row>
    </Card>
  );
}
