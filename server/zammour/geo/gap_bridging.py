"""The distance driven between two GPS fixes that have none between them."""

import osrm

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.event_loop import yield_to_event_loop
from zammour.geo.road_graphs import Profile, convert_to_lng_lat, get_road_graph


def measure_gap_distance(start: Coordinate, end: Coordinate) -> int:
    """Return the metres of the shortest path between the fixes, with every road two-way."""
    yield_to_event_loop()  # A trace may have hundreds of gaps.
    straight_meters = calculate_distance_meters(start, end)
    if graph := get_road_graph(Profile.MATCHING):
        coordinates = convert_to_lng_lat([start, end])
        table = graph.Table(osrm.TableParameters(coordinates=coordinates, annotations=["distance"]))
        return round(max(table["distances"][0][1] or 0, straight_meters))
    return round(straight_meters * get_settings().off_road_distance_factor)
