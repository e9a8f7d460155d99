"""A rider's booking. Reading a ride applies its deadlines."""

import string
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from zammour.accounts.models import User
from zammour.accounts.phone_numbers import normalize_phone
from zammour.business_settings.service import require_open_bookings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError, InvalidInputError
from zammour.core.locales import LocalizedText
from zammour.core.text import generate_code
from zammour.dispatch.availability import AvailableDriver, find_available_driver
from zammour.dispatch.blocks import fetch_blocked_driver_ids
from zammour.dispatch.cooldown import enforce_cooldown
from zammour.dispatch.job_states import require_job_state
from zammour.dispatch.nearby_drivers import list_nearby_drivers
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.rides.deadlines import apply_ride_deadlines
from zammour.rides.estimates import estimate_booking
from zammour.rides.models import ASSIGNED_RIDE_STATES, PIN_LENGTH, Ride, RideActor
from zammour.rides.notifications import publish_ride
from zammour.rides.offering import expire_overdue_rides, offer_ride
from zammour.rides.queries import get_ride, list_active_rides, lock_ride_as

MAX_CANCELLATIONS = 12
MAX_CANCELLATIONS_PER_DRIVER = 5


def request_ride(
    rider: User,
    driver_id: UUID | None,
    pickup: Coordinate,
    destination: Coordinate,
    pickup_name: LocalizedText | None = None,
    destination_name: LocalizedText | None = None,
    shown_fare: dict[str, int] | None = None,
    pickup_note: str | None = None,
    passenger: dict[str, str] | None = None,
) -> Ride:
    """Request `driver_id`, or start a search from the nearest driver if it is None."""
    require_open_bookings()
    if driver_id == rider.id:
        raise InvalidInputError("self_booking", "driverId must differ from the rider's ID")
    drivers = _list_candidate_drivers(rider, driver_id, pickup)
    _enforce_cooldowns(rider.id, drivers[0].id if drivers else driver_id)
    estimate = estimate_booking(rider.id, pickup, destination, shown_fare)
    if find_active_ride(rider):
        raise _build_active_ride_error(rider.id)

    pickup_address = describe_location(pickup, pickup_name)
    destination_address = describe_location(destination, destination_name)
    ride = Ride(
        rider_id=rider.id,
        search_id=None if driver_id else uuid4(),
        pickup_note=pickup_note or None,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        drop_lat=destination.lat,
        drop_lng=destination.lng,
        pickup_name=pickup_address.name,
        pickup_area=pickup_address.area,
        destination_name=destination_address.name,
        destination_area=destination_address.area,
        trip=estimate.trip,
        tariff=estimate.tariff,
        lbp_per_usd=estimate.lbp_per_usd,
        distance_meters=estimate.distance_meters,
        est_fare_lbp=estimate.est_fare_lbp,
        pin=generate_code(PIN_LENGTH, string.digits),
    )
    if passenger:
        ride.passenger_name = passenger["name"]
        ride.passenger_phone = normalize_phone(passenger["phone"], allow_landline=True)
    try:
        is_offered = offer_ride(ride, drivers)
    except IntegrityError as error:  # A concurrent request took uq_rides_active_rider_id.
        raise _build_active_ride_error(ride.rider_id) from error
    if not is_offered:
        raise ConflictError("driver_unavailable", "No requested driver is available near pickup")
    return ride


def set_call_permission(ride_id: UUID, rider: User, is_call_allowed: bool) -> Ride:
    ride = lock_ride_as(RideActor.RIDER, ride_id, rider)
    require_job_state(ride, *ASSIGNED_RIDE_STATES)
    ride.is_call_allowed = is_call_allowed
    publish_ride(ride)
    return ride


def get_current_ride(ride_id: UUID, user: User) -> Ride:
    """Like get_ride, but first apply the ride's deadlines."""
    ride = get_ride(ride_id, user)
    apply_ride_deadlines([ride])
    return ride


def find_active_ride(rider: User) -> Ride | None:
    expire_overdue_rides(Ride.rider_id == rider.id)
    rides = [ride for ride in list_active_rides(rider) if ride.rider_id == rider.id]
    apply_ride_deadlines(rides)
    return next((ride for ride in rides if ride.ended_at is None), None)


def _enforce_cooldowns(rider_id: UUID, driver_id: UUID | None) -> None:
    is_cancellation = (Ride.rider_id == rider_id) & (Ride.cancelled_by == RideActor.RIDER)
    has_same_driver = Ride.driver_id == driver_id
    enforce_cooldown(Ride, is_cancellation, MAX_CANCELLATIONS)
    enforce_cooldown(Ride, is_cancellation & has_same_driver, MAX_CANCELLATIONS_PER_DRIVER)


def _list_candidate_drivers(
    rider: User, driver_id: UUID | None, pickup: Coordinate
) -> Sequence[AvailableDriver]:
    if driver_id is None:
        return list_nearby_drivers(rider, pickup)
    driver = find_available_driver(driver_id, pickup)
    return [driver] if driver and driver_id not in fetch_blocked_driver_ids(rider.id) else []


def _build_active_ride_error(rider_id: UUID) -> ConflictError:
    return ConflictError("ride_already_active", f"Rider {rider_id} already has an active ride")
