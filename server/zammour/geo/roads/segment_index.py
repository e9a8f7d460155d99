"""Finds the nearest point on a road, with a grid that is used straight from its files."""

from dataclasses import dataclass
from math import sqrt

import numpy as np

from zammour.geo.projection import calculate_ground_scale
from zammour.geo.roads.arrays import expand_ranges
from zammour.geo.roads.network import RoadNetwork, RoadPosition

# Lengths are in projected units, of about 0.83 m in Lebanon.
CELL_SIZE = 128
MAX_SEGMENT_LENGTH = 100
SEARCH_RADII_CELLS = (1, 3, 8, 20, 48)
# Exceeds the number of cells around the equator, so that each row has its own range of keys.
ROW_STRIDE = 2**20


@dataclass(frozen=True)
class SegmentIndex:
    """Segments sorted by the cell of their midpoint. Segment i joins points i and i + 1."""

    cell_keys: np.ndarray
    segments: np.ndarray


def calculate_cell_keys(points: np.ndarray) -> np.ndarray:
    columns, rows = (points // CELL_SIZE).astype(np.int64).T
    return rows * ROW_STRIDE + columns


def build_segment_index(network: RoadNetwork) -> SegmentIndex:
    point_starts = network.link_point_starts
    segments, _ = expand_ranges(point_starts[:-1], point_starts[1:] - 1)
    cell_keys = calculate_cell_keys((network.points[segments] + network.points[segments + 1]) / 2)
    order = cell_keys.argsort(kind="stable")
    return SegmentIndex(cell_keys[order], segments[order])


def find_road_position(
    network: RoadNetwork, index: SegmentIndex, point: np.ndarray
) -> RoadPosition | None:
    """Return the position nearest to `point`, or None when no road is within about 5 km."""
    for radius in SEARCH_RADII_CELLS:
        segments = _find_segments(index, point, radius)
        if len(segments) == 0:
            continue
        position = _find_nearest_position(network, segments, point)
        # A segment whose midpoint is outside the searched cells is at least this far away.
        searched_distance = radius * CELL_SIZE - MAX_SEGMENT_LENGTH / 2
        if position.snap_meters <= searched_distance * calculate_ground_scale(point[1]):
            return position
    return None


def _find_segments(index: SegmentIndex, point: np.ndarray, radius: int) -> np.ndarray:
    row_center_keys = calculate_cell_keys(point) + np.arange(-radius, radius + 1) * ROW_STRIDE
    entries, _ = expand_ranges(
        index.cell_keys.searchsorted(row_center_keys - radius),
        index.cell_keys.searchsorted(row_center_keys + radius, side="right"),
    )
    return index.segments[entries]


def _find_nearest_position(
    network: RoadNetwork, segments: np.ndarray, point: np.ndarray
) -> RoadPosition:
    starts = network.points[segments]
    vectors = network.points[segments + 1] - starts
    # Two nodes at one location make a segment without length.
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), 1e-9)
    fractions = (np.vecdot(point - starts, vectors) / squared_lengths).clip(0, 1)
    displacements = starts + fractions[:, np.newaxis] * vectors - point
    squared_distances = np.vecdot(displacements, displacements)

    nearest = squared_distances.argmin()
    segment = segments[nearest]
    start_offset, end_offset = network.point_offsets[segment : segment + 2].tolist()
    return RoadPosition(
        link=int(network.link_point_starts.searchsorted(segment, side="right")) - 1,
        offset=start_offset + fractions.item(nearest) * (end_offset - start_offset),
        point=point + displacements[nearest],
        snap_meters=sqrt(squared_distances[nearest]) * float(calculate_ground_scale(point[1])),
    )
