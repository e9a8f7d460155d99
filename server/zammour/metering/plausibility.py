"""Selects the fixes of a trip that can be true, from a trace that may jump or be spoofed."""

from bisect import bisect
from collections.abc import Iterable
from typing import NamedTuple

import shapely

from zammour.core.coordinates import KMH_PER_METER_PER_SECOND, Coordinate, calculate_distance_meters
from zammour.core.runtime.config import get_settings
from zammour.geo.projection import project_to_local_meters
from zammour.pricing.fixes import Fix, get_gps_limits, is_accurate, is_reachable

# After this long without a fix, the next one must be plausible on its own.
OUTAGE_SECONDS = 60
# A driver may be this many times faster than the speeds that routes are timed with.
MAX_SPEED_RATIO = 1.5
# A spoofed receiver reports one far place, such as the airport, for minutes.
STATIONARY_RADIUS_METERS = 300
FAR_FROM_ROUTE_METERS = 500
# A fix this poor cannot measure a distance, but still shows where the trip ended.
MAX_FINAL_ACCURACY_METERS = 200


class Segment(NamedTuple):
    """Consecutive fixes without a jump or an outage between them. Segments sort by time."""

    fixes: list[Fix]
    is_stationary: bool
    is_far_from_route: bool

    @property
    def may_be_spoofed(self) -> bool:
        return self.is_stationary and self.is_far_from_route


def calculate_max_driven_meters(seconds: float) -> float:
    max_speed_kmh = get_settings().max_vehicle_speed_kmh * MAX_SPEED_RATIO
    return seconds * max_speed_kmh / KMH_PER_METER_PER_SECOND


def can_drive_between(start: Fix, end: Fix) -> bool:
    """Across an outage, apply the tuk-tuk's top speed: is_reachable allows far more, for jitter."""
    seconds = end.timestamp - start.timestamp
    if seconds <= OUTAGE_SECONDS:
        return is_reachable(start, end, get_gps_limits())
    max_meters = calculate_max_driven_meters(seconds) + start.accuracy_meters + end.accuracy_meters
    return calculate_distance_meters(start.coordinate, end.coordinate) <= max_meters


def select_plausible_segments(
    fixes: list[Fix], start: Fix, route_path: list[Coordinate]
) -> list[Segment]:
    """Return segments of the sorted `fixes` that one vehicle can have driven from `start`.

    Where two segments contradict each other, the one that moves wins, then the one near
    `route_path`, then the longer one. Time order would not do: a spoofed position that follows a
    long outage is within reach, and would exclude the true fixes after it.
    """
    origin = route_path[0]
    route_line = shapely.linestrings(project_to_local_meters(route_path, origin))
    segments = [_build_segment(run, route_line, origin) for run in _split_trace(fixes)]
    segments.sort(key=lambda item: (item.is_stationary, item.is_far_from_route, -len(item.fixes)))

    kept_segments: list[Segment] = []
    for segment in segments:
        index = bisect(kept_segments, segment)
        if index > 0:
            follows_previous = can_drive_between(
                kept_segments[index - 1].fixes[-1], segment.fixes[0]
            )
        else:
            # A drive along the route is real even if the rider got in far from the pickup pin.
            is_drive_near_route = not (segment.is_stationary or segment.is_far_from_route)
            follows_previous = is_drive_near_route or can_drive_between(start, segment.fixes[0])
        precedes_next = index == len(kept_segments) or can_drive_between(
            segment.fixes[-1], kept_segments[index].fixes[0]
        )
        if follows_previous and precedes_next:
            kept_segments.insert(index, segment)
    return kept_segments


def select_plausible_fixes(
    fixes: Iterable[Fix], start: Fix, route_path: list[Coordinate]
) -> list[Fix]:
    """Return the accurate fixes of the plausible segments, in order."""
    limits = get_gps_limits()
    accurate_fixes = sorted(fix for fix in fixes if is_accurate(fix, limits))
    segments = select_plausible_segments(accurate_fixes, start, route_path)
    return [fix for segment in segments if not segment.may_be_spoofed for fix in segment.fixes]


def select_usable_fixes(
    fixes: Iterable[Fix], start_timestamp: float, end_timestamp: float
) -> list[Fix]:
    """Return one fix for each timestamp of the trip, in order. All but the last are accurate."""
    limits = get_gps_limits()
    fixes_by_timestamp = {
        fix.timestamp: fix
        for fix in sorted(fixes, key=lambda fix: (fix.timestamp, -fix.accuracy_meters, fix))
        if start_timestamp <= fix.timestamp <= end_timestamp
        and (is_accurate(fix, limits) or fix.accuracy_meters <= MAX_FINAL_ACCURACY_METERS)
    }
    trace = list(fixes_by_timestamp.values())
    return [fix for fix in trace[:-1] if is_accurate(fix, limits)] + trace[-1:]


def _split_trace(fixes: list[Fix]) -> list[list[Fix]]:
    limits = get_gps_limits()
    runs: list[list[Fix]] = []
    for fix in fixes:
        if (
            runs
            and fix.timestamp - runs[-1][-1].timestamp <= OUTAGE_SECONDS
            and is_reachable(runs[-1][-1], fix, limits)
        ):
            runs[-1].append(fix)
        else:
            runs.append([fix])
    return runs


def _build_segment(fixes: list[Fix], route_line: shapely.LineString, origin: Coordinate) -> Segment:
    points = shapely.multipoints(project_to_local_meters([fix.coordinate for fix in fixes], origin))
    return Segment(
        fixes=fixes,
        is_stationary=shapely.minimum_bounding_radius(points) < STATIONARY_RADIUS_METERS,
        is_far_from_route=not route_line.dwithin(points, FAR_FROM_ROUTE_METERS),
    )
