import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import {
  isDecided,
  MAX_ANSWER_LENGTH,
  postReviewAction,
  type ReviewAction,
  type ReviewQuestion,
} from '@/api/questions';
import { useDraftGuard } from '@/features/editor/useDraftGuard';
import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { useConfirm } from '@/ui/useConfirm';
import { useToast } from '@/ui/useToast';

import { getQuestionKey } from '../queries';

interface AnswerValues {
  body: string;
}

interface ReviewDraft extends AnswerValues {
  /** The question as it was when `body` was typed. */
  seenQuestion: ReviewQuestion;
}

export interface ReviewFormState {
  control: Control<AnswerValues, unknown, AnswerValues>;
  body: string;
  hasChanges: boolean;
  /** The form opened with text that was typed before the app closed. */
  isRestored: boolean;
  /** The server has a draft that this editor has not yet accepted or dismissed. */
  hasNewerDraft: boolean;
  pendingAction?: ReviewAction['type'];
  failure?: { action: ReviewAction['type']; error: Error };
  acceptNewerDraft(): void;
  dismissNewerDraft(): void;
  approve(): void;
  saveDraft(): void;
  reject(reason: string): void;
}

/** Actions name the version that the editor has seen, not the latest `question` received. */
export function useReviewForm(question: ReviewQuestion): ReviewFormState {
  const { t } = useTranslation();
  const { api, queryClient, editorDrafts } = useUserRuntime();
  const { createTextSchema } = useFieldSchemas();
  const confirm = useConfirm();
  const showToast = useToast();
  const draftKey = `review/${question.id}`;
  const [restoredDraft] = useState(() => editorDrafts.getDraft<ReviewDraft>(draftKey));
  const [seenQuestion, setSeenQuestion] = useState(restoredDraft?.seenQuestion ?? question);
  const { version } = seenQuestion;
  const seenBody = seenQuestion.answer?.body ?? '';

  const { control, handleSubmit, reset } = useForm({
    defaultValues: { body: restoredDraft?.body ?? seenBody },
    resolver: createFormResolver<AnswerValues, AnswerValues>(
      Joi.object({ body: createTextSchema({ maxLength: MAX_ANSWER_LENGTH }) }),
    ),
  });
  const body = useWatch({ control, name: 'body' });
  const hasChanges = body.trim() !== seenBody.trim();
  const draft: ReviewDraft = { seenQuestion, body };
  const allowLeave = useDraftGuard(draftKey, hasChanges ? draft : undefined);

  const mutation = useMutation({
    mutationFn: (action: ReviewAction) => postReviewAction(api, question.id, action),
    onSuccess(savedQuestion, { type }) {
      queryClient.setQueryData(getQuestionKey('review', question.id), savedQuestion);
      showToast({ message: t(`review.done.${type}`) });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['review'] }),
  });

  function sendAction(action: ReviewAction): void {
    // Unlike the callbacks above, this one does not run after the editor has left the screen.
    mutation.mutate(action, {
      onSuccess(savedQuestion) {
        if (action.type === 'edit') return setSeenQuestion(savedQuestion);
        allowLeave();
        router.dismissTo('/editor/review');
      },
    });
  }

  async function confirmAndApprove(values: AnswerValues): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.confirm.title'),
      message: t('review.confirm.message'),
      confirmLabel: t('review.confirm.action'),
    });
    if (isConfirmed) sendAction({ type: 'approve', version, ...values });
  }

  function dismissNewerDraft(): void {
    setSeenQuestion(question);
    mutation.reset();
  }

  return {
    control,
    body,
    hasChanges,
    isRestored: hasChanges && seenQuestion === restoredDraft?.seenQuestion,
    hasNewerDraft: !isDecided(question) && question.version > version && !mutation.isPending,
    pendingAction: mutation.isPending ? mutation.variables.type : undefined,
    failure: mutation.isError
      ? { action: mutation.variables.type, error: mutation.error }
      : undefined,
    acceptNewerDraft() {
      reset({ body: question.answer?.body ?? '' });
      dismissNewerDraft();
    },
    dismissNewerDraft,
    approve: handleSubmit(confirmAndApprove),
    saveDraft: handleSubmit((values) => sendAction({ type: 'edit', version, ...values })),
    reject: (reason) => sendAction({ type: 'reject', version, reason }),
  };
}
