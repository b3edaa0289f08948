import type { ReactNode } from 'react';

import type { ReferenceDownload } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { ErrorState } from '@/ui/ErrorState';
import { ListSkeleton } from '@/ui/ListSkeleton';

/** Fills a screen that has nothing to show until the first download of reference data succeeds. */
export function ReferencePlaceholder({ status, retry }: ReferenceDownload): ReactNode {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  if (status === 'loading') return <ListSkeleton />;
  return (
    <ErrorState
      variant="offline"
      title={t('common.offline')}
      message={t('reference.notDownloadedMessage')}
      onRetry={retry}
    />
  );
}
