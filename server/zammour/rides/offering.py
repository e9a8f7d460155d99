"""Offers a ride to a driver, expires the request, and continues the search with the next one."""

from collections.abc import Iterable
from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, inspect, select

from zammour.core.auth.account_locks import try_lock_account
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.runtime.task_queue import enqueue_task
from zammour.core.storage.database import db
from zammour.core.storage.transactions import insert_row, select_for_update
from zammour.dispatch.assignment_cache import Assignment
from zammour.dispatch.availability import MAX_NEARBY_DRIVERS, AvailableDriver
from zammour.dispatch.job_requests import JobRequest, publish_job_request
from zammour.dispatch.models import Offer, OfferState
from zammour.dispatch.nearby_drivers import list_nearby_drivers
from zammour.dispatch.offers import calculate_offer_deadline, create_offer
from zammour.geo.places.reverse_geocoding import describe_area
from zammour.geo.routing import find_route
from zammour.rides.ending import end_ride
from zammour.rides.models import Ride, RideState
from zammour.rides.notifications import notify_ride_participants, publish_ride

# A search ends if its request is expired this late, as when the worker was down.
MAX_SEARCH_DELAY = timedelta(minutes=2)

# The attributes that every ride of a search shares.
BOOKING_ATTRIBUTES = (
    *("rider_id", "search_id", "pin", "passenger_name", "passenger_phone", "pickup_note"),
    *("pickup_lat", "pickup_lng", "pickup_name", "pickup_area"),
    *("drop_lat", "drop_lng", "destination_name", "destination_area"),
    *("trip", "tariff", "lbp_per_usd", "distance_meters", "est_fare_lbp"),
)


def offer_ride(ride: Ride, drivers: Iterable[AvailableDriver]) -> bool:
    """Insert `ride` for the first of `drivers` who is still free. Return False if none is."""
    for driver in drivers:
        ride.driver_id = driver.id
        ride.approach = find_route(driver.coordinate, ride.pickup)
        ride.offer_expires_at = calculate_offer_deadline()
        insert_row(ride)
        if offer := create_offer(driver.id, ride.offer_expires_at, ride_id=ride.id):
            publish_job_request(build_ride_request(ride, offer))
            publish_ride(ride)
            timeout_seconds = get_settings().offer_timeout_seconds
            enqueue_task(expire_ride_requests, countdown_seconds=timeout_seconds)
            return True
    if inspect(ride).persistent:
        db.session.delete(ride)
    return False


def continue_search(ended_ride: Ride) -> None:
    """If `ended_ride` belongs to a search, request the nearest driver whom it has not tried."""
    is_recent = get_now() - ended_ride.offer_expires_at < MAX_SEARCH_DELAY
    if not (ended_ride.search_id and is_recent and try_lock_account(ended_ride.rider_id)):
        return
    statement = select(Ride.driver_id).filter_by(
        rider_id=ended_ride.rider_id, search_id=ended_ride.search_id
    )
    requested_ids = set(db.session.scalars(statement))
    if len(requested_ids) >= MAX_NEARBY_DRIVERS:
        return
    drivers = list_nearby_drivers(ended_ride.rider, ended_ride.pickup)
    next_ride = Ride(**{name: getattr(ended_ride, name) for name in BOOKING_ATTRIBUTES})
    if offer_ride(next_ride, [driver for driver in drivers if driver.id not in requested_ids]):
        ended_ride.next_ride_id = next_ride.id


def expire_overdue_rides(*conditions: ColumnElement[bool], skip_locked: bool = False) -> None:
    """Expire the requested rides that match `conditions` and are past `offer_expires_at`."""
    statement = (
        select_for_update(Ride, skip_locked=skip_locked)
        .where(
            *conditions,
            Ride.ended_at.is_(None),  # Lets PostgreSQL use the index ix_rides_active.
            Ride.is_request_overdue,
        )
        .order_by(Ride.id)
    )
    for ride in db.session.scalars(statement).all():
        end_ride(ride, RideState.EXPIRED, OfferState.EXPIRED)
        continue_search(ride)
        notify_ride_participants(ride)


@shared_task
def expire_ride_requests() -> None:
    """Expire overdue requests. offer_ride enqueues this task for the ride's deadline."""
    # An HTTP request can hold one ride's lock while it waits for an offer that this task has
    # locked. Waiting for that ride would deadlock, so apply_job_deadlines expires it later.
    expire_overdue_rides(skip_locked=True)


def build_ride_request(ride: Ride, offer: Offer) -> JobRequest:
    assert ride.approach, f"Ride {ride.id} in state {ride.state} has no approach"
    return JobRequest(
        offer=offer,
        fare_lbp=ride.est_fare_lbp,
        lbp_per_usd=ride.lbp_per_usd,
        distance_meters=ride.distance_meters,
        pickup_name=ride.pickup_name,
        destination_name=ride.destination_name,
        pickup_area=ride.pickup_area or describe_area(ride.pickup),
        destination_area=ride.destination_area or describe_area(ride.destination),
        approach=ride.approach,
        trip=ride.trip,
    )


def build_ride_assignment(ride: Ride) -> Assignment:
    return Assignment(
        ride_id=str(ride.id),
        trace_start_timestamp=ride.started_at.timestamp() if ride.started_at else None,
        has_rider_left=ride.rider_left_at is not None,
        has_new_destination=ride.destination_change_count > ride.acknowledged_change_count,
        watcher_id=str(ride.rider_id),
        tracked_route=ride.tracked_route,
    )
