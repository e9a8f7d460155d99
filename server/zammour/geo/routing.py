"""Routes and travel times for a tuk-tuk."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

import osrm
import shapely

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND, Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.road_graphs import Profile, convert_to_lng_lat, get_road_graph

OFF_ROAD_METERS_PER_SECOND = 20 / KMH_PER_METER_PER_SECOND
MAX_SNAP_METERS = 5_000
# Beyond this off-road distance the map probably lacks the local roads, so a trip that is more
# than MAX_DETOUR_RATIO times the straight-line estimate is not credible.
UNMAPPED_AREA_METERS = 500
MAX_DETOUR_RATIO = 2
# About 2.5 m.
PATH_TOLERANCE_DEGREES = 0.000_025


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    path: list[Coordinate]
    is_approximate: bool


class Totals(NamedTuple):
    meters: int
    seconds: int
    is_approximate: bool


def find_route(start: Coordinate, end: Coordinate) -> Route:
    """Return the fastest legal route, or a straight line where the map has no credible one."""
    if response := _request_route(start, end):
        [road_route] = response["routes"]
        snap_meters = [waypoint["distance"] for waypoint in response["waypoints"]]
        totals = _add_off_road_legs(
            start, end, road_route["distance"], road_route["duration"], snap_meters
        )
        if totals:
            path = _build_path(start, road_route["geometry"]["coordinates"], end)
            return Route(totals.meters, totals.seconds, path, totals.is_approximate)
    totals = _estimate_straight_totals(start, end)
    return Route(totals.meters, totals.seconds, [start, end], totals.is_approximate)


def estimate_durations(origins: Sequence[Coordinate], destination: Coordinate) -> list[int]:
    """Return the travel time in seconds from each of `origins` to `destination`."""
    graph = get_road_graph(Profile.ROUTING)
    if graph is None or not origins:
        return [_estimate_straight_totals(origin, destination).seconds for origin in origins]

    table = graph.Table(
        osrm.TableParameters(
            coordinates=convert_to_lng_lat([*origins, destination]),
            sources=list(range(len(origins))),
            destinations=[len(origins)],
            annotations=["distance", "duration"],
            generate_hints=False,
        )
    )
    [target] = table["destinations"]
    rows = zip(origins, table["sources"], table["distances"], table["durations"], strict=True)
    durations = []
    for origin, source, [road_meters], [road_seconds] in rows:
        snap_meters = [source["distance"], target["distance"]]
        totals = None
        if road_meters is not None:
            totals = _add_off_road_legs(origin, destination, road_meters, road_seconds, snap_meters)
        durations.append((totals or _estimate_straight_totals(origin, destination)).seconds)
    return durations


def _request_route(start: Coordinate, end: Coordinate) -> Any:
    """Return OSRM's response, or None without a map or a road between `start` and `end`."""
    graph = get_road_graph(Profile.ROUTING)
    if graph is None:
        return None
    parameters = osrm.RouteParameters(
        coordinates=convert_to_lng_lat([start, end]),
        geometries="geojson",
        overview="full",
        generate_hints=False,
    )
    try:
        return graph.Route(parameters)
    except RuntimeError:  # How the bindings report NoRoute and NoSegment.
        return None


def _add_off_road_legs(
    start: Coordinate,
    end: Coordinate,
    road_meters: float,
    road_seconds: float,
    snap_meters: list[float],
) -> Totals | None:
    """Return None when a straight line is more credible than the road.

    `snap_meters` are the distances from `start` and from `end` to the road.
    """
    straight_meters = calculate_distance_meters(start, end)
    if max(snap_meters) > MAX_SNAP_METERS or sum(snap_meters) >= straight_meters:
        return None
    off_road_factor = get_settings().off_road_distance_factor
    off_road_meters = sum(snap_meters) * off_road_factor
    meters = road_meters + off_road_meters
    is_detour = meters > straight_meters * off_road_factor * MAX_DETOUR_RATIO
    if is_detour and off_road_meters > UNMAPPED_AREA_METERS:
        return None
    seconds = road_seconds + off_road_meters / OFF_ROAD_METERS_PER_SECOND
    return Totals(round(meters), round(seconds), is_approximate=off_road_meters > road_meters)


def _estimate_straight_totals(start: Coordinate, end: Coordinate) -> Totals:
    meters = calculate_distance_meters(start, end) * get_settings().off_road_distance_factor
    return Totals(round(meters), round(meters / OFF_ROAD_METERS_PER_SECOND), is_approximate=True)


def _build_path(start: Coordinate, road_geometry: Any, end: Coordinate) -> list[Coordinate]:
    line = shapely.linestrings([start, *((point[1], point[0]) for point in road_geometry), end])
    simplified_line = shapely.simplify(line, PATH_TOLERANCE_DEGREES, preserve_topology=False)
    return list(map(Coordinate._make, shapely.get_coordinates(simplified_line).tolist()))
