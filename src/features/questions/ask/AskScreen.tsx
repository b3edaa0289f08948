import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { QUESTION_LENGTH, type QuestionTopic } from '@/api/questions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { countCodePoints } from '@/lib/text';
import { convertZawgyi } from '@/lib/zawgyi';
import { useUserRuntime } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormTextField } from '@/ui/FormTextField';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useConfirmDiscard } from '@/ui/useConfirm';

import { useQuestionQuota } from '../queries';
import { PhotoField } from './PhotoField';
import { QuotaNotice } from './QuotaNotice';
import { useHasQuestionDraft } from './useHasQuestionDraft';
import { useQuestionForm } from './useQuestionForm';
import { useSendQuestion } from './useSendQuestion';

const TOPICS: QuestionTopic[] = ['production_problems', 'ingredients', 'recipes', 'techniques'];

/** Every change goes to the stored draft, so leaving this screen loses nothing. */
export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { questionDraft } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const confirmDiscard = useConfirmDiscard();
  const quota = useQuestionQuota();
  const hasDraft = useHasQuestionDraft();
  const sendQuestion = useSendQuestion();
  const { control, handleSubmit } = useQuestionForm();
  const [topic, text] = useWatch({ control, name: ['topic', 'text'] });
  const unicodeText = convertZawgyi(text);

  const submitForm = handleSubmit((values) =>
    sendQuestion.mutate(values, { onSuccess: ({ id }) => router.replace(`/questions/${id}`) }),
  );

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    questionDraft.clear();
    sendQuestion.reset();
  }

  return (
    <Screen
      title={t('questions.ask.title')}
      actions={
        <IconButton
          icon={Eraser}
          label={t('questions.ask.discard')}
          disabled={!hasDraft || sendQuestion.isPending}
          onPress={discardDraft}
        />
      }
      footer={
        <>
          {sendQuestion.isError && (
            <Notice
              tone="danger"
              title={getErrorMessage(sendQuestion.error)}
              message={t('questions.ask.kept')}
            />
          )}
          <Button
            icon={Send}
            label={t('questions.ask.send')}
            loading={sendQuestion.isPending}
            disabled={!sendQuestion.isPending && quota?.remainingCount === 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <QuotaNotice quota={quota} />
      <FormChipGroup
        control={control}
        name="topic"
        layout="grid"
        label={t('questions.ask.topic')}
        options={TOPICS.map((value) => ({ value, label: t(`questions.topics.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        editable={!sendQuestion.isPending}
        label={t('questions.ask.text')}
        placeholder={t(`questions.ask.examples.${topic}`)}
        hint={t('questions.ask.hint')}
        counter={`${formatNumber(countCodePoints(unicodeText.trim()))} / ${formatNumber(QUESTION_LENGTH.maxLength)}`}
      />
      {unicodeText !== text && <Notice title={t('questions.ask.zawgyi')} message={unicodeText} />}
      <PhotoField disabled={sendQuestion.isPending} />
    </Screen>
  );
}
