from typing import Any

from marshmallow import fields, post_load, validate

from zammour.core.coordinates import Coordinate
from zammour.core.http.schemas import BoundedList, LatLngSchema, Schema
from zammour.deliveries.schemas import CourierDeliverySchema
from zammour.dispatch.schemas import JobRequestSchema
from zammour.drivers.models import DriverStatus
from zammour.drivers.schemas import DriverPositionSchema, DriverProfileSchema
from zammour.pricing.fixes import Fix
from zammour.rides.schemas import DriverRideSchema

MAX_FIXES_PER_UPLOAD = 100


class FixSchema(LatLngSchema):
    accuracy_meters = fields.Float(required=True, validate=validate.Range(min=0))
    recorded_at = fields.AwareDateTime(required=True)

    @post_load
    def create_fix(self, data: dict[str, Any], **kwargs: Any) -> Fix:
        coordinate = Coordinate(data["lat"], data["lng"])
        return Fix(data["recorded_at"].timestamp(), coordinate, data["accuracy_meters"])


class FixUploadSchema(Schema):
    locations = BoundedList(
        fields.Nested(FixSchema), max_length=MAX_FIXES_PER_UPLOAD, required=True
    )


class JobPositionSchema(DriverPositionSchema):
    ride_id = fields.UUID(required=True, allow_none=True)
    delivery_id = fields.UUID(required=True, allow_none=True)


class PendingOfferSchema(Schema):
    offer = fields.Nested(JobRequestSchema, required=True, allow_none=True)


class FixUploadResultSchema(PendingOfferSchema):
    has_rider_left = fields.Boolean(required=True)
    has_new_destination = fields.Boolean(required=True)


class DriverStateSchema(PendingOfferSchema):
    session_id = fields.UUID(required=True, metadata={"description": "The caller's session."})
    profile = fields.Nested(DriverProfileSchema, required=True)
    ride = fields.Nested(DriverRideSchema, required=True, allow_none=True)
    delivery = fields.Nested(CourierDeliverySchema, required=True, allow_none=True)


class DriverStatusUpdateSchema(Schema):
    status = fields.String(
        required=True, validate=validate.OneOf([DriverStatus.ONLINE, DriverStatus.OFFLINE])
    )
