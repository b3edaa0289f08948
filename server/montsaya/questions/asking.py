import uuid
from datetime import datetime, timedelta

from sqlalchemy import select

from montsaya.auth.models import User
from montsaya.background import enqueue
from montsaya.clock import get_next_local_midnight, get_now
from montsaya.errors import ApiError, RetryLaterError
from montsaya.extensions import db
from montsaya.images import MAX_IMAGE_EDGE_PX, process_image
from montsaya.live_updates import notify_user
from montsaya.questions.models import Question, QuestionPhoto, QuestionTopic
from montsaya.questions.queries import commit_and_notify, count_questions
from montsaya.questions.tasks import draft_answer

DAILY_QUESTION_LIMIT = 5


def count_remaining_questions(owner_id: uuid.UUID, now: datetime) -> int:
    day_start = get_next_local_midnight(now) - timedelta(days=1)
    asked_count = count_questions(Question.owner_id == owner_id, Question.created_at >= day_start)
    return max(0, DAILY_QUESTION_LIMIT - asked_count)


def submit_question(
    owner_id: uuid.UUID,
    question_id: uuid.UUID,
    topic: QuestionTopic,
    text: str,
    photo_data: bytes | None,
) -> Question:
    """Store a question and queue its draft. A repeated `question_id` returns the stored one."""
    image = None if photo_data is None else process_image(photo_data, MAX_IMAGE_EDGE_PX)

    # The lock on the owner's row makes the count and the insert one step.
    db.session.execute(select(User.id).where(User.id == owner_id).with_for_update(key_share=True))
    if stored_question := db.session.get(Question, question_id):
        if stored_question.owner_id != owner_id:
            raise ApiError(409, "duplicate_id", "Another question has this id.")
        return stored_question

    now = get_now()
    if count_remaining_questions(owner_id, now) == 0:
        message = f"The limit is {DAILY_QUESTION_LIMIT} questions per day."
        raise RetryLaterError("question_limit_reached", message, get_next_local_midnight(now))

    question = Question(
        id=question_id,
        owner_id=owner_id,
        topic=topic,
        text=text,
        created_at=now,
        next_draft_at=now,
        photo=QuestionPhoto(jpeg_data=image.data) if image else None,
    )
    db.session.add(question)
    commit_and_notify(question)
    enqueue(draft_answer, str(question_id))
    return question


def mark_read(question: Question) -> None:
    if question.is_unread:
        question.is_unread = False
        db.session.commit()
        notify_user(question.owner_id, "questions_changed")
