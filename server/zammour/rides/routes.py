from typing import Any
from uuid import UUID

from flask import Response, jsonify

from zammour.core.auth.access import (
    Role,
    allow_anonymous,
    get_current_user,
    require_role,
    require_user,
)
from zammour.core.coordinates import Coordinate
from zammour.core.http.api import Blueprint
from zammour.core.http.idempotency import make_idempotent
from zammour.core.http.schemas import CoordinateSchema
from zammour.rides import (
    booking,
    cancellation,
    deadlines,
    destination_changes,
    driver_steps,
    estimates,
    queries,
    rating,
    schemas,
    sharing,
)
from zammour.rides.models import Ride, RideActor
from zammour.rides.notifications import driver_ride_schema, rider_ride_schema

RIDE_FOR_CALLER = {"oneOf": [schemas.RiderRideSchema, schemas.DriverRideSchema]}

blueprint = Blueprint("rides", __name__)
rider_page_schema = schemas.RidePageSchema()
driver_page_schema = schemas.DriverRidePageSchema()


@blueprint.post("/estimates")
@require_role(None, lock_mode=None)  # Its only write, a QuotedTariff, does not refer to the user.
@blueprint.arguments(schemas.EstimateRequestSchema)
@blueprint.response(200, schemas.EstimateSchema)
def estimate_ride(body: dict[str, Any]) -> estimates.Estimate:
    """Get the route, the estimated fare and the fare cap of a trip."""
    return estimates.quote_ride(get_current_user().id, **body)


@blueprint.post("/rides")
@require_user
@make_idempotent
@blueprint.arguments(schemas.RideRequestSchema)
@blueprint.response(201, schemas.RiderRideSchema)
def create_ride(body: dict[str, Any]) -> Ride:
    """Request one driver or, with a null driverId, the nearest drivers in turn."""
    return booking.request_ride(get_current_user(), **body)


@blueprint.get("/rides")
@require_user
@blueprint.arguments(schemas.RideHistoryQuerySchema, location="query")
@blueprint.response(200, schemas.RidePageSchema)
def list_rides(query: dict[str, Any]) -> Response:
    """List the caller's accepted rides as a rider or as a driver, newest first."""
    page = queries.list_ride_history(get_current_user(), **query)
    deadlines.apply_ride_deadlines(page.items)
    is_driver = query["role"] == RideActor.DRIVER
    return jsonify((driver_page_schema if is_driver else rider_page_schema).dump(page))


@blueprint.get("/rides/active")
@require_user
@blueprint.response(200, schemas.ActiveRideSchema)
def get_active_ride() -> dict[str, Any]:
    """Get the caller's active ride as a rider, if any."""
    return {"ride": booking.find_active_ride(get_current_user())}


@blueprint.get("/rides/<uuid:ride_id>")
@require_user
@blueprint.response(200, RIDE_FOR_CALLER)
def get_ride(ride_id: UUID) -> Response:
    """Get a ride. Only its rider receives the PIN."""
    return _serialize_for_caller(booking.get_current_ride(ride_id, get_current_user()))


@blueprint.post("/rides/<uuid:ride_id>/accept")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverRideSchema)
def accept_ride_offer(ride_id: UUID) -> Ride:
    """Accept a ride request."""
    return driver_steps.accept_ride(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/decline")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverRideSchema)
def decline_ride_offer(ride_id: UUID) -> Ride:
    """Decline a ride request."""
    return cancellation.decline_ride(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/arrive")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverRideSchema)
def arrive_at_pickup(ride_id: UUID) -> Ride:
    """Report that the driver is at the pickup."""
    return driver_steps.arrive_at_pickup(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/pin")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.RidePinSchema)
@blueprint.response(200, schemas.DriverRideSchema)
def submit_ride_pin(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Start the trip with the rider's PIN."""
    return driver_steps.start_ride(ride_id, get_current_user(), **body)


@blueprint.put("/rides/<uuid:ride_id>/call-permission")
@require_user
@blueprint.arguments(schemas.CallPermissionSchema)
@blueprint.response(200, schemas.RiderRideSchema)
def set_call_permission(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Give the driver the rider's phone number for this ride, or withdraw it."""
    return booking.set_call_permission(ride_id, get_current_user(), **body)


@blueprint.get("/rides/<uuid:ride_id>/destination/estimate")
@require_user
@blueprint.arguments(CoordinateSchema, location="query")
@blueprint.response(200, schemas.EstimateSchema)
def estimate_destination_change(destination: Coordinate, ride_id: UUID) -> estimates.Estimate:
    """Get the estimate for the distance driven so far plus the route to a new destination."""
    return destination_changes.estimate_destination_change(ride_id, get_current_user(), destination)


@blueprint.post("/rides/<uuid:ride_id>/destination")
@require_user
@blueprint.arguments(schemas.DestinationChangeSchema)
@blueprint.response(200, schemas.RiderRideSchema)
def change_ride_destination(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Change the destination, the estimate and the fare cap, as the rider."""
    return destination_changes.change_destination(ride_id, get_current_user(), **body)


@blueprint.post("/rides/<uuid:ride_id>/destination/acknowledge")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.DestinationAcknowledgementSchema)
@blueprint.response(200, schemas.DriverRideSchema)
def acknowledge_destination(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Report how many changes of destination the driver's phone has received."""
    return destination_changes.acknowledge_destination(ride_id, get_current_user(), **body)


@blueprint.post("/rides/<uuid:ride_id>/dropoff")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverRideSchema)
def drop_off_rider(ride_id: UUID) -> Ride:
    """Fix the final fare from the fixes uploaded so far."""
    return driver_steps.drop_off_rider(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/resume")
@require_role(Role.DRIVER)
@blueprint.response(200, schemas.DriverRideSchema)
def resume_ride(ride_id: UUID) -> Ride:
    """Undo a drop-off, unless the ride has ended or the rider has left it."""
    return driver_steps.resume_ride(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/complete")
@require_role(Role.DRIVER)
@blueprint.arguments(schemas.RideCompletionSchema, required=False)
@blueprint.response(200, schemas.DriverRideSchema)
def complete_ride(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Confirm that the cash was collected. Without a drop-off, the ride costs the estimate."""
    return driver_steps.complete_ride(ride_id, get_current_user(), **body)


@blueprint.post("/rides/<uuid:ride_id>/cancel")
@require_user
@blueprint.arguments(schemas.RideCancellationSchema, required=False)
@blueprint.response(200, RIDE_FOR_CALLER)
def cancel_booked_ride(body: dict[str, Any], ride_id: UUID) -> Response:
    """Cancel a ride that has not started, as its rider or its driver."""
    return _serialize_for_caller(cancellation.cancel_ride(ride_id, get_current_user(), **body))


@blueprint.post("/rides/<uuid:ride_id>/release-driver")
@require_user
@blueprint.response(200, schemas.RiderRideSchema)
def release_ride_driver(ride_id: UUID) -> Ride:
    """Cancel an unstarted ride whose driver is silent, in order to choose another driver."""
    return deadlines.release_silent_driver(ride_id, get_current_user())


@blueprint.post("/rides/<uuid:ride_id>/rating")
@require_user
@blueprint.arguments(schemas.RideRatingSchema)
@blueprint.response(200, schemas.RiderRideSchema)
def rate_ride(body: dict[str, Any], ride_id: UUID) -> Ride:
    """Rate a completed ride, once."""
    return rating.rate_ride(ride_id, get_current_user(), **body)


@blueprint.post("/rides/<uuid:ride_id>/share")
@require_user
@blueprint.response(200, schemas.ShareLinkSchema)
def share_ride(ride_id: UUID) -> dict[str, Any]:
    """Get the public tracking link of an active ride."""
    return {"url": sharing.create_share_url(ride_id, get_current_user())}


@blueprint.get("/shared-trips/<token>")
@allow_anonymous
@blueprint.response(200, schemas.SharedTripSchema)
def get_shared_trip(token: str) -> Ride:
    """Get the public view of a shared ride, until one hour after its end."""
    return sharing.get_shared_ride(token)


def _serialize_for_caller(ride: Ride) -> Response:
    is_rider = get_current_user().id == ride.rider_id
    return jsonify((rider_ride_schema if is_rider else driver_ride_schema).dump(ride))
