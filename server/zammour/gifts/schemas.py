from marshmallow import fields

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import Code, LocalizedTextSchema, Schema
from zammour.gifts.models import GiftIcon, ReservationState
from zammour.stores.schemas import StoreSchema

# The capacity of a QR code, so that any foreign code is reported as unknown rather than invalid.
MAX_SCANNED_LENGTH = 7089


class GiftSummarySchema(Schema):
    id = fields.UUID(required=True)
    name = fields.Nested(LocalizedTextSchema, required=True)
    icon = fields.Enum(GiftIcon, by_value=True, required=True)
    picture_url = fields.String(
        required=True, allow_none=True, metadata={"description": "Relative to the API's base URL."}
    )


class GiftSchema(GiftSummarySchema):
    cost_points = fields.Integer(required=True)
    stock = fields.Integer(required=True)
    store_ids = fields.List(fields.UUID(), required=True)
    pickup_stores = fields.List(fields.Nested(StoreSchema), required=True)


class GiftPageSchema(PageSchema):
    items = fields.List(fields.Nested(GiftSchema), required=True)


class ReservationRequestSchema(Schema):
    store_id = fields.UUID(required=True)
    cost_points = fields.Integer(
        strict=True, metadata={"description": "The cost shown. A different cost is rejected."}
    )


class ReservationSchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    state = fields.Enum(ReservationState, by_value=True, required=True)
    user_id = fields.UUID(required=True)
    gift_id = fields.UUID(required=True)
    gift = fields.Nested(GiftSummarySchema, required=True)
    store_id = fields.UUID(required=True)
    store = fields.Nested(StoreSchema, required=True)
    cost_points = fields.Integer(required=True)
    qr_token = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    expires_at = fields.DateTime(required=True)
    collected_at = fields.DateTime(required=True, allow_none=True)


class ReservationPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReservationSchema), required=True)


class ScanSchema(Schema):
    qr_token = Code(required=True, max_length=MAX_SCANNED_LENGTH)


class MemberSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True, allow_none=True)


class ScanResultSchema(Schema):
    reservation = fields.Nested(ReservationSchema, required=True)
    member = fields.Nested(MemberSchema, required=True)
