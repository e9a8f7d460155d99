"""Tells an online driver whose position has become too old to be listed."""

from celery import shared_task
from flask_babel import gettext
from sqlalchemy import select

from zammour.core.runtime.adapters import PushPayload
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.database import db
from zammour.core.storage.redis_client import get_redis
from zammour.drivers.live_positions import load_fix_timestamps
from zammour.drivers.models import DriverProfile, DriverStatus
from zammour.push.service import enqueue_push

# Several runs of the task fall within this period, so a delayed run misses no driver.
LOOKBACK_SECONDS = 300


@shared_task
def notify_unlisted_drivers() -> None:
    cutoff_timestamp = get_now().timestamp() - get_settings().max_position_age_seconds
    fix_timestamps = load_fix_timestamps(cutoff_timestamp - LOOKBACK_SECONDS, cutoff_timestamp)
    statement = select(DriverProfile.user_id).where(
        DriverProfile.user_id.in_(fix_timestamps), DriverProfile.status == DriverStatus.ONLINE
    )
    for driver_id in db.session.scalars(statement).all():
        sent_key = f"drivers:unlisting_sent:{driver_id}:{fix_timestamps[driver_id]}"
        if get_redis().set(sent_key, 1, ex=2 * LOOKBACK_SECONDS, nx=True):
            enqueue_push(driver_id, _build_push_payload)


def _build_push_payload() -> PushPayload:
    return {
        "title": gettext("You're not getting requests"),
        "body": gettext("Your location isn't reaching Zammour. Open the app to fix it."),
        "data": {"type": "driver_unlisted"},
    }
