"""What the user edits. The bounds equal those of the app's forms."""

from typing import Any

from marshmallow import RAISE, ValidationError, fields, validates_schema
from marshmallow.validate import Length, OneOf, Range, Regexp

from montsaya.content.models import ProductType, StorageType
from montsaya.schemas import CamelCaseSchema, Text
from montsaya.sync.fields import BoundedList

PACKAGING_TYPES = ["open", "bagged", "sealed"]
PACK_UNITS = ["g", "kg", "lb", "oz", "viss", "kyattha", "piece"]

ID_LENGTH = Length(1, 64)
NAME_LENGTH = Length(1, 80)
INGREDIENT_KEY_RULES = [Length(max=400), Regexp(r"^(ref|custom):")]
PERCENTAGE = Range(0, 100)
AMOUNT_MMK = Range(0, 1_000_000_000)
PACK_SIZE = Range(0, 1_000_000_000, min_inclusive=False)


class ContentSchema(CamelCaseSchema):
    class Meta:
        # Dropping an unknown key would erase it on the device too, when the record syncs back.
        unknown = RAISE


class RecipeLineSchema(ContentSchema):
    id = Text(required=True, validate=ID_LENGTH)
    ingredient_ref_id = Text(validate=ID_LENGTH)
    custom_name = Text(validate=NAME_LENGTH)
    weight_g = fields.Float(required=True, validate=Range(0, 100_000, min_inclusive=False))
    is_flour = fields.Boolean(required=True)
    price_key = Text(validate=INGREDIENT_KEY_RULES)
    water_pct = fields.Float(validate=PERCENTAGE)
    grover_e = fields.Float(validate=Range(0, 100))
    ph = fields.Float(validate=Range(0, 14))

    @validates_schema
    def validate_ingredient(self, line: dict[str, Any], **kwargs: Any) -> None:
        if ("ingredient_ref_id" in line) == ("custom_name" in line):
            raise ValidationError("Exactly one of ingredientRefId and customName is required.")


class RecipeContentSchema(ContentSchema):
    name = Text(required=True, validate=NAME_LENGTH)
    product_type = fields.Enum(ProductType, by_value=fields.String, required=True)
    yield_count = fields.Integer(required=True, strict=True, validate=Range(1, 10_000))
    lines = BoundedList(fields.Nested(RecipeLineSchema), required=True, max_length=200)
    storage_type = fields.Enum(StorageType, by_value=fields.String)
    storage_temp_c = fields.Float(validate=Range(-50, 100))
    packaging = fields.String(validate=OneOf(PACKAGING_TYPES))
    # The app's preservative check divides by the weight that remains after baking.
    baking_loss_pct = fields.Float(validate=Range(0, 100, max_inclusive=False))
    preservative_id = Text(validate=ID_LENGTH)
    preservative_ppm = fields.Float(validate=Range(0, 1_000_000))
    method = Text(validate=Length(max=5_000))
    packaging_cost_per_piece_mmk = fields.Float(validate=AMOUNT_MMK)
    other_costs_per_batch_mmk = fields.Float(validate=AMOUNT_MMK)
    selling_price_per_piece_mmk = fields.Float(validate=AMOUNT_MMK)


class PriceContentSchema(ContentSchema):
    ingredient_key = Text(required=True, validate=INGREDIENT_KEY_RULES)
    custom_name = Text(validate=NAME_LENGTH)
    pack_g = fields.Float(required=True, validate=PACK_SIZE)
    pack_price_mmk = fields.Float(required=True, validate=AMOUNT_MMK)
    pack_amount = fields.Float(required=True, validate=PACK_SIZE)
    pack_unit = fields.String(required=True, validate=OneOf(PACK_UNITS))
    grams_per_piece = fields.Float(validate=PACK_SIZE)
