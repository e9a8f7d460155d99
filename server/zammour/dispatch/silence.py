"""A job's driver is silent while their phone sends neither an upload nor a step of the job."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy.orm import Mapped, mapped_column

from zammour.core.errors import ConflictError
from zammour.core.runtime.clock import get_now
from zammour.core.runtime.config import get_settings
from zammour.drivers.live_positions import find_seen_timestamp
from zammour.drivers.models import DriverProfile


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


def measure_silence(driver: DriverProfile, *known_contact_times: datetime | None) -> Silence:
    """Measure from the latest of `known_contact_times` and the last upload of `driver`."""
    seen_at = datetime.fromtimestamp(find_seen_timestamp(driver.user_id) or 0, UTC)
    # `last_seen_at` is the periodic copy of `seen_at`, which survives a loss of Redis.
    last_contact_at = max(filter(None, (seen_at, driver.last_seen_at, *known_contact_times)))
    elapsed_minutes = (get_now() - last_contact_at) / timedelta(minutes=1)
    settings = get_settings()
    if elapsed_minutes < settings.silence_warning_minutes:
        return Silence(None, has_timed_out=False)
    return Silence(last_contact_at, elapsed_minutes >= settings.silence_timeout_minutes)


def require_silent_driver(job: SilenceColumns) -> None:
    if job.driver_silent_since is None:
        raise ConflictError("driver_not_silent", "The driver's phone is connected")
