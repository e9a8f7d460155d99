"""Socket.IO events. A socket is in one room, its user's, which the server assigns."""

from typing import Any
from uuid import UUID

from flask_socketio import SocketIO

from zammour.core.http.schemas import Schema
from zammour.core.realtime.event_queue import subscriptions
from zammour.core.storage.database import db
from zammour.core.storage.transactions import run_after_commit

socketio = SocketIO()


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event_name: str, schema: Schema, source: Any) -> None:
    """Serialise `source` now, and send it to the user's sockets after the commit."""
    db.session.flush()  # Increments the version of each changed row.
    payload = schema.dump(source)
    run_after_commit(lambda: socketio.emit(event_name, payload, to=get_user_room(user_id)))


def emit_transient_event(user_id: UUID | str, event_name: str, payload: Any) -> None:
    """Send at once an event that the next one replaces, and skip Redis on a single process.

    A process that has just started therefore misses these events until `subscriptions` lists it.
    """
    room = get_user_room(user_id)
    socketio.emit(event_name, payload, to=room, ignore_queue=not subscriptions.has_other_processes)
