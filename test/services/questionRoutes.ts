import { buildAnswer, buildQuestion } from '../fixtures/questions';
import { createErrorResponse } from './fakeApi';

const DAILY_LIMIT = 5;

const ACTION_CHANGES = {
  approve: ({ body }, answer) => ({ status: 'answered', answer: { ...answer, body } }),
  edit: ({ body }, answer) => ({ status: 'in_review', answer: { ...answer, body } }),
  reject: ({ reason }) => ({ status: 'rejected', rejectionReason: reason }),
};

/** Serves the returned Map of questions by id, which a test may change. */
export function addQuestionRoutes(on) {
  const questions = new Map();
  const isOpen = ({ status }) => status !== 'answered' && status !== 'rejected';
  const createPage = (items) => ({ items, totalCount: items.length, nextCursor: null });
  const getQuestion = ({ params }) =>
    questions.get(params.id) ?? createErrorResponse(404, 'not_found');

  on('GET /questions', () => createPage([...questions.values()].reverse()));
  on('GET /questions/:id', getQuestion);
  on('GET /questions/:id/photo', () => Uint8Array.from([0xff, 0xd8, 0xff]).buffer);
  on('GET /questions/quota', () => ({
    dailyLimit: DAILY_LIMIT,
    remainingCount: DAILY_LIMIT - questions.size,
    resetAfterSeconds: 3600,
  }));
  on('GET /questions/unread', () => ({
    unreadCount: [...questions.values()].filter(({ isUnread }) => isUnread).length,
  }));
  on('POST /questions/:id/read', ({ params: { id } }) => {
    questions.set(id, { ...questions.get(id), isUnread: false });
  });
  on('POST /questions', ({ body: { id, topic, text, photo } }) => {
    const photoUrl = photo ? `/questions/${id}/photo` : null;
    questions.set(id, buildQuestion({ id, topic, text, photoUrl }));
    return questions.get(id);
  });

  on('GET /review', () => createPage([...questions.values()].filter(isOpen)));
  on('GET /review/:id', getQuestion);
  on('POST /review/:id/:action', ({ params: { id, action }, body }) => {
    const question = questions.get(id);
    if (!isOpen(question)) return createErrorResponse(409, 'already_reviewed');
    if (question.version !== body.version) return createErrorResponse(409, 'stale_version');
    const answer = question.answer ?? buildAnswer({ aiAssisted: false });
    const changes = ACTION_CHANGES[action](body, answer);
    questions.set(id, { ...question, ...changes, version: question.version + 1 });
    return questions.get(id);
  });
  return questions;
}
