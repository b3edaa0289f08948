import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Supplier } from '@/api/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { createSearchMatcher } from '@/lib/search';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';

import { listCities, type City } from './filterSuppliers';

interface CitySheetProps {
  suppliers: Supplier[];
  /** null stands for all cities. */
  value: City | null;
  onChange: (city: City | null) => void;
  onClose: () => void;
}

export function CitySheet({ suppliers, value, onChange, onClose }: CitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [query, setQuery] = useState('');
  const cities = listCities(suppliers);
  const isMatch = createSearchMatcher(query);
  const options = query === '' ? [null, ...cities] : cities.filter(({ key }) => isMatch(key));

  function renderOption(city: City | null): ReactElement {
    const isSelected = city?.key === value?.key;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={city?.name ?? t('suppliers.allCities')}
        value={formatNumber(city?.supplierCount ?? suppliers.length)}
        icon={isSelected ? CircleCheck : MapPin}
        chevron={false}
        onPress={() => {
          onClose();
          onChange(city);
        }}
      />
    );
  }

  return (
    <Sheet
      visible
      height="full"
      body="list"
      title={t('suppliers.city')}
      onClose={onClose}
      toolbar={
        <SearchField
          placeholder={t('suppliers.searchCity')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <List
        separator="divider"
        data={options}
        keyExtractor={(city) => city?.key ?? ''}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<EmptyState title={t('common.noResults')} />}
      />
    </Sheet>
  );
}
