import { useState, type ReactNode } from 'react';

import { filterRecipes } from '@/features/recipes/list/filterRecipes';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecipeSummaries } from '@/hooks/useRecipes';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';

import { formatPieces } from './planTexts';
import { usePlanState } from './usePlan';

interface RecipePickerSheetProps {
  /** Called after `onClose`. */
  onPick: (recipeId: string) => void;
  onClose: () => void;
}

export function RecipePickerSheet({ onPick, onClose }: RecipePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summaries = useRecipeSummaries();
  const { entries } = usePlanState();
  const [query, setQuery] = useState('');

  return (
    <Sheet
      visible
      body="list"
      title={t('plan.addRecipe')}
      toolbar={
        <SearchField placeholder={t('recipes.list.search')} value={query} onChangeText={setQuery} />
      }
      onClose={onClose}
    >
      <List
        key={query}
        separator="divider"
        data={filterRecipes(summaries, query, null)}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => {
          const entry = entries.find(({ recipeId }) => recipeId === item.id);
          return (
            <ListRow
              testID="plan-recipe-choice"
              title={item.name}
              subtitle={t(`common.productType.${item.productType}`)}
              value={entry && formatPieces(entry.pieceCount, t, formatter)}
              onPress={() => {
                onClose();
                onPick(item.id);
              }}
            />
          );
        }}
        ListEmptyComponent={<EmptyState title={t('common.noResults')} />}
      />
    </Sheet>
  );
}
