"""The available drivers, as the rider's driver picker lists them."""

from dataclasses import dataclass

from zammour.accounts.models import User
from zammour.core.coordinates import Coordinate
from zammour.dispatch.availability import AvailableDriver, find_available_drivers
from zammour.dispatch.blocks import fetch_blocked_driver_ids
from zammour.dispatch.demand import record_search
from zammour.dispatch.empty_searches import record_empty_search
from zammour.geo.coverage import is_covered
from zammour.geo.routing import estimate_durations

# Rounding degrees to 3 decimals, about 100 m, hides an unassigned driver's exact position.
PUBLIC_COORDINATE_DECIMALS = 3


@dataclass
class NearbyDriver(AvailableDriver):
    eta_seconds: int

    @property
    def lat(self) -> float:
        return round(self.coordinate.lat, PUBLIC_COORDINATE_DECIMALS)

    @property
    def lng(self) -> float:
        return round(self.coordinate.lng, PUBLIC_COORDINATE_DECIMALS)


def search_nearby_drivers(rider: User, pickup: Coordinate) -> list[NearbyDriver]:
    """Like list_nearby_drivers, but record an empty result for the reports.

    A booking must not call this. Its 409 would roll back the EmptySearch row, and the Redis key
    that deduplicates the rider's searches would remain.
    """
    drivers = list_nearby_drivers(rider, pickup)
    if not drivers and is_covered(pickup):
        record_empty_search(rider.id, pickup)
    return drivers


def list_nearby_drivers(rider: User, pickup: Coordinate) -> list[NearbyDriver]:
    """Return the drivers whom `rider` can request, sorted by road ETA."""
    if not is_covered(pickup):
        return []
    record_search(rider.id, pickup)
    drivers = find_available_drivers(
        pickup, excluded_ids={rider.id, *fetch_blocked_driver_ids(rider.id)}
    )
    durations = estimate_durations([driver.coordinate for driver in drivers], pickup)
    nearby_drivers = [
        NearbyDriver(**vars(driver), eta_seconds=duration_seconds)
        for driver, duration_seconds in zip(drivers, durations, strict=True)
    ]
    return sorted(nearby_drivers, key=lambda driver: driver.eta_seconds)
