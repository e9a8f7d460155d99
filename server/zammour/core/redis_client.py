from flask import current_app
from redis import Redis

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, decode_responses=True, **REDIS_TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    """Return the client for data that can be rebuilt, such as live positions."""
    return current_app.extensions["redis"]
