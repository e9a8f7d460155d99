"""Socket authentication. The client sends its session token as `auth.token`."""

from contextlib import suppress
from typing import Any

from flask import current_app, request
from flask_socketio import ConnectionRefusedError, join_room, leave_room
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from zammour.accounts.models import AuthSession, SocketConnection
from zammour.accounts.sessions import authenticate_session
from zammour.core.batching import Batcher
from zammour.core.database import db
from zammour.core.error_handlers import OUTAGE_ERRORS
from zammour.core.errors import UnauthorizedError
from zammour.core.events import get_user_room, socketio
from zammour.core.tokens import verify_token


@socketio.on("connect")
def handle_connect(auth: Any = None) -> None:
    """Any exception but ConnectionRefusedError would leave the client waiting for an answer."""
    socket_id = _get_socket_id()
    # Each disconnection scans all rooms, and no event goes to a socket's own room.
    leave_room(socket_id)
    try:
        session = _authenticate_socket(auth)
        db.session.add(SocketConnection(socket_id=socket_id, session_id=session.id))
        db.session.commit()
    except IntegrityError as error:  # A concurrent request revoked the session.
        raise ConnectionRefusedError("unauthorized") from error
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError("service_unavailable") from error
    socketio.server.save_session(socket_id, {"user_id": session.user_id})
    join_room(get_user_room(session.user_id))


def _delete_connections(socket_ids: list[str]) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id.in_(socket_ids)))


# Thousands of sockets can drop at once, and must leave the pool to the reconnections.
disconnection_batcher = Batcher(_delete_connections)


@socketio.on("disconnect")
def handle_disconnect(_reason: str) -> None:
    # An exception would keep the socket in memory. Retention deletes a row that stays behind.
    with suppress(*OUTAGE_ERRORS):
        disconnection_batcher.submit_item(current_app, _get_socket_id())


def _authenticate_socket(auth: Any) -> AuthSession:
    try:
        return authenticate_session(verify_token(auth["token"]).session_id)
    except (TypeError, KeyError, ValueError, UnauthorizedError) as error:
        raise ConnectionRefusedError("unauthorized") from error


def _get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]
