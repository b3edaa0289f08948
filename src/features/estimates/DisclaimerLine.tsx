import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Text } from '@/ui/Text';

export function DisclaimerLine(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="secondary">
      {t('common.disclaimerLine')}
    </Text>
  );
}
