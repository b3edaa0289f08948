import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReferencePlaceholder } from '@/features/reference/ReferencePlaceholder';
import { useTranslation } from '@/i18n/useTranslation';
import { createSearchMatcher, joinSearchKeys } from '@/lib/search';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import { useLocalizedGuide } from './useLocalizedGuide';

export function GuideListScreen(): ReactNode {
  const { t } = useTranslation();
  const { list, status, retry } = useLocalizedGuide();
  const [query, setQuery] = useState('');
  const entries = list.map((page) => ({
    page,
    searchKey: joinSearchKeys([page.title, page.body]),
  }));
  const matchesQuery = createSearchMatcher(query);
  const matches = entries.filter(({ searchKey }) => matchesQuery(searchKey));

  return (
    <Screen
      title={t('guide.title')}
      toolbar={list.length > 0 && <SearchField value={query} onChangeText={setQuery} />}
    >
      <ReferencePlaceholder status={status} retry={retry} />
      {status === 'ready' && list.length === 0 && (
        <EmptyState title={t('guide.empty')} message={t('guide.emptyMessage')} />
      )}
      {list.length > 0 && matches.length === 0 && (
        <EmptyState title={t('common.noResults')} message={t('guide.noResults')} />
      )}
      {matches.length > 0 && (
        <ListGroup>
          {matches.map(({ page }) => (
            <ListRow
              key={page.id}
              title={page.title}
              onPress={() => router.push(`/guide/${page.id}`)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
