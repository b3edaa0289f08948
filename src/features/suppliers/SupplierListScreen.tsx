import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorState } from '@/features/reference/RequestErrorState';
import { SUPPLIER_CATEGORIES } from '@/lib/content';
import { useProfile } from '@/runtime/hooks';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Stack } from '@/ui/Stack';

import { CATEGORY_ICONS } from './CategoryBadges';
import { EMPTY_FILTER, filterSuppliers, listCities } from './filterSuppliers';
import { SupplierCard } from './SupplierCard';
import { useSuppliers } from './useSuppliers';

export function SupplierListScreen(): ReactNode {
  const { t } = useTranslation();
  const suppliersQuery = useSuppliers();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const suppliers = suppliersQuery.data;

  if (!suppliers?.length) {
    return (
      <Screen title={t('suppliers.title')}>
        {suppliers && <EmptyDirectory />}
        {!suppliers && suppliersQuery.isError && (
          <RequestErrorState query={suppliersQuery} offlineMessage={t('suppliers.offline')} />
        )}
        {suppliersQuery.isPending && <ListSkeleton />}
      </Screen>
    );
  }

  const cityOptions = listCities(suppliers).map((city) => ({ value: city, label: city }));
  const categoryOptions = SUPPLIER_CATEGORIES.map((category) => ({
    value: category,
    label: t(`suppliers.category.${category}`),
    icon: CATEGORY_ICONS[category],
  }));

  return (
    <Screen
      body="list"
      title={t('suppliers.title')}
      toolbar={
        <Stack gap="sm">
          <SearchField
            placeholder={t('suppliers.searchPlaceholder')}
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <ChipGroup
            layout="scroll"
            accessibilityLabel={t('suppliers.city')}
            options={[
              { value: null, label: t('suppliers.allCities'), icon: MapPin },
              ...cityOptions,
            ]}
            value={filter.city}
            onChange={(city) => setFilter({ ...filter, city })}
          />
          <ChipGroup
            layout="scroll"
            accessibilityLabel={t('suppliers.categoryLabel')}
            options={[{ value: null, label: t('common.all') }, ...categoryOptions]}
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
        </Stack>
      }
    >
      <List
        key={`${filter.city} ${filter.category}`}
        data={filterSuppliers(suppliers, filter)}
        keyExtractor={(supplier) => supplier.id}
        renderItem={({ item }) => <SupplierCard supplier={item} />}
        ListEmptyComponent={
          <EmptyState
            title={t('common.noResults')}
            message={t('suppliers.noResults')}
            action={{ label: t('suppliers.showAll'), onPress: () => setFilter(EMPTY_FILTER) }}
          />
        }
      />
    </Screen>
  );
}

function EmptyDirectory(): ReactNode {
  const { t } = useTranslation();
  const action =
    useProfile()?.role === 'editor'
      ? { label: t('suppliers.openEditor'), onPress: () => router.push('/editor') }
      : { label: t('suppliers.askQuestion'), onPress: () => router.dismissTo('/questions') };
  return (
    <EmptyState
      variant="hero"
      title={t('suppliers.emptyTitle')}
      message={t('suppliers.emptyMessage')}
      action={action}
    />
  );
}
