"""The distance driven, from fixes that may drift, drop out or be spoofed."""

from collections.abc import Callable, Iterable

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.pricing.fixes import Fix, GpsLimits, is_accurate, is_reachable

MIN_COVERED_FRACTION = 0.5
# A movement of less than this many drift radii counts only if this many fixes in a row show it.
CERTAIN_MOVEMENT_RADII = 2
CONFIRMING_FIX_COUNT = 4

Segment = list[Fix]
RoadDistanceFunction = Callable[[Coordinate, Coordinate], float]


def measure_trip_distance(
    fixes: Iterable[Fix],
    start: Fix,
    end: Fix,
    limits: GpsLimits,
    measure_road_distance: RoadDistanceFunction,
) -> int | None:
    """Return the metres driven, or None when plausible fixes cover too little of the trip.

    `start` is the pickup at the time of the PIN, and `end` is the destination at drop-off.
    """
    usable_fixes = _select_usable_fixes(fixes, start, end, limits)
    segments = _drop_unreachable_segments(_split_at_jumps(usable_fixes, limits), start, limits)
    covered_seconds = sum(segment[-1].timestamp - segment[0].timestamp for segment in segments)
    if not segments or covered_seconds < (end.timestamp - start.timestamp) * MIN_COVERED_FRACTION:
        return None

    trace = [fix for segment in segments for fix in segment]
    # The endpoints are pins, not measurements, so their accuracy must not hide a short bridge.
    if _is_gap(start, trace[0], limits):
        trace.insert(0, start._replace(accuracy_meters=0))
    if _is_gap(trace[-1], end, limits):
        trace.append(end._replace(accuracy_meters=0))
    return round(_sum_movements(trace, limits, measure_road_distance))


def _select_usable_fixes(
    fixes: Iterable[Fix], start: Fix, end: Fix, limits: GpsLimits
) -> list[Fix]:
    """Return one accurate fix per timestamp of the trip, in time order."""
    fixes_by_timestamp = {
        fix.timestamp: fix
        for fix in sorted(fixes)
        if start.timestamp <= fix.timestamp <= end.timestamp and is_accurate(fix, limits)
    }
    return list(fixes_by_timestamp.values())


def _split_at_jumps(fixes: list[Fix], limits: GpsLimits) -> list[Segment]:
    segments: list[Segment] = []
    for fix in fixes:
        if segments and is_reachable(segments[-1][-1], fix, limits):
            segments[-1].append(fix)
        else:
            segments.append([fix])
    return segments


def _drop_unreachable_segments(
    segments: list[Segment], start: Fix, limits: GpsLimits
) -> list[Segment]:
    kept_segments = []
    last_kept_fix = start
    for segment in segments:
        if is_reachable(last_kept_fix, segment[0], limits):
            kept_segments.append(segment)
            last_kept_fix = segment[-1]
    return kept_segments


def _sum_movements(
    trace: list[Fix], limits: GpsLimits, measure_road_distance: RoadDistanceFunction
) -> float:
    """Measure from the last counted fix, so that drift around a stop adds nothing."""
    total_meters = 0.0
    counted_fix = trace[0]
    for index, fix in enumerate(trace[1:], start=1):
        confirming_fixes = trace[index : index + CONFIRMING_FIX_COUNT]
        is_movement = _exceeds_drift(counted_fix, fix, limits, CERTAIN_MOVEMENT_RADII) or all(
            _exceeds_drift(counted_fix, later_fix, limits) for later_fix in confirming_fixes
        )
        if is_movement:
            is_bridged = _is_gap(trace[index - 1], fix, limits)
            measure_distance = measure_road_distance if is_bridged else calculate_distance_meters
            total_meters += measure_distance(counted_fix.coordinate, fix.coordinate)
            counted_fix = fix
    return total_meters


def _exceeds_drift(start: Fix, end: Fix, limits: GpsLimits, radius_count: int = 1) -> bool:
    radius_meters = max(limits.min_movement_meters, start.accuracy_meters + end.accuracy_meters)
    distance_meters = calculate_distance_meters(start.coordinate, end.coordinate)
    return distance_meters >= radius_count * radius_meters


def _is_gap(earlier_fix: Fix, later_fix: Fix, limits: GpsLimits) -> bool:
    return later_fix.timestamp - earlier_fix.timestamp > limits.max_gap_seconds
