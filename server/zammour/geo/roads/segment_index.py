"""Finds the nearest point on a road, with a grid that is used straight from its files."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from zammour.geo.projection import calculate_ground_scale
from zammour.geo.roads.arrays import expand_ranges
from zammour.geo.roads.network import RoadNetwork, RoadPosition

# Lengths are in projected units, of about 0.83 m in Lebanon.
CELL_SIZE = 128
MAX_SEGMENT_LENGTH = 100
SEARCH_RADII_CELLS = (1, 4, 16, 48)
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
    return SegmentIndex(cell_keys[order], segments[order].astype(np.int32))


def find_road_positions(
    network: RoadNetwork, index: SegmentIndex, points: np.ndarray
) -> list[RoadPosition | None]:
    """Return the position nearest to each point, or None when no road is within about 5 km."""
    positions: list[RoadPosition | None] = [None] * len(points)
    for radius in SEARCH_RADII_CELLS:
        pending_rows = np.flatnonzero([position is None for position in positions])
        if len(pending_rows) == 0:
            break
        for row, position in _snap_points(network, index, points[pending_rows], radius):
            positions[pending_rows[row]] = position
    return positions


def _find_segments(
    index: SegmentIndex, points: np.ndarray, radius: int
) -> tuple[np.ndarray, np.ndarray]:
    """Return the segments within `radius` cells of each point, and that point's row."""
    grid_row_offsets = np.arange(-radius, radius + 1) * ROW_STRIDE
    center_keys = np.add.outer(calculate_cell_keys(points), grid_row_offsets).ravel()
    entries, range_indices = expand_ranges(
        index.cell_keys.searchsorted(center_keys - radius),
        index.cell_keys.searchsorted(center_keys + radius, side="right"),
    )
    return index.segments[entries], range_indices // len(grid_row_offsets)


def _snap_points(
    network: RoadNetwork, index: SegmentIndex, points: np.ndarray, radius: int
) -> Iterator[tuple[int, RoadPosition]]:
    """Return the row and the nearest position of each point that has one within `radius` cells."""
    segments, rows = _find_segments(index, points, radius)
    starts = network.points[segments] - points[rows]
    vectors = network.points[segments + 1] - network.points[segments]
    # Two nodes at one location make a segment without length.
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), 1e-9)
    fractions = (-np.vecdot(starts, vectors) / squared_lengths).clip(0, 1)
    displacements = starts + fractions[:, np.newaxis] * vectors
    distances = np.hypot(*displacements.T)

    # Beyond this distance, a nearer segment could have its midpoint outside the searched cells.
    candidates = np.flatnonzero(distances <= radius * CELL_SIZE - MAX_SEGMENT_LENGTH / 2)
    candidates = candidates[distances[candidates].argsort()]
    found_rows, first_indices = np.unique(rows[candidates], return_index=True)
    nearest = candidates[first_indices]

    links = network.link_point_starts.searchsorted(segments[nearest], side="right") - 1
    start_offsets = network.point_offsets[segments[nearest]]
    end_offsets = network.point_offsets[segments[nearest] + 1]
    offsets = start_offsets + fractions[nearest] * (end_offsets - start_offsets)
    road_points = points[found_rows] + displacements[nearest]
    meters = distances[nearest] * calculate_ground_scale(road_points[:, 1])
    positions = map(RoadPosition, links.tolist(), offsets.tolist(), road_points, meters.tolist())
    return zip(found_rows.tolist(), positions, strict=True)
