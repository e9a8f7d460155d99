"""Measures a trace along the roads that it was driven on."""

from itertools import pairwise
from statistics import fmean
from typing import NamedTuple

from zammour.core.coordinates import Coordinate, calculate_distance_meters
from zammour.geo.event_loop import yield_to_event_loop
from zammour.geo.matching import find_shortest_path, snap_to_roads
from zammour.metering.plausibility import OUTAGE_SECONDS, calculate_max_driven_meters
from zammour.pricing.fixes import Fix, get_gps_limits

# A noisy fix is averaged with its two neighbours, if the three span no more than this time.
SMOOTHING_SECONDS = 12
SMOOTHING_MIN_ACCURACY_METERS = 15
# Kept fixes are this many times their combined accuracy apart, so drift at a stop adds nothing.
SPACING_RATIO = 1.5
# A phone reports the radius of its error, and OSRM takes the standard deviation on one axis.
DEVIATION_PER_ACCURACY_METER = 0.7
MIN_DEVIATION_METERS = 5
# A match holds the GIL for a time that grows with its fixes, and with the roads near each.
MAX_DEVIATION_METERS = 15
FIXES_PER_MATCH = 10
# Each match also sees this many fixes on either side, so that its ends choose the right road.
OVERLAP_FIX_COUNT = 2
# A road that is longer than this, relative to the straight line between two fixes, means that one
# of them snapped to a flyover or to the other carriageway.
MAX_DETOUR_RATIO = 2.5


class Leg(NamedTuple):
    meters: float
    path: list[Coordinate]
    is_on_road: bool


def match_trace(trace: list[Fix]) -> list[Leg]:
    """Return the legs driven between the fixes of `trace`, which is sorted and plausible."""
    snapped_trace = _snap_trace(_downsample_trace(_smooth_trace(trace)))
    return [measure_leg(start, end) for start, end in pairwise(snapped_trace)]


def measure_leg(start: Fix, end: Fix) -> Leg:
    """Return the shortest road, or the straight line when that road cannot have been driven."""
    yield_to_event_loop()
    straight_meters = calculate_distance_meters(start.coordinate, end.coordinate)
    max_meters = min(
        straight_meters * MAX_DETOUR_RATIO,
        calculate_max_driven_meters(end.timestamp - start.timestamp),
    )
    road_path = find_shortest_path(start.coordinate, end.coordinate)
    if road_path and road_path.meters <= max_meters:
        return Leg(max(road_path.meters, straight_meters), road_path.coordinates, is_on_road=True)
    return Leg(straight_meters, [start.coordinate, end.coordinate], is_on_road=False)


def _smooth_trace(trace: list[Fix]) -> list[Fix]:
    smoothed_trace = list(trace)
    for index in range(1, len(trace) - 1):
        window = trace[index - 1 : index + 2]
        is_noisy = trace[index].accuracy_meters > SMOOTHING_MIN_ACCURACY_METERS
        if is_noisy and window[-1].timestamp - window[0].timestamp <= SMOOTHING_SECONDS:
            lats, lngs = zip(*(fix.coordinate for fix in window), strict=True)
            coordinate = Coordinate(fmean(lats), fmean(lngs))
            smoothed_trace[index] = trace[index]._replace(coordinate=coordinate)
    return smoothed_trace


def _downsample_trace(trace: list[Fix]) -> list[Fix]:
    min_movement_meters = get_gps_limits().min_movement_meters
    kept_fixes = trace[:1]
    for fix in trace[1:]:
        drift_meters = max(
            min_movement_meters, kept_fixes[-1].accuracy_meters + fix.accuracy_meters
        )
        min_meters = drift_meters if fix is trace[-1] else drift_meters * SPACING_RATIO
        if calculate_distance_meters(kept_fixes[-1].coordinate, fix.coordinate) >= min_meters:
            kept_fixes.append(fix)
    return kept_fixes


def _snap_trace(trace: list[Fix]) -> list[Fix]:
    snapped_trace: list[Fix] = []
    for run in _split_at_outages(trace):
        for start_index in range(0, len(run), FIXES_PER_MATCH):
            context_index = max(start_index - OVERLAP_FIX_COUNT, 0)
            part = _snap_fixes(
                run[context_index : start_index + FIXES_PER_MATCH + OVERLAP_FIX_COUNT]
            )
            snapped_trace += part[start_index - context_index :][:FIXES_PER_MATCH]
    return snapped_trace


def _split_at_outages(trace: list[Fix]) -> list[list[Fix]]:
    """Across an outage, a match would search a long route for each pair of nearby roads."""
    runs = [trace[:1]]
    for previous_fix, fix in pairwise(trace):
        if fix.timestamp - previous_fix.timestamp > OUTAGE_SECONDS:
            runs.append([])
        runs[-1].append(fix)
    return runs


def _snap_fixes(fixes: list[Fix]) -> list[Fix]:
    yield_to_event_loop()
    coordinates = snap_to_roads(
        [fix.coordinate for fix in fixes],
        [fix.timestamp for fix in fixes],
        [_estimate_deviation_meters(fix) for fix in fixes],
    )
    return [
        fix._replace(coordinate=coordinate)
        for fix, coordinate in zip(fixes, coordinates, strict=True)
    ]


def _estimate_deviation_meters(fix: Fix) -> float:
    deviation_meters = fix.accuracy_meters * DEVIATION_PER_ACCURACY_METER
    return min(max(deviation_meters, MIN_DEVIATION_METERS), MAX_DEVIATION_METERS)
