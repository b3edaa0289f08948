import type { ReactNode } from 'react';

import type { ReferenceDownload } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';

/** Stands in for content that needs reference data, until its first download succeeds. */
export function ReferenceDataNotice({ status, retry }: ReferenceDownload): ReactNode {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  if (status === 'loading') return <ListSkeleton />;
  const isOffline = status === 'offline';
  return (
    <Notice
      tone="warning"
      leading={<Mascot expression={isOffline ? 'asleep' : 'worried'} size={52} />}
      title={t('reference.notDownloadedTitle')}
      message={t(isOffline ? 'reference.notDownloadedMessage' : 'errors.service_unavailable')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
