"""GPS fixes, and the plausibility rules that billing and live tracking share."""

from typing import NamedTuple

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND, Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings


class Fix(NamedTuple):
    """Fixes sort by `timestamp`, which is in Unix seconds."""

    timestamp: float
    coordinate: Coordinate
    accuracy_meters: float


class GpsLimits(NamedTuple):
    max_accuracy_meters: float
    max_meters_per_second: float
    min_movement_meters: float
    max_gap_seconds: float


def get_gps_limits() -> GpsLimits:
    settings = get_settings()
    return GpsLimits(
        max_accuracy_meters=settings.max_fix_accuracy_meters,
        max_meters_per_second=settings.max_plausible_speed_kmh / KMH_PER_METER_PER_SECOND,
        min_movement_meters=settings.min_movement_meters,
        max_gap_seconds=settings.max_fix_gap_seconds,
    )


def is_accurate(fix: Fix, limits: GpsLimits) -> bool:
    return fix.accuracy_meters <= limits.max_accuracy_meters


def is_reachable(start: Fix, end: Fix, limits: GpsLimits) -> bool:
    """Return whether a vehicle can move from `start` to `end`, allowing for their accuracy."""
    max_travel_meters = (end.timestamp - start.timestamp) * limits.max_meters_per_second
    error_meters = start.accuracy_meters + end.accuracy_meters
    distance_meters = calculate_distance_meters(start.coordinate, end.coordinate)
    return distance_meters <= max_travel_meters + error_meters
