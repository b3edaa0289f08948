"""The queries and the notification that asking, drafting and review share."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, select, tuple_

from montsaya.auth.models import User
from montsaya.errors import ApiError
from montsaya.extensions import db
from montsaya.live_updates import notify_editors, notify_user
from montsaya.questions.models import OPEN_STATUSES, Question

PAGE_SIZE = 30

# A deleted account's rows remain until its purge task runs.
HAS_ACTIVE_OWNER = exists().where(User.id == Question.owner_id, User.deleted_at.is_(None))
IS_WAITING = Question.status.in_(OPEN_STATUSES) & HAS_ACTIVE_OWNER


@dataclass(frozen=True)
class QuestionPage:
    items: Sequence[Question]
    total_count: int
    next_cursor: str | None


def select_question(question_id: uuid.UUID) -> Select[Any]:
    return select(Question).where(Question.id == question_id, HAS_ACTIVE_OWNER)


def load_question(statement: Select[Any]) -> Question:
    question: Question | None = db.session.scalar(statement)
    if question is None:
        raise ApiError(404, "not_found", "The question does not exist.")
    return question


def count_questions(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count(Question.id)).where(*conditions)).scalar_one()


def load_page(
    condition: ColumnElement[bool], cursor: tuple[Any, ...] | None, *, is_newest_first: bool
) -> QuestionPage:
    """`cursor` holds the created_at and id of the previous page's last question."""
    sort_key = tuple_(Question.created_at, Question.id)
    order = sort_key.desc() if is_newest_first else sort_key.asc()
    statement = select(Question).where(condition).order_by(order).limit(PAGE_SIZE + 1)
    if cursor:
        statement = statement.where(sort_key < cursor if is_newest_first else sort_key > cursor)
    questions = db.session.scalars(statement).all()

    items = questions[:PAGE_SIZE]
    has_next_page = len(questions) > PAGE_SIZE
    next_cursor = f"{items[-1].created_at.isoformat()}_{items[-1].id}" if has_next_page else None
    total_count = count_questions(condition) if cursor or has_next_page else len(items)
    return QuestionPage(items, total_count, next_cursor)


def commit_and_notify(question: Question) -> None:
    db.session.commit()
    notify_user(question.owner_id, "questions_changed")
    notify_editors("review_changed")
