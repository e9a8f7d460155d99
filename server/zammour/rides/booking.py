"""A rider's request to one driver. Reading a ride applies its deadlines."""

import string
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from zammour.accounts.models import User
from zammour.business_settings.service import require_open_bookings
from zammour.core.coordinates import Coordinate
from zammour.core.errors import ConflictError, InvalidInputError
from zammour.core.locales import LocalizedText
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.transactions import insert_row
from zammour.core.text import generate_code
from zammour.dispatch.availability import find_available_driver
from zammour.dispatch.cooldown import enforce_cooldown
from zammour.dispatch.job_requests import publish_job_request
from zammour.dispatch.offers import calculate_offer_deadline, create_offer
from zammour.geo.places.reverse_geocoding import describe_location
from zammour.geo.routing import find_route
from zammour.rides.deadlines import apply_ride_deadlines
from zammour.rides.ending import expire_overdue_rides
from zammour.rides.estimates import price_booking
from zammour.rides.models import PIN_LENGTH, Ride, RideActor
from zammour.rides.notifications import publish_ride
from zammour.rides.offering import build_ride_request
from zammour.rides.queries import get_ride, list_active_rides
from zammour.rides.tasks import expire_ride_requests

MAX_CANCELLATIONS = 12
MAX_CANCELLATIONS_PER_DRIVER = 5


def request_ride(
    rider: User,
    driver_id: UUID,
    pickup: Coordinate,
    destination: Coordinate,
    pickup_name: LocalizedText | None = None,
    destination_name: LocalizedText | None = None,
    shown_fare: dict[str, int] | None = None,
) -> Ride:
    require_open_bookings()
    if driver_id == rider.id:
        raise InvalidInputError("self_booking", "driverId must differ from the rider's ID")
    _enforce_cooldowns(rider.id, driver_id)
    estimate = price_booking(rider.id, pickup, destination, shown_fare)
    if find_active_ride(rider):
        raise _build_active_ride_error(rider.id)
    driver = find_available_driver(driver_id, pickup)
    if driver is None:
        raise _build_unavailable_error(driver_id)

    ride = Ride(
        rider_id=rider.id,
        driver_id=driver_id,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        drop_lat=destination.lat,
        drop_lng=destination.lng,
        pickup_name=pickup_name or describe_location(pickup).name,
        destination_name=destination_name or describe_location(destination).name,
        trip=estimate.trip,
        approach=find_route(driver.coordinate, pickup),
        tariff=estimate.tariff,
        lbp_per_usd=estimate.lbp_per_usd,
        distance_meters=estimate.distance_meters,
        est_fare_lbp=estimate.est_fare_lbp,
        pin=generate_code(PIN_LENGTH, string.digits),
        offer_expires_at=calculate_offer_deadline(),
    )
    _insert_and_offer_ride(ride)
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


def _enforce_cooldowns(rider_id: UUID, driver_id: UUID) -> None:
    is_cancellation = (Ride.rider_id == rider_id) & (Ride.cancelled_by == RideActor.RIDER)
    has_same_driver = Ride.driver_id == driver_id
    enforce_cooldown(Ride, is_cancellation, MAX_CANCELLATIONS)
    enforce_cooldown(Ride, is_cancellation & has_same_driver, MAX_CANCELLATIONS_PER_DRIVER)


def _insert_and_offer_ride(ride: Ride) -> None:
    """Raise ConflictError if a concurrent request took the rider's or driver's unique index."""
    try:
        insert_row(ride)
    except IntegrityError as error:
        raise _build_active_ride_error(ride.rider_id) from error
    offer = create_offer(ride.driver_id, ride.offer_expires_at, ride_id=ride.id)
    if offer is None:
        raise _build_unavailable_error(ride.driver_id)
    publish_job_request(build_ride_request(ride, offer))
    publish_ride(ride)
    enqueue_task(expire_ride_requests, countdown_seconds=get_settings().offer_timeout_seconds)


def _build_active_ride_error(rider_id: UUID) -> ConflictError:
    return ConflictError("ride_already_active", f"Rider {rider_id} already has an active ride")


def _build_unavailable_error(driver_id: UUID) -> ConflictError:
    return ConflictError("driver_unavailable", f"Driver {driver_id} is not available near pickup")
