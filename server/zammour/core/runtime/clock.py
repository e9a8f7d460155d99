from datetime import UTC, datetime

from zammour.core.runtime.adapters import get_adapters


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    """Return the injected clock's time. Every deadline is compared with this value."""
    return get_adapters().clock.get_now()
