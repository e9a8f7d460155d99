"""A job's driver is silent while their phone sends neither an upload nor a step of the job."""

from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.core.storage.redis_client import get_redis
from zammour.drivers.live_positions import find_seen_timestamp
from zammour.drivers.models import DriverProfile

# The key expires when no API process has recorded a heartbeat for MIN_OUTAGE_SECONDS.
UPTIME_START_KEY = "api:uptime_start"
MIN_OUTAGE_SECONDS = 60


class Silence(NamedTuple):
    # The last contact, once it is SILENCE_WARNING_MINUTES old.
    started_at: datetime | None
    # Whether the last contact is SILENCE_TIMEOUT_MINUTES old.
    has_timed_out: bool


class SilenceColumns:
    """A job's silence as it was last reported. An ended job keeps its final values."""

    driver_silent_since: Mapped[datetime | None]
    is_flagged: Mapped[bool] = mapped_column(default=False, server_default="false")

    @property
    def silence(self) -> Silence:
        return Silence(self.driver_silent_since, self.is_flagged)

    @silence.setter
    def silence(self, silence: Silence) -> None:
        self.driver_silent_since, self.is_flagged = silence


def record_api_heartbeat() -> None:
    """Record that this API process can receive uploads. After an outage, uptime starts again."""
    get_redis().set(UPTIME_START_KEY, get_now().isoformat(), ex=MIN_OUTAGE_SECONDS, nx=True)
    get_redis().expire(UPTIME_START_KEY, MIN_OUTAGE_SECONDS)


def _measure_uptime() -> timedelta:
    started_at: Any = get_redis().get(UPTIME_START_KEY)
    return get_now() - datetime.fromisoformat(started_at) if started_at else timedelta(0)


def measure_silence(
    job: SilenceColumns, driver: DriverProfile, *step_times: datetime | None
) -> Silence:
    """Measure from the latest of `step_times` and the last upload of `driver`.

    Only the time since the server's last outage counts, because no phone could reach it before.
    """
    seen_at = datetime.fromtimestamp(find_seen_timestamp(driver.user_id) or 0, UTC)
    # `last_seen_at` is the periodic copy of `seen_at`, which survives a loss of Redis.
    contact_times = (seen_at, driver.last_seen_at, job.driver_silent_since, *step_times)
    last_contact_at = max(filter(None, contact_times))
    elapsed_minutes = min(get_now() - last_contact_at, _measure_uptime()) / timedelta(minutes=1)
    settings = get_settings()
    if elapsed_minutes >= settings.silence_timeout_minutes:
        return Silence(last_contact_at, has_timed_out=True)
    if last_contact_at == job.driver_silent_since:
        return job.silence  # A contact clears a reported silence, and an outage does not.
    needs_warning = elapsed_minutes >= settings.silence_warning_minutes
    return Silence(last_contact_at if needs_warning else None, has_timed_out=False)


def build_possible_silence_condition(model: Any) -> ColumnElement[bool]:
    """Match at least the jobs of `model` that are silent, as reported or by measure_silence."""
    settings = get_settings()
    min_minutes = min(settings.silence_warning_minutes, settings.silence_timeout_minutes)
    cutoff = get_now() - timedelta(minutes=min_minutes)
    is_unseen = (model.assigned_at <= cutoff) & ~model.driver.has(
        DriverProfile.last_seen_at > cutoff
    )
    return model.driver_silent_since.is_not(None) | model.is_flagged | is_unseen


def require_silent_driver(job: SilenceColumns) -> None:
    if job.driver_silent_since is None:
        raise ConflictError("driver_not_silent", "The driver's phone is connected")
