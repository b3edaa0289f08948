import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeEstimates } from '@/lib/estimates';
import { SHELF_LIFE_FACTORS, type AvailableShelfLife } from '@/lib/shelfLife';
import { BarChart } from '@/ui/BarChart';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { DisclaimerLine } from './DisclaimerLine';
import { useEstimateTexts } from './useEstimateTexts';

const MAX_BAR_COUNT = 5;
const AW_ERROR = 0.03;

interface ExplanationSheetProps {
  estimates: RecipeEstimates;
  onClose: () => void;
}

export function ExplanationSheet({ estimates, onClose }: ExplanationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatFixed, formatPercent } = useFormatter();
  const getNames = useIngredientNames();
  const { awContributions, shelfLife } = estimates;
  const bars = awContributions.slice(0, MAX_BAR_COUNT).map(({ line, sharePct }) => ({
    label: getNames(line).name,
    value: sharePct,
    valueLabel: formatPercent(sharePct),
  }));

  return (
    <Sheet visible height="full" title={t('estimates.explanation.title')} onClose={onClose}>
      <Heading>{`${t('estimates.aw.name')} (aW)`}</Heading>
      <Text variant="note">
        {t('estimates.explanation.aw', { error: formatFixed(AW_ERROR, 2) })}
      </Text>
      {bars.length > 0 && (
        <Card gap="md">
          <Text variant="bodyStrong">{t('estimates.explanation.chartTitle')}</Text>
          <BarChart bars={bars} />
        </Card>
      )}
      <Text variant="note">{t('estimates.explanation.awAfterBaking')}</Text>
      <Heading>pH</Heading>
      <Text variant="note">{t('estimates.explanation.ph')}</Text>
      <Heading>{t('estimates.shelfLife.name')}</Heading>
      <Text variant="note">{t('estimates.explanation.shelfLife')}</Text>
      {shelfLife.status === 'ok' && <ShelfLifeFactors shelfLife={shelfLife} />}
      <DisclaimerLine />
    </Sheet>
  );
}

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="subheading">
      {children}
    </Text>
  );
}

function ShelfLifeFactors({ shelfLife }: { shelfLife: AvailableShelfLife }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatDays } = useEstimateTexts();
  const { baseDays, factors, days, appliedStorageType } = shelfLife;

  return (
    <ListGroup testID="shelf-life-factors">
      <ListRow
        title={t('estimates.explanation.baseDays')}
        subtitle={t(`estimates.storage.types.${appliedStorageType}`)}
        value={formatDays(baseDays)}
        valueTone="default"
      />
      {SHELF_LIFE_FACTORS.map((name) => (
        <ListRow
          key={name}
          title={t(`estimates.explanation.factor.${name}`)}
          trailing={
            <Text variant="number" tone={factors[name] === 1 ? 'secondary' : 'primary'}>
              {`× ${formatNumber(factors[name], 2)}`}
            </Text>
          }
        />
      ))}
      <ListRow title={t('estimates.shelfLife.name')} value={formatDays(days)} />
    </ListGroup>
  );
}
