import { useState, type ReactNode } from 'react';

import { ReferencePlaceholder } from '@/features/reference/ReferencePlaceholder';
import { usePreservatives, useStandards } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import type { StandardEntry } from '@/lib/referenceData';
import { getCategoryName } from '@/lib/standardLookup';
import { useSettings } from '@/runtime/hooks';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import {
  filterStandards,
  indexStandards,
  listCategoryEntries,
  listStandardNames,
} from './filterStandards';
import { StandardRow } from './StandardRow';
import { StandardSheet } from './StandardSheet';
import { translateCitation } from './translateCitation';

export function StandardsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { list: entries, status, retry } = useStandards();
  const { list: preservatives } = usePreservatives();
  const [query, setQuery] = useState('');
  // Undefined until the user chooses; null selects every standard.
  const [chosenStandard, setChosenStandard] = useState<string | null>();
  const [categoryCode, setCategoryCode] = useState<string | null>(null);
  const [openEntry, setOpenEntry] = useState<StandardEntry | null>(null);

  const index = indexStandards(entries, preservatives);
  const standardNames = listStandardNames(entries);
  const standard = chosenStandard === undefined ? (standardNames[0] ?? null) : chosenStandard;
  const matches = filterStandards(index, { standard, categoryCode, query });
  const hasMatchesAnywhere =
    filterStandards(index, { standard: null, categoryCode: null, query }).length > 0;
  const categoryOptions = listCategoryEntries(entries, standard).map((entry) => ({
    value: entry.foodCategoryCode,
    label: getCategoryName(entry, language),
  }));

  function chooseStandard(name: string | null): void {
    setChosenStandard(name);
    // Each standard numbers its categories in its own way.
    setCategoryCode(null);
  }

  function clearFilters(): void {
    setQuery('');
    chooseStandard(null);
  }

  if (status !== 'ready') {
    return (
      <Screen title={t('standards.title')}>
        <ReferencePlaceholder status={status} retry={retry} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('standards.title')}
      body="list"
      toolbar={
        <SearchField placeholder={t('standards.search')} value={query} onChangeText={setQuery} />
      }
    >
      <List
        data={matches}
        separator="divider"
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <StandardRow entry={item} showsStandard={standard === null} onPress={setOpenEntry} />
        )}
        ListHeaderComponent={
          <Stack gap="sm">
            <ChipGroup
              accessibilityLabel={t('standards.standard')}
              options={[
                { value: null, label: t('standards.allStandards') },
                ...standardNames.map((name) => ({ value: name, label: name })),
              ]}
              value={standard}
              onChange={chooseStandard}
            />
            {standard !== null && (
              <ChipGroup
                accessibilityLabel={t('standards.category')}
                options={[{ value: null, label: t('standards.allCategories') }, ...categoryOptions]}
                value={categoryCode}
                onChange={setCategoryCode}
              />
            )}
            {matches.length > 0 && <TableHeader entries={matches} />}
          </Stack>
        }
        ListFooterComponent={
          matches.length > 0 ? <Notice message={t('standards.disclaimer')} /> : null
        }
        ListEmptyComponent={
          hasMatchesAnywhere ? (
            <EmptyState
              title={t('common.noResults')}
              message={t('standards.matchesElsewhere')}
              action={{ label: t('standards.searchAll'), onPress: () => chooseStandard(null) }}
            />
          ) : (
            <EmptyState
              title={t('common.noResults')}
              message={t('standards.noResultsMessage')}
              action={{ label: t('standards.clearFilters'), onPress: clearFilters }}
            />
          )
        }
      />
      {openEntry && <StandardSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

function TableHeader({ entries }: { entries: readonly StandardEntry[] }): ReactNode {
  const { t } = useTranslation();
  const versions = new Set(entries.map((entry) => `${entry.standard}, ${entry.sourceVersion}`));
  return (
    <Stack gap="sm">
      <Text variant="caption" tone="secondary">
        {translateCitation([...versions].join('\n'), t)}
      </Text>
      <Row justify="space-between">
        <Text flex variant="label" tone="secondary">
          {t('standards.additive')}
        </Text>
        <Text variant="label" tone="secondary">
          {t('standards.maxUse')}
        </Text>
      </Row>
    </Stack>
  );
}
