import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { isBlank } from '@/lib/text';
import { useUserRuntime } from '@/runtime/hooks';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';

import { BookDownloads } from '../BookDownloads';
import { useBook, type BookChapter } from '../useBook';
import { createExcerpt, indexChapter, searchEntries, type SearchEntry } from './searchBook';

/** Undefined until the downloaded chapters have been read. */
function useSearchEntries(chapters: BookChapter[]): SearchEntry[] | undefined {
  const { chapterDownloads } = useUserRuntime();
  const copiesById = useStore(chapterDownloads.state, (state) => state.copies);
  const copies = chapters.flatMap(({ id }) => copiesById[id] ?? []);
  return useQuery({
    queryKey: ['chapterSearch', copies.map((copy) => copy.directoryName)],
    queryFn: async () => {
      const contents = await Promise.all(copies.map(chapterDownloads.readChapter));
      return contents.flatMap(({ chapter }) => indexChapter(chapter));
    },
    staleTime: 'static',
    placeholderData: keepPreviousData,
  }).data;
}

export function BookSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { chapters } = useBook();
  const entries = useSearchEntries(chapters);
  const [query, setQuery] = useState('');
  const hasMissingChapters = chapters.some(({ downloadStatus }) => downloadStatus === 'missing');

  function renderEmptyState(): ReactNode {
    if (!entries) return <ListSkeleton />;
    if (entries.length === 0) return <EmptyState title={t('learn.search.noDownloads')} />;
    const state = isBlank(query) ? 'prompt' : 'noResults';
    return (
      <EmptyState
        title={t(`learn.search.${state}Title`)}
        message={t(`learn.search.${state}Message`)}
      />
    );
  }

  return (
    <Screen
      body="list"
      title={t('learn.search.title')}
      toolbar={<SearchField autoFocus value={query} onChangeText={setQuery} />}
    >
      <List
        key={query}
        data={searchEntries(entries ?? [], query)}
        keyExtractor={({ chapterId, blockKey }) => `${chapterId}/${blockKey}`}
        renderItem={({ item }) => (
          <SearchResult
            entry={item}
            query={query}
            chapter={chapters.find(({ id }) => id === item.chapterId)}
          />
        )}
        ListEmptyComponent={<>{renderEmptyState()}</>}
        ListFooterComponentStyle={{ marginTop: spacing.md }}
        ListFooterComponent={
          hasMissingChapters ? (
            <Card gap="xs">
              <Text variant="bodyStrong">{t('learn.search.scope')}</Text>
              <BookDownloads chapters={chapters} />
            </Card>
          ) : null
        }
      />
    </Screen>
  );
}

interface SearchResultProps {
  entry: SearchEntry;
  query: string;
  chapter: BookChapter | undefined;
}

function SearchResult({ entry, query, chapter }: SearchResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { before, match, after } = createExcerpt(entry.text, query);
  const href = { pathname: '/learn/[id]', params: { id: entry.chapterId, block: entry.blockKey } };
  return (
    <Card gap="none" testID="search-result" onPress={() => router.push(href)}>
      <Text variant="captionStrong" tone="secondary">
        {`${t('learn.chapter', { number: formatNumber(chapter?.chapterNumber ?? 0) })} · ${entry.sectionTitle}`}
      </Text>
      <Text>
        {before}
        <Text variant="bodyStrong" tone="primary">
          {match}
        </Text>
        {after}
      </Text>
    </Card>
  );
}
