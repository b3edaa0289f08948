import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { IngredientPrice } from '@/lib/price';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { describePack } from './priceTexts';
import { useUnitPrice } from './useUnitPrice';

interface PriceCardProps {
  name: string;
  price: IngredientPrice;
  onPress: () => void;
}

export function PriceCard({ name, price, onPress }: PriceCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unitLabel, formatUnitPrice } = useUnitPrice();

  return (
    <Card testID="price-card" onPress={onPress}>
      <Row gap="md">
        <Stack flex gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {describePack(price, t, formatter)}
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
