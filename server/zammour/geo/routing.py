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
from zammour.geo.roads.network import RoadPaths, RoadPosition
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


TIME_LIMIT = SearchLimit(base_cost=240, cost_per_meter=0.16)
# Wider, because one of many origins usually has a detour.
MANY_ORIGINS_TIME_LIMIT = SearchLimit(base_cost=400, cost_per_meter=0.16)
DISTANCE_LIMIT = SearchLimit(base_cost=500, cost_per_meter=1.5)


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


class RoadTrips(NamedTuple):
    """The trips from one start, by the index of their end. `paths` follows the order of `targets`.

    `totals` includes the legs off the road, and omits an end whose straight line is more credible.
    """

    source: RoadPosition
    targets: dict[int, RoadPosition]
    paths: RoadPaths
    totals: dict[int, Totals]


def find_route(start: Coordinate, end: Coordinate) -> Route:
    """Return the fastest legal route."""
    road_map = get_road_map()
    trips = road_map and _find_trips(road_map, road_map.time_graph, TIME_LIMIT, start, [end])
    if road_map and trips:
        totals = trips.totals[0]
        road_points = road_map.network.get_path_points(trips.paths)
        points = np.concatenate(([trips.source.point], road_points, [trips.targets[0].point]))
        path = _simplify_path(start, points, end)
    else:
        totals, path = _estimate_straight_totals(start, end), [start, end]
    return Route(totals.meters, totals.seconds, path, totals.is_approximate)


def measure_shortest_distance(start: Coordinate, end: Coordinate) -> int:
    """Return the metres of the shortest route, with every road two-way."""
    road_map = get_road_map()
    trips = road_map and _find_trips(
        road_map, road_map.distance_graph, DISTANCE_LIMIT, start, [end]
    )
    return (trips.totals[0] if trips else _estimate_straight_totals(start, end)).meters


def estimate_durations(origins: Sequence[Coordinate], destination: Coordinate) -> list[int]:
    """Return the travel time in seconds from each of `origins` to `destination`."""
    road_map = get_road_map()
    trips = road_map and _find_trips(
        road_map, road_map.reversed_time_graph, MANY_ORIGINS_TIME_LIMIT, destination, origins
    )
    totals = trips.totals if trips else {}
    return [
        (totals.get(index) or _estimate_straight_totals(origin, destination)).seconds
        for index, origin in enumerate(origins)
    ]


def _estimate_straight_totals(start: Coordinate, end: Coordinate) -> Totals:
    meters = calculate_distance_meters(start, end) * get_settings().off_road_distance_factor
    return Totals(round(meters), round(meters / OFF_ROAD_METERS_PER_SECOND), is_approximate=True)


def _simplify_path(start: Coordinate, points: np.ndarray, end: Coordinate) -> list[Coordinate]:
    start_point, end_point = project_coordinates([start, end])
    line = shapely.linestrings(np.concatenate(([start_point], points, [end_point])))
    kept_points = shapely.get_coordinates(line.simplify(PATH_TOLERANCE, preserve_topology=False))
    return [start, *unproject_points(kept_points[1:-1]), end]


def _find_trips(
    road_map: RoadMap,
    graph: RoadGraph,
    limit: SearchLimit,
    start: Coordinate,
    ends: Sequence[Coordinate],
) -> RoadTrips | None:
    """Return the trips to `ends`, or None when the straight line is more credible for each."""
    points = project_coordinates([start, *ends])
    source, *positions = find_road_positions(road_map.network, road_map.segment_index, points)
    straight_meters = [calculate_distance_meters(start, end) for end in ends]
    targets = {
        index: target
        for index, target in enumerate(positions)
        if source and target and source.snap_meters + target.snap_meters < straight_meters[index]
    }
    if source is None or not targets:
        return None

    cost_limit = limit.base_cost + limit.cost_per_meter * max(straight_meters)
    search = PathSearch(road_map.network, graph, source)
    paths = search.find_paths(list(targets.values()), cost_limit)
    off_road_factor = get_settings().off_road_distance_factor
    totals = {}
    measurements = road_map.network.measure_paths(paths)
    for index, (road_meters, road_seconds) in zip(targets, measurements, strict=True):
        off_road_meters = (source.snap_meters + targets[index].snap_meters) * off_road_factor
        meters = road_meters + off_road_meters
        seconds = road_seconds + off_road_meters / OFF_ROAD_METERS_PER_SECOND
        is_detour = meters > straight_meters[index] * off_road_factor * MAX_DETOUR_RATIO
        if not (is_detour and off_road_meters > UNMAPPED_AREA_METERS):
            totals[index] = Totals(round(meters), round(seconds), off_road_meters > road_meters)
    return RoadTrips(source, targets, paths, totals) if totals else None
