"""Routes and travel times for a tuk-tuk."""

from collections.abc import Sequence
from dataclasses import dataclass

from zammour.core.config import get_settings
from zammour.core.coordinates import Coordinate, calculate_distance_meters

OFF_ROAD_SPEED_METERS_PER_SECOND = 20 / 3.6


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    path: list[Coordinate]
    is_approximate: bool


def find_route(start: Coordinate, end: Coordinate, *, ignore_one_way: bool = False) -> Route:
    meters = calculate_distance_meters(start, end) * get_settings().off_road_distance_factor
    seconds = meters / OFF_ROAD_SPEED_METERS_PER_SECOND
    return Route(round(meters), round(seconds), [start, end], is_approximate=True)


def estimate_durations(origins: Sequence[Coordinate], destination: Coordinate) -> list[int]:
    """Return the travel time in seconds from each of `origins` to `destination`."""
    return [find_route(origin, destination).duration_seconds for origin in origins]
