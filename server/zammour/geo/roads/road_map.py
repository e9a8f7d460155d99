"""Everything that routing reads from one map version, stored as one file for each array."""

from dataclasses import dataclass, fields
from functools import lru_cache
from pathlib import Path

import numpy as np

from zammour.geo.map_storage import get_map_directory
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
    for part_name, part in vars(road_map).items():
        directory = map_directory / DIRECTORY_NAME / part_name
        directory.mkdir(parents=True)
        for field in fields(part):
            np.save(directory / f"{field.name}.npy", getattr(part, field.name))


def get_road_map() -> RoadMap | None:
    map_directory = get_map_directory()
    return _load_road_map(map_directory) if map_directory else None


@lru_cache(maxsize=1)
def _load_road_map(map_directory: Path) -> RoadMap:
    directory = map_directory / DIRECTORY_NAME
    return RoadMap(
        network=RoadNetwork(**_load_arrays(directory / "network")),
        segment_index=SegmentIndex(**_load_arrays(directory / "segment_index")),
        time_graph=RoadGraph(**_load_arrays(directory / "time_graph")),
        reversed_time_graph=RoadGraph(**_load_arrays(directory / "reversed_time_graph")),
        distance_graph=RoadGraph(**_load_arrays(directory / "distance_graph")),
    )


def _load_arrays(directory: Path) -> dict[str, np.ndarray]:
    """Memory-map the files copy-on-write: loading is instant, and processes share the pages."""
    return {path.stem: np.asarray(np.load(path, mmap_mode="c")) for path in directory.glob("*.npy")}
