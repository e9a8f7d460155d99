"""A ride's GPS trace, and the final fare that follows from it."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from zammour.core.coordinates import Coordinate
from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.geo.gap_bridging import measure_gap_distance
from zammour.pricing.fares import calculate_fare
from zammour.pricing.fixes import Fix, get_gps_limits
from zammour.pricing.trip_distance import measure_trip_distance
from zammour.rides.models import DistanceSource, Ride, RideFix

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


def measure_ride_distance(ride: Ride) -> int | None:
    """Return the metres driven since the PIN, or None when the trace cannot be trusted."""
    assert ride.started_at, f"Ride {ride.id} in state {ride.state} has not started"
    fixes = [
        Fix(row.recorded_at.timestamp(), Coordinate(row.lat, row.lng), row.accuracy_meters)
        for row in db.session.scalars(select(RideFix).where(RideFix.ride_id == ride.id))
    ]
    start = Fix(ride.started_at.timestamp(), ride.pickup, ENDPOINT_ACCURACY_METERS)
    end = Fix(get_now().timestamp(), ride.destination, ENDPOINT_ACCURACY_METERS)
    return measure_trip_distance(fixes, start, end, get_gps_limits(), measure_gap_distance)


def set_final_fare(ride: Ride, measured_meters: int | None) -> None:
    """Bill `measured_meters`, or the estimate when it is None."""
    if measured_meters is None:
        ride.distance_source = DistanceSource.ESTIMATE
    else:
        ride.distance_source = DistanceSource.GPS
        ride.distance_meters = calculate_fare(measured_meters, ride.tariff).distance_meters
    ride.final_fare_lbp = ride.fare.total_lbp
    ride.dropped_off_at = get_now()
