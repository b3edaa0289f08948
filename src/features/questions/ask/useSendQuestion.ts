import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { postQuestion, type Question } from '@/api/questions';
import { useUserRuntime } from '@/runtime/hooks';
import type { QuestionValues } from '@/state/questionDraftStore';

import { getPhotoKey, getQuestionKey } from '../queries';

/** Sends the values with the draft's photo, and clears the draft once the server has them. */
export function useSendQuestion(): UseMutationResult<Question, Error, QuestionValues> {
  const { api, queryClient, questionDraft } = useUserRuntime();

  async function sendQuestion(values: QuestionValues): Promise<Question> {
    const id = questionDraft.getOrCreateRequestId();
    const photo = questionDraft.photo.getState().base64 ?? undefined;
    const question = await postQuestion(api, { ...values, id, photo });

    queryClient.setQueryData(getQuestionKey('questions', question.id), question);
    if (question.photoUrl) queryClient.setQueryData(getPhotoKey(question.photoUrl), photo);
    // The user can leave during a slow upload, return, and change the draft.
    if (questionDraft.fields.getState().requestId === id) questionDraft.clear();
    return question;
  }

  return useMutation({
    mutationFn: sendQuestion,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['questions'] }),
  });
}
