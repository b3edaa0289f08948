import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useProfile } from '@/runtime/hooks';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { DisclaimerText } from './DisclaimerText';

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = formatDate(useProfile()?.disclaimerAcceptedAt);

  return (
    <Screen title={t('auth.disclaimer.title')}>
      <DisclaimerText />
      <Notice tone="success" message={t('auth.disclaimer.acceptedOn', { date })} />
    </Screen>
  );
}
