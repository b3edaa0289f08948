"""Each `...InputSchema` holds what an editor writes, and validates the seed files too."""

from itertools import pairwise
from typing import Any

from marshmallow import ValidationError, fields, validates, validates_schema
from marshmallow.validate import Length, Range

from montsaya.content import models
from montsaya.content.fields import (
    ContactNumber,
    ContentText,
    create_enum_field,
    create_number_field,
    create_text_field,
    create_text_list_field,
)
from montsaya.images import Base64
from montsaya.schemas import CamelCaseSchema, Text

NAME_LENGTH = 120
NOTE_LENGTH = 500
BODY_LENGTH = 100_000
MAX_FACTOR = 20


class RecordFields(CamelCaseSchema):
    id = fields.String(required=True)
    order = fields.Integer(required=True)
    version = fields.Integer(required=True)
    archived_at = fields.AwareDateTime(required=True, allow_none=True)


class VersionField(CamelCaseSchema):
    version = fields.Integer(
        required=True, strict=True, metadata={"description": "The version that was edited."}
    )


class NewIdField(CamelCaseSchema):
    id = fields.UUID(metadata={"description": "Repeating an id creates no second record."})


class IngredientInputSchema(CamelCaseSchema):
    name_my = create_text_field(NAME_LENGTH)
    name_en = create_text_field(NAME_LENGTH)
    aliases = create_text_list_field(NAME_LENGTH)
    category = create_enum_field(models.IngredientCategory)
    role = create_enum_field(models.IngredientRole, allow_none=True)
    water_pct = create_number_field(100)
    grover_e = create_number_field(100)
    ph = create_number_field(14, allow_none=True)
    source = create_text_field(NOTE_LENGTH)
    ph_source = create_text_field(NOTE_LENGTH, allow_none=True)
    note = create_text_field(NOTE_LENGTH, allow_none=True)


class IngredientSchema(RecordFields, IngredientInputSchema):
    pass


class PreservativeInputSchema(CamelCaseSchema):
    name_my = create_text_field(NAME_LENGTH)
    name_en = create_text_field(NAME_LENGTH)
    ins_number = create_text_field(NAME_LENGTH)
    group = create_enum_field(models.PreservativeGroup)
    acid_factor = create_number_field(1, allow_zero=False)


class PreservativeSchema(RecordFields, PreservativeInputSchema):
    pass


class StandardEntryInputSchema(CamelCaseSchema):
    standard = create_text_field(NAME_LENGTH)
    source_version = create_text_field(NAME_LENGTH)
    source = create_text_field(NOTE_LENGTH)
    additive = create_text_field(NAME_LENGTH)
    ins_numbers = create_text_list_field(NAME_LENGTH)
    functional_class = create_text_field(NAME_LENGTH, allow_none=True)
    food_category_code = create_text_field(NAME_LENGTH)
    food_category = create_text_field(NAME_LENGTH)
    food_category_my = create_text_field(NAME_LENGTH)
    status = create_enum_field(models.StandardStatus)
    max_use_g_per_kg = create_number_field(1000, allow_zero=False, allow_none=True)
    basis = create_text_field(NAME_LENGTH, allow_none=True)
    basis_my = create_text_field(NAME_LENGTH, allow_none=True)
    note = create_text_field(NOTE_LENGTH, allow_none=True)
    note_my = create_text_field(NOTE_LENGTH, allow_none=True)

    @validates_schema
    def validate_limit(self, values: dict[str, Any], **kwargs: Any) -> None:
        has_limit = values["max_use_g_per_kg"] is not None
        if has_limit != (values["status"] == models.StandardStatus.LIMIT):
            raise ValidationError("Must be set if and only if status is limit.", "maxUseGPerKg")


class StandardEntrySchema(RecordFields, StandardEntryInputSchema):
    pass


class AwBandSchema(CamelCaseSchema):
    max_aw = create_number_field(1, allow_zero=False)
    factor = create_number_field(MAX_FACTOR, allow_zero=False)


class ShelfLifeRuleInputSchema(CamelCaseSchema):
    product_type = create_enum_field(models.ProductType)
    storage_type = create_enum_field(models.StorageType)
    base_days = fields.Integer(required=True, strict=True, validate=Range(1, 365))
    aw_factor_table = fields.List(
        fields.Nested(AwBandSchema), required=True, validate=Length(1, 10)
    )
    ph_factor = create_number_field(MAX_FACTOR, allow_zero=False)
    preservative_factor = create_number_field(MAX_FACTOR, allow_zero=False)

    @validates_schema
    def validate_bands(self, values: dict[str, Any], **kwargs: Any) -> None:
        bounds = [band["max_aw"] for band in values["aw_factor_table"]]
        if bounds[-1] != 1 or any(lower >= upper for lower, upper in pairwise(bounds)):
            raise ValidationError("maxAw must ascend and end at 1.", "awFactorTable")


class ShelfLifeRuleSchema(RecordFields, ShelfLifeRuleInputSchema):
    pass


class ChapterInputSchema(CamelCaseSchema):
    title_my = create_text_field(NAME_LENGTH)
    title_en = create_text_field(NAME_LENGTH)
    icon = create_enum_field(models.ChapterIcon)
    body_my = create_text_field(BODY_LENGTH)


class EditorChapterSchema(RecordFields, ChapterInputSchema):
    pass


class ChapterImageSchema(CamelCaseSchema):
    id = fields.String(required=True)
    path = fields.String(required=True, metadata={"description": "As the Markdown refers to it."})
    media_type = fields.String(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
    byte_count = fields.Integer(required=True)


class ChapterSummarySchema(CamelCaseSchema):
    id = fields.String(required=True)
    order = fields.Integer(required=True)
    version = fields.Integer(required=True)
    title_my = fields.String(required=True)
    title_en = fields.String(required=True)
    icon = create_enum_field(models.ChapterIcon)
    reading_minutes = fields.Integer(required=True)
    download_bytes = fields.Integer(required=True)


class ChapterSchema(ChapterSummarySchema):
    body_my = fields.String(required=True, metadata={"description": "Markdown."})
    images = fields.List(fields.Nested(ChapterImageSchema), required=True)


class GuidePageInputSchema(CamelCaseSchema):
    title_my = create_text_field(NAME_LENGTH)
    body_my = create_text_field(BODY_LENGTH)
    title_en = create_text_field(NAME_LENGTH)
    body_en = create_text_field(BODY_LENGTH)


class GuidePageSchema(RecordFields, GuidePageInputSchema):
    pass


class SupplierInputSchema(CamelCaseSchema):
    name = create_text_field(NAME_LENGTH)
    city = create_text_field(NAME_LENGTH)
    address = create_text_field(NOTE_LENGTH, allow_none=True)
    categories = fields.List(
        fields.Enum(models.SupplierCategory, by_value=fields.String),
        required=True,
        validate=Length(min=1),
    )
    products = create_text_field(NOTE_LENGTH)
    contact = ContactNumber(required=True)

    @validates("categories")
    def validate_categories(self, categories: list[str], **kwargs: Any) -> None:
        if len(set(categories)) != len(categories):
            raise ValidationError("Must not repeat a category.")


class SupplierSchema(RecordFields, SupplierInputSchema):
    pass


class SupplierFilterSchema(CamelCaseSchema):
    city = ContentText()
    category = Text()


class RecordOrderSchema(CamelCaseSchema):
    ids = fields.List(Text(), required=True)


class ImageUploadSchema(CamelCaseSchema):
    data = Base64(required=True, metadata={"description": "A JPEG, PNG or WebP file in base64."})
