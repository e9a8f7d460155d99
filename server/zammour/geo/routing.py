"""Routes and travel times for a tuk-tuk."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import osrm

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND, Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.road_graphs import (
    Profile,
    RoadRoute,
    build_path,
    convert_to_lng_lat,
    get_road_graph,
    request_route,
)

OFF_ROAD_METERS_PER_SECOND = 20 / KMH_PER_METER_PER_SECOND
MAX_SNAP_METERS = 5_000
# Beyond this off-road distance the map probably lacks the local roads, so a trip that is more
# than MAX_DETOUR_RATIO times the straight-line estimate is not credible.
UNMAPPED_AREA_METERS = 500
MAX_DETOUR_RATIO = 2
HEADING_TOLERANCE_DEGREES = 45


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
    return _build_route(start, request_route(Profile.ROUTING, start, end), end)


def find_route_from_vehicle(position: Coordinate, heading: int | None, end: Coordinate) -> Route:
    """Return the route onwards for a vehicle that may be on a motorway, a bridge or in a tunnel.

    `heading`, in degrees from north, tells a flyover from the street under it, and one
    carriageway from the other.
    """
    road_route = request_route(Profile.ROUTING, position, end)
    if road_route and heading is not None:
        # `snapping` applies to both ends, so this request ends where the first one did.
        onward_route = request_route(
            Profile.ROUTING,
            position,
            road_route.end,
            snapping="any",
            bearings=[(heading, HEADING_TOLERANCE_DEGREES), None],
            radiuses=[get_settings().max_fix_accuracy_meters, None],
        )
        if onward_route:
            snap_meters = (onward_route.snap_meters[0], road_route.snap_meters[1])
            road_route = onward_route._replace(snap_meters=snap_meters)
    return _build_route(position, road_route, end)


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
        snap_meters = (source["distance"], target["distance"])
        totals = None
        if road_meters is not None:
            totals = _add_off_road_legs(origin, destination, road_meters, road_seconds, snap_meters)
        durations.append((totals or _estimate_straight_totals(origin, destination)).seconds)
    return durations


def _build_route(start: Coordinate, road_route: RoadRoute | None, end: Coordinate) -> Route:
    if road_route:
        totals = _add_off_road_legs(
            start, end, road_route.meters, road_route.seconds, road_route.snap_meters
        )
        if totals:
            path = build_path(start, road_route, end)
            return Route(totals.meters, totals.seconds, path, totals.is_approximate)
    totals = _estimate_straight_totals(start, end)
    return Route(totals.meters, totals.seconds, [start, end], totals.is_approximate)


def _add_off_road_legs(
    start: Coordinate,
    end: Coordinate,
    road_meters: float,
    road_seconds: float,
    snap_meters: tuple[float, float],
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
