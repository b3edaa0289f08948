import type { AxiosInstance } from 'axios';

import { PHOTO_TIMEOUT_MS } from './client';
import type { ApiSchemas } from './types';

export type Question = ApiSchemas['Question'];
export type QuestionSummary = ApiSchemas['QuestionSummary'];
export type QuestionPage = ApiSchemas['QuestionPage'];
export type QuestionQuota = ApiSchemas['QuestionQuota'];
export type QuestionRequest = ApiSchemas['QuestionRequest'];
export type QuestionTopic = Question['topic'];
export type QuestionStatus = Question['status'];
export type Answer = ApiSchemas['Answer'];
export type ReviewQuestion = ApiSchemas['ReviewQuestion'];

export type ReviewAction =
  | ({ type: 'approve' } & ApiSchemas['ApproveRequest'])
  | ({ type: 'edit' } & ApiSchemas['EditAnswerRequest'])
  | ({ type: 'reject' } & ApiSchemas['RejectRequest']);

/** The asker's or the editors' view: the first segment of its API paths and of its query keys. */
export type QuestionScope = 'questions' | 'review';

export const QUESTION_LENGTH = { minLength: 10, maxLength: 1000 } as const;
export const MAX_ANSWER_LENGTH = 8000;
export const MAX_REASON_LENGTH = 500;

export function isDecided({ status }: QuestionSummary): boolean {
  return status === 'answered' || status === 'rejected';
}

export async function fetchQuestionPage(
  api: AxiosInstance,
  scope: QuestionScope,
  cursor: string | undefined,
): Promise<QuestionPage> {
  return (await api.get<QuestionPage>(`/${scope}`, { params: { cursor } })).data;
}

export async function fetchQuestion(api: AxiosInstance, id: string): Promise<Question> {
  return (await api.get<Question>(`/questions/${encodeURIComponent(id)}`)).data;
}

export async function fetchQuestionQuota(api: AxiosInstance): Promise<QuestionQuota> {
  return (await api.get<QuestionQuota>('/questions/quota')).data;
}

export async function fetchUnreadCount(api: AxiosInstance): Promise<number> {
  return (await api.get<ApiSchemas['UnreadQuestions']>('/questions/unread')).data.unreadCount;
}

export async function markQuestionRead(api: AxiosInstance, id: string): Promise<void> {
  await api.post(`/questions/${id}/read`);
}

/** Returns the JPEG in base64. The route needs the access token, so no image view can load it. */
export async function fetchQuestionPhoto(api: AxiosInstance, photoUrl: string): Promise<string> {
  const config = { responseType: 'arraybuffer', timeout: PHOTO_TIMEOUT_MS } as const;
  const bytes = new Uint8Array((await api.get<ArrayBuffer>(photoUrl, config)).data);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export async function postQuestion(api: AxiosInstance, body: QuestionRequest): Promise<Question> {
  const config = body.photo ? { timeout: PHOTO_TIMEOUT_MS } : undefined;
  return (await api.post<Question>('/questions', body, config)).data;
}

export async function fetchReviewQuestion(api: AxiosInstance, id: string): Promise<ReviewQuestion> {
  return (await api.get<ReviewQuestion>(`/review/${encodeURIComponent(id)}`)).data;
}

export async function postReviewAction(
  api: AxiosInstance,
  id: string,
  { type, ...body }: ReviewAction,
): Promise<ReviewQuestion> {
  return (await api.post<ReviewQuestion>(`/review/${id}/${type}`, body)).data;
}
