"""A driver is available when online, recently seen, and without an open offer."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func, select

from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer
from zammour.dispatch.offers import IS_OVERDUE
from zammour.drivers.live_positions import filter_seen_drivers, find_nearest_driver_ids, load_tracks
from zammour.drivers.models import DriverProfile, DriverStatus, VehicleColour, calculate_rating

MAX_NEARBY_DRIVERS = 20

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
AVAILABLE_DRIVERS_STATEMENT = (
    select(
        DriverProfile.user_id,
        User.name,
        DriverProfile.plate,
        DriverProfile.vehicle_colour,
        DriverProfile.rating_sum,
        DriverProfile.rating_count,
    )
    .join(CANDIDATES, CANDIDATES.c.driver_id == DriverProfile.user_id)
    .join(DriverProfile.user)
    .where(
        DriverProfile.status == DriverStatus.ONLINE,
        User.roles.contains([Role.DRIVER]),
        ~HAS_OPEN_OFFER,
    )
    .order_by(CANDIDATES.c.position)
    .limit(MAX_NEARBY_DRIVERS)
)


@dataclass
class AvailableDriver:
    id: UUID
    name: str | None
    plate: str
    vehicle_colour: VehicleColour
    rating: float | None
    coordinate: Coordinate
    heading: int | None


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
    rows = db.session.execute(AVAILABLE_DRIVERS_STATEMENT, {"driver_ids": seen_ids}).all()
    tracks = load_tracks([row.user_id for row in rows])
    drivers = []
    for driver_id, name, plate, colour, rating_sum, rating_count in rows:
        if track := tracks.get(driver_id):
            rating = calculate_rating(rating_sum, rating_count)
            coordinate, heading = track.fix.coordinate, track.heading
            drivers.append(
                AvailableDriver(driver_id, name, plate, colour, rating, coordinate, heading)
            )
    return drivers
