from typing import Any

from marshmallow import fields, post_load, validate
from phonenumbers import normalize_digits_only

from montsaya.auth.codes import CODE_LENGTH
from montsaya.auth.models import Language, Role
from montsaya.auth.phone_numbers import normalize_phone_number
from montsaya.auth.users import PreviousAccountState
from montsaya.errors import ApiError
from montsaya.schemas import CamelCaseSchema, Text


class CodeRequestSchema(CamelCaseSchema):
    phone = Text(required=True, validate=validate.Length(max=64))
    language = fields.Enum(Language, by_value=fields.String, required=True)

    @post_load
    def normalize_phone(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        phone = normalize_phone_number(data["phone"])
        if phone is None:
            raise ApiError(422, "invalid_phone", "phone is not a Myanmar mobile number.")
        return {**data, "phone": phone}


class CodeResponseSchema(CamelCaseSchema):
    resend_after_seconds = fields.Integer(required=True)
    expires_in_seconds = fields.Integer(required=True)


class Digits(Text):
    """Loads Myanmar digits as ASCII ones and drops separators."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return normalize_digits_only(super()._deserialize(value, attr, data, **kwargs))


class VerifyRequestSchema(CodeRequestSchema):
    code = Digits(required=True, validate=validate.Length(equal=CODE_LENGTH))
    previous_user_id = fields.UUID(
        metadata={"description": "The id under which the device holds data for this number."}
    )


class RefreshTokenRequestSchema(CamelCaseSchema):
    refresh_token = Text(required=True)


class ProfileSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    phone = fields.String(required=True)
    display_name = fields.String(required=True, allow_none=True)
    role = fields.Enum(Role, by_value=fields.String, required=True)
    language = fields.Enum(Language, by_value=fields.String, required=True)
    disclaimer_accepted_at = fields.AwareDateTime(required=True, allow_none=True)
    created_at = fields.AwareDateTime(required=True)


class ProfileUpdateSchema(CamelCaseSchema):
    language = fields.Enum(Language, by_value=fields.String)
    display_name = Text(strip=True, allow_none=True, validate=validate.Length(max=80))
    disclaimer_accepted = fields.Boolean(validate=validate.OneOf([True]))


class TokenPairSchema(CamelCaseSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)


class VerifyResponseSchema(TokenPairSchema):
    profile = fields.Nested(ProfileSchema, required=True)
    previous_account_state = fields.Enum(
        PreviousAccountState,
        by_value=fields.String,
        required=True,
        allow_none=True,
        metadata={"description": "Null when previousUserId is absent or names an active account."},
    )
