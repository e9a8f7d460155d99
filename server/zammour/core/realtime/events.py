"""Socket.IO events. A socket is in one room, its user's, which the server assigns."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from flask_socketio import SocketIO

from zammour.core.http.schemas import Schema
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit

socketio = SocketIO()


class SocketEvent(StrEnum):
    APPLICATION_UPDATE = "application:update"
    CHAT_MESSAGE = "chat:message"
    CONFIG_UPDATE = "config:update"
    DEBT_UPDATE = "debt:update"
    DELIVERY_UPDATE = "delivery:update"
    DRIVER_LOCATION = "driver:location"
    DRIVER_UPDATE = "driver:update"
    REQUEST_CLOSED = "request:closed"
    REQUEST_NEW = "request:new"
    RESERVATION_UPDATE = "reservation:update"
    RIDE_UPDATE = "ride:update"
    TICKET_UPDATE = "ticket:update"
    USD_DELIVERY_UPDATE = "usd_delivery:update"
    USER_UPDATE = "user:update"


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event_name: SocketEvent, schema: Schema, source: Any) -> None:
    """Serialise `source` now, and send it to the user's sockets after the commit."""
    db.session.flush()  # Increments the version of each changed row.
    payload = schema.dump(source)
    run_after_commit(lambda: emit_event(user_id, event_name, payload))


def broadcast_event(event_name: SocketEvent, schema: Schema, source: Any) -> None:
    """Like publish_event, but to every signed-in socket."""
    payload = schema.dump(source)
    run_after_commit(lambda: socketio.emit(event_name, payload, to=None))


def emit_event(user_id: UUID | str, event_name: SocketEvent, payload: Any) -> None:
    """Send `payload` at once, through Redis, to the user's sockets in every server process."""
    socketio.emit(event_name, payload, to=get_user_room(user_id))
