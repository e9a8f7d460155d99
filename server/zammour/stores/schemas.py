from marshmallow import fields

from zammour.accounts.schemas import MAX_PHONE_LENGTH
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LatLngSchema, Schema, Text


class StorePhoneSchema(Schema):
    phone = Text(required=True, min_length=0, max_length=MAX_PHONE_LENGTH)


class StoreSchema(LatLngSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    phone = fields.String(required=True, allow_none=True)
    is_gift_pickup = fields.Boolean(required=True)


class StorePageSchema(PageSchema):
    items = fields.List(fields.Nested(StoreSchema), required=True)
