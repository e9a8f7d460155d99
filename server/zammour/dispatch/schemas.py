from typing import Any

from marshmallow import fields, validate

from zammour.core.auth.access import Role
from zammour.core.http.pagination import PageSchema
from zammour.core.http.schemas import CoordinateSchema, LatLngSchema, LocalizedTextSchema, Schema
from zammour.dispatch.models import JobType, OfferState
from zammour.drivers.models import VehicleColour
from zammour.pricing.fares import METERS_PER_KM


class Kilometers(fields.Float):
    """Serialises an attribute that is in metres."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else value / METERS_PER_KM


class Path(fields.List):
    """Serialises coordinates directly, because a nested schema is slow on a long route."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.Nested(CoordinateSchema), dump_default=list, **kwargs)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return [{"lat": lat, "lng": lng} for lat, lng in value]


class ViewerRole(fields.String):
    """A constant that names a schema's audience, so a response matches only one oneOf branch."""

    def __init__(self, role: Role) -> None:
        super().__init__(required=True, dump_default=role, validate=validate.Equal(role))


class ApproachSchema(Schema):
    route = Path(required=True, attribute="path")
    distance_km = Kilometers(required=True, attribute="distance_meters")
    duration_seconds = fields.Integer(required=True)


class JobCompletionSchema(Schema):
    completed_at = fields.AwareDateTime(allow_none=True)


class OfferStatusSchema(Schema):
    id = fields.UUID(required=True)
    ride_id = fields.UUID(required=True, allow_none=True)
    delivery_id = fields.UUID(required=True, allow_none=True)
    state = fields.Enum(OfferState, by_value=True, required=True)


class JobRequestSchema(Schema):
    id = fields.UUID(required=True, attribute="offer.id")
    type = fields.Enum(JobType, by_value=True, required=True, attribute="offer.type")
    ride_id = fields.UUID(required=True, allow_none=True, attribute="offer.ride_id")
    delivery_id = fields.UUID(required=True, allow_none=True, attribute="offer.delivery_id")
    expires_at = fields.DateTime(required=True, attribute="offer.expires_at")
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    fare_lbp = fields.Integer(required=True)
    collect_amount_lbp = fields.Integer(required=True, allow_none=True)
    collect_amount_usd_cents = fields.Integer(required=True, allow_none=True)
    pickup = fields.Nested(CoordinateSchema, required=True)
    destination = fields.Nested(CoordinateSchema, required=True)
    pickup_name = fields.Nested(LocalizedTextSchema, required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)
    pickup_area = fields.Nested(LocalizedTextSchema, required=True)
    destination_area = fields.Nested(LocalizedTextSchema, required=True)
    distance_km = Kilometers(required=True, attribute="distance_meters")
    duration_seconds = fields.Integer(required=True, attribute="trip.duration_seconds")
    route = Path(required=True, attribute="trip.path")
    approach = fields.Nested(ApproachSchema, required=True)


class NearbyDriverSchema(LatLngSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True, attribute="profile.user.name")
    plate = fields.String(required=True, attribute="profile.plate")
    vehicle_colour = fields.Enum(
        VehicleColour, by_value=True, required=True, attribute="profile.vehicle_colour"
    )
    rating = fields.Float(required=True, allow_none=True, attribute="profile.rating")
    ride_count = fields.Integer(required=True, attribute="profile.ride_count")
    photo_url = fields.String(required=True, allow_none=True, attribute="profile.photo_url")
    heading = fields.Integer(required=True, allow_none=True)
    eta_seconds = fields.Integer(required=True)


class NearbyDriverPageSchema(PageSchema):
    items = fields.List(fields.Nested(NearbyDriverSchema), required=True)


class BusyAreaSchema(LatLngSchema):
    radius_meters = fields.Integer(required=True)


class BusyAreaPageSchema(PageSchema):
    items = fields.List(fields.Nested(BusyAreaSchema), required=True)
