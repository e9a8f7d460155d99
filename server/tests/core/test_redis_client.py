from functools import partial

from tests.helpers.concurrency import run_concurrently
from zammour.core.storage.redis_client import get_redis


def test_burst_larger_than_pool_waits_for_connections():
    redis = get_redis()
    call_count = redis.connection_pool.max_connections + 10

    results = run_concurrently([partial(redis.blpop, "missing", timeout=0.5)] * call_count)

    assert results == [None] * call_count
