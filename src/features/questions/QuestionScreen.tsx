import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { QuestionStatus } from '@/api/questions';
import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { useTranslation } from '@/i18n/useTranslation';
import { Card } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { Decision } from './Decision';
import { useQuestion } from './queries';
import { QuestionContent } from './QuestionContent';
import { RefreshErrorNotice } from './RefreshErrorNotice';
import { StatusTimeline } from './StatusTimeline';
import { useMarkRead } from './useMarkRead';

export function QuestionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuestion(id);
  const question = query.data;
  useMarkRead(question);

  return (
    <Screen title={t('questions.detailTitle')}>
      {!question && (
        <QueryPlaceholder query={query} offlineMessage={t('questions.needsConnection')} />
      )}
      {question && (
        <>
          <RefreshErrorNotice query={query} />
          <WaitingCard status={question.status} />
          <QuestionContent question={question} scope="questions" />
          <Decision question={question} />
          <StatusTimeline question={question} />
        </>
      )}
    </Screen>
  );
}

function WaitingCard({ status }: { status: QuestionStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'answered' || status === 'rejected') return null;
  return (
    <Card fill="accent">
      <Row gap="md">
        <Stack flex gap="xxs" aria-live="polite">
          <Text variant="subheading">{t(`questions.waiting.${status}`)}</Text>
          <Text variant="note">{t('questions.waiting.message')}</Text>
        </Stack>
        <Mascot expression="thinking" size={72} />
      </Row>
    </Card>
  );
}
