"""The geometry of the routable roads. A link is the part of a road between two junctions."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from zammour.geo.arrays import expand_ranges


class RoadPosition(NamedTuple):
    link: int
    # Metres from the link's first junction.
    offset: float
    point: np.ndarray
    # Metres between this position and the point that was snapped to it.
    snap_meters: float


class RoadPaths(NamedTuple):
    """The steps of one or more paths. A step follows a link from one offset to another.

    The steps of different paths are interleaved, and those of one path are in travel order.
    """

    path_indices: np.ndarray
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
    # Metres from the first junction of each point's link.
    point_offsets: np.ndarray

    @property
    def junction_count(self) -> int:
        return int(self.link_junctions.max()) + 1

    def find_links(self, point_indices: np.ndarray) -> np.ndarray:
        return self.link_point_starts.searchsorted(point_indices, side="right") - 1

    def get_link_ends(self, link: int) -> list[tuple[int, float]]:
        """Return the junction and the offset of each end of `link`."""
        first_junction, last_junction = self.link_junctions[link].tolist()
        return [(first_junction, 0), (last_junction, self.link_meters.item(link))]

    def measure_paths(self, paths: RoadPaths) -> list[tuple[float, float]]:
        """Return the metres and the seconds of each path."""
        step_meters = np.abs(paths.exit_offsets - paths.entry_offsets)
        step_seconds = step_meters / self.link_meters_per_second[paths.links]
        meters = np.bincount(paths.path_indices, weights=step_meters)
        seconds = np.bincount(paths.path_indices, weights=step_seconds)
        return list(zip(meters.tolist(), seconds.tolist(), strict=True))

    def get_path_points(self, path: RoadPaths) -> np.ndarray:
        """Return the shape points that a single path passes, in travel order."""
        point_indices, steps = expand_ranges(
            self.link_point_starts[path.links], self.link_point_starts[path.links + 1]
        )
        offsets = self.point_offsets[point_indices]
        from_entry = offsets - path.entry_offsets[steps]
        from_exit = offsets - path.exit_offsets[steps]
        is_between = from_entry * from_exit <= 0
        travel_order = np.lexsort((np.abs(from_entry[is_between]), steps[is_between]))
        return self.points[point_indices[is_between][travel_order]]
