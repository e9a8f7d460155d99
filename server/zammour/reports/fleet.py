"""Where the online drivers and the jobs without a driver are now."""

from collections import Counter
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

import msgspec
from celery import shared_task
from sqlalchemy import select

from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.deliveries.models import DeliveryOrder, DeliveryState
from zammour.dispatch.availability import filter_present_drivers
from zammour.dispatch.models import Offer, OfferState
from zammour.drivers.live_positions import load_tracks
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.reports.totals import Town, find_towns
from zammour.rides.models import Ride, RideState
from zammour.stores.models import Store

ONLINE_COUNTS_KEY = "reports:online_counts"
ONLINE_COUNTS_INTERVAL_SECONDS = 30


class MarkerState(StrEnum):
    FREE = "free"
    ON_RIDE = "on_ride"
    DELIVERING = "delivering"
    WAITING = "waiting"


class Marker(NamedTuple):
    # The ID of a free driver, or else of the job.
    subject_id: UUID
    state: MarkerState
    coordinate: Coordinate


def list_driver_markers() -> list[Marker]:
    """A driver on a job stays at the last known position, however old that is."""
    is_current = (Offer.driver_id == DriverProfile.user_id) & (Offer.state == OfferState.ACCEPTED)
    rows = db.session.execute(
        select(
            DriverProfile.user_id,
            DriverProfile.last_lat,
            DriverProfile.last_lng,
            Offer.ride_id,
            Offer.delivery_id,
        )
        .outerjoin(Offer, is_current)
        .where((DriverProfile.status != DriverStatus.OFFLINE) | Offer.id.is_not(None))
    ).all()
    idle_ids = [row.user_id for row in rows if not (row.ride_id or row.delivery_id)]
    present_ids = set(filter_present_drivers(idle_ids))
    tracks = load_tracks([row.user_id for row in rows])

    markers = []
    for driver_id, lat, lng, ride_id, delivery_id in rows:
        if track := tracks.get(driver_id):
            lat, lng = track.fix.coordinate
        if lat is None or lng is None:
            continue
        if ride_id:
            markers.append(Marker(ride_id, MarkerState.ON_RIDE, Coordinate(lat, lng)))
        elif delivery_id:
            markers.append(Marker(delivery_id, MarkerState.DELIVERING, Coordinate(lat, lng)))
        elif driver_id in present_ids:
            markers.append(Marker(driver_id, MarkerState.FREE, Coordinate(lat, lng)))
    return markers


def list_request_markers() -> list[Marker]:
    """Return the pickup of each job that is waiting for a driver."""
    rides = select(Ride.id, Ride.pickup_lat, Ride.pickup_lng).where(
        Ride.ended_at.is_(None), Ride.state == RideState.REQUESTED
    )
    orders = (
        select(DeliveryOrder.id, Store.lat, Store.lng)
        .join(Store)
        .where(DeliveryOrder.ended_at.is_(None), DeliveryOrder.state == DeliveryState.SEARCHING)
    )
    return [
        Marker(job_id, MarkerState.WAITING, Coordinate(lat, lng))
        for job_id, lat, lng in db.session.execute(rides.union_all(orders))
    ]


def load_online_counts() -> Counter[Town]:
    """Return the worker's counts if they are recent, because counting reads every driver."""
    document: Any = get_redis().get(ONLINE_COUNTS_KEY)
    if document is None:
        return _count_online_drivers()
    return Counter(dict(msgspec.json.decode(document, type=list[tuple[Town, int]])))


@shared_task
def store_online_counts() -> None:
    document = msgspec.json.encode(list(_count_online_drivers().items()))
    get_redis().set(ONLINE_COUNTS_KEY, document, ex=2 * ONLINE_COUNTS_INTERVAL_SECONDS)


def _count_online_drivers() -> Counter[Town]:
    return Counter(find_towns([marker.coordinate for marker in list_driver_markers()]))
