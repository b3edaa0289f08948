import { useLocalSearchParams } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ListIcon from 'lucide-react-native/icons/list';
import { useRef, useState, type ReactNode } from 'react';

import { RequestErrorState } from '@/features/reference/RequestErrorState';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { splitSections, type MarkdownSection } from '@/lib/markdown';
import type { ReadingAnchor } from '@/lib/readingAnchor';
import { useUserRuntime } from '@/runtime/hooks';
import type { ReadingPosition } from '@/state/readingStore';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';

import { ReadingProgressBar } from '../ReadingProgressBar';
import { useBook } from '../useBook';
import type { AnchoredScrollHandle } from './AnchoredScrollView';
import { ChapterSkeleton } from './ChapterSkeleton';
import { ChapterText, TITLE_BLOCK_KEY } from './ChapterText';
import { ContentsSheet } from './ContentsSheet';
import { TextSizeSheet } from './TextSizeSheet';
import { useChapterContent } from './useChapterContent';

/** `section` is a heading's slug; `block` is the key of a search result, which is highlighted. */
type ReaderParams = { id: string; section?: string; block?: string };

export function ReaderScreen(): ReactNode {
  const { id, section, block } = useLocalSearchParams<ReaderParams>();
  return <Reader key={`${id} ${section} ${block}`} id={id} section={section} block={block} />;
}

/** A link's target comes before the saved position. A chapter left at its end starts again. */
function chooseAnchor(
  targetKey: string | undefined,
  saved: ReadingPosition | undefined,
): ReadingAnchor {
  if (!targetKey && saved && saved.progress < 1) return saved.anchor;
  return { blockKey: targetKey ?? TITLE_BLOCK_KEY, fraction: 0 };
}

function Reader({ id, section, block }: ReaderParams): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { reading } = useUserRuntime();
  const query = useChapterContent(id);
  const chapterNumber = useBook().chapters.find((chapter) => chapter.id === id)?.chapterNumber;
  const scrollRef = useRef<AnchoredScrollHandle>(null);
  const [openSheet, setOpenSheet] = useState<'contents' | 'textSize' | null>(null);
  const [initialAnchor] = useState(() =>
    chooseAnchor(block ?? (section && `${section}/0`), reading.state.getState().positionsById[id]),
  );
  const content = query.data;
  const title = chapterNumber
    ? t('learn.chapter', { number: formatNumber(chapterNumber) })
    : t('learn.title');

  if (!content) {
    return (
      <Screen title={title}>
        {query.isError ? (
          <RequestErrorState query={query} offlineMessage={t('learn.reader.notDownloaded')} />
        ) : (
          <ChapterSkeleton />
        )}
      </Screen>
    );
  }

  const sections = splitSections(content.chapter.bodyMy);

  function scrollToSection({ slug, title: sectionTitle }: MarkdownSection): void {
    scrollRef.current?.scrollToBlock(sectionTitle === null ? TITLE_BLOCK_KEY : `${slug}/0`);
  }

  return (
    <Screen
      body="list"
      title={title}
      toolbar={<ReadingProgressBar chapterId={id} />}
      actions={
        <>
          <IconButton
            icon={ALargeSmall}
            label={t('learn.reader.textSize')}
            onPress={() => setOpenSheet('textSize')}
          />
          <IconButton
            icon={ListIcon}
            label={t('learn.reader.contents')}
            onPress={() => setOpenSheet('contents')}
          />
        </>
      }
    >
      <ChapterText
        ref={scrollRef}
        content={content}
        sections={sections}
        initialAnchor={initialAnchor}
        highlightedBlockKey={block}
      />
      {openSheet === 'textSize' && <TextSizeSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'contents' && (
        <ContentsSheet
          chapterId={id}
          sections={sections}
          onSelect={scrollToSection}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
