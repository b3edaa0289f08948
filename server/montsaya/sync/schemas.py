from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Regexp

from montsaya.schemas import CamelCaseSchema, ErrorSchema, Text
from montsaya.sync.content_schemas import (
    ID_LENGTH,
    INGREDIENT_KEY_RULES,
    PriceContentSchema,
    RecipeContentSchema,
)
from montsaya.sync.fields import BoundedList, IsolatedNested
from montsaya.sync.versions import VERSION_PATTERN

MAX_CHANGE_COUNT = 200
MAX_REVISION_COUNT = 100
MAX_REPLACED_ID_COUNT = 200


class RevisionSchema(CamelCaseSchema):
    id = Text(required=True, validate=ID_LENGTH)
    updated_at = fields.AwareDateTime(required=True)


class RecipeRevisionSchema(RevisionSchema):
    content = fields.Nested(RecipeContentSchema, required=True, allow_none=True)


class PriceRevisionSchema(RevisionSchema):
    content = fields.Nested(PriceContentSchema, required=True, allow_none=True)


def create_revision_list(schema: type[RevisionSchema]) -> BoundedList:
    description = "The current revision first. Null content is a tombstone."
    return BoundedList(
        fields.Nested(schema),
        required=True,
        min_length=1,
        max_length=MAX_REVISION_COUNT,
        metadata={"description": description},
    )


class ChangeSchema(CamelCaseSchema):
    base_version = fields.String(required=True, allow_none=True, validate=Regexp(VERSION_PATTERN))
    replaced_ids = BoundedList(
        Text(validate=ID_LENGTH), required=True, max_length=MAX_REPLACED_ID_COUNT
    )


class RecipeChangeSchema(ChangeSchema):
    key = Text(required=True, validate=ID_LENGTH)
    revisions = create_revision_list(RecipeRevisionSchema)


class PriceChangeSchema(ChangeSchema):
    key = Text(required=True, validate=INGREDIENT_KEY_RULES)
    revisions = create_revision_list(PriceRevisionSchema)

    @validates_schema
    def validate_key(self, change: dict[str, Any], **kwargs: Any) -> None:
        contents = [revision["content"] for revision in change["revisions"]]
        if any(content and content["ingredient_key"] != change["key"] for content in contents):
            raise ValidationError("key must equal the ingredientKey of the content.")


class PushRequestSchema(CamelCaseSchema):
    recipes = BoundedList(IsolatedNested(RecipeChangeSchema), max_length=MAX_CHANGE_COUNT)
    prices = BoundedList(IsolatedNested(PriceChangeSchema), max_length=MAX_CHANGE_COUNT)

    @validates_schema
    def validate_change_count(self, body: dict[str, list[Any]], **kwargs: Any) -> None:
        if sum(map(len, body.values())) > MAX_CHANGE_COUNT:
            raise ValidationError(f"A push holds at most {MAX_CHANGE_COUNT} changes.")


class RecordSchema(CamelCaseSchema):
    key = fields.String(required=True)
    version = fields.String(required=True)
    replaced_ids = fields.List(fields.String(), required=True)


class RecipeRecordSchema(RecordSchema):
    revisions = fields.List(fields.Nested(RecipeRevisionSchema), required=True)
    sync_state = fields.String(required=True, metadata={"enum": ["synced", "conflict"]})


class PriceRecordSchema(RecordSchema):
    revisions = fields.List(fields.Nested(PriceRevisionSchema), required=True)
    sync_state = fields.String(required=True, metadata={"enum": ["synced"]})


class RecipeResultSchema(CamelCaseSchema):
    record = fields.Nested(RecipeRecordSchema)
    error = fields.Nested(ErrorSchema)


class PriceResultSchema(CamelCaseSchema):
    record = fields.Nested(PriceRecordSchema)
    error = fields.Nested(ErrorSchema)


class PushResponseSchema(CamelCaseSchema):
    recipes = fields.List(fields.Nested(RecipeResultSchema), required=True)
    prices = fields.List(fields.Nested(PriceResultSchema), required=True)


class PullQuerySchema(CamelCaseSchema):
    since = fields.String(
        validate=Regexp(VERSION_PATTERN), metadata={"description": "The previous page's cursor."}
    )


class PullResponseSchema(CamelCaseSchema):
    recipes = fields.List(fields.Nested(RecipeRecordSchema), required=True)
    prices = fields.List(fields.Nested(PriceRecordSchema), required=True)
    cursor = fields.String(required=True)
    remaining_count = fields.Integer(
        required=True, metadata={"description": "The number of records after this page."}
    )
