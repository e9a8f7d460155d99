from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import update

from zammour.core.runtime.clock import get_now
from zammour.core.storage.database import db
from zammour.drivers.live_positions import delete_live_position, load_seen_timestamps, load_tracks
from zammour.drivers.models import DriverProfile

PERSIST_INTERVAL_SECONDS = 60
PERSIST_BATCH_SIZE = 100
LIVE_POSITION_LIFETIME_SECONDS = 3_600


@shared_task
def persist_last_positions() -> None:
    now_timestamp = get_now().timestamp()
    seen_timestamps = load_seen_timestamps(
        now_timestamp - 2 * PERSIST_INTERVAL_SECONDS, now_timestamp
    )
    rows = [
        {
            "user_id": driver_id,
            "last_lat": track.fix.coordinate.lat,
            "last_lng": track.fix.coordinate.lng,
            "last_seen_at": datetime.fromtimestamp(seen_timestamps[driver_id], UTC),
        }
        for driver_id, track in load_tracks(sorted(seen_timestamps)).items()
    ]
    # Skip deleted drivers, whose plate is empty. A fix that was being processed during the deletion
    # can have recreated their live position.
    statement = update(DriverProfile).where(DriverProfile.plate != "")
    statement = statement.execution_options(synchronize_session=False)
    # Each batch commits, because accepting or ending a job waits for the profile's row lock.
    for offset in range(0, len(rows), PERSIST_BATCH_SIZE):
        db.session.execute(statement, rows[offset : offset + PERSIST_BATCH_SIZE])
        db.session.commit()


@shared_task
def delete_stale_positions() -> None:
    cutoff_timestamp = get_now().timestamp() - LIVE_POSITION_LIFETIME_SECONDS
    for driver_id in load_seen_timestamps(0, cutoff_timestamp):
        delete_live_position(driver_id)
