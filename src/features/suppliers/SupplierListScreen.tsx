import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { SUPPLIER_CATEGORIES } from '@/lib/content';
import { useProfile } from '@/runtime/hooks';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CitySheet } from './CitySheet';
import { EMPTY_FILTER, filterSuppliers } from './filterSuppliers';
import { SupplierCard } from './SupplierCard';
import { useSuppliers } from './useSuppliers';

export function SupplierListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const suppliersQuery = useSuppliers();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const suppliers = suppliersQuery.data;

  if (!suppliers?.length) {
    return (
      <Screen title={t('suppliers.title')}>
        {suppliers ? (
          <EmptyDirectory />
        ) : (
          <QueryPlaceholder query={suppliersQuery} offlineMessage={t('suppliers.offline')} />
        )}
      </Screen>
    );
  }

  const matches = filterSuppliers(suppliers, filter);
  const categoryOptions = SUPPLIER_CATEGORIES.map((category) => ({
    value: category,
    label: t(`suppliers.category.${category}`),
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
          <Row wrap justify="space-between">
            <Chip
              testID="city-filter"
              icon={MapPin}
              label={filter.city?.name ?? t('suppliers.allCities')}
              selected={filter.city !== null}
              onPress={() => setIsChoosingCity(true)}
            />
            <Text variant="caption" tone="secondary" aria-live="polite">
              {t('suppliers.matchCount', { number: formatNumber(matches.length) })}
            </Text>
          </Row>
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
        key={`${filter.city?.key} ${filter.category} ${filter.query}`}
        data={matches}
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
      {isChoosingCity && (
        <CitySheet
          suppliers={suppliers}
          value={filter.city}
          onChange={(city) => setFilter({ ...filter, city })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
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
