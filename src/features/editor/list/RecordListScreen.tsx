import { router, useLocalSearchParams } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import type { EditorCollection } from '@/api/editor';
import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { createSearchMatcher, joinSearchKeys } from '@/lib/search';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import { getDefinition, isEditorCollection } from '../collections/definitions';
import { NEW_RECORD_ID } from '../collections/types';
import { useRecords } from '../useRecords';
import { useSummarize } from '../useSummarize';
import { RecordCard } from './RecordCard';
import { ReorderSheet } from './ReorderSheet';

const FILTERS = ['active', 'archived'] as const;

export function RecordListScreen(): ReactNode {
  const { collection } = useLocalSearchParams<{ collection: string }>();
  if (!isEditorCollection(collection)) return <NotFoundScreen />;
  return <RecordList collection={collection} />;
}

function RecordList({ collection }: { collection: EditorCollection }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const summarize = useSummarize(collection);
  const query = useRecords(collection);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const [isReordering, setIsReordering] = useState(false);

  const title = t(`editor.collections.${collection}.title`);
  const createLabel = t(`editor.collections.${collection}.create`);
  const openRecord = (id: string): void => router.push(`/editor/${collection}/${id}`);

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          variant="hero"
          title={t('editor.list.emptyTitle')}
          message={t('editor.list.emptyMessage')}
          action={{ label: createLabel, icon: Plus, onPress: () => openRecord(NEW_RECORD_ID) }}
        />
      </Screen>
    );
  }

  const rows = query.data.map((record) => {
    const summary = summarize(record);
    const searchKey = joinSearchKeys([
      summary.title,
      summary.subtitle,
      ...(summary.keywords ?? []),
    ]);
    return { ...summary, searchKey, id: record.id, isArchived: record.archivedAt !== null };
  });
  const rowsByFilter = {
    active: rows.filter((row) => !row.isArchived),
    archived: rows.filter((row) => row.isArchived),
  };
  const matchesQuery = createSearchMatcher(searchText);
  const canReorder = getDefinition(collection).isReorderable && rowsByFilter.active.length > 1;

  return (
    <Screen
      title={title}
      body="list"
      fab={<Fab label={createLabel} onPress={() => openRecord(NEW_RECORD_ID)} />}
      actions={
        canReorder && (
          <IconButton
            icon={ArrowUpDown}
            label={t('editor.reorder.title')}
            onPress={() => setIsReordering(true)}
          />
        )
      }
      toolbar={
        <>
          <SearchField value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            layout="scroll"
            value={filter}
            onChange={setFilter}
            options={FILTERS.map((value) => ({
              value,
              label: t(`editor.list.${value}`, { total: formatNumber(rowsByFilter[value].length) }),
            }))}
          />
        </>
      }
    >
      <List
        hasFab
        data={rowsByFilter[filter].filter((row) => matchesQuery(row.searchKey))}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <RecordCard summary={item} onPress={() => openRecord(item.id)} />}
        ListEmptyComponent={
          <EmptyState
            title={t('common.noResults')}
            message={t(searchText ? 'editor.list.noMatch' : `editor.list.${filter}Empty`)}
          />
        }
      />
      {isReordering && (
        <ReorderSheet
          collection={collection}
          rows={rowsByFilter.active}
          onClose={() => setIsReordering(false)}
        />
      )}
    </Screen>
  );
}
