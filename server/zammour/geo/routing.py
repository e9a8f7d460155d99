"""Routes and travel times for a tuk-tuk."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely

from zammour.core.config import get_settings
from zammour.core.coordinates import KMH_PER_METER_PER_SECOND, Coordinate, calculate_distance_meters
from zammour.geo.projection import project_coordinates, unproject_points
from zammour.geo.roads.graph import RoadGraph
from zammour.geo.roads.network import RoadPath, RoadPosition
from zammour.geo.roads.road_map import RoadMap, get_road_map
from zammour.geo.roads.search import PathSearch
from zammour.geo.roads.segment_index import find_road_positions

OFF_ROAD_METERS_PER_SECOND = 20 / KMH_PER_METER_PER_SECOND
# In projected units: about 2.5 m.
PATH_TOLERANCE = 3

# Beyond this off-road distance the map probably lacks the local roads, so a route that is more
# than MAX_DETOUR_RATIO times the straight-line estimate is not trusted.
UNMAPPED_AREA_METERS = 500
MAX_DETOUR_RATIO = 2


class SearchLimit(NamedTuple):
    """The cost within which a search reaches most targets at a given straight-line distance."""

    base_cost: float
    cost_per_meter: float


TIME_SEARCH_LIMIT = SearchLimit(base_cost=240, cost_per_meter=0.16)
# Wider, because one of many origins usually has a detour.
MANY_ORIGINS_SEARCH_LIMIT = SearchLimit(base_cost=400, cost_per_meter=0.16)
DISTANCE_SEARCH_LIMIT = SearchLimit(base_cost=500, cost_per_meter=1.5)


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    path: list[Coordinate]
    is_approximate: bool


class RoadTrip(NamedTuple):
    """A path on the roads. The totals include the off-road legs to and from it."""

    source: RoadPosition
    target: RoadPosition
    path: RoadPath
    total_meters: float
    total_seconds: float
    off_road_meters: float


def find_route(start: Coordinate, end: Coordinate, *, ignore_one_way: bool = False) -> Route:
    """Return the fastest legal route, or with `ignore_one_way` the shortest one in metres."""
    road_map = get_road_map()
    if road_map is None:
        return _build_straight_route(start, end)
    if ignore_one_way:
        [trip] = _find_trips(road_map, road_map.distance_graph, DISTANCE_SEARCH_LIMIT, start, [end])
    else:
        [trip] = _find_trips(road_map, road_map.time_graph, TIME_SEARCH_LIMIT, start, [end])
    if trip is None:
        return _build_straight_route(start, end)

    start_point, end_point = project_coordinates([start, end])
    road_points = road_map.network.get_path_points(trip.path)
    line = shapely.linestrings(
        np.vstack((start_point, trip.source.point, road_points, trip.target.point, end_point))
    )
    points = shapely.get_coordinates(line.simplify(PATH_TOLERANCE, preserve_topology=False))
    return Route(
        distance_meters=round(trip.total_meters),
        duration_seconds=round(trip.total_seconds),
        path=[start, *unproject_points(points[1:-1]), end],
        is_approximate=trip.off_road_meters > trip.total_meters / 2,
    )


def estimate_durations(origins: Sequence[Coordinate], destination: Coordinate) -> list[int]:
    """Return the travel time in seconds from each of `origins` to `destination`."""
    road_map = get_road_map()
    trips: list[RoadTrip | None] = [None] * len(origins)
    if road_map and origins:
        graph = road_map.reversed_time_graph
        trips = _find_trips(road_map, graph, MANY_ORIGINS_SEARCH_LIMIT, destination, origins)
    return [
        round(trip.total_seconds)
        if trip
        else _build_straight_route(origin, destination).duration_seconds
        for origin, trip in zip(origins, trips, strict=True)
    ]


def _build_straight_route(start: Coordinate, end: Coordinate) -> Route:
    meters = calculate_distance_meters(start, end) * get_settings().off_road_distance_factor
    seconds = meters / OFF_ROAD_METERS_PER_SECOND
    return Route(round(meters), round(seconds), [start, end], is_approximate=True)


def _find_trips(
    road_map: RoadMap,
    graph: RoadGraph,
    limit: SearchLimit,
    start: Coordinate,
    ends: Sequence[Coordinate],
) -> list[RoadTrip | None]:
    """Return the trip to each of `ends`, or None where the straight line is a better estimate."""
    network = road_map.network
    points = project_coordinates([start, *ends])
    source, *targets = find_road_positions(network, road_map.segment_index, points)
    if source is None or not any(targets):
        return [None] * len(ends)

    off_road_factor = get_settings().off_road_distance_factor
    straight_distances = [calculate_distance_meters(start, end) for end in ends]
    cost_limit = limit.base_cost + limit.cost_per_meter * max(straight_distances)
    search = PathSearch(network, graph, source, cost_limit)

    def find_trip(target: RoadPosition | None, straight_meters: float) -> RoadTrip | None:
        if target is None or source.snap_meters + target.snap_meters >= straight_meters:
            return None
        path = search.find_path(target)
        road_meters, road_seconds = network.measure_path(path)
        off_road_meters = (source.snap_meters + target.snap_meters) * off_road_factor
        total_meters = road_meters + off_road_meters
        total_seconds = road_seconds + off_road_meters / OFF_ROAD_METERS_PER_SECOND
        is_detour = total_meters > straight_meters * off_road_factor * MAX_DETOUR_RATIO
        if is_detour and off_road_meters > UNMAPPED_AREA_METERS:
            return None
        return RoadTrip(source, target, path, total_meters, total_seconds, off_road_meters)

    return list(map(find_trip, targets, straight_distances))
