from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from zammour.core.runtime.adapters import get_adapters
from zammour.core.runtime.config import get_settings

# Near the limits of `date`, get_day_start and get_day_end overflow.
SUPPORTED_YEARS = range(2000, 3000)


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    """Return the injected clock's time. Every deadline is compared with this value."""
    return get_adapters().clock.get_now()


def has_passed(moment: datetime | None, delay: timedelta = timedelta(0)) -> bool:
    """Return whether `moment` is set and `moment + delay` has been reached.

    In a hybrid property that is read on its class, `moment` is a column and the result is SQL.
    """
    return moment is not None and moment <= get_now() - delay


def get_local_date() -> date:
    """Return today's date in the configured time zone."""
    return convert_to_local_date(get_now())


def convert_to_local_date(moment: datetime) -> date:
    return moment.astimezone(ZoneInfo(get_settings().time_zone)).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(get_settings().time_zone)).astimezone(UTC)


def get_day_end(day: date) -> datetime:
    """Return the first instant after the local `day`, which lasts from 23 to 25 hours."""
    return get_day_start(day + timedelta(days=1))
