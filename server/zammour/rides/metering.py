"""A ride's GPS trace, and the distance that follows from it."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.geo.routing import Route
from zammour.metering.measurement import Measurement, measure_trip
from zammour.metering.plausibility import select_plausible_fixes
from zammour.metering.route_following import PIN_RADIUS_METERS
from zammour.pricing.fixes import Fix
from zammour.rides.models import Ride, RideFix

# Nearly three hours at one fix every 5 s. It bounds the work of billing a ride that was left open.
MAX_MEASURED_FIX_COUNT = 2_000

# Without RETURNING, SQLAlchemy sends an ON CONFLICT statement once per row.
INSERT_FIXES_STATEMENT = insert(RideFix).on_conflict_do_nothing().returning(RideFix.ride_id)


def store_ride_fixes(fixes_by_ride_id: Mapping[UUID, Iterable[Fix]]) -> None:
    """Insert the fixes, skipping each one whose ride already has a fix in the same second."""
    rows = [
        {
            "ride_id": ride_id,
            "recorded_at": datetime.fromtimestamp(fix.timestamp, UTC),
            "epoch_second": int(fix.timestamp),
            "lat": fix.coordinate.lat,
            "lng": fix.coordinate.lng,
            "accuracy_meters": fix.accuracy_meters,
        }
        for ride_id, fixes in fixes_by_ride_id.items()
        for fix in fixes
    ]
    if rows:
        db.session.connection().execute(INSERT_FIXES_STATEMENT, rows)


def measure_ride_distance(ride: Ride, ended_at: datetime) -> Measurement | None:
    """Measure the trip from the PIN to `ended_at`. Return None without a usable trace."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    fixes = _fetch_ride_fixes(ride, ended_at)
    return measure_trip(fixes, ride.trip, ride.started_at.timestamp(), ended_at.timestamp())


def measure_driven_route(ride: Ride) -> Route | None:
    """Measure the trip from the PIN to its last fix. Return None without a usable trace."""
    last_fix_at = db.session.scalar(
        select(func.max(RideFix.recorded_at)).where(RideFix.ride_id == ride.id)
    )
    if ride.started_at is None or last_fix_at is None:
        return None
    measurement = measure_ride_distance(ride, last_fix_at)
    if measurement is None:
        return None
    duration_seconds = round((last_fix_at - ride.started_at).total_seconds())
    return Route(measurement.meters, duration_seconds, measurement.path, is_approximate=False)


def fetch_driven_path(ride: Ride) -> list[Coordinate]:
    """Return the billed path or, before the drop-off, the trace so far."""
    if ride.started_at is None:
        return []
    return ride.driven_path or [fix.coordinate for fix in fetch_plausible_fixes(ride)]


def fetch_plausible_fixes(ride: Ride) -> list[Fix]:
    """Return the ride's trace so far, in order, without jumps and spoofed positions."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    start = Fix(ride.started_at.timestamp(), ride.pickup, PIN_RADIUS_METERS)
    return select_plausible_fixes(_fetch_ride_fixes(ride, get_now()), start, ride.trip.path)


def _fetch_ride_fixes(ride: Ride, ended_at: datetime) -> list[Fix]:
    """Return up to MAX_MEASURED_FIX_COUNT evenly spread fixes, including the last one."""
    numbered_fixes = (
        select(
            RideFix,
            (func.row_number().over(order_by=RideFix.recorded_at.desc()) - 1).label("row_index"),
            (func.count().over() // MAX_MEASURED_FIX_COUNT + 1).label("stride"),
        )
        .where(RideFix.ride_id == ride.id, RideFix.recorded_at <= ended_at)
        .subquery()
    )
    columns = numbered_fixes.c
    statement = select(columns.recorded_at, columns.lat, columns.lng, columns.accuracy_meters)
    rows = db.session.execute(statement.where(columns.row_index % columns.stride == 0))
    return [
        Fix(recorded_at.timestamp(), Coordinate(lat, lng), accuracy_meters)
        for recorded_at, lat, lng, accuracy_meters in rows
    ]
