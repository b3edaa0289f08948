import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { useQuestionList } from '../queries';
import { QuestionList } from '../QuestionList';

export function ReviewQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useQuestionList('review');
  const totalCount = query.data?.totalCount;

  return (
    <Screen
      body="list"
      title={t('review.title')}
      eyebrow={totalCount ? t('review.waiting', { total: formatNumber(totalCount) }) : undefined}
    >
      <QuestionList
        query={query}
        scope="review"
        emptyState={
          <EmptyState
            expression="welcome"
            title={t('review.empty.title')}
            message={t('review.empty.message')}
          />
        }
      />
    </Screen>
  );
}
