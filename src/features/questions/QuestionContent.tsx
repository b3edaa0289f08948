import type { ReactNode } from 'react';

import type { QuestionScope, QuestionSummary } from '@/api/questions';
import { useTranslation } from '@/i18n/useTranslation';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { PHOTO_FRAME_HEIGHT, PhotoFrame } from './PhotoFrame';
import { useQuestionPhoto } from './queries';
import { StatusBadge } from './StatusBadge';

interface QuestionContentProps {
  question: QuestionSummary;
  scope: QuestionScope;
}

export function QuestionContent({ question, scope }: QuestionContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="question-content">
      <Row wrap justify="space-between">
        <Text variant="label" tone="secondary">
          {t(`questions.topics.${question.topic}`)}
        </Text>
        <StatusBadge status={question.status} scope={scope} />
      </Row>
      <Text variant="bodyStrong" selectable>
        {question.text}
      </Text>
      {question.photoUrl && <StoredPhoto photoUrl={question.photoUrl} />}
    </Card>
  );
}

function StoredPhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const { t } = useTranslation();
  const photo = useQuestionPhoto(photoUrl);
  if (photo.isPending) return <Skeleton height={PHOTO_FRAME_HEIGHT} />;
  if (photo.isSuccess) return <PhotoFrame base64={photo.data} />;
  return (
    <Notice
      tone="warning"
      message={t('questions.photo.notLoaded')}
      action={{ label: t('common.retry'), onPress: () => void photo.refetch() }}
    />
  );
}
