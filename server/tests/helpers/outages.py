from contextlib import contextmanager
from unittest.mock import patch

from redis import ConnectionError as RedisConnectionError
from redis import Redis

from zammour.core.runtime.adapters import get_adapters


@contextmanager
def simulate_redis_outage():
    """Fail every Redis command. The clock keeps running, because production's needs no Redis."""
    clock = get_adapters().clock
    with (
        patch.object(clock, "get_now", clock.base_clock.get_now),
        patch.object(Redis, "execute_command", side_effect=RedisConnectionError),
    ):
        yield
