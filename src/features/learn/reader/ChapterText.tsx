import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { MarkdownSection } from '@/lib/markdown';
import type { ImageSource } from '@/lib/markdownLinks';
import type { ReadingAnchor } from '@/lib/readingAnchor';
import { useSettings, useUserRuntime } from '@/runtime/hooks';
import type { ChapterContent } from '@/state/chapterDownloadStore';
import { GUTTER, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { createStyles } from '@/ui/createStyles';
import { Icon } from '@/ui/Icon';
import { Markdown } from '@/ui/markdown/Markdown';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ChapterDownloadButton } from '../ChapterDownloadButton';
import { ChapterTile } from '../ChapterTile';
import { useBook, type BookChapter } from '../useBook';
import { AnchoredScrollView, type AnchoredScrollHandle } from './AnchoredScrollView';

export const TITLE_BLOCK_KEY = 'title';

interface ChapterTextProps {
  content: ChapterContent;
  sections: MarkdownSection[];
  initialAnchor: ReadingAnchor;
  highlightedBlockKey: string | undefined;
  ref: Ref<AnchoredScrollHandle>;
}

export function ChapterText({
  content,
  sections,
  initialAnchor,
  highlightedBlockKey,
  ref,
}: ChapterTextProps): ReactNode {
  const styles = useStyles();
  const { reading } = useUserRuntime();
  const textScale = useStore(reading.state, (state) => state.textScale);
  const { chapter, imageUrisByPath } = content;

  function resolveImage(path: string): ImageSource | undefined {
    const image = chapter.images.find((candidate) => candidate.path === path);
    const uri = imageUrisByPath[path];
    return image && uri ? { uri, width: image.width, height: image.height } : undefined;
  }

  const textBlocks = sections
    .flatMap((section) => section.blocks)
    .map(({ key, source }) => ({
      key,
      content: (
        <View style={[styles.block, key === highlightedBlockKey && styles.highlighted]}>
          <Markdown source={source} textScale={textScale} resolveImage={resolveImage} />
        </View>
      ),
    }));

  return (
    <AnchoredScrollView
      ref={ref}
      initialAnchor={initialAnchor}
      blocks={[
        { key: TITLE_BLOCK_KEY, content: <ChapterTitle chapter={chapter} /> },
        ...textBlocks,
        { key: 'end', content: <ChapterEnd chapterId={chapter.id} /> },
      ]}
      onPositionChange={(anchor, progress) => reading.savePosition(chapter.id, anchor, progress)}
    />
  );
}

function ChapterTitle({ chapter }: Pick<ChapterContent, 'chapter'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useSettings();
  const { formatNumber } = useFormatter();
  const listedChapter = useBook().chapters.find(({ id }) => id === chapter.id);
  return (
    <Stack gap="sm" style={styles.block}>
      <Row gap="md">
        <ChapterTile icon={chapter.icon} chapterNumber={listedChapter?.chapterNumber ?? 1} />
        <Stack flex gap="none">
          {language === 'en' && <Text variant="bodyStrong">{chapter.titleEn}</Text>}
          <Text variant="note" tone="secondary">
            {t('learn.reader.readingTime', { minutes: formatNumber(chapter.readingMinutes) })}
          </Text>
        </Stack>
        {listedChapter && <ChapterDownloadButton chapter={listedChapter} />}
      </Row>
      <Text role="heading" variant="title">
        {chapter.titleMy}
      </Text>
    </Stack>
  );
}

function ChapterEnd({ chapterId }: { chapterId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chapters } = useBook();
  const nextChapter: BookChapter | undefined = chapters.find(
    (_, index) => chapters[index - 1]?.id === chapterId,
  );
  return (
    <View style={styles.end}>
      <Card
        fill="info"
        onPress={() => router.replace(nextChapter ? `/learn/${nextChapter.id}` : '/practice')}
      >
        <Row gap="md">
          <Stack flex gap="none">
            <Text variant="label">
              {t(nextChapter ? 'learn.nextChapter' : 'learn.reader.endOfBook')}
            </Text>
            <Text variant="subheading">{nextChapter?.title ?? t('learn.reader.practise')}</Text>
          </Stack>
          <Icon icon={ArrowRight} size="large" />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  highlighted: { backgroundColor: colors.infoSurface },
  end: { padding: GUTTER, paddingBottom: spacing.xxl },
}));
