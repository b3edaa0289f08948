import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_AW, type AvailableWaterActivity } from '@/lib/waterActivity';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { STATUS_ICONS } from '@/ui/tones';

import { AwGauge } from './AwGauge';
import { BAND_TONES } from './bandTones';
import { useEstimateTexts } from './useEstimateTexts';

/** The aW figure with its band and gauge. */
export function AwReading({ waterActivity }: { waterActivity: AvailableWaterActivity }): ReactNode {
  const { t } = useTranslation();
  const { formatFixed } = useFormatter();
  const { describeBand, formatAw } = useEstimateTexts();
  const { aw, awAfterBaking, band } = waterActivity;
  const tone = BAND_TONES[band];

  return (
    <Stack gap="xs">
      <Row wrap justify="space-between" gap="xs">
        <Row style={{ flexShrink: 1 }}>
          <Text variant="numberDisplay" maxFontSizeMultiplier={1.2}>
            {formatFixed(aw, 2)}
          </Text>
          <Stack gap="none" style={{ flexShrink: 1 }}>
            <Text variant="bodyStrong">{aw === MIN_AW ? t('estimates.aw.orLower') : 'aW'}</Text>
            <Text variant="caption" tone="secondary">
              {awAfterBaking === null
                ? t('estimates.aw.name')
                : t('estimates.aw.afterBaking', { aw: formatAw(awAfterBaking) })}
            </Text>
          </Stack>
        </Row>
        <Badge tone={tone} icon={STATUS_ICONS[tone]} label={describeBand(waterActivity)} />
      </Row>
      <AwGauge waterActivity={waterActivity} />
    </Stack>
  );
}
