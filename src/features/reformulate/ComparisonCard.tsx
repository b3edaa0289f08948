import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

import { useEstimateTexts } from '@/features/estimates/useEstimateTexts';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeCost } from '@/lib/cost';
import type { RecipeEstimates } from '@/lib/estimates';
import { roundHalfUp } from '@/lib/rounding';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { getMyanmarLineHeight } from '@/ui/typography';

/** The card does not scroll, so large text must leave room for the steppers. */
const MAX_FONT_SCALE = 1.15;
/** Keeps the figure under the Latin "aW" level with those under Burmese labels. */
const LABEL_STYLE = { lineHeight: getMyanmarLineHeight('captionStrong') };

export interface RecipeFigures {
  estimates: RecipeEstimates;
  cost: RecipeCost;
}

interface ComparisonCardProps {
  original: RecipeFigures;
  adjusted: RecipeFigures;
}

function getAw({ estimates: { waterActivity } }: RecipeFigures): number | null {
  return waterActivity.status === 'ok' ? waterActivity.aw : null;
}

function getDays({ estimates: { shelfLife } }: RecipeFigures): number | null {
  return shelfLife.status === 'ok' ? shelfLife.days : null;
}

export function ComparisonCard({ original, adjusted }: ComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatFixed, formatKyat, formatNumber } = useFormatter();
  const { describeBand } = useEstimateTexts();
  const { waterActivity } = adjusted.estimates;

  return (
    <Card fill="accent" padding="md">
      <Row gap="xs" align="flex-start">
        <Figure
          testID="adjusted-aw"
          label="aW"
          note={waterActivity.status === 'ok' ? describeBand(waterActivity) : '—'}
          value={getAw(adjusted)}
          originalValue={getAw(original)}
          format={(aw) => formatFixed(aw, 2)}
        />
        <Figure
          testID="adjusted-days"
          label={t('reformulate.shelfLife')}
          note={t('estimates.shelfLife.days')}
          value={getDays(adjusted)}
          originalValue={getDays(original)}
          format={formatNumber}
        />
        <Figure
          testID="adjusted-cost"
          label={t('reformulate.unitCost')}
          note={t(adjusted.cost.missingPriceCount > 0 ? 'reformulate.partialCost' : 'common.mmk')}
          value={roundHalfUp(adjusted.cost.unitCostMmk)}
          originalValue={roundHalfUp(original.cost.unitCostMmk)}
          format={formatKyat}
        />
      </Row>
    </Card>
  );
}

interface FigureProps {
  label: string;
  note: string;
  /** Rounded as displayed; null when unavailable. */
  value: number | null;
  originalValue: number | null;
  format: (value: number) => string;
  testID: string;
}

function Figure({ label, note, value, originalValue, format, testID }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const change = value === null || originalValue === null ? 0 : value - originalValue;
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <Stack flex accessible aria-live="polite" gap="none" testID={testID}>
      <Text {...textProps} variant="captionStrong" numberOfLines={1} style={LABEL_STYLE}>
        {label}
      </Text>
      <Text {...textProps} variant="numberLarge" numberOfLines={1} adjustsFontSizeToFit>
        {value === null ? '—' : format(value)}
      </Text>
      <Text {...textProps} variant="caption">
        {note}
      </Text>
      {originalValue !== null && (
        <Row gap="xxs" justify="center">
          {change !== 0 && <Icon icon={change > 0 ? ArrowUp : ArrowDown} size="small" />}
          <Text {...textProps} variant="captionStrong" numberOfLines={1}>
            {t('reformulate.was', { value: format(originalValue) })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
