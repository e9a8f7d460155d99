from flask import current_app
from redis import BlockingConnectionPool, Redis

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}


def create_connection_pool(
    redis_url: str, *, decode_responses: bool = False
) -> BlockingConnectionPool:
    """Return a pool in which a burst of requests waits. The default pool raises when it is full."""
    return BlockingConnectionPool.from_url(
        redis_url,
        decode_responses=decode_responses,
        timeout=REDIS_TIMEOUT_SECONDS,
        **REDIS_TIMEOUT_OPTIONS,
    )


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_pool(create_connection_pool(redis_url, decode_responses=True))


def get_redis() -> Redis:
    """Return the client for data that can be rebuilt, such as live positions."""
    return current_app.extensions["redis"]
