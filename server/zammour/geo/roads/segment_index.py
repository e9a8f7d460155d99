"""Finds the nearest point on a road, with a grid that is used straight from its files."""

from dataclasses import dataclass

import numpy as np

from zammour.geo.arrays import expand_ranges
from zammour.geo.projection import calculate_ground_scale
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
        if pending_rows := [row for row, position in enumerate(positions) if position is None]:
            for row, position in _snap_points(network, index, points[pending_rows], radius).items():
                positions[pending_rows[row]] = position
    return positions


def _snap_points(
    network: RoadNetwork, index: SegmentIndex, points: np.ndarray, radius: int
) -> dict[int, RoadPosition]:
    """Return, by row, the nearest position of each point that has one within `radius` cells."""
    segments, rows = _find_segments(index, points, radius)
    fractions, displacements = _project_onto_segments(network, segments, points.take(rows, axis=0))
    distances = np.hypot(displacements[:, 0], displacements[:, 1])
    # Beyond this distance, a nearer segment could have its midpoint outside the searched cells.
    nearest = _select_nearest(rows, distances, radius * CELL_SIZE - MAX_SEGMENT_LENGTH / 2)
    segments, rows = segments[nearest], rows[nearest]

    links = network.link_point_starts.searchsorted(segments, side="right") - 1
    start_offsets = network.point_offsets[segments]
    end_offsets = network.point_offsets[segments + 1]
    offsets = start_offsets + fractions[nearest] * (end_offsets - start_offsets)
    road_points = points[rows] + displacements[nearest]
    meters = distances[nearest] * calculate_ground_scale(road_points[:, 1])
    positions = map(RoadPosition, links.tolist(), offsets.tolist(), road_points, meters.tolist())
    return dict(zip(rows.tolist(), positions, strict=True))


def _find_segments(
    index: SegmentIndex, points: np.ndarray, radius: int
) -> tuple[np.ndarray, np.ndarray]:
    """Return the segments within `radius` cells of each point, and that point's row."""
    grid_row_offsets = np.arange(-radius, radius + 1) * ROW_STRIDE
    centre_keys = np.add.outer(calculate_cell_keys(points), grid_row_offsets).ravel()
    entries, range_indices = expand_ranges(
        index.cell_keys.searchsorted(centre_keys - radius),
        index.cell_keys.searchsorted(centre_keys + radius, side="right"),
    )
    return index.segments[entries], range_indices // len(grid_row_offsets)


def _project_onto_segments(
    network: RoadNetwork, segments: np.ndarray, points: np.ndarray
) -> tuple[np.ndarray, np.ndarray]:
    """Return where each segment is nearest to its point: as a fraction, and as a vector from it."""
    starts = network.points.take(segments, axis=0)
    vectors = network.points.take(segments + 1, axis=0) - starts
    from_starts = points - starts
    # Two nodes at one location make a segment without length.
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), 1e-9)
    fractions = (np.vecdot(from_starts, vectors) / squared_lengths).clip(0, 1)
    return fractions, fractions[:, np.newaxis] * vectors - from_starts


def _select_nearest(rows: np.ndarray, distances: np.ndarray, max_distance: float) -> np.ndarray:
    """Return the index of each row's least distance, unless that exceeds `max_distance`."""
    [candidates] = (distances <= max_distance).nonzero()
    nearest_first = candidates[distances[candidates].argsort()]
    _, first_indices = np.unique(rows[nearest_first], return_index=True)
    return nearest_first[first_indices]
