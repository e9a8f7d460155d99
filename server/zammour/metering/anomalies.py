"""Detects a long stop or a large departure from the route, in a trip that is under way."""

from enum import StrEnum

import numpy as np
import shapely

from zammour.core.coordinates import Coordinate
from zammour.geo.projection import project_to_local_meters
from zammour.metering.plausibility import FAR_FROM_ROUTE_METERS, OUTAGE_SECONDS
from zammour.pricing.fixes import Fix

STOP_SECONDS = 600
STOP_RADIUS_METERS = 75
# The farthest 5% of the fixes of a stop are ignored, because buildings reflect GPS signals.
STOP_FIX_QUANTILE = 0.95
DEPARTURE_METERS = 1_000
DEPARTURE_SECONDS = 60


class TripAnomaly(StrEnum):
    LONG_STOP = "long_stop"
    OFF_ROUTE = "off_route"


def detect_anomaly(
    plausible_fixes: list[Fix], route_path: list[Coordinate], now_timestamp: float
) -> TripAnomaly | None:
    """Return None unless the fixes run from near the route to `now_timestamp` without a gap.

    A position that first appears after a jump or an outage, far from the route, may be spoofed.
    """
    fixes = _select_fixes_since_outage(plausible_fixes, now_timestamp)
    if not fixes:
        return None
    origin = route_path[0]
    points = project_to_local_meters([fix.coordinate for fix in fixes], origin)
    route_line = shapely.linestrings(project_to_local_meters(route_path, origin))
    route_distances = route_line.distance(shapely.points(points))
    if route_distances.min() > FAR_FROM_ROUTE_METERS:
        return None

    ages = fixes[-1].timestamp - np.array([fix.timestamp for fix in fixes])
    if ages[0] >= STOP_SECONDS and _is_stationary(points[ages <= STOP_SECONDS]):
        return TripAnomaly.LONG_STOP
    if route_distances[ages <= DEPARTURE_SECONDS].min() > DEPARTURE_METERS:
        return TripAnomaly.OFF_ROUTE
    return None


def _select_fixes_since_outage(fixes: list[Fix], now_timestamp: float) -> list[Fix]:
    gaps = np.diff([*(fix.timestamp for fix in fixes), now_timestamp])
    outage_indices = np.flatnonzero(gaps > OUTAGE_SECONDS)
    return fixes[outage_indices[-1] + 1 :] if len(outage_indices) else fixes


def _is_stationary(points: np.ndarray) -> bool:
    distances = np.hypot(*(points - np.median(points, axis=0)).T)
    return bool(np.quantile(distances, STOP_FIX_QUANTILE) <= STOP_RADIUS_METERS)
