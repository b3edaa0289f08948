import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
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
