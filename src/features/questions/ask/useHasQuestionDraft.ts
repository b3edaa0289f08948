import { useStore } from 'zustand';

import { isBlank } from '@/lib/text';
import { useUserRuntime } from '@/runtime/hooks';

export function useHasQuestionDraft(): boolean {
  const { questionDraft } = useUserRuntime();
  const hasText = useStore(questionDraft.fields, ({ values }) => !isBlank(values.text));
  const hasPhoto = useStore(questionDraft.photo, ({ base64 }) => base64 !== null);
  return hasText || hasPhoto;
}
