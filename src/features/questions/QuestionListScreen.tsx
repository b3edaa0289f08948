import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { useHasQuestionDraft } from './ask/useHasQuestionDraft';
import { useQuestionList, useQuestionQuota } from './queries';
import { QuestionList } from './QuestionList';

function openAskScreen(): void {
  router.push('/questions/ask');
}

export function QuestionListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useQuestionList('questions');
  const quota = useQuestionQuota();
  const hasDraft = useHasQuestionDraft();
  const hasFab = !(query.isSuccess && query.data.items.length === 0);

  return (
    <Screen
      header="tab"
      body="list"
      title={t('questions.title')}
      eyebrow={
        quota
          ? t('questions.remainingToday', {
              remaining: formatNumber(quota.remainingCount),
              limit: formatNumber(quota.dailyLimit),
            })
          : t('questions.eyebrow')
      }
      fab={hasFab && <Fab label={t('questions.ask.title')} onPress={openAskScreen} />}
    >
      <QuestionList
        query={query}
        scope="questions"
        hasFab={hasFab}
        notice={
          hasDraft && (
            <Notice
              icon={PencilLine}
              message={t('questions.unsent.message')}
              action={{ label: t('questions.unsent.action'), onPress: openAskScreen }}
            />
          )
        }
        emptyState={
          <EmptyState
            variant="hero"
            expression="thinking"
            title={t('questions.empty.title')}
            message={t('questions.empty.message')}
            action={{ label: t('questions.ask.title'), icon: Plus, onPress: openAskScreen }}
          />
        }
      />
    </Screen>
  );
}
