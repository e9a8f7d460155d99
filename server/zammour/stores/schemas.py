from marshmallow import fields

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LatLngSchema


class StoreSchema(LatLngSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    is_gift_pickup = fields.Boolean(required=True)


class StorePageSchema(PageSchema):
    items = fields.List(fields.Nested(StoreSchema), required=True)
