"""One drafting attempt. PostgreSQL holds all of its state, so a lost attempt is repeated."""

import logging
import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from montsaya.clock import get_now
from montsaya.content.models import Chapter
from montsaya.content.records import list_active_records
from montsaya.extensions import db
from montsaya.questions.drafter import AnswerDrafter, AnswerDrafterError, DraftRequest
from montsaya.questions.grounding import find_relevant_sections
from montsaya.questions.models import Answer, Question, QuestionStatus
from montsaya.questions.queries import HAS_ACTIVE_OWNER, commit_and_notify, select_question
from montsaya.questions.sections import BookSection, split_into_sections

logger = logging.getLogger(__name__)

MAX_ATTEMPT_DURATION = timedelta(minutes=10)
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 30, 60)]
RETRY_BATCH_SIZE = 20


def run_draft_attempt(question_id: uuid.UUID, drafter: AnswerDrafter) -> None:
    question = claim_question(question_id)
    if question is None:
        return
    attempt_number = question.draft_attempt_count
    request = create_draft_request(question)
    # No transaction stays open while the model runs, and the question is read anew afterwards.
    db.session.close()

    try:
        body = drafter.draft_answer(request)
    except AnswerDrafterError as error:
        logger.warning("Draft attempt %d for %s failed: %s", attempt_number, question_id, error)
        body = None

    question = lock_claimed_question(question_id, attempt_number)
    if question is None:
        return
    if body is None:
        schedule_retry(question)
    else:
        store_draft(question, body, request.sections)


def claim_question(question_id: uuid.UUID) -> Question | None:
    now = get_now()
    question: Question | None = db.session.scalar(
        select_question(question_id)
        .where(Question.status == QuestionStatus.SUBMITTED, Question.next_draft_at <= now)
        .with_for_update()
    )
    if question:
        question.status = QuestionStatus.DRAFTING
        question.draft_attempt_count += 1
        question.next_draft_at = now + MAX_ATTEMPT_DURATION
        commit_and_notify(question)
    return question


def lock_claimed_question(question_id: uuid.UUID, attempt_number: int) -> Question | None:
    """Return None if an editor, a later attempt or account deletion came first."""
    question: Question | None = db.session.scalar(
        select_question(question_id)
        .where(Question.status == QuestionStatus.DRAFTING)
        .where(Question.draft_attempt_count == attempt_number)
        .with_for_update()
    )
    return question


def create_draft_request(question: Question) -> DraftRequest:
    chapters = list_active_records(Chapter)
    sections = [section for chapter in chapters for section in split_into_sections(chapter)]
    return DraftRequest(
        topic=question.topic,
        text=question.text,
        photo_jpeg=question.photo.jpeg_data if question.photo else None,
        sections=find_relevant_sections(question.text, sections),
    )


def store_draft(question: Question, body: str, sections: list[BookSection]) -> None:
    related_sections = [
        {"chapter_id": section.chapter_id, "section_id": section.id, "title": section.title}
        for section in sections
    ]
    question.answer = Answer(
        body=body, ai_assisted=True, related_sections=related_sections, created_at=get_now()
    )
    question.status = QuestionStatus.IN_REVIEW
    question.version += 1
    commit_and_notify(question)


def schedule_retry(question: Question) -> None:
    delay_index = min(question.draft_attempt_count, len(RETRY_DELAYS)) - 1
    question.status = QuestionStatus.SUBMITTED
    question.next_draft_at = get_now() + RETRY_DELAYS[delay_index]
    commit_and_notify(question)


def release_lost_attempts() -> None:
    """Return to `submitted` each question whose worker died while drafting it."""
    statement = (
        select(Question)
        .where(Question.status == QuestionStatus.DRAFTING, Question.next_draft_at <= get_now())
        .with_for_update(skip_locked=True)
        .limit(1)
    )
    while question := db.session.scalar(statement):
        question.status = QuestionStatus.SUBMITTED
        commit_and_notify(question)


def list_due_question_ids() -> Sequence[uuid.UUID]:
    return db.session.scalars(
        select(Question.id)
        .where(Question.status == QuestionStatus.SUBMITTED, Question.next_draft_at <= get_now())
        .where(HAS_ACTIVE_OWNER)
        .order_by(Question.next_draft_at)
        .limit(RETRY_BATCH_SIZE)
    ).all()
