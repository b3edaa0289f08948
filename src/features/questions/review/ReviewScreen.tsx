import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { useTranslation } from '@/i18n/useTranslation';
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
      <QueryPlaceholder query={query} offlineMessage={t('questions.needsConnection')} />
    </Screen>
  );
}
