"""The Redis channel that carries Socket.IO events between processes."""

from typing import Any
from uuid import uuid4

from socketio import RedisManager

from zammour.core.storage.redis_client import REDIS_TIMEOUT_OPTIONS, get_redis

CLIENT_NAME = f"events-{uuid4()}"


def create_client_manager(redis_url: str) -> RedisManager:
    options = {**REDIS_TIMEOUT_OPTIONS, "client_name": CLIENT_NAME, "socket_keepalive": True}
    return RedisManager(redis_url, redis_options=options)


def find_subscription_address() -> str | None:
    """Return the address of this process's subscription, which starts with its first socket."""
    clients: Any = get_redis().client_list("pubsub")
    return {client["name"]: client["addr"] for client in clients}.get(CLIENT_NAME)
