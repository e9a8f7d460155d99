"""A driver is available when online, recently seen, and without an open offer."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func, select
from sqlalchemy.orm import contains_eager

from zammour.accounts.models import User
from zammour.core.access import Role
from zammour.core.clock import get_now
from zammour.core.config import get_settings
from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.database import db
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer
from zammour.dispatch.offers import IS_OVERDUE
from zammour.drivers.live_positions import filter_seen_drivers, find_nearest_driver_ids, load_tracks
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.geo.coverage import is_covered
from zammour.geo.routing import estimate_durations

MAX_NEARBY_DRIVERS = 20
# Three decimals are about 100 m.
PUBLIC_COORDINATE_DECIMALS = 3

CANDIDATES = (
    func.unnest(bindparam("driver_ids", type_=ARRAY(Uuid)))
    .table_valued("driver_id", with_ordinality="position")
    .render_derived()
)
HAS_OPEN_OFFER = exists().where(
    Offer.driver_id == DriverProfile.user_id,
    Offer.state.in_(OPEN_OFFER_STATES),
    ~IS_OVERDUE,
)
AVAILABLE_PROFILES_STATEMENT = (
    select(DriverProfile)
    .join(CANDIDATES, CANDIDATES.c.driver_id == DriverProfile.user_id)
    .join(DriverProfile.user)
    .options(contains_eager(DriverProfile.user))
    .where(
        DriverProfile.status == DriverStatus.ONLINE,
        User.roles.contains([Role.DRIVER]),
        ~HAS_OPEN_OFFER,
    )
    .order_by(CANDIDATES.c.position)
    .limit(MAX_NEARBY_DRIVERS)
)


class AvailableDriver(NamedTuple):
    profile: DriverProfile
    coordinate: Coordinate
    heading: int | None


class NearbyDriver(NamedTuple):
    profile: DriverProfile
    lat: float
    lng: float
    heading: int | None
    eta_seconds: int


def list_nearby_drivers(rider: User, pickup: Coordinate) -> list[NearbyDriver]:
    """Return the drivers whom `rider` can request, by road ETA, with rounded positions."""
    if not is_covered(pickup):
        return []
    drivers = find_available_drivers(pickup, excluded_ids={rider.id})
    durations = estimate_durations([driver.coordinate for driver in drivers], pickup)
    nearby_drivers = [
        NearbyDriver(
            profile=driver.profile,
            lat=round(driver.coordinate.lat, PUBLIC_COORDINATE_DECIMALS),
            lng=round(driver.coordinate.lng, PUBLIC_COORDINATE_DECIMALS),
            heading=driver.heading,
            eta_seconds=duration_seconds,
        )
        for driver, duration_seconds in zip(drivers, durations, strict=True)
    ]
    return sorted(nearby_drivers, key=lambda driver: driver.eta_seconds)


def find_available_drivers(
    pickup: Coordinate, excluded_ids: Collection[UUID]
) -> list[AvailableDriver]:
    """Return up to MAX_NEARBY_DRIVERS within the search radius, nearest first."""
    radius_meters = get_settings().search_radius_meters
    candidate_count = 2 * MAX_NEARBY_DRIVERS
    while True:
        candidate_ids = find_nearest_driver_ids(pickup, radius_meters, candidate_count)
        drivers = _filter_available_drivers(
            [driver_id for driver_id in candidate_ids if driver_id not in excluded_ids]
        )
        if len(drivers) >= MAX_NEARBY_DRIVERS or len(candidate_ids) < candidate_count:
            return drivers
        candidate_count *= 4


def find_available_driver(driver_id: UUID, pickup: Coordinate) -> AvailableDriver | None:
    """Return that driver, if available and within the search radius of `pickup`."""
    radius_meters = get_settings().search_radius_meters
    for driver in _filter_available_drivers([driver_id]):
        if calculate_distance_meters(driver.coordinate, pickup) <= radius_meters:
            return driver
    return None


def _filter_available_drivers(driver_ids: Sequence[UUID]) -> list[AvailableDriver]:
    """Return the first MAX_NEARBY_DRIVERS available drivers, in the order of `driver_ids`."""
    since_timestamp = get_now().timestamp() - get_settings().driver_presence_seconds
    seen_ids = filter_seen_drivers(driver_ids, since_timestamp)
    if not seen_ids:
        return []
    profiles = db.session.scalars(AVAILABLE_PROFILES_STATEMENT, {"driver_ids": seen_ids}).all()
    tracks = load_tracks([profile.user_id for profile in profiles])
    return [
        AvailableDriver(profile, track.fix.coordinate, track.heading)
        for profile in profiles
        if (track := tracks.get(profile.user_id))
    ]
