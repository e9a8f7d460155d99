from marshmallow import fields

from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import LocalizedTextSchema, Schema
from zammour.points.models import PointsReason


class PointsEntrySchema(Schema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    delta = fields.Integer(required=True)
    reason = fields.Enum(PointsReason, by_value=True, required=True)
    ref_id = fields.UUID(required=True)
    subject = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class PointsEntryPageSchema(PageSchema):
    items = fields.List(fields.Nested(PointsEntrySchema), required=True)
    points_on_hold = fields.Integer(required=True)
