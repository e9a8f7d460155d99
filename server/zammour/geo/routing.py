"""Routes and travel times for a tuk-tuk."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.geo.projection import project_coordinates, unproject_points
from zammour.geo.roads.road_map import RoadMap, get_road_map
from zammour.geo.roads.segment_index import find_road_positions
from zammour.geo.roads.trips import SearchLimit, estimate_straight_totals, find_trips

# In projected units: about 2.5 m.
PATH_TOLERANCE = 3
TIME_LIMIT = SearchLimit(base_cost=400, cost_per_meter=0.16)


@dataclass(frozen=True)
class Route:
    distance_meters: int
    duration_seconds: int
    path: list[Coordinate]
    is_approximate: bool


def find_route(start: Coordinate, end: Coordinate) -> Route:
    """Return the fastest legal route, or a straight line where the map has no credible one."""
    road_map = get_road_map()
    if road_map and (route := _find_road_route(road_map, start, end)):
        return route
    totals = estimate_straight_totals(calculate_distance_meters(start, end))
    return Route(totals.meters, totals.seconds, [start, end], totals.is_approximate)


def estimate_durations(origins: Sequence[Coordinate], destination: Coordinate) -> list[int]:
    """Return the travel time in seconds from each of `origins` to `destination`."""
    straight_meters = [calculate_distance_meters(destination, origin) for origin in origins]
    road_totals = {}
    if road_map := get_road_map():
        network, graph = road_map.network, road_map.reversed_time_graph
        points = project_coordinates([destination, *origins])
        source, *targets = find_road_positions(network, road_map.segment_index, points)
        trips = find_trips(network, graph, TIME_LIMIT, source, targets, straight_meters)
        road_totals = trips.totals if trips else {}
    return [
        (road_totals.get(index) or estimate_straight_totals(meters)).seconds
        for index, meters in enumerate(straight_meters)
    ]


def _find_road_route(road_map: RoadMap, start: Coordinate, end: Coordinate) -> Route | None:
    network = road_map.network
    points = project_coordinates([start, end])
    source, target = find_road_positions(network, road_map.segment_index, points)
    straight_meters = [calculate_distance_meters(start, end)]
    trips = find_trips(network, road_map.time_graph, TIME_LIMIT, source, [target], straight_meters)
    if not (source and target and trips):
        return None

    road_points = network.get_path_points(trips.paths)
    line = shapely.linestrings(
        np.concatenate(([points[0], source.point], road_points, [target.point, points[1]]))
    )
    kept_points = shapely.get_coordinates(line.simplify(PATH_TOLERANCE, preserve_topology=False))
    path = [start, *unproject_points(kept_points[1:-1]), end]
    [totals] = trips.totals.values()
    return Route(totals.meters, totals.seconds, path, totals.is_approximate)
