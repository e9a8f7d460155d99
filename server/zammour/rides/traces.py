"""A ride's GPS trace, and the distance that follows from it."""

from datetime import datetime

from sqlalchemy import func, select

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.geo.routing import Route
from zammour.metering.measurement import Measurement, measure_trip
from zammour.metering.models import JobFix
from zammour.metering.plausibility import select_plausible_fixes
from zammour.metering.route_following import PIN_RADIUS_METERS
from zammour.metering.traces import fetch_trace
from zammour.pricing.fixes import Fix
from zammour.rides.models import Ride


def measure_ride_distance(ride: Ride, ended_at: datetime) -> Measurement | None:
    """Measure the trip from the PIN to `ended_at`. Return None without a usable trace."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    fixes = fetch_trace(ride.id, ended_at)
    return measure_trip(fixes, ride.trip, ride.started_at.timestamp(), ended_at.timestamp())


def measure_driven_route(ride: Ride) -> Route | None:
    """Measure the trip from the PIN to its last fix. Return None without a usable trace."""
    last_fix_at = db.session.scalar(
        select(func.max(JobFix.recorded_at)).where(JobFix.job_id == ride.id)
    )
    if ride.started_at is None or last_fix_at is None:
        return None
    measurement = measure_ride_distance(ride, last_fix_at)
    if measurement is None:
        return None
    duration_seconds = round((last_fix_at - ride.started_at).total_seconds())
    return Route(measurement.meters, duration_seconds, measurement.path, is_approximate=False)


def fetch_ride_path(ride: Ride) -> list[Coordinate]:
    """Return the billed path or, before the drop-off, the trace so far."""
    if ride.started_at is None:
        return []
    return ride.driven_path or [fix.coordinate for fix in fetch_plausible_fixes(ride)]


def fetch_plausible_fixes(ride: Ride) -> list[Fix]:
    """Return the ride's trace so far, in order, without jumps and spoofed positions."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    start = Fix(ride.started_at.timestamp(), ride.pickup, PIN_RADIUS_METERS)
    return select_plausible_fixes(fetch_trace(ride.id, get_now()), start, ride.trip.path)
