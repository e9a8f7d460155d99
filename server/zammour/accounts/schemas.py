import re
from typing import Any

from marshmallow import fields, validate

from zammour.accounts.sign_in_codes import CODE_LENGTH
from zammour.core.auth.access import Role
from zammour.core.http.schemas import Code, Schema, Text
from zammour.core.locales import Locale
from zammour.core.text import TYPEABLE_ALPHABET, normalize_digits

MAX_NAME_LENGTH = 60
MAX_PHONE_LENGTH = 40
INVITE_CODE_LENGTH = 6
INVITE_CODE_PATTERN = re.compile(rf"\b[{TYPEABLE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}\b", re.ASCII)


class InviteCode(Code):
    """An invite code, or a pasted message whose last code it is."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        codes = isinstance(value, str) and INVITE_CODE_PATTERN.findall(normalize_digits(value))
        return super()._deserialize(codes[-1] if codes else value, attr, data, **kwargs)


class UserSchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    phone = fields.String(required=True)
    name = fields.String(required=True, allow_none=True)
    locale = fields.Enum(Locale, by_value=True, required=True)
    roles = fields.List(
        fields.String(validate=validate.OneOf([role.value for role in Role])), required=True
    )
    invite_code = fields.String(required=True)
    invited_by = fields.UUID(required=True, allow_none=True)
    points_balance = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)


class PhoneSchema(Schema):
    phone = Text(required=True, max_length=MAX_PHONE_LENGTH)


class CodeRequestSchema(PhoneSchema):
    resend_after_seconds = fields.Integer(required=True)


class VerificationSchema(PhoneSchema):
    code = Code(required=True, min_length=CODE_LENGTH, max_length=CODE_LENGTH)


class SessionSchema(Schema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class RegistrationSchema(Schema):
    name = Text(required=True, max_length=MAX_NAME_LENGTH)
    invite_code = InviteCode(min_length=0, max_length=20, allow_none=True)


class ProfileUpdateSchema(Schema):
    name = Text(max_length=MAX_NAME_LENGTH)
    locale = fields.Enum(Locale, by_value=True)


class CommandResultSchema(Schema):
    result = fields.Raw(
        required=True,
        allow_none=True,
        metadata={"description": "The request's response, or null unless it succeeded."},
    )
