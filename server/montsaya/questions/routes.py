"""The asker's routes."""

import uuid
from typing import Any

from flask import Response

from montsaya.api import BINARY_SCHEMA, Blueprint
from montsaya.auth.guards import get_identity, require_user
from montsaya.auth.models import Role
from montsaya.clock import get_next_local_midnight, get_now, get_seconds_until
from montsaya.errors import ApiError
from montsaya.extensions import limiter
from montsaya.images import allow_image_body
from montsaya.questions import asking, schemas
from montsaya.questions.models import Question
from montsaya.questions.queries import (
    QuestionPage,
    count_questions,
    load_page,
    load_question,
    select_question,
)

blueprint = Blueprint("questions", __name__)

# Bounds image decoding per user. The daily limit is counted in PostgreSQL.
QUESTION_FLOOD_LIMIT = "60/minute;300/hour"


def load_own_question(question_id: uuid.UUID) -> Question:
    is_owned = Question.owner_id == get_identity().user_id
    return load_question(select_question(question_id).where(is_owned))


@blueprint.post("/questions")
@require_user
@limiter.limit(QUESTION_FLOOD_LIMIT, key_func=lambda: str(get_identity().user_id))
@allow_image_body
@blueprint.arguments(schemas.QuestionRequestSchema)
@blueprint.response(201, schemas.QuestionSchema)
def create_question(body: dict[str, Any]) -> Question:
    """Ask a question. The sixth of a calendar day in Myanmar gets 429."""
    return asking.submit_question(
        owner_id=get_identity().user_id,
        question_id=body.get("id") or uuid.uuid4(),
        topic=body["topic"],
        text=body["text"],
        photo_data=body.get("photo"),
    )


@blueprint.get("/questions")
@require_user
@blueprint.arguments(schemas.PageQuerySchema, location="query")
@blueprint.response(200, schemas.QuestionPageSchema)
def list_questions(query: dict[str, Any]) -> QuestionPage:
    """List the user's questions, newest first."""
    is_owned = Question.owner_id == get_identity().user_id
    return load_page(is_owned, query.get("cursor"), is_newest_first=True)


@blueprint.get("/questions/quota")
@require_user
@blueprint.response(200, schemas.QuestionQuotaSchema)
def get_question_quota() -> dict[str, int]:
    """Count the questions that the user may still ask today."""
    now = get_now()
    return {
        "daily_limit": asking.DAILY_QUESTION_LIMIT,
        "remaining_count": asking.count_remaining_questions(get_identity().user_id, now),
        "reset_after_seconds": get_seconds_until(get_next_local_midnight(now)),
    }


@blueprint.get("/questions/unread")
@require_user
@blueprint.response(200, schemas.UnreadQuestionsSchema)
def count_unread_questions() -> dict[str, int]:
    """Count the answers and rejections that the user has not opened."""
    is_owned = Question.owner_id == get_identity().user_id
    return {"unread_count": count_questions(is_owned, Question.is_unread.is_(True))}


@blueprint.get("/questions/<uuid:question_id>")
@require_user
@blueprint.response(200, schemas.QuestionSchema)
def get_question(question_id: uuid.UUID) -> Question:
    """Return one of the user's questions, with its answer once that is published."""
    return load_own_question(question_id)


@blueprint.post("/questions/<uuid:question_id>/read")
@require_user
@blueprint.response(204)
def mark_question_read(question_id: uuid.UUID) -> None:
    """Record that the user has opened the question's answer or rejection."""
    asking.mark_read(load_own_question(question_id))


@blueprint.get("/questions/<uuid:question_id>/photo")
@require_user
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_question_photo(question_id: uuid.UUID) -> Response:
    """Return the photo to the asker or an editor."""
    if get_identity().role == Role.EDITOR:
        photo = load_question(select_question(question_id)).photo
    else:
        photo = load_own_question(question_id).photo
    if photo is None:
        raise ApiError(404, "not_found", "The question has no photo.")
    return Response(photo.jpeg_data, mimetype="image/jpeg")
