import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getOutageRefetchInterval } from '@/api/queryClient';
import {
  fetchQuestion,
  fetchQuestionPage,
  fetchQuestionPhoto,
  fetchQuestionQuota,
  fetchReviewQuestion,
  fetchUnreadCount,
  isDecided,
  type Question,
  type QuestionQuota,
  type QuestionScope,
  type QuestionSummary,
  type ReviewQuestion,
} from '@/api/questions';
import { useUserRuntime } from '@/runtime/hooks';
import { useIsIdleSince } from '@/ui/useIsIdleSince';

/** Covers a socket that cannot connect, or an event that was lost. */
const OPEN_QUESTION_POLL_INTERVAL_MS = 60_000;

export type QuestionListQuery = UseInfiniteQueryResult<{
  items: QuestionSummary[];
  totalCount: number;
}>;

export function getQuestionKey(scope: QuestionScope, id: string): string[] {
  return [scope, 'detail', id];
}

export function getPhotoKey(photoUrl: string): string[] {
  return ['question-photo', photoUrl];
}

export function useQuestionList(scope: QuestionScope): QuestionListQuery {
  const { api } = useUserRuntime();
  return useInfiniteQuery({
    queryKey: [scope, 'list'],
    queryFn: ({ pageParam }) => fetchQuestionPage(api, scope, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
}

export function useQuestion(id: string): UseQueryResult<Question> {
  const { api } = useUserRuntime();
  return useQuery({
    queryKey: getQuestionKey('questions', id),
    queryFn: () => fetchQuestion(api, id),
    refetchInterval: ({ state: { data, error } }) =>
      data && !isDecided(data) ? OPEN_QUESTION_POLL_INTERVAL_MS : getOutageRefetchInterval(error),
  });
}

export function useReviewQuestion(id: string): UseQueryResult<ReviewQuestion> {
  const { api } = useUserRuntime();
  return useQuery({
    queryKey: getQuestionKey('review', id),
    queryFn: () => fetchReviewQuestion(api, id),
    // A cached draft would start the form at an old version.
    gcTime: 0,
  });
}

/** Undefined while it is unknown; the server enforces the limit either way. */
export function useQuestionQuota(): QuestionQuota | undefined {
  const { api } = useUserRuntime();
  const { data, isError } = useQuery({
    queryKey: ['questions', 'quota'],
    queryFn: () => fetchQuestionQuota(api),
    refetchInterval: ({ state: { data, error } }) =>
      data && !error ? data.resetAfterSeconds * 1000 : getOutageRefetchInterval(error),
  });
  return isError ? undefined : data;
}

/** Counts the answers and rejections that the user has not opened; 0 while it is unknown. */
export function useUnreadCount(): number {
  const { api } = useUserRuntime();
  // The tab bar calls this at start-up, where the request must not delay the first screen.
  const isIdle = useIsIdleSince(api);
  const query = useQuery({
    enabled: isIdle,
    queryKey: ['questions', 'unread'],
    queryFn: () => fetchUnreadCount(api),
  });
  return query.data ?? 0;
}

export function useQuestionPhoto(photoUrl: string): UseQueryResult<string> {
  const { api } = useUserRuntime();
  return useQuery({
    queryKey: getPhotoKey(photoUrl),
    queryFn: () => fetchQuestionPhoto(api, photoUrl),
    // A photo never changes, so not even an invalidation downloads it again.
    staleTime: 'static',
  });
}
