import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Card } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { ResultCard } from '@/ui/ResultCard';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import type { WeighingItem } from './useWeighingItems';

/** `item` is undefined when every item is checked. */
export function NextItemCard({ item }: { item: WeighingItem | undefined }): ReactNode {
  const { t } = useTranslation();

  if (item) {
    return (
      <ResultCard testID="weighing-next" label={t('weighing.next')} {...item.weight}>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {item.name}
        </Text>
      </ResultCard>
    );
  }
  return (
    <Card fill="info" testID="weighing-done">
      <Row gap="md">
        <Text flex variant="title" aria-live="polite">
          {t('weighing.doneTitle')}
        </Text>
        <Mascot size={72} />
      </Row>
      <Text variant="note">{t('weighing.doneMessage')}</Text>
    </Card>
  );
}
