import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { MAX_WATER_TEMP_C, type WaterPlan } from '@/lib/waterTemperature';
import { Icon } from '@/ui/Icon';
import { ResultCard } from '@/ui/ResultCard';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface WaterResultCardProps {
  /** Null while a temperature is missing or invalid. */
  requiredC: number | null;
  /** Null while the water's weight or temperature is missing or invalid. */
  plan: WaterPlan | null;
}

export function WaterResultCard({ requiredC, plan }: WaterResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormatter();

  function describePlan(): string {
    if (requiredC === null) return t('tools.water.enterTemperatures');
    if (requiredC > MAX_WATER_TEMP_C) return t('tools.water.plan.too_hot');
    if (!plan) return t('tools.water.enterWater');
    if (plan.status !== 'add_ice') return t(`tools.water.plan.${plan.status}`);
    return t('tools.water.plan.add_ice', {
      ice: formatWeight(plan.iceG),
      water: formatWeight(plan.tapWaterG),
    });
  }

  const needsIce = plan?.status === 'add_ice';
  return (
    <ResultCard
      testID="water-result"
      fill="info"
      icon={Thermometer}
      label={t('tools.water.result')}
      value={requiredC === null ? '—' : formatNumber(requiredC, 1)}
      unit={requiredC === null ? undefined : '°C'}
    >
      <Row>
        {needsIce && <Icon icon={Snowflake} />}
        <Text flex variant={needsIce ? 'subheading' : 'note'}>
          {describePlan()}
        </Text>
      </Row>
      {needsIce && requiredC !== null && requiredC < 0 && (
        <Text variant="note">{t('tools.water.belowFreezing')}</Text>
      )}
    </ResultCard>
  );
}
