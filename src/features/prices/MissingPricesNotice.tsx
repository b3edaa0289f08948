import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import type { IngredientIdentity } from '@/lib/ingredientKey';
import type { RecipeLine } from '@/lib/recipe';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { CostChangeBar } from './CostChangeBar';
import { findUnpricedLines, getPricedIngredient } from './pricedIngredients';
import { PriceSheet } from './PriceSheet';
import { useCostChanges } from './useCostChanges';

/** The title counts a longer list instead of naming it. */
const MAX_NAME_COUNT = 3;

interface MissingPricesNoticeProps {
  lines: readonly RecipeLine[];
  /** What the missing prices mean for the figures beside the notice. */
  message: string;
}

/** Shown while a line has no price; its action asks for each missing price. The cost changes follow. */
export function MissingPricesNotice({ lines, message }: MissingPricesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getNames = useIngredientNames();
  const prices = usePrices();
  const [ingredients, setIngredients] = useState<IngredientIdentity[]>([]);
  const { changes, comparePrices, dismissChanges } = useCostChanges();
  const unpriced = findUnpricedLines(lines, prices).map((line) =>
    getPricedIngredient(line, prices),
  );

  function getTitle(): string {
    if (unpriced.length > MAX_NAME_COUNT) {
      return t('recipes.detail.missingPrices', { lineCount: formatNumber(unpriced.length) });
    }
    const names = unpriced.map((ingredient) => getNames(ingredient).name);
    return t('prices.missingNames', { names: names.join(t('estimates.listSeparator')) });
  }

  return (
    <>
      {unpriced.length > 0 && (
        <Notice
          testID="missing-prices"
          tone="warning"
          title={getTitle()}
          message={message}
          action={{ label: t('prices.addMissing'), onPress: () => setIngredients(unpriced) }}
        />
      )}
      {changes.length > 0 && (
        <Card padding="md">
          <CostChangeBar changes={changes} onDismiss={dismissChanges} />
        </Card>
      )}
      {ingredients.length > 0 && (
        <PriceSheet
          ingredients={ingredients}
          onSaved={comparePrices}
          onClose={() => setIngredients([])}
        />
      )}
    </>
  );
}
