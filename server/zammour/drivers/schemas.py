from marshmallow import fields

from zammour.core.http.schemas import LatLngSchema, Schema
from zammour.drivers.models import DriverStatus, VehicleColour


class DriverCardSchema(Schema):
    id = fields.UUID(required=True, attribute="user_id")
    name = fields.String(required=True, allow_none=True, attribute="user.name")
    plate = fields.String(required=True)
    vehicle_colour = fields.Enum(VehicleColour, by_value=True, required=True)
    rating = fields.Float(required=True, allow_none=True)
    ride_count = fields.Integer(required=True)
    photo_url = fields.String(required=True, allow_none=True)


class DriverProfileSchema(DriverCardSchema):
    user_id = fields.UUID(required=True, dump_only=True)
    licence_expires_on = fields.Date(required=True, allow_none=True)
    needs_reactivation = fields.Boolean(required=True)
    version = fields.Integer(required=True)
    has_photo_consent = fields.Boolean(required=True, allow_none=True)
    status = fields.Enum(DriverStatus, by_value=True, required=True)
    driving_session_id = fields.UUID(required=True, allow_none=True)


class DriverPositionSchema(LatLngSchema):
    heading = fields.Integer(required=True, allow_none=True)
    recorded_at = fields.DateTime(required=True)
    eta_seconds = fields.Integer(required=True)
