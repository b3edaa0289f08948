import Sparkles from 'lucide-react-native/icons/sparkles';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import type { Question } from '@/api/questions';
import { useTranslation } from '@/i18n/useTranslation';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { RelatedSections } from './RelatedSections';

/** The published answer or the reason for rejection; nothing while the question is open. */
export function Decision({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { status, answer, rejectionReason } = question;

  if (rejectionReason !== null) {
    return <Notice tone="warning" title={t('questions.rejectedTitle')} message={rejectionReason} />;
  }
  if (status !== 'answered' || !answer) return null;

  return (
    <>
      <Card testID="answer" stripe="success">
        <Row gap="md">
          <Mascot size={48} />
          <Stack flex gap="xxs" align="flex-start">
            <Text variant="subheading" role="heading">
              {t('questions.answer.title')}
            </Text>
            <Badge
              tone="info"
              icon={answer.aiAssisted ? Sparkles : UserCheck}
              label={t(
                answer.aiAssisted ? 'questions.answer.aiAssisted' : 'questions.answer.byEditor',
              )}
            />
          </Stack>
        </Row>
        <Text selectable>{answer.body}</Text>
        <Divider />
        <Text variant="caption" tone="secondary">
          {t('questions.answer.disclaimer')}
        </Text>
      </Card>
      <RelatedSections title={t('questions.answer.relatedSections')} answer={answer} />
    </>
  );
}
