import uuid
from datetime import datetime
from typing import Any

from marshmallow import ValidationError, fields, post_dump, validate

from montsaya.images import Base64
from montsaya.questions import models
from montsaya.schemas import CamelCaseSchema, Text


class Cursor(fields.String):
    """Loads a page's `nextCursor` as (created_at, id)."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        created_at, _, question_id = super()._deserialize(value, attr, data).partition("_")
        try:
            return datetime.fromisoformat(created_at), uuid.UUID(question_id)
        except ValueError as error:
            raise ValidationError("Not a nextCursor value.") from error


class PageQuerySchema(CamelCaseSchema):
    cursor = Cursor()


class QuestionRequestSchema(CamelCaseSchema):
    id = fields.UUID(metadata={"description": "Repeating an id returns the stored question."})
    topic = fields.Enum(models.QuestionTopic, by_value=fields.String, required=True)
    text = Text(
        strip=True,
        required=True,
        validate=validate.Length(models.MIN_QUESTION_LENGTH, models.MAX_QUESTION_LENGTH),
    )
    photo = Base64(metadata={"description": "A JPEG, PNG or WebP image in base64."})


class QuestionQuotaSchema(CamelCaseSchema):
    daily_limit = fields.Integer(required=True)
    remaining_count = fields.Integer(required=True)
    reset_after_seconds = fields.Integer(required=True)


class UnreadQuestionsSchema(CamelCaseSchema):
    unread_count = fields.Integer(required=True)


class RelatedSectionSchema(CamelCaseSchema):
    chapter_id = fields.String(required=True)
    section_id = fields.String(required=True, allow_none=True)
    title = fields.String(required=True)


class AnswerSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    body = fields.String(required=True)
    ai_assisted = fields.Boolean(required=True)
    related_sections = fields.List(fields.Nested(RelatedSectionSchema), required=True)
    published_at = fields.DateTime(required=True, allow_none=True)


class QuestionSummarySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    topic = fields.Enum(models.QuestionTopic, by_value=fields.String, required=True)
    text = fields.String(required=True)
    photo_url = fields.String(required=True, allow_none=True)
    status = fields.Enum(models.QuestionStatus, by_value=fields.String, required=True)
    created_at = fields.DateTime(required=True)
    decided_at = fields.DateTime(required=True, allow_none=True)
    rejection_reason = fields.String(required=True, allow_none=True)
    is_unread = fields.Boolean(required=True)


class QuestionPageSchema(CamelCaseSchema):
    items = fields.List(fields.Nested(QuestionSummarySchema), required=True)
    total_count = fields.Integer(required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class QuestionSchema(QuestionSummarySchema):
    """The asker's view, which never holds a draft."""

    answer = fields.Nested(AnswerSchema, attribute="published_answer")

    @post_dump
    def omit_absent_answer(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        # OpenAPI 3.0 has no exact type for a nullable reference.
        if data["answer"] is None:
            del data["answer"]
        return data


class ReviewQuestionSchema(QuestionSchema):
    """An editor's view, which holds the draft and nothing about the asker."""

    answer = fields.Nested(AnswerSchema)
    version = fields.Integer(required=True)


class ReviewActionSchema(CamelCaseSchema):
    version = fields.Integer(
        required=True, strict=True, metadata={"description": "The version that the editor saw."}
    )


class ApproveRequestSchema(ReviewActionSchema):
    body = Text(strip=True, validate=validate.Length(1, models.MAX_ANSWER_LENGTH))


class EditAnswerRequestSchema(ReviewActionSchema):
    body = Text(strip=True, required=True, validate=validate.Length(1, models.MAX_ANSWER_LENGTH))


class RejectRequestSchema(ReviewActionSchema):
    reason = Text(strip=True, required=True, validate=validate.Length(1, models.MAX_REASON_LENGTH))
