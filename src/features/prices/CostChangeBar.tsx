import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { describeMargin } from '@/features/selling/sellingTexts';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { getUnitCostChange, type CostChange } from '@/lib/priceImpact';
import { truncateToCodePoints } from '@/lib/text';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';

const SUMMARY_RECIPE_COUNT = 2;
const SUMMARY_NAME_LENGTH = 24;

function shortenName(name: string): string {
  const shortName = truncateToCodePoints(name, SUMMARY_NAME_LENGTH);
  return shortName === name ? name : `${shortName}…`;
}

interface CostChangeBarProps {
  changes: readonly CostChange[];
  /** Without it the listed recipes cannot be pressed. */
  onPressRecipe?: (recipeId: string) => void;
  onDismiss: () => void;
}

/** A row that names the largest cost changes, and opens the list of all of them. */
export function CostChangeBar({
  changes,
  onPressRecipe,
  onDismiss,
}: CostChangeBarProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatKyat, formatNumber } = formatter;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('prices.impact.title', { recipeCount: formatNumber(changes.length) });

  function formatChange(amountMmk: number): string {
    const magnitudeMmk = Math.abs(amountMmk);
    return `${amountMmk > 0 ? '+' : '-'}${formatNumber(magnitudeMmk, magnitudeMmk < 1 ? 2 : 0)}`;
  }

  function describeChange(change: CostChange): string {
    const costs = t('prices.impact.costs', {
      previous: formatKyat(change.previousUnitCostMmk),
      current: formatKyat(change.unitCostMmk),
      batchChange: formatChange(change.batchChangeMmk),
    });
    if (change.marginPct === null) return costs;
    return `${costs}\n${describeMargin(change.marginPct, change.missingPriceCount, t, formatter)}`;
  }

  function openRecipe(recipeId: string): void {
    setIsSheetOpen(false);
    onPressRecipe?.(recipeId);
  }

  const summary = changes
    .slice(0, SUMMARY_RECIPE_COUNT)
    .map((change) => `${shortenName(change.name)}\u00a0${formatChange(getUnitCostChange(change))}`)
    .join(t('estimates.listSeparator'));

  return (
    <Row testID="cost-changes" aria-live="polite">
      <Stack flex>
        <ListRow
          title={title}
          subtitle={t('prices.impact.summary', { summary })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Stack>
      <IconButton variant="muted" icon={X} label={t('prices.impact.dismiss')} onPress={onDismiss} />
      {isSheetOpen && (
        <Sheet
          visible
          body="list"
          title={title}
          subtitle={t('prices.impact.subtitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <List
            separator="divider"
            data={changes}
            keyExtractor={(change) => change.recipeId}
            renderItem={({ item }) => (
              <ListRow
                testID="cost-change"
                title={item.name}
                subtitle={describeChange(item)}
                value={formatChange(getUnitCostChange(item))}
                valueTone={item.batchChangeMmk > 0 ? 'warning' : 'success'}
                onPress={onPressRecipe && (() => openRecipe(item.recipeId))}
              />
            )}
          />
        </Sheet>
      )}
    </Row>
  );
}
