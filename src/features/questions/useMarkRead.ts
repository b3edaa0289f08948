import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markQuestionRead, type Question } from '@/api/questions';
import { useUserRuntime } from '@/runtime/hooks';

/** Marks a decided `question` as read. After a failure it stays unread until the next visit. */
export function useMarkRead(question: Question | undefined): void {
  const { api, queryClient } = useUserRuntime();
  const unreadId = question?.isUnread ? question.id : undefined;
  const { mutate } = useMutation({
    mutationFn: (id: string) => markQuestionRead(api, id),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['questions'] }),
  });

  useEffect(() => {
    if (unreadId) mutate(unreadId);
  }, [unreadId, mutate]);
}
