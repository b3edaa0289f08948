import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { IngredientPicker } from '@/features/recipes/picker/IngredientPicker';
import { useTranslation } from '@/i18n/useTranslation';
import type { IngredientIdentity } from '@/lib/ingredientKey';
import { createSearchMatcher } from '@/lib/search';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import { CostChangeBar } from './CostChangeBar';
import { PriceCard } from './PriceCard';
import { PriceSheet } from './PriceSheet';
import { useCostChanges } from './useCostChanges';
import { usePriceItems } from './usePriceItems';

export function PricesScreen(): ReactNode {
  const { t } = useTranslation();
  const items = usePriceItems();
  const { changes, comparePrices, dismissChanges } = useCostChanges();
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedIngredient, setEditedIngredient] = useState<IngredientIdentity | null>(null);
  const matchesQuery = createSearchMatcher(query);
  const hasPrices = items.length > 0;
  const addAction = { label: t('prices.add'), icon: Plus, onPress: () => setIsPickerOpen(true) };

  const emptyState = hasPrices ? (
    <EmptyState title={t('common.noResults')} message={t('prices.noResults')} />
  ) : (
    <EmptyState
      variant="hero"
      title={t('prices.emptyTitle')}
      message={t('prices.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <Screen
      body="list"
      title={t('prices.title')}
      toolbar={
        hasPrices && (
          <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        changes.length > 0 && (
          <CostChangeBar
            changes={changes}
            onPressRecipe={(recipeId) => router.push(`/recipes/${recipeId}`)}
            onDismiss={dismissChanges}
          />
        )
      }
      fab={hasPrices && <Fab label={addAction.label} onPress={addAction.onPress} />}
    >
      <List
        hasFab={hasPrices}
        data={items.filter(({ searchKey }) => matchesQuery(searchKey))}
        keyExtractor={({ price }) => price.ingredientKey}
        renderItem={({ item }) => (
          <PriceCard
            name={item.name}
            price={item.price}
            onPress={() => setEditedIngredient(item.ingredient)}
          />
        )}
        ListEmptyComponent={emptyState}
      />
      {isPickerOpen && (
        <IngredientPicker
          title={t('prices.add')}
          onPick={setEditedIngredient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedIngredient && (
        <PriceSheet
          ingredients={[editedIngredient]}
          onSaved={comparePrices}
          onClose={() => setEditedIngredient(null)}
        />
      )}
    </Screen>
  );
}
