"""The geometry of the routable roads. A link is the part of a road between two junctions."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from zammour.geo.roads.arrays import expand_ranges


class RoadPosition(NamedTuple):
    link: int
    # Metres from the link's first junction.
    offset: float
    point: np.ndarray
    # Metres between this position and the point that was snapped to it.
    snap_meters: float


class RoadPath(NamedTuple):
    """The links of a path in travel order, with the offsets at which it enters and exits each."""

    links: np.ndarray
    entry_offsets: np.ndarray
    exit_offsets: np.ndarray


@dataclass(frozen=True)
class RoadNetwork:
    # The first and the last junction of each link.
    link_junctions: np.ndarray
    link_meters: np.ndarray
    link_meters_per_second: np.ndarray
    # The shape of link i is points[link_point_starts[i] : link_point_starts[i + 1]].
    link_point_starts: np.ndarray
    points: np.ndarray
    point_offsets: np.ndarray

    @property
    def junction_count(self) -> int:
        return int(self.link_junctions.max()) + 1

    def measure_path(self, path: RoadPath) -> tuple[float, float]:
        """Return the metres and the seconds of `path`."""
        meters = np.abs(path.exit_offsets - path.entry_offsets)
        seconds = meters / self.link_meters_per_second[path.links]
        return float(meters.sum()), float(seconds.sum())

    def get_path_points(self, path: RoadPath) -> np.ndarray:
        """Return the shape points that `path` passes, in travel order."""
        point_indices, steps = expand_ranges(
            self.link_point_starts[path.links], self.link_point_starts[path.links + 1]
        )
        from_entry = self.point_offsets[point_indices] - path.entry_offsets[steps]
        from_exit = self.point_offsets[point_indices] - path.exit_offsets[steps]
        is_between = from_entry * from_exit <= 0
        travel_order = np.lexsort((np.abs(from_entry[is_between]), steps[is_between]))
        return self.points[point_indices[is_between][travel_order]]
