"""A driver's position on a job, with an ETA that needs no route search."""

from datetime import UTC, datetime
from functools import lru_cache
from math import cos, radians
from typing import NamedTuple
from uuid import UUID

import shapely

from zammour.core.coordinates import EARTH_RADIUS_METERS, Coordinate
from zammour.drivers.live_positions import load_tracks
from zammour.drivers.tracks import Track
from zammour.geo.routing import OFF_ROAD_METERS_PER_SECOND, Route

# One for each job in progress.
CACHED_PATH_COUNT = 2_000
METERS_PER_DEGREE = EARTH_RADIUS_METERS * radians(1)


class DriverPosition(NamedTuple):
    lat: float
    lng: float
    heading: int | None
    recorded_at: datetime
    eta_seconds: int


def find_driver_position(driver_id: UUID | None, route: Route | None) -> DriverPosition | None:
    """Return the live position of a driver who is on `route`, if both exist."""
    if driver_id is None or route is None:
        return None
    track = load_tracks([driver_id]).get(driver_id)
    return build_driver_position(track, route) if track else None


def build_driver_position(track: Track, route: Route) -> DriverPosition:
    coordinate = track.fix.coordinate
    return DriverPosition(
        lat=coordinate.lat,
        lng=coordinate.lng,
        heading=track.heading,
        recorded_at=datetime.fromtimestamp(track.fix.timestamp, UTC),
        eta_seconds=estimate_remaining_seconds(route, coordinate),
    )


def estimate_remaining_seconds(route: Route, coordinate: Coordinate) -> int:
    """Add the time to rejoin `route` at its nearest point to the time for the rest of it."""
    line, line_meters = _project_path(tuple(route.path))
    point = shapely.points(_project_coordinate(coordinate, route.path[0]))
    remaining_fraction = 1 - line.project(point) / line_meters if line_meters else 0
    off_route_seconds = line.distance(point) / OFF_ROAD_METERS_PER_SECOND
    return round(route.duration_seconds * remaining_fraction + off_route_seconds)


@lru_cache(CACHED_PATH_COUNT)
def _project_path(path: tuple[Coordinate, ...]) -> tuple[shapely.LineString, float]:
    line = shapely.linestrings([_project_coordinate(coordinate, path[0]) for coordinate in path])
    return line, line.length


def _project_coordinate(coordinate: Coordinate, origin: Coordinate) -> tuple[float, float]:
    """Return the metres east and north of `origin`. For one point, NumPy would take far longer."""
    east_degrees = (coordinate.lng - origin.lng) * cos(radians(origin.lat))
    return east_degrees * METERS_PER_DEGREE, (coordinate.lat - origin.lat) * METERS_PER_DEGREE
