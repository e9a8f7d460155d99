from collections.abc import Sequence
from typing import Any

from marshmallow import fields, post_dump, validate

from zammour.accounts.schemas import MAX_NAME_LENGTH, MAX_PHONE_LENGTH
from zammour.core.auth.access import Role
from zammour.core.http.pagination import Page, PageQuerySchema, PageSchema
from zammour.core.http.schemas import (
    MAX_NOTE_LENGTH,
    BoundedList,
    Code,
    CoordinateSchema,
    LocalizedTextSchema,
    Schema,
    Text,
)
from zammour.dispatch.redaction import anonymize_coordinate
from zammour.dispatch.schemas import (
    ApproachSchema,
    JobCompletionSchema,
    Kilometers,
    Path,
    ViewerRole,
)
from zammour.drivers.schemas import DriverCardSchema, DriverPositionSchema
from zammour.geo.places.reverse_geocoding import describe_areas
from zammour.metering.anomalies import TripAnomaly
from zammour.rides.models import (
    ASSIGNED_RIDE_STATES,
    PIN_LENGTH,
    DistanceSource,
    RatingReason,
    Ride,
    RideActor,
    RideCancelReason,
    RideState,
)


class PassengerSchema(Schema):
    name = Text(required=True, max_length=MAX_NAME_LENGTH)
    phone = Text(required=True, max_length=MAX_PHONE_LENGTH)


class EstimateRequestSchema(Schema):
    pickup = fields.Nested(CoordinateSchema, required=True)
    destination = fields.Nested(CoordinateSchema, required=True)


class ShownFareSchema(Schema):
    est_fare_lbp = fields.Integer(required=True, strict=True)
    max_fare_lbp = fields.Integer(required=True, strict=True)


class RideRequestSchema(EstimateRequestSchema):
    driver_id = fields.UUID(required=True, allow_none=True)
    shown_fare = fields.Nested(ShownFareSchema)
    pickup_name = fields.Nested(LocalizedTextSchema, allow_none=True)
    destination_name = fields.Nested(LocalizedTextSchema, allow_none=True)
    pickup_note = Text(min_length=0, max_length=MAX_NOTE_LENGTH, allow_none=True)
    passenger = fields.Nested(PassengerSchema, allow_none=True)


class DestinationChangeSchema(Schema):
    destination = fields.Nested(CoordinateSchema, required=True)
    destination_name = fields.Nested(LocalizedTextSchema, allow_none=True)


class DestinationAcknowledgementSchema(Schema):
    destination_change_count = fields.Integer(required=True, validate=validate.Range(min=0))


class RideCompletionSchema(JobCompletionSchema):
    destination_change_count = fields.Integer(validate=validate.Range(min=0))
    dropped_off_at = fields.AwareDateTime(allow_none=True)


class CallPermissionSchema(Schema):
    is_call_allowed = fields.Boolean(required=True)


class RidePinSchema(Schema):
    pin = Code(required=True, min_length=PIN_LENGTH, max_length=PIN_LENGTH)


class RideCancellationSchema(Schema):
    reason = fields.Enum(RideCancelReason, by_value=True, allow_none=True)
    note = Text(min_length=0, max_length=MAX_NOTE_LENGTH, allow_none=True)


class RideRatingSchema(Schema):
    rating = fields.Integer(required=True, strict=True, validate=validate.Range(1, 5))
    reasons = BoundedList(fields.Enum(RatingReason, by_value=True), max_length=len(RatingReason))


class RideHistoryQuerySchema(PageQuerySchema):
    role = fields.String(
        load_default=Role.RIDER, validate=validate.OneOf([Role.RIDER, Role.DRIVER])
    )


class EstimateSchema(Schema):
    distance_km = Kilometers(required=True, attribute="distance_meters")
    duration_seconds = fields.Integer(required=True, attribute="trip.duration_seconds")
    est_fare_lbp = fields.Integer(required=True)
    max_fare_lbp = fields.Integer(required=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    is_approximate = fields.Boolean(required=True, attribute="trip.is_approximate")
    route = Path(required=True, attribute="trip.path")


class FareBreakdownSchema(Schema):
    base_lbp = fields.Integer(required=True)
    per_km_lbp = fields.Integer(required=True)
    distance_lbp = fields.Integer(required=True)
    rounding_lbp = fields.Integer(required=True)
    total_lbp = fields.Integer(required=True)
    is_minimum_applied = fields.Boolean(required=True)
    is_cap_applied = fields.Boolean(required=True)


class RideSummarySchema(Schema):
    id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    state = fields.Enum(RideState, by_value=True, required=True)
    pickup_lat = fields.Float(required=True)
    pickup_lng = fields.Float(required=True)
    drop_lat = fields.Float(required=True)
    drop_lng = fields.Float(required=True)
    pickup_name = fields.Nested(LocalizedTextSchema, required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)
    pickup_area = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    destination_area = fields.Nested(LocalizedTextSchema, required=True, allow_none=True)
    distance_km = Kilometers(required=True, attribute="distance_meters")
    est_fare_lbp = fields.Integer(required=True)
    final_fare_lbp = fields.Integer(required=True, allow_none=True)
    lbp_per_usd = fields.Integer(required=True, allow_none=True)
    points_earned = fields.Integer(required=True, allow_none=True)
    points_on_hold = fields.Integer(required=True)
    cancelled_by = fields.Enum(RideActor, by_value=True, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    rider_left_at = fields.DateTime(required=True, allow_none=True)
    ended_at = fields.DateTime(required=True, allow_none=True)


def _redact_ended_rides(items: list[dict[str, Any]], rides: Sequence[Ride]) -> list[dict[str, Any]]:
    """Once a ride has ended, its driver receives only its areas, times and amounts."""
    ended_rides = [(item, ride) for item, ride in zip(items, rides, strict=True) if ride.ended_at]
    coordinates = [point for _, ride in ended_rides for point in (ride.pickup, ride.destination)]
    areas_by_coordinate = dict(zip(coordinates, describe_areas(coordinates), strict=True))
    for item, ride in ended_rides:
        pickup, destination = map(anonymize_coordinate, (ride.pickup, ride.destination))
        replacements = {
            "pickupLat": pickup.lat,
            "pickupLng": pickup.lng,
            "dropLat": destination.lat,
            "dropLng": destination.lng,
            "pickupName": areas_by_coordinate[ride.pickup],
            "destinationName": areas_by_coordinate[ride.destination],
            "pickupArea": None,
            "destinationArea": None,
            "route": [pickup._asdict(), destination._asdict()],
            "riderName": None,
            "riderLeftAt": None,
            "cancelNote": ride.cancel_note if ride.cancelled_by == RideActor.DRIVER else None,
        }
        item.update({key: value for key, value in replacements.items() if key in item})
    return items


class ParticipantRideSchema(RideSummarySchema, EstimateSchema):
    """The fields that both the rider and the driver receive."""

    rider_id = fields.UUID(required=True)
    driver_id = fields.UUID(required=True)
    rider_name = fields.String(required=True, allow_none=True, attribute="rider.name")
    driver = fields.Nested(DriverCardSchema, required=True)
    driver_position = fields.Nested(DriverPositionSchema, required=True, allow_none=True)
    reroute = fields.Nested(ApproachSchema, required=True, allow_none=True)
    passenger_name = fields.String(required=True, allow_none=True)
    passenger_phone = fields.String(required=True, allow_none=True)
    pickup_note = fields.String(required=True, allow_none=True)
    destination_change_count = fields.Integer(required=True)
    acknowledged_change_count = fields.Integer(required=True)
    fare_breakdown = fields.Nested(FareBreakdownSchema, required=True, attribute="fare")
    distance_source = fields.Enum(DistanceSource, by_value=True, required=True, allow_none=True)
    pin_locked_until = fields.DateTime(required=True, allow_none=True)
    remaining_pin_attempts = fields.Integer(required=True)
    cancel_reason = fields.Enum(RideCancelReason, by_value=True, required=True, allow_none=True)
    cancel_note = fields.String(required=True, allow_none=True)
    offer_expires_at = fields.DateTime(required=True)
    accepted_at = fields.DateTime(required=True, allow_none=True, attribute="assigned_at")
    arrived_at = fields.DateTime(required=True, allow_none=True)
    no_show_allowed_at = fields.DateTime(required=True, allow_none=True)
    started_at = fields.DateTime(required=True, allow_none=True)
    dropped_off_at = fields.DateTime(required=True, allow_none=True)
    driver_silent_since = fields.DateTime(required=True, allow_none=True)


class RiderRideSchema(ParticipantRideSchema):
    viewer_role = ViewerRole(Role.RIDER)
    search_id = fields.UUID(required=True, allow_none=True)
    next_ride_id = fields.UUID(required=True, allow_none=True)
    is_call_allowed = fields.Boolean(required=True)
    acknowledged_fare_lbp = fields.Integer(required=True)
    pin = fields.String(required=True)
    driver_phone = fields.String(required=True, allow_none=True)
    approach = fields.Nested(
        ApproachSchema, required=True, allow_none=True, attribute="assigned_approach"
    )
    rating = fields.Integer(required=True, allow_none=True)
    safety_check_reason = fields.Enum(TripAnomaly, by_value=True, required=True, allow_none=True)
    safety_check_at = fields.DateTime(required=True, allow_none=True)
    share_token = fields.String(required=True, allow_none=True)
    share_expires_at = fields.DateTime(required=True, allow_none=True)


class DriverRideSchema(ParticipantRideSchema):
    viewer_role = ViewerRole(Role.DRIVER)
    est_fare_lbp = fields.Integer(required=True, attribute="driver_est_fare_lbp")
    chat_expires_at = fields.DateTime(
        required=True, allow_none=True, attribute="driver_chat_expires_at"
    )
    approach = fields.Nested(ApproachSchema, required=True, allow_none=True)
    rider_phone = fields.String(required=True, allow_none=True, attribute="rider.phone")

    @post_dump(pass_original=True)
    def redact_ended_ride(self, data: dict[str, Any], ride: Ride, **_: Any) -> dict[str, Any]:
        return _redact_ended_rides([data], [ride])[0]

    @post_dump(pass_original=True)
    def hide_contact_details(self, data: dict[str, Any], ride: Ride, **_: Any) -> dict[str, Any]:
        """Send these fields only while assigned, and `riderPhone` only if `is_call_allowed`."""
        if ride.state not in ASSIGNED_RIDE_STATES or ride.rider_left_at:
            return data | dict.fromkeys(
                ["riderPhone", "passengerName", "passengerPhone", "pickupNote"]
            )
        return data if ride.is_call_allowed else data | {"riderPhone": None}


class ActiveRideSchema(Schema):
    ride = fields.Nested(RiderRideSchema, required=True, allow_none=True)


class RidePageSchema(PageSchema):
    items = fields.List(fields.Nested(RideSummarySchema), required=True)


class DriverRidePageSchema(RidePageSchema):
    @post_dump(pass_original=True)
    def redact_items(self, data: dict[str, Any], page: Page[Ride], **_: Any) -> dict[str, Any]:
        return data | {"items": _redact_ended_rides(data["items"], page.items)}


class ShareLinkSchema(Schema):
    url = fields.String(required=True)


class SharedTripSchema(Schema):
    version = fields.Integer(required=True)
    state = fields.Enum(RideState, by_value=True, required=True)
    rider_name = fields.String(required=True, allow_none=True, attribute="traveler_name")
    driver = fields.Nested(DriverCardSchema, required=True)
    driver_position = fields.Nested(DriverPositionSchema, required=True, allow_none=True)
    reroute = fields.Nested(ApproachSchema, required=True, allow_none=True)
    pickup = fields.Nested(CoordinateSchema, required=True)
    destination = fields.Nested(CoordinateSchema, required=True)
    pickup_name = fields.Nested(LocalizedTextSchema, required=True)
    destination_name = fields.Nested(LocalizedTextSchema, required=True)
    route = Path(required=True, attribute="trip.path")
    approach = fields.Nested(
        ApproachSchema, required=True, allow_none=True, attribute="assigned_approach"
    )
    started_at = fields.DateTime(required=True, allow_none=True)
    rider_left_at = fields.DateTime(required=True, allow_none=True)
    ended_at = fields.DateTime(required=True, allow_none=True)

    @post_dump(pass_original=True)
    def hide_expired_position(self, data: dict[str, Any], ride: Ride, **_: Any) -> dict[str, Any]:
        """Hide the recalculated routes too, because they start at the driver's position."""
        if ride.has_position_sharing_expired:
            return data | {"driverPosition": None, "approach": None, "reroute": None}
        return data
