"""The length and the duration of trips, with their legs to and from the road."""

from collections.abc import Sequence
from typing import NamedTuple

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND
from zammour.core.runtime.config import get_settings
from zammour.geo.roads.graph import RoadGraph
from zammour.geo.roads.network import RoadNetwork, RoadPaths, RoadPosition
from zammour.geo.roads.search import PathSearch

OFF_ROAD_METERS_PER_SECOND = 20 / KMH_PER_METER_PER_SECOND
# Beyond this off-road distance the map probably lacks the local roads, so a trip that is more
# than MAX_DETOUR_RATIO times the straight-line estimate is not credible.
UNMAPPED_AREA_METERS = 500
MAX_DETOUR_RATIO = 2


class SearchLimit(NamedTuple):
    """The cost within which a search reaches most targets at a given straight-line distance."""

    base_cost: float
    cost_per_meter: float


class Totals(NamedTuple):
    meters: int
    seconds: int
    is_approximate: bool


class Trips(NamedTuple):
    paths: RoadPaths
    # By target index, for the targets that have a credible trip.
    totals: dict[int, Totals]


def estimate_straight_totals(straight_meters: float) -> Totals:
    meters = straight_meters * get_settings().off_road_distance_factor
    return Totals(round(meters), round(meters / OFF_ROAD_METERS_PER_SECOND), is_approximate=True)


def find_trips(
    network: RoadNetwork,
    graph: RoadGraph,
    limit: SearchLimit,
    source: RoadPosition | None,
    targets: Sequence[RoadPosition | None],
    straight_meters: Sequence[float],
) -> Trips | None:
    """Return the trips to `targets`, or None when the straight line is more credible for each.

    A position is None where no road is near. `straight_meters` has a distance for each target.
    """
    if source is None:
        return None
    road_targets = {
        index: target
        for index, target in enumerate(targets)
        if target and source.snap_meters + target.snap_meters < straight_meters[index]
    }
    if not road_targets:
        return None

    cost_limit = limit.base_cost + limit.cost_per_meter * max(straight_meters)
    paths = PathSearch(network, graph, source).find_paths(list(road_targets.values()), cost_limit)
    measurements = network.measure_paths(paths)
    off_road_factor = get_settings().off_road_distance_factor
    totals = {}
    for index, (road_meters, road_seconds) in zip(road_targets, measurements, strict=True):
        off_road_meters = (source.snap_meters + road_targets[index].snap_meters) * off_road_factor
        meters = road_meters + off_road_meters
        seconds = road_seconds + off_road_meters / OFF_ROAD_METERS_PER_SECOND
        is_detour = meters > straight_meters[index] * off_road_factor * MAX_DETOUR_RATIO
        if not (is_detour and off_road_meters > UNMAPPED_AREA_METERS):
            totals[index] = Totals(round(meters), round(seconds), off_road_meters > road_meters)
    return Trips(paths, totals) if totals else None
