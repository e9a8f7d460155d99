from typing import Any

from marshmallow import fields, post_load, validate

from zammour.core.coordinates import Coordinate
from zammour.core.http.schemas import LatLngSchema, Schema
from zammour.deliveries.schemas import CourierDeliverySchema
from zammour.dispatch.schemas import JobRequestSchema
from zammour.drivers.schemas import DriverProfileSchema
from zammour.pricing.fixes import Fix
from zammour.rides.schemas import DriverRideSchema
from zammour.tracking.fix_parsing import parse_ordinary_upload

MAX_FIXES_PER_UPLOAD = 100


class FixSchema(LatLngSchema):
    accuracy_meters = fields.Float(required=True, validate=validate.Range(min=0))
    recorded_at = fields.AwareDateTime(required=True)

    @post_load
    def create_fix(self, data: dict[str, Any], **kwargs: Any) -> Fix:
        coordinate = Coordinate(data["lat"], data["lng"])
        return Fix(data["recorded_at"].timestamp(), coordinate, data["accuracy_meters"])


class FixUploadSchema(Schema):
    locations = fields.List(
        fields.Nested(FixSchema), required=True, validate=validate.Length(max=MAX_FIXES_PER_UPLOAD)
    )

    def load(self, data: Any, **options: Any) -> Any:
        fixes = parse_ordinary_upload(data, MAX_FIXES_PER_UPLOAD)
        return super().load(data, **options) if fixes is None else {"locations": fixes}


class PendingOfferSchema(Schema):
    offer = fields.Nested(JobRequestSchema, required=True, allow_none=True)


class DriverStateSchema(PendingOfferSchema):
    profile = fields.Nested(DriverProfileSchema, required=True)
    ride = fields.Nested(DriverRideSchema, required=True, allow_none=True)
    delivery = fields.Nested(CourierDeliverySchema, required=True, allow_none=True)


class DriverStatusUpdateSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["online", "offline"]))
