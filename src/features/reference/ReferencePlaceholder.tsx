import type { ReactNode } from 'react';

import type { ReferenceDownload } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { ErrorState } from '@/ui/ErrorState';
import { ListSkeleton } from '@/ui/ListSkeleton';

interface ReferencePlaceholderProps extends ReferenceDownload {
  /** Says why this screen needs a connection. */
  offlineMessage?: string;
}

/** Fills a screen that has nothing to show until the first download of reference data succeeds. */
export function ReferencePlaceholder({
  status,
  retry,
  offlineMessage,
}: ReferencePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  if (status === 'loading') return <ListSkeleton />;
  if (status === 'error')
    return <ErrorState message={t('errors.service_unavailable')} onRetry={retry} />;
  return (
    <ErrorState
      variant="offline"
      title={t('common.offline')}
      message={offlineMessage ?? t('reference.notDownloadedMessage')}
      onRetry={retry}
    />
  );
}
