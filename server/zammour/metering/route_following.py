"""Decides whether a trace follows a route, and how far."""

from typing import NamedTuple

import numpy as np

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.geo.event_loop import yield_to_event_loop
from zammour.geo.projection import project_to_local_meters
from zammour.metering.plausibility import calculate_max_driven_meters
from zammour.pricing.fixes import Fix

SAMPLE_SPACING_METERS = 5
# A rider often gets in or out a short walk from the pin.
PIN_RADIUS_METERS = 100
# Fixes that are off the route for no longer than this are multipath errors, not a detour.
MAX_OFF_ROUTE_SECONDS = 15
ROAD_WIDTH_METERS = 30
ACCURACY_MARGIN_RATIO = 1.5
FIXES_PER_YIELD = 200


class RouteProgress(NamedTuple):
    # The part of the route's length that is behind the last fix on it, from 0 to 1.
    fraction: float
    has_reached_end: bool
    path: list[Coordinate]


def calculate_corridor_meters(fix: Fix) -> float:
    """Return how far from a route `fix` may be while the vehicle is on it."""
    return ROAD_WIDTH_METERS + fix.accuracy_meters * ACCURACY_MARGIN_RATIO


def follow_route(
    path: list[Coordinate], trace: list[Fix], start_timestamp: float
) -> RouteProgress | None:
    """Return None when `trace` leaves `path`, turns back on it, or skips a part of it.

    The nearest point of the route would be ambiguous where it doubles back on a dual carriageway.
    So the route is sampled, and each fix keeps all the samples that are near it and that are
    within reach ahead of a sample kept for the previous fix.
    """
    vertices = project_to_local_meters(path, path[0])
    vertex_offsets = np.append(0, np.hypot(*np.diff(vertices, axis=0).T).cumsum())
    route_meters = vertex_offsets[-1]
    offsets = np.append(np.arange(0, route_meters, SAMPLE_SPACING_METERS), route_meters)
    samples = _interpolate_rows(vertices, vertex_offsets, offsets)
    points = project_to_local_meters([fix.coordinate for fix in trace], path[0])

    kept_offsets = offsets[offsets <= PIN_RADIUS_METERS]
    kept_timestamp, driven_meters = start_timestamp, 0.0
    for index, (fix, point) in enumerate(zip(trace, points, strict=True)):
        if index % FIXES_PER_YIELD == 0:
            yield_to_event_loop()
        reach_meters = calculate_max_driven_meters(fix.timestamp - kept_timestamp)
        reachable = _find_reachable_samples(offsets, kept_offsets, reach_meters)
        distances = np.hypot(*(samples[reachable] - point).T)
        is_near = distances <= calculate_corridor_meters(fix)
        if is_near.any():
            kept_offsets, kept_timestamp = offsets[reachable[is_near]], fix.timestamp
            # If the route passes the fix twice, the first pass is the lower distance.
            is_first_pass = kept_offsets <= kept_offsets[0] + 2 * calculate_corridor_meters(fix)
            driven_meters = kept_offsets[distances[is_near][is_first_pass].argmin()]
        elif fix.timestamp - kept_timestamp > MAX_OFF_ROUTE_SECONDS and not _is_near_pin(fix, path):
            return None

    [last_position] = _interpolate_rows(np.array(path), vertex_offsets, np.array([driven_meters]))
    passed_vertex_count = vertex_offsets.searchsorted(driven_meters, side="right")
    return RouteProgress(
        fraction=float(driven_meters / route_meters) if route_meters else 1,
        has_reached_end=bool(kept_offsets[-1] >= route_meters - PIN_RADIUS_METERS),
        path=[*path[:passed_vertex_count], Coordinate(*last_position.tolist())],
    )


def _find_reachable_samples(
    offsets: np.ndarray, start_offsets: np.ndarray, reach_meters: float
) -> np.ndarray:
    """Return the indices of the `offsets` within `reach_meters` ahead of any of `start_offsets`."""
    indices = np.arange(
        offsets.searchsorted(start_offsets[0]),
        offsets.searchsorted(start_offsets[-1] + reach_meters, side="right"),
    )
    nearest_starts = start_offsets[start_offsets.searchsorted(offsets[indices], side="right") - 1]
    return indices[offsets[indices] - nearest_starts <= reach_meters]


def _interpolate_rows(rows: np.ndarray, row_offsets: np.ndarray, offsets: np.ndarray) -> np.ndarray:
    return np.column_stack([np.interp(offsets, row_offsets, column) for column in rows.T])


def _is_near_pin(fix: Fix, path: list[Coordinate]) -> bool:
    pins = (path[0], path[-1])
    return any(calculate_distance_meters(fix.coordinate, pin) <= PIN_RADIUS_METERS for pin in pins)
