"""Decides which fixes move a driver's live position."""

from math import atan2, cos, degrees, radians
from typing import NamedTuple

from zammour.core.coordinates import calculate_distance_meters
from zammour.pricing.fixes import Fix, GpsLimits, is_accurate, is_reachable

# Outliers that agree with each other for this long replace a confirmed position.
RELOCATION_SECONDS = 120
MIN_HEADING_MOVEMENT_METERS = 10
# A position from cell towers is about this accurate.
MAX_COARSE_ACCURACY_METERS = 2_000
COARSE_FALLBACK_SECONDS = 30


class OutlierRun(NamedTuple):
    """Consecutive fixes that agree with each other, but not with the accepted position."""

    start_timestamp: float
    last_fix: Fix


class Track(NamedTuple):
    """`fix` is the accepted position. It is confirmed once two fixes have agreed."""

    fix: Fix
    heading: int | None = None
    is_confirmed: bool = False
    outlier_run: OutlierRun | None = None

    @property
    def latest_timestamp(self) -> float:
        return (self.outlier_run.last_fix if self.outlier_run else self.fix).timestamp


def advance_track(track: Track | None, fix: Fix, limits: GpsLimits) -> Track | None:
    if not is_accurate(fix, limits):
        return track
    if track is None:
        return Track(fix)
    if fix.timestamp <= track.latest_timestamp:
        return track
    if track.outlier_run and is_reachable(track.outlier_run.last_fix, fix, limits):
        return _continue_outlier_run(track, track.outlier_run, fix, limits)
    if is_reachable(track.fix, fix, limits):
        return _accept_fix(track, fix)
    return track._replace(outlier_run=OutlierRun(fix.timestamp, fix))


def advance_idle_track(track: Track | None, fix: Fix, limits: GpsLimits) -> Track | None:
    """Like advance_track, but a coarse fix replaces a position of COARSE_FALLBACK_SECONDS ago."""
    if is_accurate(fix, limits):
        return advance_track(track, fix, limits)
    if fix.accuracy_meters > MAX_COARSE_ACCURACY_METERS:
        return track
    if track is None:
        return Track(fix)
    is_outdated = fix.timestamp - track.latest_timestamp >= COARSE_FALLBACK_SECONDS
    if is_outdated and is_reachable(track.fix, fix, limits):
        return Track(fix, track.heading)
    return track


def _continue_outlier_run(track: Track, run: OutlierRun, fix: Fix, limits: GpsLimits) -> Track:
    # Without a cap of max_gap_seconds, a spoofed position would become reachable as time passes.
    capped_timestamp = min(fix.timestamp, run.start_timestamp + limits.max_gap_seconds)
    if is_reachable(track.fix, fix._replace(timestamp=capped_timestamp), limits):
        return _accept_fix(track, fix)
    if not track.is_confirmed or fix.timestamp - run.start_timestamp >= RELOCATION_SECONDS:
        return _accept_fix(Track(run.last_fix), fix)
    return track._replace(outlier_run=run._replace(last_fix=fix))


def _accept_fix(track: Track, fix: Fix) -> Track:
    start, end = track.fix.coordinate, fix.coordinate
    heading = track.heading
    if calculate_distance_meters(start, end) >= MIN_HEADING_MOVEMENT_METERS:
        east_offset = (end.lng - start.lng) * cos(radians(start.lat))
        heading = round(degrees(atan2(east_offset, end.lat - start.lat))) % 360
    return Track(fix, heading, is_confirmed=True)
