"""Everything that routing reads from one map version."""

from dataclasses import dataclass, fields
from functools import lru_cache
from pathlib import Path

from zammour.geo.map_storage import get_map_directory
from zammour.geo.roads.arrays import load_arrays, save_arrays
from zammour.geo.roads.graph import RoadGraph
from zammour.geo.roads.network import RoadNetwork
from zammour.geo.roads.segment_index import SegmentIndex

DIRECTORY_NAME = "roads"


@dataclass(frozen=True)
class RoadMap:
    network: RoadNetwork
    segment_index: SegmentIndex
    # Costs are seconds, multiplied by each road's penalty.
    time_graph: RoadGraph
    # The same with every edge reversed, to search from a destination towards many origins.
    reversed_time_graph: RoadGraph
    # Costs are metres, and every road is two-way.
    distance_graph: RoadGraph


def save_road_map(road_map: RoadMap, map_directory: Path) -> None:
    for field in fields(road_map):
        save_arrays(getattr(road_map, field.name), map_directory / DIRECTORY_NAME / field.name)


def get_road_map() -> RoadMap | None:
    map_directory = get_map_directory()
    return _load_road_map(map_directory) if map_directory else None


@lru_cache(maxsize=1)
def _load_road_map(map_directory: Path) -> RoadMap:
    directory = map_directory / DIRECTORY_NAME
    return RoadMap(
        network=load_arrays(RoadNetwork, directory / "network"),
        segment_index=load_arrays(SegmentIndex, directory / "segment_index"),
        time_graph=load_arrays(RoadGraph, directory / "time_graph"),
        reversed_time_graph=load_arrays(RoadGraph, directory / "reversed_time_graph"),
        distance_graph=load_arrays(RoadGraph, directory / "distance_graph"),
    )
