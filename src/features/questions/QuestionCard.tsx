import { router } from 'expo-router';
import BellDot from 'lucide-react-native/icons/bell-dot';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import type { QuestionScope, QuestionSummary } from '@/api/questions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { STATUS_STYLES, StatusBadge } from './StatusBadge';

const ROUTE_PREFIXES = { questions: '/questions', review: '/editor/review' };

interface QuestionCardProps {
  question: QuestionSummary;
  scope: QuestionScope;
}

export function QuestionCard({ question, scope }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Card
      testID="question-card"
      stripe={STATUS_STYLES[question.status].stripe}
      gap="xs"
      onPress={() => router.push(`${ROUTE_PREFIXES[scope]}/${question.id}`)}
    >
      <Row>
        <Text flex variant="label" tone="secondary">
          {t(`questions.topics.${question.topic}`)}
        </Text>
        {question.isUnread && <Badge tone="primary" icon={BellDot} label={t('questions.unread')} />}
        {question.photoUrl && (
          <Icon icon={ImageIcon} tone="secondary" label={t('questions.photo.label')} />
        )}
      </Row>
      <Text variant="bodyStrong" numberOfLines={3}>
        {question.text}
      </Text>
      <Row wrap justify="space-between">
        <StatusBadge status={question.status} scope={scope} />
        <Text variant="caption" tone="secondary">
          {formatDateTime(question.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}
