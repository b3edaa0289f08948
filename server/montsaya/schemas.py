"""The base schema and the fields that every feature shares."""

import re
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    class Meta:
        # A newer app may send keys that this server does not know.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class Text(fields.String):
    """A string that PostgreSQL can store. With `strip`, it is trimmed before validation."""

    def __init__(self, *, strip: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.strip = strip

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return text.strip() if self.strip else text


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True, metadata={"description": "Stable; the app translates it."})
    message = fields.String(required=True, metadata={"description": "Technical English."})
    details = fields.Dict(values=fields.Raw())
