from datetime import timedelta

from zammour.core.adapters import get_adapters


def advance_clock(**duration):
    """Move the injected clock by `duration`, given as timedelta arguments."""
    get_adapters().clock.advance(timedelta(**duration).total_seconds())
