from datetime import UTC, datetime, timedelta
from itertools import count

from zammour.core.runtime.adapters import get_adapters
from zammour.dispatch.silence import record_api_heartbeat


class SteppingClock:
    """Advances by 1 ms per reading, so that a slow machine cannot reach a deadline."""

    def __init__(self):
        self.start_time = datetime.now(UTC)
        self.reading_counter = count()

    def get_now(self):
        return self.start_time + timedelta(milliseconds=next(self.reading_counter))


def advance_clock(**duration):
    """Move the injected clock by `duration`, given as timedelta arguments, with the API running."""
    record_api_heartbeat()
    get_adapters().clock.advance(timedelta(**duration).total_seconds())


def set_clock(iso_time):
    get_adapters().clock.base_clock.start_time = datetime.fromisoformat(iso_time).astimezone(UTC)
