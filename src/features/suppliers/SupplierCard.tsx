import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import type { Supplier } from '@/api/types';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CategoryBadges } from './CategoryBadges';

export function SupplierCard({ supplier }: { supplier: Supplier }): ReactNode {
  return (
    <Card testID="supplier-card" onPress={() => router.push(`/suppliers/${supplier.id}`)}>
      <Row>
        <Stack flex gap="none">
          <Text variant="subheading">{supplier.name}</Text>
          <Row gap="xs">
            <Icon icon={MapPin} size="small" tone="secondary" />
            <Text flex variant="note" tone="secondary">
              {supplier.city}
            </Text>
          </Row>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
      <Text variant="note" numberOfLines={2}>
        {supplier.products}
      </Text>
      <CategoryBadges categories={supplier.categories} />
    </Card>
  );
}
