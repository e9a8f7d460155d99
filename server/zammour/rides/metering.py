"""A ride's GPS trace, and the final fare that follows from it."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.geo.gap_bridging import measure_gap_distance
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.pricing.trip_distance import measure_trip_distance
from zammour.rides.models import Ride, RideFix

# A rider often boards or alights a short walk from the pin.
ENDPOINT_ACCURACY_METERS = 200

# Without RETURNING, SQLAlchemy sends an ON CONFLICT statement once per row.
INSERT_FIXES_STATEMENT = insert(RideFix).on_conflict_do_nothing().returning(RideFix.ride_id)


def store_ride_fixes(fixes_by_ride_id: Mapping[UUID, Iterable[Fix]]) -> None:
    """Insert the fixes, skipping those that an earlier upload already stored."""
    rows = [
        {
            "ride_id": ride_id,
            "recorded_at": datetime.fromtimestamp(fix.timestamp, UTC),
            "lat": fix.coordinate.lat,
            "lng": fix.coordinate.lng,
            "accuracy_meters": fix.accuracy_meters,
        }
        for ride_id, fixes in fixes_by_ride_id.items()
        for fix in fixes
    ]
    if rows:
        db.session.connection().execute(INSERT_FIXES_STATEMENT, rows)


def measure_ride_distance(ride: Ride, ended_at: datetime) -> int | None:
    """Return the metres driven from the PIN to `ended_at`, or None without a usable trace."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    fixes = [
        Fix(row.recorded_at.timestamp(), Coordinate(row.lat, row.lng), row.accuracy_meters)
        for row in db.session.scalars(select(RideFix).where(RideFix.ride_id == ride.id))
    ]
    start = Fix(ride.started_at.timestamp(), ride.pickup, ENDPOINT_ACCURACY_METERS)
    end = Fix(ended_at.timestamp(), ride.destination, ENDPOINT_ACCURACY_METERS)
    return measure_trip_distance(fixes, start, end, get_gps_limits(), measure_gap_distance)
