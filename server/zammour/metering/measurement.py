"""The distance driven on a trip, from fixes that may drift, drop out or be spoofed."""

from collections.abc import Iterable
from enum import StrEnum
from typing import NamedTuple

from zammour.core.coordinates import Coordinate
from zammour.geo.routing import Route
from zammour.metering.plausibility import (
    MAX_SPEED_RATIO,
    can_drive_between,
    select_plausible_segments,
    select_usable_fixes,
)
from zammour.metering.road_matching import match_trace, measure_leg
from zammour.metering.route_following import follow_route
from zammour.pricing.fixes import Fix, get_gps_limits

# How far from the pickup pin the trace may begin.
PICKUP_ACCURACY_METERS = 200
MIN_FIX_COUNT = 2


class DistanceMethod(StrEnum):
    # The trace follows the quoted route to its end.
    QUOTED_ROUTE = "quoted_route"
    # It follows the quoted route until GPS fails, with enough time left to drive the rest.
    ASSUMED_ROUTE = "assumed_route"
    # It follows the quoted route, and stops before its end.
    PARTIAL_ROUTE = "partial_route"
    # It leaves the quoted route, and is matched to the roads.
    MATCHED = "matched"
    # Most of it is off the mapped roads, so its fixes are joined directly.
    STRAIGHT_LINES = "straight_lines"
    # There is no usable trace: the quoted distance, or its share for the time until the rider left.
    ESTIMATE = "estimate"
    ELAPSED_TIME = "elapsed_time"


class Measurement(NamedTuple):
    meters: int
    method: DistanceMethod
    path: list[Coordinate]


def measure_trip(
    fixes: Iterable[Fix], quote: Route, start_timestamp: float, end_timestamp: float
) -> Measurement | None:
    """Measure the fixes between the two timestamps. Return None without a usable trace."""
    start = Fix(start_timestamp, quote.path[0], PICKUP_ACCURACY_METERS)
    usable_fixes = select_usable_fixes(fixes, start_timestamp, end_timestamp)
    segments = select_plausible_segments(usable_fixes, start, quote.path)
    trace = [fix for segment in segments for fix in segment.fixes]
    trusted_trace = [
        fix for segment in segments if not segment.may_be_spoofed for fix in segment.fixes
    ]
    if len(trusted_trace) < MIN_FIX_COUNT:
        return None

    measurement = _measure_trace(trusted_trace, quote, start, end_timestamp)
    if len(trace) == len(trusted_trace):
        return measurement
    # A position that may be spoofed can lower the fare, but never raise it.
    alternative = _measure_trace(trace, quote, start, end_timestamp)
    return alternative if alternative.meters < measurement.meters else measurement


def _measure_trace(trace: list[Fix], quote: Route, start: Fix, end_timestamp: float) -> Measurement:
    progress = follow_route(quote.path, trace, start.timestamp)
    if progress is None:
        return _measure_off_route(trace, quote, start, end_timestamp)
    if progress.has_reached_end:
        return Measurement(quote.distance_meters, DistanceMethod.QUOTED_ROUTE, quote.path)

    driven_meters = round(quote.distance_meters * progress.fraction)
    unrecorded_seconds = end_timestamp - trace[-1].timestamp
    if _can_finish_unrecorded(quote, quote.distance_meters - driven_meters, unrecorded_seconds):
        return Measurement(quote.distance_meters, DistanceMethod.ASSUMED_ROUTE, quote.path)
    return Measurement(driven_meters, DistanceMethod.PARTIAL_ROUTE, progress.path)


def _measure_off_route(
    trace: list[Fix], quote: Route, start: Fix, end_timestamp: float
) -> Measurement:
    is_start_missing = trace[0].timestamp - start.timestamp > get_gps_limits().max_gap_seconds
    if is_start_missing and can_drive_between(start, trace[0]):
        trace = [start._replace(accuracy_meters=0), *trace]
    end = Fix(end_timestamp, quote.path[-1], accuracy_meters=0)
    remaining_meters = measure_leg(trace[-1], end).meters
    if _can_finish_unrecorded(quote, remaining_meters, end_timestamp - trace[-1].timestamp):
        trace = [*trace, end]

    legs = match_trace(trace)
    meters = sum(leg.meters for leg in legs)
    is_mostly_on_road = sum(leg.meters for leg in legs if leg.is_on_road) >= meters / 2
    method = DistanceMethod.MATCHED if is_mostly_on_road else DistanceMethod.STRAIGHT_LINES
    path = [trace[0].coordinate, *(coordinate for leg in legs for coordinate in leg.path[1:])]
    return Measurement(round(meters), method, path)


def _can_finish_unrecorded(quote: Route, remaining_meters: float, seconds: float) -> bool:
    """Return whether GPS failed for the last `seconds`, and they suffice for `remaining_meters`."""
    if seconds <= get_gps_limits().max_gap_seconds or quote.distance_meters == 0:
        return False
    quoted_seconds = quote.duration_seconds * remaining_meters / quote.distance_meters
    return quoted_seconds <= seconds * MAX_SPEED_RATIO
