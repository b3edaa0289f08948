import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { IngredientPrice } from '@/lib/price';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { PACK_AMOUNT_DECIMALS } from './priceTexts';
import { useUnitPrice } from './useUnitPrice';

interface PriceCardProps {
  name: string;
  price: IngredientPrice;
  onPress: () => void;
}

export function PriceCard({ name, price, onPress }: PriceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKyat, formatNumber } = useFormatter();
  const { unitLabel, formatUnitPrice } = useUnitPrice();
  const packText = t('prices.pack', {
    amount: formatNumber(price.packAmount, PACK_AMOUNT_DECIMALS),
    unit: t(`common.unit.${price.packUnit}`),
    price: formatKyat(price.packPriceMmk),
  });

  return (
    <Card testID="price-card" onPress={onPress}>
      <Row gap="md">
        <Stack flex gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {packText}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="numberLarge" tone="info">
            {formatUnitPrice(price)}
          </Text>
          <Text variant="caption" tone="secondary">
            {unitLabel}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
