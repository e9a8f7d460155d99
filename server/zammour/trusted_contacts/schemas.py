from marshmallow import fields

from zammour.accounts.schemas import MAX_PHONE_LENGTH
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import Schema, Text

MAX_NAME_LENGTH = 30


class TrustedContactInputSchema(Schema):
    name = Text(required=True, max_length=MAX_NAME_LENGTH)
    phone = Text(required=True, max_length=MAX_PHONE_LENGTH)


class TrustedContactSchema(TrustedContactInputSchema):
    id = fields.UUID(required=True)


class TrustedContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(TrustedContactSchema), required=True)
