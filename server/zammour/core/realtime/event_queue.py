"""The Redis channel that carries Socket.IO events between processes."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from socketio import RedisManager

from zammour.core.storage.redis_client import REDIS_TIMEOUT_OPTIONS, get_redis

CLIENT_NAME_PREFIX = "events-"
CLIENT_NAME = f"{CLIENT_NAME_PREFIX}{uuid4()}"


def create_client_manager(redis_url: str) -> RedisManager:
    options = {**REDIS_TIMEOUT_OPTIONS, "client_name": CLIENT_NAME, "socket_keepalive": True}
    return RedisManager(redis_url, redis_options=options)


@dataclass
class Subscriptions:
    """The subscribers as of the last `refresh`. A process subscribes at its first socket."""

    own_address: str | None = None
    has_other_processes: bool = True

    def refresh(self) -> None:
        clients: Any = get_redis().client_list("pubsub")
        addresses_by_name = {client["name"]: client["addr"] for client in clients}
        self.own_address = addresses_by_name.pop(CLIENT_NAME, None)
        self.has_other_processes = any(
            name.startswith(CLIENT_NAME_PREFIX) for name in addresses_by_name
        )


subscriptions = Subscriptions()
