import type { ReactNode } from 'react';

import type { QuestionQuota } from '@/api/questions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';

export function QuotaNotice({ quota }: { quota: QuestionQuota | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isUsedUp = quota?.remainingCount === 0;
  const title =
    quota &&
    t('questions.remainingToday', {
      remaining: formatNumber(quota.remainingCount),
      limit: formatNumber(quota.dailyLimit),
    });

  return (
    <Notice
      tone={isUsedUp ? 'warning' : 'info'}
      leading={<Mascot expression={isUsedUp ? 'asleep' : 'thinking'} size={44} />}
      title={title}
      message={t(isUsedUp ? 'questions.ask.usedUp' : 'questions.ask.howItWorks')}
    />
  );
}
