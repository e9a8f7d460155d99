"""A driver is available when online, recently seen and located, and without an open offer."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import contains_eager

from zammour.accounts.models import User
from zammour.core.auth.access import Role
from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.dispatch.models import OPEN_OFFER_STATES, Offer
from zammour.drivers.live_positions import (
    filter_located_drivers,
    find_nearest_driver_ids,
    load_tracks,
)
from zammour.drivers.models import DriverProfile, DriverStatus

MAX_NEARBY_DRIVERS = 20


@dataclass
class AvailableDriver:
    id: UUID
    profile: DriverProfile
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


def filter_present_drivers(driver_ids: Sequence[UUID]) -> list[UUID]:
    """Return the drivers who were seen and located recently enough to be listed."""
    now_timestamp, settings = get_now().timestamp(), get_settings()
    return filter_located_drivers(
        driver_ids,
        min_seen_timestamp=now_timestamp - settings.driver_presence_seconds,
        min_fix_timestamp=now_timestamp - settings.max_position_age_seconds,
    )


def _filter_available_drivers(driver_ids: Sequence[UUID]) -> list[AvailableDriver]:
    """Return the first MAX_NEARBY_DRIVERS available drivers, in the order of `driver_ids`."""
    seen_ids = filter_present_drivers(driver_ids)
    profiles = _fetch_idle_profiles(seen_ids)
    idle_ids = [driver_id for driver_id in seen_ids if driver_id in profiles][:MAX_NEARBY_DRIVERS]
    tracks = load_tracks(idle_ids)
    return [
        AvailableDriver(driver_id, profiles[driver_id], track.fix.coordinate, track.heading)
        for driver_id in idle_ids
        if (track := tracks.get(driver_id))
    ]


def _fetch_idle_profiles(driver_ids: Sequence[UUID]) -> dict[UUID, DriverProfile]:
    """Return, by ID, the profiles of drivers who are online, licensed and without an open offer."""
    has_open_offer = exists().where(
        Offer.driver_id == DriverProfile.user_id,
        Offer.state.in_(OPEN_OFFER_STATES),
        ~Offer.is_overdue,
    )
    statement = (
        select(DriverProfile)
        .join(DriverProfile.user)
        .options(contains_eager(DriverProfile.user))
        .where(
            DriverProfile.user_id.in_(driver_ids),
            DriverProfile.status == DriverStatus.ONLINE,
            User.roles.contains([Role.DRIVER]),
            ~has_open_offer,
        )
    )
    profiles = db.session.scalars(statement)
    return {profile.user_id: profile for profile in profiles if not profile.has_expired_licence}
