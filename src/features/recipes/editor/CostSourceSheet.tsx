import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';

import { describePack } from '@/features/prices/priceTexts';
import { usePriceItems } from '@/features/prices/usePriceItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import { getIngredientKey } from '@/lib/ingredientKey';
import type { IngredientPrice } from '@/lib/price';
import { createSearchMatcher } from '@/lib/search';
import type { LineFormValues } from '@/state/recipeDraftStore';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';

interface CostSourceSheetProps {
  line: LineFormValues;
  /** An undefined `priceKey` selects the ingredient's own price. */
  onChange: (priceKey: string | undefined) => void;
  onClose: () => void;
}

export function CostSourceSheet({ line, onChange, onClose }: CostSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getNames = useIngredientNames();
  const prices = usePrices();
  const [query, setQuery] = useState('');

  const ownKey = getIngredientKey(line);
  const ownSource = {
    priceKey: undefined,
    name: t('recipes.line.ownPrice'),
    price: prices.get(ownKey),
  };
  const otherSources = usePriceItems()
    .filter(({ price }) => price.ingredientKey !== ownKey)
    .map((item) => ({ ...item, priceKey: item.price.ingredientKey }));
  const matchesQuery = createSearchMatcher(query);

  function describePrice(price: IngredientPrice | undefined): string {
    return price ? describePack(price, t, formatter) : t('recipes.detail.priceMissing');
  }

  return (
    <Sheet
      visible
      body="list"
      title={t('recipes.line.costSource')}
      subtitle={getNames(line).name}
      toolbar={
        otherSources.length > 0 ? (
          <SearchField value={query} onChangeText={setQuery} />
        ) : (
          <Notice message={t('recipes.line.noOtherPrices')} />
        )
      }
      onClose={onClose}
    >
      <List
        separator="divider"
        data={[ownSource, ...otherSources.filter((source) => matchesQuery(source.searchKey))]}
        keyExtractor={(source) => source.priceKey ?? ownKey}
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.priceKey === line.priceKey}
            title={item.name}
            subtitle={describePrice(item.price)}
            trailing={item.priceKey === line.priceKey && <Icon icon={Check} tone="success" />}
            onPress={() => {
              onClose();
              onChange(item.priceKey);
            }}
          />
        )}
      />
    </Sheet>
  );
}
