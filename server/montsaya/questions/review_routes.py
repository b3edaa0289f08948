"""The editors' review queue."""

import uuid
from typing import Any

from montsaya.api import Blueprint
from montsaya.auth.guards import get_identity, require_editor
from montsaya.questions import review, schemas
from montsaya.questions.models import Question
from montsaya.questions.queries import (
    IS_WAITING,
    QuestionPage,
    load_page,
    load_question,
    select_question,
)

blueprint = Blueprint("review", __name__)


@blueprint.get("/review")
@require_editor
@blueprint.arguments(schemas.PageQuerySchema, location="query")
@blueprint.response(200, schemas.QuestionPageSchema)
def list_review_queue(query: dict[str, Any]) -> QuestionPage:
    """List the questions that wait for a decision, oldest first."""
    return load_page(IS_WAITING, query.get("cursor"), is_newest_first=False)


@blueprint.get("/review/<uuid:question_id>")
@require_editor
@blueprint.response(200, schemas.ReviewQuestionSchema)
def get_review_question(question_id: uuid.UUID) -> Question:
    """Return a question with its draft."""
    return load_question(select_question(question_id))


@blueprint.post("/review/<uuid:question_id>/approve")
@require_editor
@blueprint.arguments(schemas.ApproveRequestSchema)
@blueprint.response(200, schemas.ReviewQuestionSchema)
def approve_answer(body: dict[str, Any], question_id: uuid.UUID) -> Question:
    """Publish `body`, or the stored draft if `body` is absent."""
    editor_id = get_identity().user_id
    return review.approve_answer(question_id, body["version"], body.get("body"), editor_id)


@blueprint.post("/review/<uuid:question_id>/edit")
@require_editor
@blueprint.arguments(schemas.EditAnswerRequestSchema)
@blueprint.response(200, schemas.ReviewQuestionSchema)
def edit_answer(body: dict[str, Any], question_id: uuid.UUID) -> Question:
    """Save a changed draft without publishing it."""
    return review.edit_answer(question_id, body["version"], body["body"])


@blueprint.post("/review/<uuid:question_id>/reject")
@require_editor
@blueprint.arguments(schemas.RejectRequestSchema)
@blueprint.response(200, schemas.ReviewQuestionSchema)
def reject_question(body: dict[str, Any], question_id: uuid.UUID) -> Question:
    """Close the question with a reason that the asker reads."""
    return review.reject_question(question_id, body["version"], body["reason"])
