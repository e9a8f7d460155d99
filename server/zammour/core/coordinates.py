from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_000
KMH_PER_METER_PER_SECOND = 3.6


class Coordinate(NamedTuple):
    lat: float
    lng: float


def calculate_distance_meters(start: Coordinate, end: Coordinate) -> float:
    """Return the great-circle distance between `start` and `end`."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))
