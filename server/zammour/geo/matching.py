"""Queries on the matching graph, where every road is open in both directions."""

from collections.abc import Sequence
from typing import NamedTuple

import osrm

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.config import get_settings
from zammour.geo.road_graphs import (
    Profile,
    build_path,
    convert_to_lng_lat,
    get_road_graph,
    request_route,
)


class RoadPath(NamedTuple):
    meters: float
    coordinates: list[Coordinate]


def snap_to_roads(
    coordinates: Sequence[Coordinate], timestamps: Sequence[float], error_meters: Sequence[float]
) -> list[Coordinate]:
    """Move each coordinate of a trace to the road that best explains the whole sequence.

    `error_meters` are standard deviations. A coordinate with no road within three of them is
    returned unchanged.
    """
    graph = get_road_graph(Profile.MATCHING)
    if graph is None or len(coordinates) < 2:
        return list(coordinates)
    parameters = osrm.MatchParameters(
        coordinates=convert_to_lng_lat(coordinates),
        timestamps=[round(timestamp) for timestamp in timestamps],
        radiuses=error_meters,
        gaps="ignore",
        overview="false",
        generate_hints=False,
    )
    try:
        tracepoints = graph.Match(parameters)["tracepoints"]
    except RuntimeError:  # How the bindings report NoMatch and NoSegment.
        return list(coordinates)
    return [
        Coordinate(lat=point["location"][1], lng=point["location"][0]) if point else coordinate
        for coordinate, point in zip(coordinates, tracepoints, strict=True)
    ]


def find_shortest_path(start: Coordinate, end: Coordinate) -> RoadPath | None:
    """Return None unless `start` and `end` are within a fix's error of connected roads."""
    road_route = request_route(Profile.MATCHING, start, end)
    if road_route is None or max(road_route.snap_meters) > get_settings().max_fix_accuracy_meters:
        return None
    return RoadPath(road_route.meters, build_path(start, road_route, end))
