from contextlib import contextmanager
from unittest.mock import patch

from redis import ConnectionError as RedisConnectionError
from redis import Redis

from tests.helpers.clock import advance_clock
from zammour.core.runtime.adapters import get_adapters
from zammour.core.storage.redis_client import get_redis
from zammour.dispatch.silence import UPTIME_START_KEY


@contextmanager
def simulate_redis_outage():
    """Fail every Redis command, and yield the mock that receives them.

    The clock keeps running, because production's needs no Redis.
    """
    clock = get_adapters().clock
    with (
        patch.object(clock, "get_now", clock.base_clock.get_now),
        patch.object(Redis, "execute_command", side_effect=RedisConnectionError) as execute_command,
    ):
        yield execute_command


def simulate_api_outage(**duration):
    """Advance the clock by `duration`, during which the API's heartbeat expires."""
    advance_clock(**duration)
    get_redis().delete(UPTIME_START_KEY)
