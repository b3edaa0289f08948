import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorState } from '@/features/reference/RequestErrorState';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Screen } from '@/ui/Screen';

import { useReviewQuestion } from '../queries';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReviewQuestion(id);

  if (query.data) return <ReviewForm key={id} question={query.data} />;
  return (
    <Screen title={t('review.detailTitle')}>
      {query.isPending ? (
        <ListSkeleton />
      ) : (
        <RequestErrorState query={query} offlineMessage={t('questions.needsConnection')} />
      )}
    </Screen>
  );
}
