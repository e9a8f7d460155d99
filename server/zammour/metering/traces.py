"""Stores the GPS traces of rides and deliveries."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from zammour.core.coordinates import Coordinate
from zammour.core.storage.database import db
from zammour.metering.models import JobFix
from zammour.pricing.fixes import Fix

# Nearly three hours at one fix every 5 s. It bounds the work of billing a ride that was left open.
MAX_FETCHED_FIX_COUNT = 2_000

# Without RETURNING, SQLAlchemy sends an ON CONFLICT statement once per row.
INSERT_FIXES_STATEMENT = insert(JobFix).on_conflict_do_nothing().returning(JobFix.job_id)


def store_traces(fixes_by_job_id: Mapping[UUID, Iterable[Fix]]) -> None:
    """Insert the fixes, skipping each one whose job already has a fix in the same second."""
    rows = [
        {
            "job_id": job_id,
            "recorded_at": datetime.fromtimestamp(fix.timestamp, UTC),
            "epoch_second": int(fix.timestamp),
            "lat": fix.coordinate.lat,
            "lng": fix.coordinate.lng,
            "accuracy_meters": fix.accuracy_meters,
        }
        for job_id, fixes in fixes_by_job_id.items()
        for fix in fixes
    ]
    if rows:
        db.session.connection().execute(INSERT_FIXES_STATEMENT, rows)


def fetch_trace(job_id: UUID, ended_at: datetime) -> list[Fix]:
    """Return up to MAX_FETCHED_FIX_COUNT evenly spread fixes, including the last one."""
    numbered_fixes = (
        select(
            JobFix,
            (func.row_number().over(order_by=JobFix.recorded_at.desc()) - 1).label("row_index"),
            (func.count().over() // MAX_FETCHED_FIX_COUNT + 1).label("stride"),
        )
        .where(JobFix.job_id == job_id, JobFix.recorded_at <= ended_at)
        .subquery()
    )
    columns = numbered_fixes.c
    statement = select(columns.recorded_at, columns.lat, columns.lng, columns.accuracy_meters)
    rows = db.session.execute(statement.where(columns.row_index % columns.stride == 0))
    return [
        Fix(recorded_at.timestamp(), Coordinate(lat, lng), accuracy_meters)
        for recorded_at, lat, lng, accuracy_meters in rows
    ]


def delete_traces(job_ids: Select[UUID]) -> None:
    db.session.execute(delete(JobFix).where(JobFix.job_id.in_(job_ids)))


def delete_fixes_before(cutoff: datetime) -> None:
    db.session.execute(delete(JobFix).where(JobFix.recorded_at < cutoff))
