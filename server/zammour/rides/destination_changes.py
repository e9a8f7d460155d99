"""A rider's change of destination, which the driver's phone acknowledges when it receives it."""

from uuid import UUID

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError
from zammour.core.locales import LocalizedText
from zammour.dispatch.assignment_cache import invalidate_assignment
from zammour.dispatch.job_states import require_job_state
from zammour.geo.coverage import require_coverage
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.geo.routing import Route, find_route, find_route_from_vehicle
from zammour.rides.estimates import Estimate
from zammour.rides.models import ASSIGNED_RIDE_STATES, Ride, RideActor
from zammour.rides.notifications import notify_destination_changed, publish_ride
from zammour.rides.queries import get_ride, lock_ride_as
from zammour.rides.quote_models import ReplacedQuote
from zammour.rides.traces import measure_driven_route

MAX_DESTINATION_CHANGES = 5


def estimate_destination_change(ride_id: UUID, user: User, destination: Coordinate) -> Estimate:
    ride = get_ride(ride_id, user)
    _require_changeable_destination(ride)
    trip, _ = _route_changed_trip(ride, destination)
    return Estimate(trip, ride.tariff, ride.lbp_per_usd)


def change_destination(
    ride_id: UUID,
    rider: User,
    destination: Coordinate,
    destination_name: LocalizedText | None = None,
) -> Ride:
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    if destination == ride.destination:
        return ride
    _require_changeable_destination(ride)
    trip, ride.reroute = _route_changed_trip(ride, destination)
    estimate = Estimate(trip, ride.tariff, ride.lbp_per_usd)

    replaced_quote = ReplacedQuote(change_count=ride.destination_change_count)
    replaced_quote.copy_quote_from(ride)
    ride.replaced_quotes.append(replaced_quote)
    ride.destination_change_count += 1
    ride.drop_lat, ride.drop_lng = destination
    address = describe_location(destination, destination_name)
    ride.destination_name, ride.destination_area = address.name, address.area
    ride.trip = trip
    ride.distance_meters = estimate.distance_meters
    ride.est_fare_lbp = estimate.est_fare_lbp
    invalidate_assignment(ride.driver_id)
    notify_destination_changed(ride)
    return ride


def acknowledge_destination(ride_id: UUID, driver: User, destination_change_count: int) -> Ride:
    ride = lock_ride_as(RideActor.DRIVER, ride_id, driver)
    change_count = min(destination_change_count, ride.destination_change_count)
    if ride.ended_at is None and change_count > ride.acknowledged_change_count:
        ride.acknowledged_change_count = change_count
        invalidate_assignment(ride.driver_id)
        publish_ride(ride)
    return ride


def restore_acknowledged_quote(ride: Ride) -> None:
    """Restore the last destination and estimate that the driver's phone has received."""
    for quote in ride.replaced_quotes:
        if quote.change_count == ride.acknowledged_change_count:
            ride.copy_quote_from(quote)
            ride.reroute = None


def discard_unacknowledged_changes(ride: Ride) -> None:
    """Like restore_acknowledged_quote, for an open ride whose driver must not be alerted later."""
    restore_acknowledged_quote(ride)
    ride.destination_change_count = ride.acknowledged_change_count


def _require_changeable_destination(ride: Ride) -> None:
    require_job_state(ride, *ASSIGNED_RIDE_STATES)
    if ride.final_fare_lbp is not None:
        raise ConflictError("fare_fixed", f"Ride {ride.id} already has its final fare")
    if ride.destination_change_count >= MAX_DESTINATION_CHANGES:
        raise ConflictError(
            "destination_change_limit_reached",
            f"A ride's destination may change at most {MAX_DESTINATION_CHANGES} times",
        )


def _route_changed_trip(ride: Ride, destination: Coordinate) -> tuple[Route, Route | None]:
    """Return the whole trip to `destination` and, if a part of it has been driven, the rest."""
    require_coverage(destination)
    driven = measure_driven_route(ride)
    if driven is None:
        return find_route(ride.pickup, destination), None
    position = ride.driver_position
    heading = position.heading if position else None
    remaining = find_route_from_vehicle(driven.path[-1], heading, destination)
    trip = Route(
        distance_meters=driven.distance_meters + remaining.distance_meters,
        duration_seconds=driven.duration_seconds + remaining.duration_seconds,
        path=driven.path + remaining.path[1:],
        is_approximate=remaining.is_approximate,
    )
    return trip, remaining
