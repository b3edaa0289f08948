import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { ResultCard } from '@/ui/ResultCard';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { WeighingItem } from './useWeighingItems';

/** `item` is undefined when every item is checked. */
export function NextItemCard({ item }: { item: WeighingItem | undefined }): ReactNode {
  const { t } = useTranslation();

  if (item) {
    return (
      <ResultCard testID="weighing-next" label={t('weighing.next')} {...item.weight}>
        <Text variant="title">{item.name}</Text>
      </ResultCard>
    );
  }
  return (
    <Card fill="info" testID="weighing-done">
      <Row gap="md">
        <Stack flex gap="xs" aria-live="polite">
          <Text variant="title">{t('weighing.doneTitle')}</Text>
          <Text>{t('weighing.doneMessage')}</Text>
        </Stack>
        <Mascot size={104} />
      </Row>
    </Card>
  );
}
