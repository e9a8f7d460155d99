"""A driver's position on a job, with an ETA that needs no route search."""

from datetime import UTC, datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import shapely

from zammour.core.coordinates import Coordinate
from zammour.drivers.live_positions import load_tracks
from zammour.drivers.tracks import Track
from zammour.geo.projection import project_to_local_meters
from zammour.geo.routing import OFF_ROAD_METERS_PER_SECOND, Route
from zammour.metering.route_following import calculate_corridor_meters
from zammour.pricing.fixes import Fix

# Every fix of a job is projected onto the same path, so `_project_path` needs one cache entry for
# each open job. With more than 2,000 open jobs, evicted paths are projected again.
CACHED_PATH_COUNT = 2_000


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
    line, point = _project_route_and_coordinate(route, coordinate)
    remaining_fraction = 1 - line.project(point, normalized=True) if line.length else 0
    off_route_seconds = line.distance(point) / OFF_ROAD_METERS_PER_SECOND
    return round(route.duration_seconds * remaining_fraction + off_route_seconds)


def is_off_route(route: Route, fix: Fix) -> bool:
    line, point = _project_route_and_coordinate(route, fix.coordinate)
    return line.distance(point) > calculate_corridor_meters(fix)


def _project_route_and_coordinate(
    route: Route, coordinate: Coordinate
) -> tuple[shapely.LineString, shapely.Point]:
    point = shapely.points(project_to_local_meters(coordinate, origin=route.path[0]))
    return _project_path(tuple(route.path)), point


@lru_cache(CACHED_PATH_COUNT)
def _project_path(path: tuple[Coordinate, ...]) -> shapely.LineString:
    return shapely.linestrings(project_to_local_meters(path, origin=path[0]))
