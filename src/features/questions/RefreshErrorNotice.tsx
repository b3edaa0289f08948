import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/i18n/useTranslation';
import { Notice } from '@/ui/Notice';

interface RefreshErrorNoticeProps {
  query: Pick<UseQueryResult, 'error'> & { refetch(): Promise<unknown> };
}

/** Marks content that stays on screen after its refresh failed. */
export function RefreshErrorNotice({ query }: RefreshErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.error) return null;
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
