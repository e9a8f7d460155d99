"""Finds the nearest point on a road, with a grid that is used straight from its files."""

from dataclasses import dataclass
from math import ceil
from typing import NamedTuple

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


class Projections(NamedTuple):
    """Pairs of a point and a segment near it, with the segment's nearest position to the point."""

    point_rows: np.ndarray
    segments: np.ndarray
    # How far along its segment each position is, from 0 to 1.
    fractions: np.ndarray
    road_points: np.ndarray
    distances: np.ndarray

    def select_nearest(self, groups: np.ndarray, max_distance: float) -> "Projections":
        """Keep the nearest pair for each value of `groups`, if it is within `max_distance`."""
        [candidates] = (self.distances <= max_distance).nonzero()
        nearest_first = candidates[self.distances[candidates].argsort()]
        _, first_indices = np.unique(groups[nearest_first], return_index=True)
        nearest = nearest_first[first_indices]
        return Projections(*(column[nearest] for column in self))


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
        pending_rows = [row for row, position in enumerate(positions) if position is None]
        if not pending_rows:
            break
        projections = _project_points(network, index, points[pending_rows], radius)
        # Beyond this distance, a nearer segment could have its midpoint outside the searched cells.
        max_distance = radius * CELL_SIZE - MAX_SEGMENT_LENGTH / 2
        nearest = projections.select_nearest(projections.point_rows, max_distance)
        found_rows = nearest.point_rows.tolist()
        for row, position in zip(found_rows, _build_positions(network, nearest), strict=True):
            positions[pending_rows[row]] = position
    return positions


def find_nearby_positions(
    network: RoadNetwork, index: SegmentIndex, point: np.ndarray, radius_meters: float
) -> list[RoadPosition]:
    """Return the nearest position on each link that passes within `radius_meters` of `point`."""
    max_distance = radius_meters / calculate_ground_scale(point[1]).item()
    radius = ceil((max_distance + MAX_SEGMENT_LENGTH / 2) / CELL_SIZE)
    projections = _project_points(network, index, point[np.newaxis], radius)
    links = network.find_links(projections.segments)
    return _build_positions(network, projections.select_nearest(links, max_distance))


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


def _project_points(
    network: RoadNetwork, index: SegmentIndex, points: np.ndarray, radius: int
) -> Projections:
    """Project each point onto each segment within `radius` cells."""
    segments, rows = _find_segments(index, points, radius)
    starts = network.points.take(segments, axis=0)
    vectors = network.points.take(segments + 1, axis=0) - starts
    to_points = points.take(rows, axis=0) - starts
    # Two nodes at one location make a segment without length.
    squared_lengths = np.maximum(np.vecdot(vectors, vectors), 1e-9)
    fractions = (np.vecdot(to_points, vectors) / squared_lengths).clip(0, 1)
    to_road_points = fractions[:, np.newaxis] * vectors
    distances = np.hypot(*(to_points - to_road_points).T)
    return Projections(rows, segments, fractions, starts + to_road_points, distances)


def _build_positions(network: RoadNetwork, projections: Projections) -> list[RoadPosition]:
    _, segments, fractions, road_points, distances = projections
    links = network.find_links(segments)
    start_offsets = network.point_offsets[segments]
    offsets = start_offsets + fractions * (network.point_offsets[segments + 1] - start_offsets)
    meters = distances * calculate_ground_scale(road_points[:, 1])
    return list(map(RoadPosition, links.tolist(), offsets.tolist(), road_points, meters.tolist()))
