"""The distance driven between two GPS fixes that have none between them."""

from typing import NamedTuple

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.event_loop import yield_to_event_loop
from zammour.geo.projection import project_coordinates
from zammour.geo.roads.network import RoadPosition
from zammour.geo.roads.road_map import RoadMap, get_road_map
from zammour.geo.roads.segment_index import find_nearby_positions, find_road_positions
from zammour.geo.roads.trips import SearchLimit, estimate_straight_totals, find_trips

DISTANCE_LIMIT = SearchLimit(base_cost=500, cost_per_meter=1.5)


class Bridge(NamedTuple):
    meters: int
    target: RoadPosition


def measure_gap_distance(start: Coordinate, end: Coordinate) -> int:
    """Return the metres of the shortest route that explains both fixes, with every road two-way.

    The road nearest to a fix may be a flyover or the other carriageway, and a route to it would
    bill a detour. So every road within the accuracy limit of a fix is a candidate.
    """
    yield_to_event_loop()  # A trace may have hundreds of gaps.
    straight_meters = calculate_distance_meters(start, end)
    road_map = get_road_map()
    if road_map and (sources := _find_candidates(road_map, start)):
        targets = _find_candidates(road_map, end)
        # One search chooses the target, and a search back from it chooses the source.
        outward = _find_shortest_bridge(road_map, sources[0], targets, straight_meters)
        inward = outward and _find_shortest_bridge(
            road_map, outward.target, sources, straight_meters
        )
        if inward:
            return max(inward.meters, round(straight_meters))
    return estimate_straight_totals(straight_meters).meters


def _find_candidates(road_map: RoadMap, coordinate: Coordinate) -> list[RoadPosition]:
    """Return where the vehicle may have been, nearest first."""
    network, index = road_map.network, road_map.segment_index
    points = project_coordinates([coordinate])
    radius_meters = get_settings().max_fix_accuracy_meters
    positions = find_nearby_positions(network, index, points[0], radius_meters)
    if not positions:
        return list(filter(None, find_road_positions(network, index, points)))
    positions.sort(key=lambda position: position.snap_meters)
    # The distance to the nearest road is the error of the fix, and was not driven.
    error_meters = positions[0].snap_meters
    return [
        position._replace(snap_meters=position.snap_meters - error_meters) for position in positions
    ]


def _find_shortest_bridge(
    road_map: RoadMap, source: RoadPosition, targets: list[RoadPosition], straight_meters: float
) -> Bridge | None:
    network, graph = road_map.network, road_map.distance_graph
    distances = [straight_meters] * len(targets)
    trips = find_trips(network, graph, DISTANCE_LIMIT, source, targets, distances)
    if trips is None:
        return None
    meters, index = min((totals.meters, index) for index, totals in trips.totals.items())
    return Bridge(meters, targets[index])
