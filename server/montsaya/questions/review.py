"""Editors' actions. Each names the version that the editor saw, so only one of two succeeds."""

import uuid

from montsaya.clock import get_now
from montsaya.errors import ApiError
from montsaya.questions.models import OPEN_STATUSES, Answer, Question, QuestionStatus
from montsaya.questions.queries import commit_and_notify, load_question, select_question


def edit_answer(question_id: uuid.UUID, base_version: int, body: str) -> Question:
    question = start_review_action(question_id, base_version)
    set_answer_body(question, body)
    question.status = QuestionStatus.IN_REVIEW
    commit_and_notify(question)
    return question


def approve_answer(
    question_id: uuid.UUID, base_version: int, body: str | None, editor_id: uuid.UUID
) -> Question:
    """Publish `body`, or the stored draft if `body` is None."""
    question = start_review_action(question_id, base_version)
    if body is not None:
        set_answer_body(question, body)
    if question.answer is None:
        raise ApiError(422, "validation_failed", "body is required while there is no draft.")
    question.status = QuestionStatus.ANSWERED
    question.decided_at = question.answer.published_at = get_now()
    question.answer.reviewed_by = editor_id
    question.is_unread = True
    commit_and_notify(question)
    return question


def reject_question(question_id: uuid.UUID, base_version: int, reason: str) -> Question:
    question = start_review_action(question_id, base_version)
    question.status = QuestionStatus.REJECTED
    question.decided_at = get_now()
    question.rejection_reason = reason
    question.is_unread = True
    commit_and_notify(question)
    return question


def start_review_action(question_id: uuid.UUID, base_version: int) -> Question:
    """Lock the question, check that it is open and at `base_version`, and raise its version."""
    question = load_question(select_question(question_id).with_for_update())
    if question.status not in OPEN_STATUSES:
        raise ApiError(409, "already_reviewed", f"The question is already {question.status}.")
    if question.version != base_version:
        message = f"The action is based on version {base_version}, not on {question.version}."
        raise ApiError(409, "stale_version", message, {"currentVersion": question.version})
    question.version += 1
    return question


def set_answer_body(question: Question, body: str) -> None:
    if question.answer:
        question.answer.body = body
    else:
        question.answer = Answer(body=body, ai_assisted=False, created_at=get_now())
