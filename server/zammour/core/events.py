"""Socket.IO events. A socket is in one room, its user's, which the server assigns."""

from typing import Any
from uuid import UUID, uuid4

from flask_socketio import SocketIO
from socketio import RedisManager

from zammour.core.database import db
from zammour.core.redis_client import REDIS_TIMEOUT_OPTIONS, get_redis
from zammour.core.schemas import Schema
from zammour.core.transactions import run_after_commit

REDIS_CLIENT_NAME = f"events-{uuid4()}"

socketio = SocketIO()


def create_client_manager(redis_url: str) -> RedisManager:
    """Return the manager that relays events between processes."""
    options = {**REDIS_TIMEOUT_OPTIONS, "client_name": REDIS_CLIENT_NAME, "socket_keepalive": True}
    return RedisManager(redis_url, redis_options=options)


def find_subscription_address() -> str | None:
    """Identify the connection on which this process receives the other processes' events."""
    clients: Any = get_redis().client_list("pubsub")
    return next((client["addr"] for client in clients if client["name"] == REDIS_CLIENT_NAME), None)


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event_name: str, schema: Schema, source: Any) -> None:
    """Serialise `source` now, and send it to the user's sockets after the commit."""
    db.session.flush()  # Increments the version of each changed row.
    payload = schema.dump(source)
    run_after_commit(lambda: socketio.emit(event_name, payload, to=get_user_room(user_id)))
