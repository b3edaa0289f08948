"""Field factories for the content schemas. Every field is required; an absent value is null."""

import unicodedata
from enum import StrEnum
from typing import Any

import phonenumbers
from marshmallow import ValidationError, fields
from marshmallow.validate import Length, Range

from montsaya.auth.phone_numbers import MYANMAR_COUNTRY_CODE
from montsaya.schemas import Text


class ContentText(Text):
    """Trimmed and in NFC, so that the same word compares equal however it was typed."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return unicodedata.normalize("NFC", super()._deserialize(value, attr, data).strip())


class ContactNumber(Text):
    """A Myanmar mobile or landline number, loaded in E.164."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            number = phonenumbers.parse(super()._deserialize(value, attr, data), "MM")
        except phonenumbers.NumberParseException as error:
            raise ValidationError("Not a phone number.") from error
        is_valid = phonenumbers.is_valid_number(number) and not number.extension
        if not is_valid or number.country_code != MYANMAR_COUNTRY_CODE:
            raise ValidationError("Not a Myanmar phone number.")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def create_text_field(max_length: int, *, allow_none: bool = False) -> ContentText:
    return ContentText(required=True, allow_none=allow_none, validate=Length(1, max_length))


def create_text_list_field(max_length: int) -> fields.List[str]:
    item_field = ContentText(validate=Length(1, max_length))
    return fields.List(item_field, required=True, validate=Length(max=20))


def create_number_field(
    maximum: float, *, allow_zero: bool = True, allow_none: bool = False
) -> fields.Float:
    bounds = Range(0, maximum, min_inclusive=allow_zero)
    return fields.Float(required=True, allow_none=allow_none, validate=bounds)


def create_enum_field(enum_class: type[StrEnum], *, allow_none: bool = False) -> fields.Enum[Any]:
    return fields.Enum(enum_class, by_value=fields.String, required=True, allow_none=allow_none)
