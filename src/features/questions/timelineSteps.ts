import { isDecided, type Question, type QuestionStatus } from '@/api/questions';

export interface TimelineStep {
  status: QuestionStatus;
  state: 'done' | 'current' | 'upcoming';
  /** An ISO 8601 time. */
  reachedAt?: string;
}

export function createTimelineSteps(question: Question): TimelineStep[] {
  const { status, answer, createdAt, decidedAt } = question;
  // A decided question shows the drafting step only if its answer came from a draft.
  const hasDraftingStep = !isDecided(question) || answer?.aiAssisted === true;
  const statuses: QuestionStatus[] = [
    'submitted',
    ...(hasDraftingStep ? (['drafting'] as const) : []),
    'in_review',
    status === 'rejected' ? 'rejected' : 'answered',
  ];
  const currentIndex = statuses.indexOf(status);

  function getState(index: number): TimelineStep['state'] {
    if (isDecided(question) || index < currentIndex) return 'done';
    return index === currentIndex ? 'current' : 'upcoming';
  }

  const times: Partial<Record<QuestionStatus, string>> = {
    submitted: createdAt,
    ...(decidedAt && { [status]: decidedAt }),
  };
  return statuses.map((stepStatus, index) => ({
    status: stepStatus,
    state: getState(index),
    reachedAt: times[stepStatus],
  }));
}
