import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';

import { DisclaimerLine } from '@/features/estimates/DisclaimerLine';
import { DownloadProgress } from '@/features/sync/DownloadProgress';
import { SyncStatusLine } from '@/features/sync/SyncStatusLine';
import { useIsAwaitingFirstPull } from '@/features/sync/useIsAwaitingFirstPull';
import { useManualSync } from '@/features/sync/useManualSync';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { usePrices } from '@/hooks/usePrices';
import { useRecipeSummaries } from '@/hooks/useRecipes';
import { useTranslation } from '@/i18n/useTranslation';
import type { PricesByKey } from '@/lib/cost';
import type { ProductType } from '@/lib/recipe';
import type { RecipeSummary } from '@/state/recipeSummaries';
import { spacing } from '@/theme';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import { useProductTypeOptions } from '../useProductTypeOptions';
import { filterRecipes, prepareSearch } from './filterRecipes';
import { RecipeCard } from './RecipeCard';
import { RecipeListNotices } from './RecipeListNotices';

/** FlashList lays out every item of its data, mounted or not, so it receives them in pages. */
const PAGE_SIZE = 200;
/** About one screenful, which the default of 2 would take three layout passes to fill. */
const FIRST_BATCH_SIZE = 5;

function openNewRecipe(): void {
  router.push('/recipes/new');
}

export function RecipeListScreen(): ReactNode {
  const summaries = useFocusedValue(useRecipeSummaries());
  const prices = useFocusedValue(usePrices());
  return <RecipeList summaries={summaries} prices={prices} />;
}

interface RecipeListProps {
  summaries: readonly RecipeSummary[];
  prices: PricesByKey;
}

function RecipeList({ summaries, prices }: RecipeListProps): ReactNode {
  const { t } = useTranslation();
  const productTypeOptions = useProductTypeOptions();
  const [query, setQuery] = useState('');
  const [productType, setProductType] = useState<ProductType | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const refreshProps = useManualSync();
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);

  // The results of a new filter start at the top.
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [productType, query]);

  const matchingSummaries = filterRecipes(summaries, query, productType);
  const hasRecipes = summaries.length > 0;
  const hasMatches = matchingSummaries.length > 0;
  const isLoading = isAwaitingFirstPull && !hasRecipes;

  function showNextPage(): void {
    if (rowLimit < matchingSummaries.length) setRowLimit(rowLimit + PAGE_SIZE);
  }

  function clearFilters(): void {
    setQuery('');
    setProductType(null);
  }

  const filters = (
    <>
      <SearchField
        placeholder={t('recipes.list.search')}
        value={query}
        onChangeText={setQuery}
        onFocus={() => prepareSearch(summaries)}
      />
      <ChipGroup
        accessibilityLabel={t('recipes.productType')}
        options={[{ value: null, label: t('common.all') }, ...productTypeOptions]}
        value={productType}
        onChange={setProductType}
      />
    </>
  );

  const emptyState = hasRecipes ? (
    <EmptyState
      title={t('common.noResults')}
      message={t('recipes.list.noResultsMessage')}
      action={{ label: t('recipes.list.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      variant="hero"
      title={t('recipes.list.emptyTitle')}
      message={t('recipes.list.emptyMessage')}
      action={{ label: t('recipes.list.create'), icon: Plus, onPress: openNewRecipe }}
      secondaryAction={{ label: t('templates.title'), onPress: () => router.push('/templates') }}
    />
  );

  return (
    <Screen
      header="tab"
      body="list"
      eyebrow={<SyncStatusLine recipeCount={summaries.length} />}
      title={t('recipes.list.title')}
      actions={
        <>
          {hasRecipes && (
            <IconButton
              icon={CalendarCheck}
              label={t('plan.title')}
              onPress={() => router.push('/plan')}
            />
          )}
          <IconButton
            icon={Tag}
            label={t('recipes.list.prices')}
            onPress={() => router.push('/prices')}
          />
        </>
      }
      toolbar={hasRecipes && filters}
      fab={hasMatches && <Fab label={t('recipes.list.create')} onPress={openNewRecipe} />}
    >
      <List
        ref={listRef}
        hasFab={hasMatches}
        overrideProps={{ initialDrawBatchSize: FIRST_BATCH_SIZE }}
        data={matchingSummaries.slice(0, rowLimit)}
        onEndReached={showNextPage}
        onEndReachedThreshold={10}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => <RecipeCard summary={item} prices={prices} />}
        ListHeaderComponent={
          <>
            <DownloadProgress />
            <RecipeListNotices />
          </>
        }
        ListEmptyComponent={isLoading ? <ListSkeleton /> : emptyState}
        ListFooterComponent={hasMatches ? <DisclaimerLine /> : null}
        ListFooterComponentStyle={{ marginTop: spacing.md }}
        {...refreshProps}
      />
    </Screen>
  );
}
